import { expect } from '@playwright/test';

import { test } from './support/test';
import { tapControl, tapElement } from './support/touch';

test('finds a method of Vec, and from there one that Vec has through Deref', async ({
  page,
  peacrab,
}) => {
  // The first use converts the documentation of this computer's Rust.
  await peacrab.prepareData(({ system }) => system.toolchain.prepareLearnContent('search'));
  await peacrab.openApp('/learn');

  await tapControl(page, /^Search docs/);
  await page.getByRole('textbox', { name: 'Search docs' }).pressSequentially('vec push');
  await tapControl(page, /^Vec::push,/);
  await expect(page.getByRole('heading', { name: 'push', exact: true })).toBeVisible();

  await tapElement(page.getByRole('link', { name: 'Vec', exact: true }).first());
  await page.getByLabel('Filter methods').pressSequentially('sort key');
  await tapControl(page, /^sort_by_key,/);

  await expect(page.getByRole('heading', { name: 'Vec::sort_by_key' })).toBeVisible();
});
