import { posix } from 'node:path';

import fc from 'fast-check';

import {
  getBaseName,
  getExtension,
  getParentDirectory,
  getRelativePath,
  normalizePath,
  resolvePath,
} from './paths';

const NAMES = ['src', 'main.rs', 'a.tar.gz', '.env', 'name.', 'a\\b', '\\', 'C:'];

function createRelativePaths(segments: string[]): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...segments), { minLength: 1, maxLength: 5 })
    .map((chosenSegments) => chosenSegments.join('/'));
}

const relativeNormalizedPaths = createRelativePaths(NAMES);
const normalizedPaths = fc.oneof(
  relativeNormalizedPaths,
  relativeNormalizedPaths.map((path) => `/${path}`),
);
/** An empty segment gives a leading, repeated or trailing slash. */
const anyPaths = createRelativePaths([...NAMES, '', '.', '..']);
const absolutePaths = anyPaths.map((path) => `/${path}`);

test("normalizePath matches Node's normalize without the trailing slash", () => {
  fc.assert(
    fc.property(anyPaths, (path) => {
      expect(normalizePath(path)).toBe(posix.normalize(path).replace(/(?<=.)\/$/, ''));
    }),
  );
});

test("resolvePath matches Node's resolve", () => {
  fc.assert(
    fc.property(absolutePaths, anyPaths, (directory, path) => {
      expect(resolvePath(directory, path)).toBe(posix.resolve(directory, path));
    }),
  );
});

test("getRelativePath matches Node's relative", () => {
  fc.assert(
    fc.property(absolutePaths, absolutePaths, (directory, path) => {
      expect(getRelativePath(directory, path)).toBe(posix.relative(directory, path));
    }),
  );
});

test("getParentDirectory matches Node's dirname for an empty path", () => {
  expect(getParentDirectory('')).toBe(posix.dirname(''));
});

test.each([
  ['getParentDirectory', 'dirname', getParentDirectory],
  ['getBaseName', 'basename', getBaseName],
  ['getExtension', 'extname', getExtension],
] as const)("%s matches Node's %s", (_name, nodeName, getPart) => {
  fc.assert(
    fc.property(normalizedPaths, (path) => {
      expect(getPart(path)).toBe(posix[nodeName](path));
    }),
  );
});

test.each([
  ['/repositories/demo.git/', 'demo'],
  ['/repositories/demo', 'demo'],
])('getBaseName removes the given extension from %s', (path, expected) => {
  expect(getBaseName(path, '.git')).toBe(expected);
});

test('resolvePath keeps a path relative when the directory is empty', () => {
  expect(resolvePath('', 'index')).toBe('index');
});
