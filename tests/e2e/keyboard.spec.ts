import { expect } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { test } from './support/test';
import { tapControl } from './support/touch';

test('Hide keyboard brings the top bar back', async ({ page, peacrab }) => {
  async function expectTopBarToReturn(surfaceLabel: string) {
    const settingsTab = page.getByRole('tab', { name: 'Settings' });
    await page.getByLabel(surfaceLabel).tap();
    await expect(settingsTab).toBeHidden();
    await tapControl(page, 'Hide keyboard');
    await expect(settingsTab).toBeVisible();
  }

  await peacrab.prepareData(createTestProject);
  await peacrab.openApp('/editor');

  await test.step('in the Editor', () => expectTopBarToReturn('Code editor'));

  await test.step('in the compact Editor', async () => {
    await page.setViewportSize({ width: 360, height: 640 });
    await expectTopBarToReturn('Code editor');
  });

  await test.step('in the Terminal', async () => {
    await tapControl(page, 'Terminal', 'tab');
    await expectTopBarToReturn('Terminal output');
  });
});

test('a field and its hint stay above the keyboard in landscape', async ({ page, peacrab }) => {
  await page.setViewportSize({ width: 915, height: 412 });
  await peacrab.prepareData();
  await peacrab.openApp('/import');

  await tapControl(page, 'Project name', 'textbox');
  await page.getByText('Hide simulated keyboard').waitFor();

  await expect(page.getByLabel('Project name')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Lowercase letters/)).toBeInViewport({ ratio: 1 });
});

test('New Project shows Kind and Create above the keyboard of a small phone', async ({
  page,
  peacrab,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await peacrab.prepareData();
  await peacrab.openApp();

  await tapControl(page, 'New');
  await page.getByText('Hide simulated keyboard').waitFor();

  await expect(page.getByRole('radiogroup', { name: 'Kind' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Create' })).toBeInViewport({ ratio: 1 });
});

test('typing in Rename file replaces the name and keeps the extension', async ({
  page,
  peacrab,
}) => {
  await peacrab.prepareData(createTestProject);
  await peacrab.openApp('/editor');
  await tapControl(page, 'Files');
  await tapControl(page, 'Actions for main.rs');
  await tapControl(page, 'Rename', 'menuitem');
  await expect(page.getByLabel('New name')).toBeFocused();

  await page.keyboard.type('app');

  await expect(page.getByLabel('New name')).toHaveValue('app.rs');
});
