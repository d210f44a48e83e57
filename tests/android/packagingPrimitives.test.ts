import { generateSigningKey } from '@/api/packaging/SigningKeys';
import { encodeUtf8 } from '@/lib/utf8';
import type { PackagingPrimitives, SigningKey } from '@/services/PackagingService';
import { hostPackagingPrimitives } from '@dev/host/services/hostPackagingService';

import { runKotlinMain } from '../support/kotlinCore';
import { readApkDataOffsets, verifyApkSignature } from '../support/packaging/inspectApk';
import { writeSampleApk } from '../support/packaging/sampleApk';

const MAIN_CLASS = 'dev.peacrab.toolchain.core.packaging.CallPrimitiveKt';
const PASSWORD = 'correct horse';

function encodeArgument(value: string | number | Uint8Array) {
  return typeof value === 'object' ? Buffer.from(value).toString('base64') : String(value);
}

function decodeJsonValue(_key: string, value: unknown) {
  return typeof value === 'string' ? new Uint8Array(Buffer.from(value, 'base64')) : value;
}

function bindPrimitive(name: keyof PackagingPrimitives) {
  return async <Result>(...args: (string | number | Uint8Array)[]) => {
    const json = await runKotlinMain(MAIN_CLASS, [name, ...args.map(encodeArgument)]);
    return JSON.parse(json, decodeJsonValue) as Result;
  };
}

const kotlinPrimitives: PackagingPrimitives = {
  writeBytesAt: bindPrimitive('writeBytesAt'),
  writeFileAt: bindPrimitive('writeFileAt'),
  computeCrc32: bindPrimitive('computeCrc32'),
  digestBytes: bindPrimitive('digestBytes'),
  digestFileRange: bindPrimitive('digestFileRange'),
  generateKeyPair: bindPrimitive('generateKeyPair'),
  signBytes: bindPrimitive('signBytes'),
  encodeKeyStore: bindPrimitive('encodeKeyStore'),
  decodeKeyStore: bindPrimitive('decodeKeyStore'),
};

let key: SigningKey;
let keyStore: Uint8Array;

beforeAll(async () => {
  key = await generateSigningKey(kotlinPrimitives, 'release');
  keyStore = await kotlinPrimitives.encodeKeyStore(key.privateKey, key.certificate, PASSWORD);
});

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
