import { chmod, lstat, readdir, stat, symlink, utimes } from 'node:fs/promises';

import {
  type EditingSession,
  type ProjectFiles,
  startEditing,
} from '@tests/support/editingSession';
import { createTestHostServices } from '@tests/support/testServices';

async function startProject(files: ProjectFiles) {
  return startEditing(files, { services: await createTestHostServices() });
}

async function appendAndSave({ actions, openFile, typeText }: EditingSession, path: string) {
  const fileId = await openFile(path);
  typeText(fileId, ' edited');
  await actions.saveFile(fileId);
}

test('an executable script keeps its mode', async () => {
  const session = await startProject({ 'run.sh': 'echo' });
  const path = session.disk.resolvePath('run.sh');
  await chmod(path, 0o755);

  await appendAndSave(session, path);

  expect(await session.disk.readText(path)).toBe('echo edited');
  expect((await stat(path)).mode & 0o777).toBe(0o755);
});

test('a symlink stays a link, and its target gets the text', async () => {
  const session = await startProject({ 'real.rs': 'text' });
  const linkPath = session.disk.resolvePath('link.rs');
  await symlink('real.rs', linkPath);

  await appendAndSave(session, linkPath);

  expect((await lstat(linkPath)).isSymbolicLink()).toBe(true);
  expect(await session.disk.readText('real.rs')).toBe('text edited');
});

test.each([
  'my dir/a b.rs',
  'a#1.rs',
  '100%25.rs',
  '[x].rs',
  '-rf.rs',
  'a\\b.rs',
  'модуль/漢字.rs',
])('the path %j opens and saves', async (path) => {
  const session = await startProject({ [path]: 'text' });

  await appendAndSave(session, path);

  expect(await session.disk.readText(path)).toBe('text edited');
});

test('an outside change that keeps the size and timestamp is not overwritten', async () => {
  const session = await startProject({ 'a.rs': 'one' });
  const path = session.disk.resolvePath('a.rs');
  const { atime, mtime } = await stat(path);
  await session.disk.writeFile(path, 'two');
  await utimes(path, atime, mtime);

  await appendAndSave(session, path);

  expect(await session.disk.readText(path)).toBe('two');
});

test('deleting a file whose name is a backslash leaves the rest of its directory', async () => {
  const { actions, disk } = await startProject({ 'src/main.rs': '', 'src/\\': 'stray' });

  await actions.applyFileOperations([{ type: 'delete', path: disk.resolvePath('src/\\') }]);

  expect(await readdir(disk.resolvePath('src'))).toEqual(['main.rs']);
});
