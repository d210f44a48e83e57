import { writeAssetArchive } from '@/api/packaging/apkWriter';
import { generateSigningKey } from '@/api/packaging/SigningKeys';
import type { SigningKey } from '@/services/PackagingService';
import { hostPackagingPrimitives } from '@dev/host/services/hostPackagingService';

import {
  computeSha256Hex,
  createCorruptedCopy,
  readApkAssets,
  readApkDataOffsets,
  readApkManifest,
  verifyApkSignature,
} from '../support/packaging/inspectApk';
import { SAMPLE_ICON, writeSampleApk } from '../support/packaging/sampleApk';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const ASSET = {
  name: 'größe/螃蟹.png',
  path: 'assets/images/icon.png',
  sizeBytes: SAMPLE_ICON.length,
};

let key: SigningKey;

beforeAll(async () => {
  key = await generateSigningKey(hostPackagingPrimitives, 'debug');
});

test('an independent verifier accepts the signature', async () => {
  const apkPath = await writeSampleApk(hostPackagingPrimitives, key);

  expect(await verifyApkSignature(apkPath)).toEqual({
    schemeVersion: 2,
    certificateHex: Buffer.from(key.certificate).toString('hex'),
  });
});

test.each([
  ['manifest', 200],
  ['library', 2_000_000],
  ['central directory', -30],
])('an independent verifier rejects a flipped bit in the %s', async (_section, offset) => {
  const apkPath = await writeSampleApk(hostPackagingPrimitives, key);

  const corruptedPath = await createCorruptedCopy(apkPath, offset);

  await expect(verifyApkSignature(corruptedPath)).rejects.toThrow('Digest mismatch');
});

test('an independent parser reads back the id, label, version and icon', async () => {
  const apkPath = await writeSampleApk(hostPackagingPrimitives, key);

  expect(await readApkManifest(apkPath)).toEqual({
    packageId: 'com.example.demo',
    label: 'Démo 螃蟹 🦀',
    version: '1.2.3',
    versionCode: 1_002_004,
    mainActivity: 'android.app.NativeActivity',
    permissions: ['android.permission.INTERNET'],
    iconSha256: computeSha256Hex(SAMPLE_ICON),
  });
});

test('an APK without an icon names none', async () => {
  const apkPath = await writeSampleApk(hostPackagingPrimitives, key, { icon: null });

  expect(await readApkManifest(apkPath)).toMatchObject({ iconSha256: null });
});

test('the library is aligned to 16 KB and the resource table to 4 bytes', async () => {
  const offsets = await readApkDataOffsets(await writeSampleApk(hostPackagingPrimitives, key));

  expect(offsets['lib/arm64-v8a/libmain.so']! % 16_384).toBe(0);
  expect(offsets['resources.arsc']! % 4).toBe(0);
});

test('an independent parser reads back an asset whose name is not ASCII', async () => {
  const apkPath = await writeSampleApk(hostPackagingPrimitives, key, { assets: [ASSET] });

  expect(await readApkAssets(apkPath)).toEqual({ [ASSET.name]: computeSha256Hex(SAMPLE_ICON) });
});

test('an independent parser reads the asset archive of the preview', async () => {
  const path = `${await createTemporaryDirectory()}/assets.zip`;

  await writeAssetArchive(hostPackagingPrimitives, path, [ASSET]);

  expect(await readApkAssets(path)).toEqual({ [ASSET.name]: computeSha256Hex(SAMPLE_ICON) });
});
