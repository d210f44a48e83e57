import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from './support/runExpo';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|scripts|tests|toolchain)\/|\.test\.tsx?$/;

let outputDirectory: string;
let bundlePath: string;
let sourcePaths: string[];

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'peacrab-export-'));
  const options = ['--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
  await runExpo('expo', ['export', ...options]);

  const paths = await readdir(outputDirectory, { recursive: true });
  bundlePath = join(
    outputDirectory,
    paths.find((path) => path.endsWith('.hbc'))!,
  );
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  sourcePaths = sourceMap.sources;
}, 900_000);

afterAll(() => rm(outputDirectory, { recursive: true }));

test('the bundle is Hermes bytecode', async () => {
  const bundle = await readFile(bundlePath);

  expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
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
