import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';

import { detectProjectKind } from './detectProjectKind';

const WORKSPACE_MANIFEST = '[workspace]\nmembers = ["crates/*"]';

test.each<[string, Record<string, string>, string | null]>([
  ['a binary', { 'Cargo.toml': '', 'src/main.rs': '', 'src/lib.rs': '' }, 'bin'],
  ['a library', { 'Cargo.toml': '', 'src/lib.rs': '' }, 'lib'],
  ['a binary at a custom path', { 'Cargo.toml': '[[bin]]\npath = "x.rs"' }, 'bin'],
  [
    'a GUI manifest with a BOM and CRLF',
    { 'Cargo.toml': '\uFEFF[dependencies]\r\neframe = "1"\r\n' },
    'gui',
  ],
  [
    'a target-specific GUI dependency',
    { 'Cargo.toml': '[target.x.dependencies]\nwinit = "1"' },
    'gui',
  ],
  [
    'a GUI crate used only by examples',
    { 'Cargo.toml': '[dev-dependencies]\nwinit = "1"', 'src/lib.rs': '' },
    'lib',
  ],
  [
    'a virtual workspace with a binary member',
    {
      'Cargo.toml': WORKSPACE_MANIFEST,
      'crates/a/Cargo.toml': '',
      'crates/a/src/lib.rs': '',
      'crates/b/Cargo.toml': '',
      'crates/b/src/main.rs': '',
    },
    'bin',
  ],
  ['an invalid manifest', { 'Cargo.toml': '[package', 'src/main.rs': '' }, null],
])('detects the kind of %s', async (_description, files, expectedKind) => {
  const fileSystem = createFakeFileSystem();
  for (const [path, text] of Object.entries(files)) fileSystem.writeText(`/project/${path}`, text);

  expect(await detectProjectKind(fileSystem, '/project')).toBe(expectedKind);
});
