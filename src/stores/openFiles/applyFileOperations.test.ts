import type { PathOperation } from '@/lib/documents/FileOperation';
import { startEditing } from '@tests/support/editingSession';

const MAIN = 'src/main.rs';
const LIB = 'src/lib.rs';

async function startProject() {
  const session = await startEditing({ [MAIN]: 'main', [LIB]: 'lib', 'notes.md': 'notes' });
  const { resolvePath } = session.disk;
  /** Takes paths that are relative to the project. */
  const applyOperations = (...operations: PathOperation[]) =>
    session.actions.applyFileOperations(
      operations.map((operation) => ({
        ...operation,
        path: resolvePath(operation.path),
        ...(operation.type === 'rename' && { newPath: resolvePath(operation.newPath) }),
      })),
    );
  return { ...session, applyOperations };
}

test('tabs follow a renamed directory, and save to the new path only', async () => {
  const { actions, applyOperations, disk, fileId, typeText } = await startProject();
  typeText(fileId, ' edited');

  await Promise.all([
    applyOperations({ type: 'rename', path: 'src', newPath: 'code' }),
    actions.saveFile(fileId),
  ]);

  expect(await disk.readText('code/main.rs')).toBe('main edited');
  expect(await disk.hasPath('src')).toBe(false);
});

test('a rename to another extension keeps the undo history', async () => {
  const { actions, applyOperations, fileId, getFile, typeText } = await startProject();
  typeText(fileId, ' edited');

  await applyOperations({ type: 'rename', path: MAIN, newPath: 'main.md' });
  actions.undoEdit(fileId);

  expect(getFile(fileId).content.toString()).toBe('main');
});

test('deleting a directory closes its tabs and leaves nothing in staging', async () => {
  const { applyOperations, listTabs, services, stores } = await startProject();

  await applyOperations({ type: 'delete', path: 'src' });

  expect(listTabs()).toEqual([]);
  expect(await services.fileSystem.listDirectory(stores.system.directories.staging)).toEqual([]);
});

test('a rename does not take the path of a tab whose file was deleted', async () => {
  const { applyOperations, disk, fileId, typeText } = await startProject();
  typeText(fileId, ' unsaved');
  await disk.deletePath(MAIN);

  await expect(applyOperations({ type: 'rename', path: LIB, newPath: MAIN })).rejects.toThrow(
    'Close the tab of main.rs first.',
  );
});

test('a step that fails restores a file that an earlier step deleted', async () => {
  const { applyOperations, disk } = await startProject();

  const applying = applyOperations(
    { type: 'delete', path: 'notes.md' },
    { type: 'delete', path: '../other' },
  );

  await expect(applying).rejects.toThrow('outside the project');
  expect(await disk.readText('notes.md')).toBe('notes');
});
