import { blockFileCall, startEditing } from '@tests/support/editingSession';

const MAIN = 'src/main.rs';

jest.useFakeTimers();

describe('a clean tab', () => {
  test('reloads silently and keeps the cursor', async () => {
    const { actions, disk, fileId, getFile, getToast } = await startEditing({
      [MAIN]: 'fn a(){run();}',
    });
    actions.dispatchTransaction(fileId, { selection: { anchor: 'fn a(){ru'.length } });
    await disk.writeFile(MAIN, 'fn a() {\n    run();\n}\n');

    await actions.checkDiskChanges();

    expect(getFile(fileId).content.toString()).toBe('fn a() {\n    run();\n}\n');
    expect(getFile(fileId)).toMatchObject({ isDirty: false, cursorLine: 1, cursorCol: 6 });
    expect(getToast()).toBeUndefined();
  });

  test('reloads when the poll sees a new timestamp', async () => {
    const { actions, disk, getActiveFile } = await startEditing({ [MAIN]: 'old' });
    await actions.checkActiveFile();
    await disk.writeFile(MAIN, 'new');

    await actions.checkActiveFile();

    expect(getActiveFile().content.toString()).toBe('new');
  });

  test('adopts line endings that changed on disk', async () => {
    const { actions, disk, fileId, typeText } = await startEditing({ [MAIN]: 'a\r\n' });
    await disk.writeFile(MAIN, 'a\n');
    await actions.checkDiskChanges();

    typeText(fileId, 'b\n');
    await actions.saveFile(fileId);

    expect(await disk.readText(MAIN)).toBe('a\nb\n');
  });

  test('keeps line endings that changed on disk through undo and redo', async () => {
    const { actions, disk, fileId, typeText } = await startEditing({ [MAIN]: 'a\r\n' });
    typeText(fileId, 'b');
    await actions.saveFile(fileId);
    await disk.writeFile(MAIN, 'a\nb');
    await actions.checkDiskChanges();

    actions.undoEdit(fileId);
    actions.redoEdit(fileId);
    typeText(fileId, 'c');
    await actions.saveFile(fileId);

    expect(await disk.readText(MAIN)).toBe('a\nbc');
  });

  test('keeps text typed while the changed file is being read', async () => {
    const { actions, disk, fileId, getFile, services, typeText } = await startEditing({
      [MAIN]: '',
    });
    await disk.writeFile(MAIN, 'theirs');
    const pendingRead = blockFileCall(services, 'readFile', disk.resolvePath(MAIN));
    const checking = actions.checkDiskChanges();
    const { release } = await pendingRead;

    typeText(fileId, 'mine');
    release();
    await checking;

    expect(getFile(fileId).content.toString()).toBe('mine');
  });

  test('closes when its file is deleted', async () => {
    const { actions, disk, getToast, listTabs } = await startEditing({ [MAIN]: 'a' });
    await disk.deletePath(MAIN);

    await actions.checkDiskChanges();

    expect(listTabs()).toEqual([]);
    expect(getToast()).toBe('Closed main.rs: It was moved or deleted.');
  });
});

async function startDirtyTab() {
  const session = await startEditing({ [MAIN]: 'base' }, { settings: { autoSaveDelaySec: 1 } });
  session.typeText(session.fileId, ' mine');
  return session;
}

describe('a dirty tab whose file changed', () => {
  async function startConflict() {
    const session = await startDirtyTab();
    await session.disk.writeFile(MAIN, 'BASE');
    await jest.advanceTimersByTimeAsync(5_000);
    return session;
  }

  test('is not auto-saved, and keeps both versions', async () => {
    const { disk, getActiveFile } = await startConflict();

    expect(await disk.readText(MAIN)).toBe('BASE');
    expect(getActiveFile().content.toString()).toBe('base mine');
    expect(getActiveFile().conflict).toBe('changed');
  });

  test('fails the save before a run, by name', async () => {
    const { actions, projectId } = await startConflict();

    await expect(actions.saveProjectFiles(projectId)).rejects.toThrow(
      'Cannot save main.rs: It was changed outside the editor.',
    );
  });

  test('overwrites the file when the user keeps the editor version', async () => {
    const { actions, disk, fileId, getFile } = await startConflict();

    await actions.resolveConflict(fileId, 'editor');

    expect(await disk.readText(MAIN)).toBe('base mine');
    expect(getFile(fileId)).toMatchObject({ isDirty: false, conflict: null });
  });

  test('shows the file when the user keeps the disk version', async () => {
    const { actions, fileId, getFile } = await startConflict();

    await actions.resolveConflict(fileId, 'disk');

    expect(getFile(fileId).content.toString()).toBe('BASE');
    expect(getFile(fileId)).toMatchObject({ isDirty: false, conflict: null });
  });

  test('gets its text back by undo after loading the disk version', async () => {
    const { actions, fileId, getFile } = await startConflict();
    await actions.resolveConflict(fileId, 'disk');

    actions.undoEdit(fileId);

    expect(getFile(fileId).content.toString()).toBe('base mine');
  });

  test('has no conflict once the outside change is reverted', async () => {
    const { actions, disk, getActiveFile } = await startConflict();
    await disk.writeFile(MAIN, 'base');

    await actions.checkDiskChanges();

    expect(getActiveFile()).toMatchObject({ isDirty: true, conflict: null });
  });
});

describe('a dirty tab whose file was deleted', () => {
  test('keeps its text and does not recreate the file', async () => {
    const { disk, getActiveFile } = await startDirtyTab();
    await disk.deletePath(MAIN);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await disk.hasPath(MAIN)).toBe(false);
    expect(getActiveFile().conflict).toBe('deleted');
  });

  test('recreates the file and its directory when the user asks', async () => {
    const { actions, disk, fileId } = await startDirtyTab();
    await disk.deletePath('src');
    await actions.checkDiskChanges();

    await actions.resolveConflict(fileId, 'editor');

    expect(await disk.readText(MAIN)).toBe('base mine');
  });

  test('closes when the user discards it', async () => {
    const { actions, disk, fileId, listTabs } = await startDirtyTab();
    await disk.deletePath(MAIN);
    await actions.checkDiskChanges();

    await actions.resolveConflict(fileId, 'disk');

    expect(listTabs()).toEqual([]);
  });
});
