import { startEditing } from '@tests/support/editingSession';

const MAIN = 'src/main.rs';
const LIB = 'src/lib.rs';

describe('opening', () => {
  test.each([
    ['binary', new Uint8Array([0x7f, 0x45, 0x4c, 0x46, 0]), 'binary'],
    ['Latin-1', new Uint8Array([0x63, 0x61, 0x66, 0xe9]), 'not UTF-8'],
    ['oversized', new Uint8Array(5 * 1024 * 1024 + 1).fill(0x61), 'limit of 5 MB'],
    ['overlong', new Uint8Array(200_001).fill(0x0a), 'limit of 200,000 lines'],
  ])('a %s file names the cause and adds no tab', async (_kind, bytes, expectedCause) => {
    const { getToast, listTabs, openFile } = await startEditing({ [MAIN]: '', 'data.txt': bytes });

    await openFile('data.txt');

    expect(getToast()).toMatch(new RegExp(`^Cannot open data.txt: .*${expectedCause}`));
    expect(listTabs()).toEqual([MAIN]);
  });

  test('a file twice at once adds one tab', async () => {
    const { listTabs, openFile } = await startEditing({ [MAIN]: '', [LIB]: '' });

    await Promise.all([openFile(LIB), openFile('src/../src/lib.rs')]);

    expect(listTabs()).toEqual([MAIN, LIB]);
  });

  test('a file outside the project makes it read-only', async () => {
    const { getFile, openFile, typeText } = await startEditing({
      [MAIN]: '',
      '/std/vec.rs': 'std',
    });
    const fileId = await openFile('/std/vec.rs');

    typeText(fileId, 'x');

    expect(getFile(fileId).isReadOnly).toBe(true);
    expect(getFile(fileId).content.toString()).toBe('std');
  });
});

test('closing the active tab activates its neighbor', async () => {
  const { actions, fileId, getActiveFile, openFile } = await startEditing({
    [MAIN]: '',
    [LIB]: '',
  });

  await actions.closeFile(await openFile(LIB));

  expect(getActiveFile().id).toBe(fileId);
});

test('listeners see changes in order when one of them edits', async () => {
  const { actions, fileId, typeText } = await startEditing({ [MAIN]: '' });
  const versions: number[] = [];
  actions.onFileEvent(({ file }) => {
    if (file.version === 2) typeText(fileId, 'b');
  });
  actions.onFileEvent(({ file }) => versions.push(file.version));

  typeText(fileId, 'a');

  expect(versions).toEqual([2, 3]);
});

describe('a jump', () => {
  async function jumpFromMainToLib() {
    const session = await startEditing({ [MAIN]: 'one\ncall()', [LIB]: '\n\nfn call() {}' });
    session.actions.dispatchTransaction(session.fileId, {
      selection: { anchor: 'one\nca'.length },
    });
    await session.actions.openLocation({ path: session.disk.resolvePath(LIB), line: 2, column: 3 });
    return session;
  }

  test('opens the file with the cursor at the location', async () => {
    const { disk, getActiveFile } = await jumpFromMainToLib();

    expect(getActiveFile()).toMatchObject({
      path: disk.resolvePath(LIB),
      cursorLine: 2,
      cursorCol: 3,
    });
  });

  test('returns to where it began', async () => {
    const { actions, fileId, getActiveFile, stores } = await jumpFromMainToLib();

    await actions.jumpBack();

    expect(getActiveFile()).toMatchObject({ id: fileId, cursorLine: 1, cursorCol: 2 });
    expect(stores.openFiles.getState().jumpHistory).toEqual([]);
  });

  test('returns to the same text after lines are added above it', async () => {
    const { actions, fileId, getActiveFile, typeText } = await jumpFromMainToLib();
    typeText(fileId, 'use a;\n', 0);

    await actions.jumpBack();

    expect(getActiveFile()).toMatchObject({ cursorLine: 2, cursorCol: 2 });
  });

  test('returns to a file that was renamed', async () => {
    const { actions, disk, fileId, getActiveFile } = await jumpFromMainToLib();
    const newPath = disk.resolvePath('src/app.rs');
    await actions.applyFileOperations([{ type: 'rename', path: disk.resolvePath(MAIN), newPath }]);

    await actions.jumpBack();

    expect(getActiveFile().id).toBe(fileId);
  });

  test('returns to a closed file that was renamed', async () => {
    const { actions, disk, fileId, getActiveFile } = await jumpFromMainToLib();
    const newPath = disk.resolvePath('src/app.rs');
    await actions.closeFile(fileId);
    await actions.applyFileOperations([{ type: 'rename', path: disk.resolvePath(MAIN), newPath }]);

    await actions.jumpBack();

    expect(getActiveFile().path).toBe(newPath);
  });

  test('is dropped when the file tree deletes the file where it began', async () => {
    const { actions, disk, stores } = await jumpFromMainToLib();

    await actions.applyFileOperations([{ type: 'delete', path: disk.resolvePath(MAIN) }]);

    expect(stores.openFiles.getState().jumpHistory).toEqual([]);
  });

  test('is skipped when another program has deleted the file where it began', async () => {
    const { actions, disk, fileId, getActiveFile } = await jumpFromMainToLib();
    await actions.openLocation({ path: disk.resolvePath('Cargo.toml'), line: 0, column: 0 });
    await disk.deletePath(LIB);
    await actions.checkDiskChanges();

    await actions.jumpBack();

    expect(getActiveFile().id).toBe(fileId);
  });

  test('past the end of the file lands at its end', async () => {
    const { actions, disk, getActiveFile } = await startEditing({ [MAIN]: 'a\nbc' });

    await actions.openLocation({ path: disk.resolvePath(MAIN), line: 99, column: 0 }, 5);

    expect(getActiveFile()).toMatchObject({ cursorLine: 1, cursorCol: 2 });
  });
});
