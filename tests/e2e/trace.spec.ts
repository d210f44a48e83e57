import { expect } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { getBox } from './support/editor';
import { test } from './support/test';
import { getCenter, performDrag, performLongPress, tapControl } from './support/touch';

/** The loop should start at 0. */
const SOURCE = `fn main() {
    let scores = vec![70, 80, 90];
    let mut total = 0;
    for index in 1..scores.len() {
        total += scores[index];
    }
    println!("total {total}");
}
`;

test('Trace shows that a loop skips its first element', async ({ page, peacrab }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await page.setViewportSize({ width: 360, height: 640 });
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': SOURCE }));
  await peacrab.openApp('/editor');
  await performLongPress(page, await getCenter(getButton(/^Run$/)));
  await tapControl(page, 'Trace', 'menuitem');

  const box = await getBox(page.getByRole('slider', { name: 'Step' }));
  const y = box.y + box.height / 2;
  await performDrag(page, { x: box.x + 10, y }, { x: 355, y });
  await expect(getButton('Output so far: total 170')).toBeVisible();

  for (let tapCount = 0; tapCount < 3; tapCount++) await tapControl(page, 'Previous step');
  await expect(getButton('Output so far: none')).toBeVisible();
  await expect(getButton('scores = [70, 80, 90]')).toBeVisible();

  await tapControl(page, 'index = 2, changed');
  await expect(getButton(/^Pass \d/)).toHaveCount(2);
  await expect(getButton('Pass 1: 1')).toBeVisible();
});
