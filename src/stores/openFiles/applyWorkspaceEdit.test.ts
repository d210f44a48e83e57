import type { FileOperation } from '@/lib/documents/FileOperation';
import { blockFileCall } from '@tests/support/editingSession';
import { createEdit, createReplacement, startWorkspace } from '@tests/support/workspaceEdits';

const MAIN = 'src/main.rs';
const LIB = 'src/lib.rs';

const startProject = () => startWorkspace({ [MAIN]: 'main', [LIB]: 'lib' });

test('several edits of one file are one undo step', async () => {
  const { applyEdit, getActiveFile } = await startProject();

  await applyEdit(
    createEdit(MAIN, 'main', [4, 4, '()'], [0, 0, 'fn ']),
    createEdit(MAIN, 'fn main()', [9, 9, ' {}']),
  );

  expect(getActiveFile().content.toString()).toBe('fn main() {}');
  expect(getActiveFile().undoStack).toHaveLength(1);
});

test('insertions at one position keep their order', async () => {
  const { applyEdit, getText } = await startProject();

  await applyEdit(createEdit(MAIN, 'main', [0, 0, '1'], [0, 0, '2'], [0, 4, '3']));

  expect(getText(MAIN)).toBe('123');
});

test('an edited file that was closed opens as a dirty background tab', async () => {
  const { applyEdit, fileId, getActiveFile, getTab } = await startProject();

  await applyEdit(createReplacement(LIB, 'lib', 'new'));

  expect(getActiveFile().id).toBe(fileId);
  expect(getTab(LIB)).toMatchObject({ isDirty: true, undoStack: [{ oldText: 'lib' }] });
});

test('a file can be created in a new directory and then edited', async () => {
  const { applyEdit, disk, saveAll } = await startProject();

  await applyEdit(
    { type: 'create', path: 'src/a/b.rs' },
    createReplacement('src/a/b.rs', '', 'new'),
  );
  await saveAll();

  expect(await disk.readText('src/a/b.rs')).toBe('new');
});

test.each([
  ['closed', LIB, 'lib'],
  ['open', MAIN, 'main'],
])('an edit of a %s file that has changed on disk is refused', async (_state, path, oldText) => {
  const { applyEdit, disk, saveAll } = await startProject();
  await disk.writeFile(path, 'formatted');

  await expect(applyEdit(createReplacement(path, oldText, 'fixed'))).rejects.toThrow(
    'changed in the meantime',
  );

  await saveAll();
  expect(await disk.readText(path)).toBe('formatted');
});

test.each<[string, FileOperation]>([
  ['missing.rs changed in the meantime', createEdit('missing.rs', '')],
  ['main.rs changed in the meantime', createEdit(MAIN, 'main')],
  ['overlap', createEdit(MAIN, 'edited', [0, 2, ''], [1, 3, ''])],
  ['already exists', { type: 'create', path: 'Cargo.toml' }],
  ['is not a folder', { type: 'create', path: 'Cargo.toml/a.rs' }],
  ['into itself', { type: 'rename', path: 'src', newPath: 'src/inner' }],
  ['outside the project', { type: 'create', path: '../other' }],
])(
  'a last step that fails with "%s" changes nothing',
  async (expectedMessage, failingOperation) => {
    const { applyEdit, disk, stores } = await startProject();
    const filesBefore = stores.openFiles.getState().files;

    const applying = applyEdit(
      createReplacement(MAIN, 'main', 'edited'),
      { type: 'create', path: 'new/a.rs' },
      { type: 'rename', path: LIB, newPath: 'new/lib.rs' },
      failingOperation,
    );

    await expect(applying).rejects.toThrow(expectedMessage);
    expect(stores.openFiles.getState().files).toBe(filesBefore);
    expect(await disk.hasPath('new')).toBe(false);
    expect(await disk.readText(LIB)).toBe('lib');
  },
);

test('typing in an edited file during the operations cancels them', async () => {
  const { applyEdit, disk, fileId, getText, services, typeText } = await startProject();
  const pendingMove = blockFileCall(services, 'movePath', disk.resolvePath(LIB));
  const applying = applyEdit(createReplacement(MAIN, 'main', 'refactored'), {
    type: 'rename',
    path: LIB,
    newPath: 'src/core.rs',
  });
  const { release } = await pendingMove;

  typeText(fileId, '!');
  release();

  await expect(applying).rejects.toThrow('main.rs changed in the meantime');
  expect(getText(MAIN)).toBe('main!');
  expect(await disk.hasPath(LIB)).toBe(true);
});
