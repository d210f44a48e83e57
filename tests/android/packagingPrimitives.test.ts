import { generateSigningKey } from '@/api/packaging/SigningKeys';
import { encodeUtf8 } from '@/lib/utf8';
import type { PackagingPrimitives, SigningKey } from '@/services/PackagingService';
import { hostPackagingPrimitives } from '@dev/host/services/hostPackagingService';

import { readApkDataOffsets, verifyApkSignature } from '../support/packaging/inspectApk';
import { startKotlinPrimitives } from '../support/packaging/kotlinPrimitives';
import { writeSampleApk } from '../support/packaging/sampleApk';

const PASSWORD = 'correct horse';

let kotlinPrimitives: PackagingPrimitives;
let stopProcess: () => void;
let key: SigningKey;
let keyStore: Uint8Array;

beforeAll(async () => {
  ({ primitives: kotlinPrimitives, stopProcess } = await startKotlinPrimitives());
  key = await generateSigningKey(kotlinPrimitives, 'release');
  keyStore = await kotlinPrimitives.encodeKeyStore(key.privateKey, key.certificate, PASSWORD);
});

afterAll(() => stopProcess());

test('the Kotlin primitives make an APK that independent tools accept', async () => {
  const apkPath = await writeSampleApk(kotlinPrimitives, key);

  expect(await verifyApkSignature(apkPath)).toMatchObject({ schemeVersion: 2 });
  expect(Object.keys(await readApkDataOffsets(apkPath))).toContain('lib/arm64-v8a/libmain.so');
});

test('a key store decodes to the key that was encoded', async () => {
  expect(await kotlinPrimitives.decodeKeyStore(keyStore, PASSWORD)).toEqual(key);
});

test('a key store from another PKCS #12 implementation decodes', async () => {
  const otherKeyStore = await hostPackagingPrimitives.encodeKeyStore(
    key.privateKey,
    key.certificate,
    PASSWORD,
  );

  expect(await kotlinPrimitives.decodeKeyStore(otherKeyStore, PASSWORD)).toEqual(key);
});

test('a wrong password decodes to null', async () => {
  expect(await kotlinPrimitives.decodeKeyStore(keyStore, 'wrong password')).toBeNull();
});

test('a file that is no key store decodes to null', async () => {
  expect(await kotlinPrimitives.decodeKeyStore(encodeUtf8('notes'), PASSWORD)).toBeNull();
});
