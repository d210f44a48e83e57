import { readdir } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createTestProject } from '@tests/support/testApp';

import { test } from './support/test';
import { getCenter, performDrag, tapControl } from './support/touch';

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

test('dragging the file tree to the left closes it', async ({ page, peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app));
  await peacrab.openApp('/editor');
  await tapControl(page, 'Files');
  const row = page.getByRole('button', { name: 'Actions for Cargo.toml' });
  // Waits until the drawer has stopped sliding.
  await row.tap({ trial: true });
  const start = await getCenter(row);

  await performDrag(page, start, { x: 20, y: start.y });

  await expect(row).toBeHidden();
});
