import type { FileOperation } from '@/lib/documents/FileOperation';
import { holdFileCall, startEditing } from '@tests/support/editingSession';

const MAIN = 'src/main.rs';
const LIB = 'src/lib.rs';

function createEdit(startCol: number, endCol: number, newText: string) {
  return { range: { startLine: 0, startCol, endLine: 0, endCol }, newText };
}

async function startProject() {
  const session = await startEditing({ [MAIN]: 'main', [LIB]: 'lib', 'notes.md': 'notes' });
  const { resolvePath } = session.disk;
  /** Takes paths that are relative to the project. */
  const applyOperations = (...operations: FileOperation[]) =>
    session.actions.applyFileOperations(
      operations.map((operation) => ({
        ...operation,
        path: resolvePath(operation.path),
        ...(operation.type === 'rename' && { newPath: resolvePath(operation.newPath) }),
      })),
    );
  return { ...session, applyOperations };
}

test('several edits of one file are one undo step', async () => {
  const { applyOperations, getActiveFile } = await startProject();

  await applyOperations(
    { type: 'edit', path: MAIN, edits: [createEdit(4, 4, '()'), createEdit(0, 0, 'fn ')] },
    { type: 'edit', path: MAIN, edits: [createEdit(9, 9, ' {}')] },
  );

  expect(getActiveFile().content.toString()).toBe('fn main() {}');
  expect(getActiveFile().undoStack).toHaveLength(1);
});

test('insertions at one position keep their order', async () => {
  const { applyOperations, getActiveFile } = await startProject();
  const edits = [createEdit(0, 0, '1'), createEdit(0, 0, '2'), createEdit(0, 4, '3')];

  await applyOperations({ type: 'edit', path: MAIN, edits });

  expect(getActiveFile().content.toString()).toBe('123');
});

test('an edited file that was closed opens as a dirty background tab', async () => {
  const { applyOperations, fileId, getActiveFile, getFile, openFile } = await startProject();

  await applyOperations({ type: 'edit', path: LIB, edits: [createEdit(0, 3, 'new')] });

  expect(getActiveFile().id).toBe(fileId);
  expect(getFile(await openFile(LIB))).toMatchObject({
    isDirty: true,
    undoStack: [{ oldText: 'lib' }],
  });
});

test('a file can be created in a new directory and then edited', async () => {
  const { actions, applyOperations, disk, projectId } = await startProject();

  await applyOperations(
    { type: 'create', path: 'src/a/b.rs' },
    { type: 'edit', path: 'src/a/b.rs', edits: [createEdit(0, 0, 'new')] },
  );
  await actions.saveProjectFiles(projectId);

  expect(await disk.readText('src/a/b.rs')).toBe('new');
});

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

test.each<[string, FileOperation]>([
  ['no longer exists', { type: 'edit', path: 'missing.rs', edits: [] }],
  ['changed in the meantime', { type: 'edit', path: MAIN, edits: [], expectedVersion: 7 }],
  ['overlap', { type: 'edit', path: MAIN, edits: [createEdit(0, 2, ''), createEdit(1, 3, '')] }],
  ['already exists', { type: 'create', path: 'Cargo.toml' }],
  ['is not a folder', { type: 'create', path: 'Cargo.toml/a.rs' }],
  ['into itself', { type: 'rename', path: 'src', newPath: 'src/inner' }],
  ['outside the project', { type: 'delete', path: '../other' }],
])(
  'a last step that fails with "%s" changes nothing',
  async (expectedMessage, failingOperation) => {
    const { applyOperations, disk, stores } = await startProject();
    const filesBefore = stores.openFiles.getState().files;

    const applying = applyOperations(
      { type: 'edit', path: MAIN, edits: [createEdit(0, 0, 'x')] },
      { type: 'create', path: 'new/a.rs' },
      { type: 'rename', path: LIB, newPath: 'new/lib.rs' },
      { type: 'delete', path: 'notes.md' },
      failingOperation,
    );

    await expect(applying).rejects.toThrow(expectedMessage);
    expect(stores.openFiles.getState().files).toBe(filesBefore);
    expect(await disk.hasPath('new')).toBe(false);
    expect(await disk.readText(LIB)).toBe('lib');
    expect(await disk.readText('notes.md')).toBe('notes');
  },
);

test('typing in an edited file during the operations cancels them', async () => {
  const { applyOperations, disk, fileId, getFile, services, typeText } = await startProject();
  const pendingMove = holdFileCall(services, 'movePath', disk.resolvePath(LIB));
  const applying = applyOperations(
    { type: 'edit', path: MAIN, edits: [createEdit(0, 4, 'refactored')] },
    { type: 'rename', path: LIB, newPath: 'src/core.rs' },
  );
  const { release } = await pendingMove;

  typeText(fileId, '!');
  release();

  await expect(applying).rejects.toThrow('main.rs changed in the meantime');
  expect(getFile(fileId).content.toString()).toBe('main!');
  expect(await disk.hasPath(LIB)).toBe(true);
});

test('a rename does not take the path of a tab whose file was deleted', async () => {
  const { applyOperations, disk, fileId, typeText } = await startProject();
  typeText(fileId, ' unsaved');
  await disk.deletePath(MAIN);

  await expect(applyOperations({ type: 'rename', path: LIB, newPath: MAIN })).rejects.toThrow(
    'Close the tab of main.rs first.',
  );
});
