import { expect } from '@playwright/test';

import { createTestProject } from '@tests/support/testApp';

import { test } from './support/test';
import { getCenter, performLongPress, tapControl } from './support/touch';

const MAIN = `fn main() {
    let name = String::new();
    drop(name);
    println!("{name}");
    // End.
}
`;

test('on a small phone: fix a borrow error, rename, and complete beside the cursor', async ({
  page,
  peacrab,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const { readText } = await peacrab.prepareData((app) =>
    createTestProject(app, 'hello', { 'src/main.rs': MAIN }),
  );
  await peacrab.openApp('/editor');

  await tapControl(page, 'Problems');
  await tapControl(page, 'Show details');
  await expect(page.getByRole('button', { name: 'Explain E0382' })).toBeInViewport();
  await tapControl(page, /^Consider cloning/);
  await expect(page.getByLabel('Error on line 4')).toBeHidden();

  await performLongPress(page, await getCenter(page.getByText('main', { exact: true })));
  await tapControl(page, 'Rename symbol', 'menuitem');
  await page.getByLabel('New name').fill('start');
  await tapControl(page, 'Rename');
  await expect.poll(() => readText('src/main.rs')).toMatch(/fn start.*drop\(name\.clone\(\)\)/s);

  await page.touchscreen.tap(340, (await getCenter(page.getByText('// End.'))).y);
  await page.keyboard.type('\nname.capa');
  await page.getByRole('menuitem', { name: 'capacity()' }).waitFor();
  const popup = (await page.getByRole('menu', { name: 'Completions' }).boundingBox())!;
  const cursor = (await page.getByTestId('cursor').boundingBox())!;
  const toolbar = (await page.getByRole('button', { name: 'Undo' }).boundingBox())!;
  const isAboveCursor = popup.y + popup.height <= cursor.y;
  const isBelowCursor = popup.y >= cursor.y + cursor.height;
  expect(isAboveCursor || isBelowCursor).toBe(true);
  expect(popup.y + popup.height).toBeLessThanOrEqual(toolbar.y);

  await tapControl(page, 'capacity()', 'menuitem');
  await expect.poll(() => readText('src/main.rs')).toContain('name.capacity()');
});

test('a long signature near the top edge shows its active parameter', async ({ page, peacrab }) => {
  const parameters = Array.from({ length: 12 }, (_, index) => `parameter_${index}: Option<u64>`);
  const main = `fn main() {\n\n    // Call.\n}\nfn draw(${parameters.join(', ')}) {}\n`;
  await page.setViewportSize({ width: 360, height: 640 });
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': main }));
  await peacrab.openApp('/editor');
  await page.getByLabel('Warning on line 5').waitFor();
  await expect(page.getByLabel('Indexing')).toBeHidden();

  await page.touchscreen.tap(340, (await getCenter(page.getByText('// Call.'))).y);
  await page.keyboard.type('\ndraw(None, None, None, None,');

  const signature = page.getByRole('tooltip');
  const activeParameter = signature.getByText('parameter_4: Option<u64>', { exact: true });
  await expect(activeParameter).toBeInViewport({ ratio: 1 });
  await expect(signature).toBeInViewport({ ratio: 1 });
});
