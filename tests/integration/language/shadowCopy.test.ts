import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, stat, symlink, truncate, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { runCargoCheck } from '@/api/lsp/check/runCargoCheck';
import { createShadowCopy } from '@/api/lsp/check/ShadowCopy';
import { createSystem } from '@/api/System';
import { createDocument } from '@/lib/documents/textFormat';
import { createTestHostServices } from '@tests/support/testServices';

async function createFixture(files: Record<string, string>) {
  const system = await createSystem(await createTestHostServices());
  const projectDirectory = `${system.directories.workspace}/demo`;
  for (const [path, text] of Object.entries(files)) {
    await mkdir(dirname(`${projectDirectory}/${path}`), { recursive: true });
    await writeFile(`${projectDirectory}/${path}`, text);
  }
  const cacheDirectory = `${system.directories.projectCache}/id`;
  const target = { projectId: 'id', projectDirectory, cacheDirectory, compileTarget: null };
  const { directory, synchronizeFiles } = createShadowCopy(system, target);
  await synchronizeFiles(new Map());
  return {
    ...target,
    directory,
    synchronizeFiles,
    runCheck: () => runCargoCheck(system, target, directory, new AbortController().signal),
  };
}

test('follows files that change and vanish on disk', async () => {
  const shadow = await createFixture({ 'a.rs': 'old', 'b.rs': '' });
  await writeFile(`${shadow.projectDirectory}/a.rs`, 'new');
  await rm(`${shadow.projectDirectory}/b.rs`);

  await shadow.synchronizeFiles(new Map());

  expect(await readFile(`${shadow.directory}/a.rs`, 'utf8')).toBe('new');
  expect(existsSync(`${shadow.directory}/b.rs`)).toBe(false);
});

test('leaves an unchanged file alone, so that cargo does not recompile it', async () => {
  const shadow = await createFixture({ 'a.rs': '' });
  const { mtimeMs } = await stat(`${shadow.directory}/a.rs`);

  await shadow.synchronizeFiles(new Map());

  expect((await stat(`${shadow.directory}/a.rs`)).mtimeMs).toBe(mtimeMs);
});

test('skips build output and Git data, but not a module named target', async () => {
  const paths = ['target/a', '.git/HEAD', 'fuzz/target/CACHEDIR.TAG', 'src/target/mod.rs'];

  const shadow = await createFixture(Object.fromEntries(paths.map((path) => [path, ''])));

  const copiedPaths = paths.filter((path) => existsSync(`${shadow.directory}/${path}`));
  expect(copiedPaths).toEqual(['src/target/mod.rs']);
});

test('never writes a buffer through a symlink of the project', async () => {
  const shadow = await createFixture({ 'shared/a.rs': 'saved' });
  await symlink(`${shadow.projectDirectory}/shared`, `${shadow.projectDirectory}/link`);
  await shadow.synchronizeFiles(new Map());

  const buffer = createDocument('unsaved');
  await shadow.synchronizeFiles(new Map([[`${shadow.projectDirectory}/link/a.rs`, buffer]]));

  expect(await readFile(`${shadow.projectDirectory}/shared/a.rs`, 'utf8')).toBe('saved');
  expect(await readFile(`${shadow.directory}/link/a.rs`, 'utf8')).toBe('unsaved');
});

test('copies everything again after the cache was cleared', async () => {
  const shadow = await createFixture({ 'a.rs': '' });
  await rm(shadow.cacheDirectory, { recursive: true });

  await shadow.synchronizeFiles(new Map());

  expect(existsSync(`${shadow.directory}/a.rs`)).toBe(true);
});

test('refuses an oversized project and names the limit', async () => {
  const shadow = await createFixture({ 'video.mp4': '' });
  await truncate(`${shadow.projectDirectory}/video.mp4`, 201 * 1024 * 1024);

  await expect(shadow.synchronizeFiles(new Map())).rejects.toThrow('200 MB');
});

test('resolves a path dependency on another project', async () => {
  const shadow = await createFixture({
    'Cargo.toml': '[package]\nname = "demo"\n[dependencies]\nother.path = "../other"',
    'src/main.rs': 'extern crate other; fn main() { other::run(1); }',
    '../other/Cargo.toml': '[package]\nname = "other"',
    '../other/src/lib.rs': 'pub fn run() {}',
  });

  expect(await shadow.runCheck()).toMatchObject([{ code: 'E0061' }]);
});

test('reports a dependency that is not downloaded', async () => {
  const shadow = await createFixture({
    'Cargo.toml': '[package]\nname = "demo"\n[dependencies]\nitoa = "1"',
    'src/main.rs': 'fn main() {}',
  });

  await expect(shadow.runCheck()).rejects.toThrow('not downloaded');
});

test('reports a failing build script with its output', async () => {
  const shadow = await createFixture({
    'Cargo.toml': '[package]\nname = "demo"',
    'build.rs': 'fn main() { panic!("no config") }',
    'src/main.rs': 'fn main() {}',
  });

  expect(await shadow.runCheck()).toMatchObject([
    { severity: 'error', fullMessage: expect.stringContaining('no config') },
  ]);
});
