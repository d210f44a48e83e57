import fc from 'fast-check';

import { getParentDirectory, normalizePath } from '@/lib/paths';

import { parseArchiveEntry } from './archiveEntry';
import { createArchiveScanner } from './ArchiveScanner';
import { DEFAULT_IMPORT_LIMITS } from './importRules';

const GIB = 1024 ** 3;

function listEntry(text: string, mode = '-rw-r--r--', sizeBytes = 1) {
  return parseArchiveEntry(`${mode}  0 1000   1000   ${sizeBytes} Jan  7 21:13 ${text}`);
}

const listSymlink = (text: string) => listEntry(text, 'lrwxrwxrwx');

function createPlan(...entries: (string | ReturnType<typeof listEntry>)[]) {
  const scanner = createArchiveScanner(DEFAULT_IMPORT_LIMITS);
  for (const entry of entries)
    scanner.addEntry(typeof entry === 'string' ? listEntry(entry) : entry);
  return scanner.createPlan();
}

test.each([
  [['./Cargo.toml', './src/main.rs'], ''],
  [['demo/src/main.rs', 'demo/Cargo.toml', 'demo/cli/Cargo.toml'], 'demo'],
  [['a/demo/Cargo.toml'], 'a/demo'],
  [['__MACOSX/demo/x', '.DS_Store', '._demo', 'demo/Cargo.toml'], 'demo'],
  [['target/Cargo.toml'], 'target'],
])('finds the root of %j', (paths, expectedRootPath) => {
  expect(createPlan(...paths).rootPath).toBe(expectedRootPath);
});

test.each([
  [[]],
  [['main.rs']],
  [['a/Cargo.toml', 'b/Cargo.toml']],
  [['a/Cargo.toml', 'assets/logo.png']],
])('refuses %j, which has no manifest at its root', (paths) => {
  expect(() => createPlan(...paths)).toThrow('No Cargo.toml found');
});

test('finds the project beside top-level files, and counts those', () => {
  const plan = createPlan('README.md', 'all/LICENSE', 'all/a/Cargo.toml', 'all/a/b/Cargo.toml');

  expect(plan).toMatchObject({ rootPath: 'all/a', skippedFileCount: 2 });
});

test('excludes build output and keeps a source directory of the same name', () => {
  const plan = createPlan(
    'Cargo.toml',
    'target/debug/a',
    'target/notes.txt',
    'fuzz/target/debug/.cargo-lock',
    'fuzz/target/CACHEDIR.TAG',
    'src/target/mod.rs',
  );

  expect(plan.excludedPaths).toEqual(['__MACOSX', 'target/debug', 'fuzz/target']);
});

test('does not count build output against the limit', () => {
  const plan = createPlan('Cargo.toml', listEntry('target/debug/a', undefined, 5 * GIB));

  expect(plan.diskUsageBytes).toBe(4096);
});

test('refuses the first entry past 2 GB without waiting for the rest', () => {
  const scanner = createArchiveScanner(DEFAULT_IMPORT_LIMITS);

  expect(() => scanner.addEntry(listEntry('a', undefined, 2 * GIB + 1))).toThrow(
    'larger than 2 GB',
  );
});

test('counts a source directory named target against the limit', () => {
  expect(() => createPlan('Cargo.toml', listEntry('src/target/a', undefined, 2 * GIB))).toThrow(
    '2 GB',
  );
});

test('refuses entry number 100,001', () => {
  const scanner = createArchiveScanner(DEFAULT_IMPORT_LIMITS);
  const entry = listEntry('a');
  for (let index = 0; index < 100_000; index++) scanner.addEntry(entry);

  expect(() => scanner.addEntry(entry)).toThrow('more than 100,000 files');
});

test('refuses a device', () => {
  expect(() => createPlan(listEntry('null', 'crw-rw-rw-'))).toThrow('not a file or a folder');
});

test.each(['demo/cli/LICENSE -> ../LICENSE', 'demo/here -> .', 'demo/target -> /mnt/fast'])(
  'accepts the symlink %s',
  (text) => {
    expect(createPlan('demo/Cargo.toml', listSymlink(text)).rootPath).toBe('demo');
  },
);

test.each(['demo/a -> /other', 'demo/a -> ..', 'demo/a -> ../demo/b', 'demo/a -> here/..'])(
  'refuses the symlink %s',
  (text) => {
    expect(() => createPlan('demo/Cargo.toml', listSymlink(text))).toThrow('points outside');
  },
);

test('refuses a hard link to a symlink', () => {
  const entries = [listSymlink('src/a -> ../b'), listEntry('c link to src/a', 'hrwxrwxrwx')];

  expect(() => createPlan('Cargo.toml', ...entries)).toThrow('points outside');
});

test('refuses every symlink that resolves outside the project', () => {
  const createPaths = (...segments: string[]) =>
    fc
      .array(fc.constantFrom(...segments), { minLength: 1, maxLength: 4 })
      .map((parts) => parts.join('/'));
  fc.assert(
    fc.property(createPaths('a', '.', ''), createPaths('a', '..', '.'), (directory, linkTarget) => {
      const path = `demo/${directory}/link`;
      fc.pre(
        !`${normalizePath(`/staging/${getParentDirectory(path)}/${linkTarget}`)}/`.startsWith(
          '/staging/demo/',
        ),
      );
      expect(() => createPlan('demo/Cargo.toml', listSymlink(`${path} -> ${linkTarget}`))).toThrow(
        'points outside',
      );
    }),
  );
});
