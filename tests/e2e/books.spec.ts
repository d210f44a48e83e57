import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { test } from './support/test';
import { tapControl } from './support/touch';

test('a new user reads about ownership, follows a link, and continues after a relaunch', async ({
  page,
  peacrab,
}) => {
  // On a busy machine, the first conversion takes longer than the timeout of a tap.
  await peacrab.prepareData(({ system }) => system.toolchain.prepareLearnContent('books'));
  await peacrab.openApp();
  await tapControl(page, 'Learn');
  await tapControl(page, /^The Rust Book/);
  await tapControl(page, 'Contents');
  await tapControl(page, /^3\.5 Control Flow/);
  await expect(page.getByRole('heading', { name: 'Control Flow', exact: true })).toBeInViewport();
  await tapControl(page, 'Contents');
  await tapControl(page, /^4\.1 What is Ownership/i);
  await expect(page.getByRole('heading', { name: 'What Is Ownership?' })).toBeInViewport();

  await tapControl(page, 'Contents');
  await tapControl(page, 'The String Type');
  const sectionHeading = page.getByRole('heading', { name: 'The String Type' });
  await expect(sectionHeading).toBeInViewport();

  await tapControl(page, '“Data Types”', 'link');
  await expect(page.getByRole('heading', { name: 'Data Types', exact: true })).toBeInViewport();
  await tapControl(page, 'Back');
  await expect(sectionHeading).toBeInViewport();

  const recordsPath = join(peacrab.dataDirectory, 'records.json');
  await expect.poll(() => readFile(recordsPath, 'utf8')).toMatch(/4\.1 What is Ownership/i);
  await peacrab.openApp();
  await tapControl(page, 'Continue reading');
  await expect(sectionHeading).toBeInViewport();
});
