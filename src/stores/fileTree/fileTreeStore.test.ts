import { createAbsentLanguageServer } from '@tests/support/absentLanguageServer';
import { type ProjectFiles, startEditing } from '@tests/support/editingSession';
import { waitUntil } from '@tests/support/waitUntil';

import { createFileTreeStore, selectIsSidebarVisible } from './fileTreeStore';

const MODULE_FILES = { 'src/main.rs': 'mod lexer;\n', 'src/lexer.rs': '' };

async function openTree(files: ProjectFiles = {}) {
  const session = await startEditing({ 'src/main.rs': '', ...files });
  const store = createFileTreeStore({
    ...session.stores,
    languageServer: createAbsentLanguageServer(),
  });
  const tree = store.getState();
  tree.openDrawer();
  await tree.refreshTree();
  const getRows = () => store.getState().rows!;
  return {
    ...session,
    store,
    tree,
    listRows: () => getRows().map(({ entry, depth }) => '  '.repeat(depth) + entry.name),
    getEntry: (name: string) => getRows().find(({ entry }) => entry.name === name)!.entry,
  };
}

describe('while docked', () => {
  test('the tree expands down to each file that gets the focus', async () => {
    const { listRows, openFile, tree } = await openTree({ 'tests/a.rs': '' });
    tree.setDocked(true);

    await openFile('tests/a.rs');
    await waitUntil(() => listRows().length > 4);

    expect(listRows()).toContain('  a.rs');
  });

  test('an open drawer becomes the sidebar, although that was hidden before', async () => {
    const { store, tree } = await openTree();
    tree.setDocked(true);
    tree.toggleDrawer();
    tree.setDocked(false);
    tree.openDrawer();

    tree.setDocked(true);

    expect(selectIsSidebarVisible(store.getState())).toBe(true);
  });
});

test('opens expanded down to the active file only', async () => {
  const { listRows } = await openTree({ 'tests/a.rs': '' });

  expect(listRows()).toEqual(['src', '  main.rs', 'tests', 'Cargo.toml']);
});

test('sorts without regard to case, and numbers by value', async () => {
  const { listRows } = await openTree({ 'day10.rs': '', 'day2.rs': '', 'build.rs': '' });

  expect(listRows().slice(2)).toEqual(['build.rs', 'Cargo.toml', 'day2.rs', 'day10.rs']);
});

test('hides .git and build output, but not a module named target', async () => {
  const { listRows } = await openTree({
    '.git/HEAD': '',
    'target/CACHEDIR.TAG': '',
    'out/CACHEDIR.TAG': '',
    'out/debug/a': '',
    'src/target/mod.rs': '',
  });

  expect(listRows()).toEqual(['src', '  target', '  main.rs', 'Cargo.toml']);
});

test.each(['target/notes.md', '.git/notes.md', 'src/.git'])(
  'refuses to create %s, which the tree would hide',
  async (typedName) => {
    const { disk, tree } = await openTree({ 'target/CACHEDIR.TAG': '' });

    await expect(tree.createFile(disk.directory, typedName)).rejects.toThrow('is reserved for');
  },
);

test('expanding a directory reads that directory alone', async () => {
  const { disk, services, tree } = await openTree({ 'tests/deep/a.rs': '' });
  const listDirectory = jest.spyOn(services.fileSystem, 'listDirectory');

  await tree.toggleDirectory(disk.resolvePath('tests'));

  expect(listDirectory.mock.calls).toEqual([[disk.resolvePath('tests')]]);
});

test('collapsing a directory hides its entries', async () => {
  const { disk, listRows, tree } = await openTree();

  await tree.toggleDirectory(disk.resolvePath('src'));

  expect(listRows()).toEqual(['src', 'Cargo.toml']);
});

test('a new file opens in the editor', async () => {
  const { disk, getActiveFile, store, tree } = await openTree();

  await tree.createFile(disk.directory, ' src/net/mod.rs ');

  expect(getActiveFile().path).toBe(disk.resolvePath('src/net/mod.rs'));
  expect(store.getState().isDrawerOpen).toBe(false);
});

test.each([
  ['', 'Enter a name'],
  ['../a.rs', 'cannot be used as a name'],
  ['/a.rs', 'before and after each slash'],
  ['a\\b.rs', 'backslash'],
  ['é'.repeat(128), 'too long'],
  ['Cargo.toml', 'already exists'],
])('refuses the new file name %j', async (name, expectedMessage) => {
  const { disk, tree } = await openTree();

  await expect(tree.createFile(disk.directory, name)).rejects.toThrow(expectedMessage);
});

test('a rename never replaces another file', async () => {
  const { disk, getEntry, tree } = await openTree({ 'src/lib.rs': 'library' });

  await expect(tree.renameEntry(getEntry('main.rs'), 'lib.rs')).rejects.toThrow('already exists');

  expect(await disk.readText('src/lib.rs')).toBe('library');
});

test('without the language server, a rename still updates the mod line', async () => {
  const { getActiveFile, getEntry, tree } = await openTree(MODULE_FILES);

  await tree.renameEntry(getEntry('lexer.rs'), 'scanner.rs');

  expect(getActiveFile().content.toString()).toBe('mod scanner;\n');
});

test('a cancelled rename changes nothing', async () => {
  const { disk, getEntry, tree } = await openTree(MODULE_FILES);

  await tree.renameEntry(getEntry('lexer.rs'), 'scanner.rs', AbortSignal.abort());

  expect(await disk.hasPath('src/lexer.rs')).toBe(true);
});

test('a moved file is shown in its new directory', async () => {
  const { disk, getEntry, listRows, tree } = await openTree();
  await tree.createDirectory(disk.directory, 'examples');

  await tree.moveEntry(getEntry('main.rs'), disk.resolvePath('examples'));

  expect(listRows()).toEqual(['examples', '  main.rs', 'src', 'Cargo.toml']);
});

test.each([
  ['confirm', false],
  [null, true],
])(
  'answering %s to the delete dialog leaves the directory: %s',
  async (choice, expectedToExist) => {
    const { disk, getEntry, stores, tree } = await openTree();

    const deleting = tree.deleteEntry(getEntry('src'));
    stores.feedback.getState().dialogs[0]!.submitChoice(choice);
    await deleting;

    expect(await disk.hasPath('src')).toBe(expectedToExist);
  },
);

test('the delete dialog warns of unsaved changes', async () => {
  const { fileId, getEntry, stores, tree, typeText } = await openTree();
  typeText(fileId, 'a');

  void tree.deleteEntry(getEntry('src'));

  expect(stores.feedback.getState().dialogs[0]!.message).toMatch('including your unsaved changes');
});

test('a project directory that cannot be listed is an error', async () => {
  const { disk, store, tree } = await openTree();
  await disk.deletePath(disk.directory);

  await tree.refreshTree();

  expect(store.getState().errorMessage).toBe('The file or folder no longer exists.');
});

test('a renamed directory and the directories in it stay expanded', async () => {
  const { disk, getEntry, listRows, tree } = await openTree({ 'src/parser/mod.rs': '' });
  await tree.toggleDirectory(disk.resolvePath('src/parser'));

  await tree.renameEntry(getEntry('src'), 'code');

  expect(listRows()).toEqual(['code', '  parser', '    mod.rs', '  main.rs', 'Cargo.toml']);
});
