import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ApkContents, assembleApk, signApk } from '@/api/packaging/apkWriter';
import type { PackageFormValues } from '@/lib/model/packageOptions';
import type { PackagingPrimitives, SigningKey } from '@/services/PackagingService';

import { createTemporaryDirectory } from '../temporaryDirectory';

/** More than two of the signature's 1 MB chunks, and a multiple of no alignment. */
const LIBRARY_SIZE_BYTES = 2_500_001;

export const SAMPLE_OPTIONS: PackageFormValues = {
  label: 'Démo 螃蟹 🦀',
  packageId: 'com.example.demo',
  version: '1.2.3',
  variant: 'debug',
  orientation: 'unspecified',
  permissions: ['android.permission.INTERNET'],
};

export const SAMPLE_ICON = new Uint8Array(readFileSync('assets/images/icon.png'));

/** Writes a signed APK, whose library is filler, to a temporary directory. Resolves to its path. */
export async function writeSampleApk(
  primitives: PackagingPrimitives,
  key: SigningKey,
  overrides: Partial<ApkContents> = {},
) {
  const directory = await createTemporaryDirectory();
  const apkPath = join(directory, 'sample.apk');
  const libraryPath = join(directory, 'libapp.so');
  await writeFile(libraryPath, Buffer.alloc(LIBRARY_SIZE_BYTES, 'library'));

  const contents = {
    options: SAMPLE_OPTIONS,
    maxSdkVersions: {},
    libraryPath,
    icon: SAMPLE_ICON,
    assets: [],
    ...overrides,
  };
  await signApk(primitives, await assembleApk(primitives, apkPath, contents), key);
  return apkPath;
}
