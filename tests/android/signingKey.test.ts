import childProcess, { execFileSync } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { ensureSigningKey } from '@modules/toolchain/plugin/ensureSigningKey';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

async function createKeyPath() {
  return join(await createTemporaryDirectory(), 'peacrab/signing');
}

async function generateKey() {
  const keyDirectory = await createKeyPath();
  await ensureSigningKey(keyDirectory);
  return keyDirectory;
}

afterEach(() => jest.restoreAllMocks());

test('the stored password opens a private key', async () => {
  const args = ['-list', '-keystore', 'keystore.p12', '-storepass:file', 'password'];

  const listing = execFileSync('keytool', args, { cwd: await generateKey(), encoding: 'utf8' });

  expect(listing).toMatch(/^peacrab, .*PrivateKeyEntry/m);
});

test('no other account can read the key', async () => {
  const { mode } = await stat(await generateKey());

  expect(mode & 0o777).toBe(0o700);
});

test('a later build keeps the key', async () => {
  const keyDirectory = await generateKey();
  const keyStore = await readFile(join(keyDirectory, 'keystore.p12'));

  await ensureSigningKey(keyDirectory);

  expect(await readFile(join(keyDirectory, 'keystore.p12'))).toEqual(keyStore);
});

test('a failure of keytool leaves no partial key for a later build', async () => {
  const keyDirectory = await createKeyPath();
  jest.spyOn(childProcess, 'execFile').mockImplementation(() => {
    throw new Error('spawn keytool ENOENT');
  });

  await expect(ensureSigningKey(keyDirectory)).rejects.toThrow('keytool');

  expect(await readdir(dirname(keyDirectory))).toEqual([]);
});
