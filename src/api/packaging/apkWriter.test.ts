import { open as openApk } from '@devicefarmer/adbkit-apkreader';
import fc from 'fast-check';

import type { PackageFormValues } from '@/lib/model/packageOptions';
import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';
import { createFakePackagingService } from '@dev/fake/fakePackagingService';
import { nodeCryptoPrimitives } from '@dev/packaging/nodeCrypto';
import { SAMPLE_OPTIONS } from '@tests/support/packaging/sampleApk';

import { assembleApk, signApk } from './apkWriter';
import { generateSigningKey } from './SigningKeys';

const keyPromise = generateSigningKey(nodeCryptoPrimitives, 'debug');

async function writeApk(overrides: Partial<PackageFormValues> = {}, maxSdkVersions = {}) {
  const fileSystem = createFakeFileSystem();
  const primitives = createFakePackagingService(fileSystem);
  fileSystem.writeText('/libapp.so', 'library');
  const unsignedApk = await assembleApk(primitives, '/demo.apk', {
    options: { ...SAMPLE_OPTIONS, ...overrides },
    libraryPath: '/libapp.so',
    icon: null,
    maxSdkVersions,
    assets: [],
  });
  const sizeBytes = await signApk(primitives, unsignedApk, await keyPromise);
  const bytes = Buffer.from(await fileSystem.readFile('/demo.apk'));
  return { sizeBytes, bytes, manifest: await (await openApk(bytes)).readManifest() };
}

test('reports the size of the signed file', async () => {
  const { sizeBytes, bytes } = await writeApk();

  expect(sizeBytes).toBe(bytes.length);
});

test('declares a launcher NativeActivity without code, for Android 11 and later', async () => {
  expect((await writeApk()).manifest).toMatchObject({
    usesSdk: { minSdkVersion: 30 },
    application: {
      hasCode: false,
      launcherActivities: [{ name: 'android.app.NativeActivity', exported: true }],
    },
  });
});

test('has Android deliver Back as a key event', async () => {
  const { manifest } = await writeApk();

  expect(manifest).toMatchObject({ application: { enableOnBackInvokedCallback: false } });
});

test.each([
  ['debug', true],
  ['release', false],
] as const)('the %s variant has debuggable=%s', async (variant, debuggable) => {
  expect((await writeApk({ variant })).manifest).toMatchObject({ application: { debuggable } });
});

test.each(['@string/name', '?attr', '123', 'true', '#fff', '<b>"&', 'label'])(
  'keeps the label %s as text',
  async (label) => {
    expect((await writeApk({ label })).manifest).toMatchObject({ application: { label } });
  },
);

test('keeps a label in any script', async () => {
  const labels = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 50 });

  await fc.assert(
    fc.asyncProperty(labels, async (label) => {
      expect((await writeApk({ label })).manifest).toMatchObject({ application: { label } });
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['unspecified', -1],
  ['portrait', 1],
  ['sensorLandscape', 6],
] as const)('the orientation %s has the code %d', async (orientation, screenOrientation) => {
  const { manifest } = await writeApk({ orientation });

  expect(manifest).toMatchObject({ application: { activities: [{ screenOrientation }] } });
});

test('declares each permission, with its last API level if it has one', async () => {
  const { manifest } = await writeApk({ permissions: ['first', 'second'] }, { second: 32 });

  expect(manifest).toMatchObject({
    usesPermissions: [{ name: 'first' }, { name: 'second', maxSdkVersion: 32 }],
  });
});
