import { X509Certificate } from 'node:crypto';

import { getAppDirectories } from '@/lib/appDirectories';
import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';
import { createFakePackagingService } from '@dev/fake/fakePackagingService';

import { createSigningKeys } from './SigningKeys';

function createTestKeys() {
  const fileSystem = createFakeFileSystem();
  const packaging = createFakePackagingService(fileSystem);
  const system = { directories: getAppDirectories('/data'), fileSystem, packaging };
  return { system, fileSystem, keys: createSigningKeys(system) };
}

test('the certificate is signed by its own key', async () => {
  const key = await createTestKeys().keys.getKey('release');

  const certificate = new X509Certificate(key.certificate);

  expect(certificate.verify(certificate.publicKey)).toBe(true);
});

test('the debug and release keys differ', async () => {
  const { keys } = createTestKeys();

  expect((await keys.getKey('debug')).publicKey).not.toEqual(
    (await keys.getKey('release')).publicKey,
  );
});

test('a key survives a relaunch', async () => {
  const { keys, system } = createTestKeys();
  const key = await keys.getKey('release');

  expect(await createSigningKeys(system).getKey('release')).toEqual(key);
});

test('concurrent first uses get the same key', async () => {
  const { keys } = createTestKeys();

  const [firstKey, secondKey] = await Promise.all([keys.getKey('release'), keys.getKey('release')]);

  expect(secondKey).toEqual(firstKey);
});

test('the key file does not hold the private key in plain form', async () => {
  const { keys, fileSystem } = createTestKeys();
  const { privateKey } = await keys.getKey('release');

  const keyFile = Buffer.from(await fileSystem.readFile('/data/keys/release.p12'));

  expect(keyFile.includes(Buffer.from(privateKey.subarray(-32)))).toBe(false);
});

test('an unreadable release key is reported and never replaced', async () => {
  const { keys, fileSystem } = createTestKeys();
  fileSystem.writeText('/data/keys/release.p12', 'damaged');

  await expect(keys.getKey('release')).rejects.toThrow('Restore it from a backup');
  expect(fileSystem.readText('/data/keys/release.p12')).toBe('damaged');
});

test('an unreadable debug key is generated again', async () => {
  const { keys, fileSystem } = createTestKeys();
  fileSystem.writeText('/data/keys/debug.p12', 'damaged');

  await expect(keys.getKey('debug')).resolves.toHaveProperty('certificate');
});

test('a key store that cannot be read back is not stored', async () => {
  const { keys, system, fileSystem } = createTestKeys();
  jest.spyOn(system.packaging, 'encodeKeyStore').mockResolvedValue(Uint8Array.of(1));

  await expect(keys.getKey('release')).rejects.toThrow('does not decode');
  expect(fileSystem.hasPath('/data/keys/release.p12')).toBe(false);
});
