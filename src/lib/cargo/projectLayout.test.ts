import { isBuildOutputDirectory } from './projectLayout';

test.each([
  ['a target directory', 'target', ['CACHEDIR.TAG']],
  ['a renamed target directory', 'out', ['CACHEDIR.TAG', '.rustc_info.json']],
  ['a profile directory', 'debug', ['.cargo-lock', 'deps', 'hello', 'hello.d']],
])('%s is build output', (_title, name, entryNames) => {
  expect(isBuildOutputDirectory(name, entryNames)).toBe(true);
});

test.each([
  ['a directory that only has the name', 'target', ['debug', 'release']],
  ['a directory that existed before the build', 'out', ['.rustc_info.json', 'debug', 'a.csv']],
  ['another tool’s cache tag', 'fixtures', ['CACHEDIR.TAG', 'sample.txt']],
  ['a module that cargo builds into', 'debug', ['.cargo-lock', 'deps', 'mod.rs']],
  ['a tagged directory with a note in it', 'target', ['CACHEDIR.TAG', 'debug', 'notes.md']],
])('%s is not build output', (_title, name, entryNames) => {
  expect(isBuildOutputDirectory(name, entryNames)).toBe(false);
});
