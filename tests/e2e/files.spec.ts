import { readdir } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createTestProject } from '@tests/support/testApp';

import { test } from './support/test';
import { tapControl } from './support/touch';

test('unsaved text is restored after a relaunch', async ({ page, peacrab }) => {
  await peacrab.prepareData(async (app) => {
    await app.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
    await createTestProject(app, 'hello', { 'src/main.rs': '' });
  });
  await peacrab.openApp('/editor');
  await page.getByLabel('Code editor').tap();
  await page.keyboard.insertText('// unsaved');
  await expect
    .poll(() =>
      readdir(`${peacrab.dataDirectory}/project-data`, { recursive: true }).catch(() => []),
    )
    .toContainEqual(expect.stringMatching(/recovery\/\w+\.json$/));

  await peacrab.openApp('/editor');

  await expect(page.getByText('// unsaved')).toBeVisible();
  await expect(page.getByLabel('Unsaved changes in main.rs')).toBeVisible();
});

test('a tap beside the file tree closes it', async ({ page, peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app));
  await peacrab.openApp('/editor');
  await tapControl(page, 'Files');
  const row = page.getByRole('button', { name: 'Actions for Cargo.toml' });
  await expect(row).toBeVisible();

  await page.touchscreen.tap(page.viewportSize()!.width - 20, 300);

  await expect(row).toBeHidden();
});
