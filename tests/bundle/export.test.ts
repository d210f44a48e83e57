import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

import { getBundlePath } from './support/exportedBundle';

/** The compiler that React Native's Gradle plugin runs on Linux. */
const HERMES_COMPILER_PATH = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|scripts|tests|toolchain)\/|\.test\.tsx?$/;

const { sources: sourcePaths } = JSON.parse(readFileSync(`${getBundlePath()}.map`, 'utf8')) as {
  sources: string[];
};

test('the Hermes compiler accepts the bundle', async () => {
  const outputPath = join(await createTemporaryDirectory(), 'bundle.hbc');
  const args = ['-w', '-O0', '-emit-binary', '-out', outputPath, getBundlePath()];

  const { status, stderr } = spawnSync(HERMES_COMPILER_PATH, args, { encoding: 'utf8' });

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});

test('the bundle has the Android services and the routes', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(['/src/services/android/createAndroidServices.ts', '/app/_layout.tsx']),
  );
});

test('the bundle has no development code', () => {
  expect(sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path))).toEqual([]);
});

test('the bundle has no font but IBM Plex', () => {
  const fontPaths = sourcePaths.filter((path) => /\.[ot]tf$/.test(path));

  expect(fontPaths).not.toEqual([]);
  expect(fontPaths.filter((path) => !path.includes('/IBMPlex'))).toEqual([]);
});

test('the bundle has one build of react-hook-form', () => {
  expect(sourcePaths.filter((path) => path.includes('/react-hook-form/'))).toHaveLength(1);
});
