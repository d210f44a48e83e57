import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

import { ensureCacheEntry } from './ensureCacheEntry';

test('concurrent calls write the entry once', async () => {
  const directory = join(await createTemporaryDirectory(), 'entry');
  const writeEntry = jest.fn(() => Promise.resolve());

  await Promise.all([
    ensureCacheEntry(directory, writeEntry),
    ensureCacheEntry(directory, writeEntry),
  ]);

  expect(writeEntry).toHaveBeenCalledTimes(1);
});

test('a call after a failed write tries again', async () => {
  const directory = join(await createTemporaryDirectory(), 'entry');
  await expect(
    ensureCacheEntry(directory, () => Promise.reject(new Error('Injected write error'))),
  ).rejects.toThrow('Injected write error');

  await ensureCacheEntry(directory, () => Promise.resolve());

  expect(existsSync(directory)).toBe(true);
});
