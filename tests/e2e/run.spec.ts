import { expect } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { test } from './support/test';
import { getCenter, performDrag, tapControl } from './support/touch';

test('check 1: creates a project, changes its message and runs it', async ({ page, peacrab }) => {
  await peacrab.prepareData();
  await peacrab.openApp();
  await tapControl(page, 'New');
  await page.getByRole('textbox', { name: 'Project name' }).fill('hello');
  await tapControl(page, 'Create');

  const literal = '"Hello, world!"';
  const box = (await page
    .getByLabel('Code editor')
    .getByText(literal, { exact: true })
    .boundingBox())!;
  const cellWidth = box.width / literal.length;
  await page.touchscreen.tap(box.x + literal.indexOf('world') * cellWidth, box.y + box.height / 2);
  await page.getByRole('button', { name: 'Left arrow' }).waitFor();
  await page.keyboard.insertText('small ');
  await tapControl(page, 'Run');

  await expect(page.getByRole('log').getByText('Hello, small world!')).toBeInViewport();
  await expect(page.getByLabel('Hide output panel').getByText('Success')).toBeVisible();
});

test('sends input to a program, and keeps the soft keyboard for the next line', async ({
  page,
  peacrab,
}) => {
  const source = `fn main() {
    for guess in std::io::stdin().lines() { println!("You guessed: {}.", guess.unwrap()); }
  }`;
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': source }));
  await peacrab.openApp('/run');
  await tapControl(page, 'Run');

  await tapControl(page, 'Program input', 'textbox');
  await page.keyboard.type('42\n');

  await expect(page.getByText('You guessed: 42.')).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Program input' })).toBeFocused();
});

test('follows long output to its last line', async ({ page, peacrab }) => {
  const source = `fn main() {
    for number in 1..=30_000 { println!("line {number}"); }
    std::thread::park();
  }`;
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': source }));
  await peacrab.openApp('/run');

  await tapControl(page, 'Run');
  await expect(page.getByText('line 30000')).toBeInViewport();
});

test('keeps the text in place while output continues past the limit', async ({ page, peacrab }) => {
  const source = `fn main() {
    for number in 1..=20_000 { println!("line {number}"); }
    std::io::stdin().read_line(&mut String::new()).unwrap();
    for number in 20_001..=50_000 { println!("line {number}"); }
  }`;
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': source }));
  await peacrab.openApp('/run');
  await tapControl(page, 'Run');
  await expect(page.getByText('line 20000')).toBeInViewport();
  const center = await getCenter(page.getByRole('log'));
  await performDrag(page, center, { ...center, y: center.y + 250 });
  const expectedBox = await page.getByText('line 19975').boundingBox();

  await tapControl(page, 'End input');
  await expect(page.getByText('Success').filter({ visible: true })).toBeVisible();

  expect(await page.getByText('line 19975').boundingBox()).toEqual(expectedBox);
  await tapControl(page, 'Show latest output');
  await expect(page.getByText('line 50000')).toBeInViewport();
});

test('stops a program that prints without end', async ({ page, peacrab }) => {
  const source = 'fn main() { for number in 0u64.. { println!("line {number}"); } }';
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': source }));
  await peacrab.openApp('/run');
  await tapControl(page, 'Run');
  await expect(page.getByText(/^line \d{5,}/).first()).toBeAttached();

  await tapControl(page, 'Stop');

  await expect(page.getByText('Cancelled')).toBeVisible();
});
