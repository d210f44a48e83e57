import { expect } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { test } from './support/test';
import { tapControl } from './support/touch';

test('a project saved through the picker can be imported again', async ({ page, peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app));
  await peacrab.openApp();

  await tapControl(page, 'Actions for hello');
  await tapControl(page, 'Save to storage', 'menuitem');
  await tapControl(page, 'Save as zip');
  await tapControl(page, 'Use this folder');
  await page.getByText(/^Saved hello.zip/).waitFor();
  await tapControl(page, 'Import');
  await tapControl(page, 'Choose archive');
  await tapControl(page, 'hello.zip');
  await expect(page.getByLabel('Project name')).toHaveValue('hello-2');
  await tapControl(page, 'Import');

  await expect(page.getByText('"Hello, world!"')).toBeVisible();
});
