import { expect } from '@playwright/test';
import { colord } from 'colord';

import { THEMES } from '@/theme/themes';

import { createTestProject } from '../support/testApp';
import { test } from './support/test';
import { tapControl } from './support/touch';

test('check 10: the second theme in dark mode applies at once and after a relaunch', async ({
  page,
  peacrab,
}) => {
  async function expectDarkTide() {
    const { colors, syntax } = THEMES.tide.dark;
    const keyword = page.getByLabel('Code editor').getByText('fn', { exact: true });
    await expect(keyword).toHaveCSS('color', colord(syntax.keyword).toRgbString());
    const projectName = page.getByText('hello', { exact: true }).first();
    await expect(projectName).toHaveCSS('color', colord(colors.foreground).toRgbString());
  }
  await peacrab.prepareData(createTestProject);
  await peacrab.openApp('/editor');

  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Tide', 'radio');
  await tapControl(page, 'Dark', 'radio');
  await tapControl(page, 'Editor', 'tab');
  await expectDarkTide();

  await peacrab.openApp('/editor');
  await expectDarkTide();
});

test('a theme change keeps the screens mounted', async ({ page, peacrab }) => {
  await peacrab.prepareData();
  await peacrab.openApp('/settings');
  const heading = await page.getByText('Appearance').elementHandle();

  await tapControl(page, 'Tide', 'radio');
  await expect(page.getByRole('radio', { name: 'Tide' })).toBeChecked();

  expect(await heading.evaluate((element) => element.isConnected)).toBe(true);
});
