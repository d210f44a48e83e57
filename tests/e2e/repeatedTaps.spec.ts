import { expect, type Page } from '@playwright/test';

import { createTestProject } from '@tests/support/testApp';

import { test } from './support/test';
import { getCenter, performDoubleTap, performLongPress, tapControl } from './support/touch';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a double tap on Discard discards one file', async ({ page, peacrab }) => {
  await peacrab.prepareData(async (app) => {
    await app.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
    const { directory } = await createTestProject(app);
    const { openFile, dispatchTransaction, flushSession } = app.stores.openFiles.getState();
    for (const path of ['src/main.rs', 'Cargo.toml']) {
      const fileId = await openFile(`${directory}/${path}`);
      dispatchTransaction(fileId!, { changes: { from: 0, insert: '\n' } });
    }
    await flushSession();
  });
  await peacrab.openApp('/editor');
  await performLongPress(page, await getCenter(page.getByRole('tab', { name: 'main.rs' })));
  await tapControl(page, 'Close all tabs', 'menuitem');
  const secondDialog = page.getByText('Save changes to Cargo.toml?');

  await performDoubleTap(page, await getCenter(getButton(page, 'Discard')), () =>
    secondDialog.waitFor(),
  );

  await tapControl(page, 'Cancel');
  await expect(page.getByLabel('Unsaved changes in Cargo.toml')).toBeVisible();
});

test('a tap beside a sheet closes it', async ({ page, peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app));
  await peacrab.openApp('/editor');
  await tapControl(page, /^Problems/);
  await getButton(page, 'Close').scrollIntoViewIfNeeded();

  await getButton(page, 'Close sheet').tap({ position: { x: 200, y: 40 } });

  await expect(getButton(page, 'Close')).toBeHidden();
});

test('a double tap beside the file tree does not press the button under it', async ({
  page,
  peacrab,
}) => {
  await peacrab.prepareData((app) => createTestProject(app));
  await peacrab.openApp('/editor');
  const point = await getCenter(getButton(page, 'Choose what to run'));
  await tapControl(page, 'Files');
  await getButton(page, 'Actions for Cargo.toml').tap({ trial: true });

  await performDoubleTap(page, point, () =>
    getButton(page, 'Actions for Cargo.toml').waitFor({ state: 'hidden' }),
  );

  await tapControl(page, 'Files');
  await expect(page.getByRole('menu')).toBeHidden();
});

test('a long press on a project shows its menu', async ({ page, peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app));
  await peacrab.openApp();

  await performLongPress(page, await getCenter(page.getByRole('button', { name: /^hello/ })));

  await tapControl(page, 'Rename', 'menuitem');
  await expect(page.getByRole('textbox')).toHaveValue('hello');
});
