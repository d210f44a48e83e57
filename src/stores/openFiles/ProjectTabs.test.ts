import { getProjectDataDirectory } from '@/lib/appDirectories';
import { createPosixError } from '@dev/posixError';
import {
  type EditingSession,
  blockFileCall,
  launchEditor,
  relaunchEditor,
  startEditing,
} from '@tests/support/editingSession';

const MAIN = 'src/main.rs';
const AUTO_SAVE = { settings: { autoSaveDelaySec: 1 } };

jest.useFakeTimers();

/** Types, and waits just long enough for the recovery copy. */
async function startUnsavedEdit(options = {}) {
  const session = await startEditing({ [MAIN]: 'saved\r\n' }, options);
  session.typeText(session.fileId, 'unsaved');
  await jest.advanceTimersByTimeAsync(500);
  return session;
}

function failReads({ services: { fileSystem } }: EditingSession, pathSuffix: string) {
  const { readFile } = fileSystem;
  return jest
    .spyOn(fileSystem, 'readFile')
    .mockImplementation((path) =>
      path.endsWith(pathSuffix) ? Promise.reject(createPosixError('EIO', path)) : readFile(path),
    );
}

describe('after the app is killed', () => {
  test('tabs, their order, the active tab and cursors are restored', async () => {
    const session = await startEditing({ [MAIN]: '', 'b.rs': 'one\ntwo', 'a.rs': '' });
    await session.openFile('b.rs');
    await session.openFile('a.rs');
    await session.actions.openLocation({
      path: session.disk.resolvePath('b.rs'),
      line: 1,
      column: 2,
    });
    await session.actions.flushSession();

    const { getActiveFile, listTabs, disk } = await relaunchEditor(session);

    expect(listTabs()).toEqual([MAIN, 'b.rs', 'a.rs']);
    expect(getActiveFile()).toMatchObject({
      path: disk.resolvePath('b.rs'),
      cursorLine: 1,
      cursorCol: 2,
    });
  });

  test('unsaved text is restored and dirty, and the file is unchanged', async () => {
    const { disk, getActiveFile } = await relaunchEditor(await startUnsavedEdit());

    expect(getActiveFile().content.toString()).toBe('saved\nunsaved');
    expect(getActiveFile()).toMatchObject({ isDirty: true, conflict: null });
    expect(await disk.readText(MAIN)).toBe('saved\r\n');
  });

  test('unsaved text is restored although typing never paused', async () => {
    const session = await startEditing({ [MAIN]: '' });
    for (const character of 'abcde') {
      session.typeText(session.fileId, character);
      await jest.advanceTimersByTimeAsync(100);
    }

    expect((await relaunchEditor(session)).getActiveFile().content.toString()).toBe('abcde');
  });

  test('recovered text survives a second kill', async () => {
    const secondSession = await relaunchEditor(await startUnsavedEdit());
    await jest.advanceTimersByTimeAsync(5_000);

    const { getActiveFile } = await relaunchEditor(secondSession);

    expect(getActiveFile().content.toString()).toBe('saved\nunsaved');
  });

  test('recovered text is saved with the line endings of its file', async () => {
    const { actions, disk, projectId } = await relaunchEditor(await startUnsavedEdit());

    await actions.saveProjectFiles(projectId);

    expect(await disk.readText(MAIN)).toBe('saved\r\nunsaved');
  });

  test('recovered text does not overwrite a file that changed meanwhile', async () => {
    const session = await startUnsavedEdit(AUTO_SAVE);
    await session.disk.writeFile(MAIN, 'theirs');

    const { disk, getActiveFile } = await relaunchEditor(session);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getActiveFile().conflict).toBe('changed');
    expect(await disk.readText(MAIN)).toBe('theirs');
  });

  test('discarded text stays discarded', async () => {
    const session = await startUnsavedEdit();
    const closing = session.actions.closeFile(session.fileId);
    await jest.advanceTimersByTimeAsync(0);
    session.stores.feedback.getState().dialogs[0]!.submitChoice('discard');
    await closing;

    expect((await relaunchEditor(session)).listTabs()).toEqual([]);
  });

  test('nothing is written while a restored tab is still being read', async () => {
    const { actions, disk, services } = await startUnsavedEdit(AUTO_SAVE);
    actions.dispose();
    const pendingRead = blockFileCall(services, 'readFile', disk.resolvePath(MAIN));
    const newSession = await launchEditor(services);
    await pendingRead;
    const writeFile = jest.spyOn(services.fileSystem, 'writeFileAtomically');
    const writeRecord = jest.spyOn(services.keyValue, 'setItem');

    await jest.advanceTimersByTimeAsync(5_000);
    await newSession.actions.flushSession();

    expect(writeFile).not.toHaveBeenCalled();
    expect(writeRecord).not.toHaveBeenCalled();
  });

  test('a file that cannot be read is not written, and its unsaved text is restored', async () => {
    const session = await startUnsavedEdit(AUTO_SAVE);
    const readFile = failReads(session, MAIN);

    const { disk, getActiveFile } = await relaunchEditor(session);
    await jest.advanceTimersByTimeAsync(5_000);

    readFile.mockRestore();
    expect(await disk.readText(MAIN)).toBe('saved\r\n');
    expect(getActiveFile().content.toString()).toBe('saved\nunsaved');
  });

  test('a recovery copy that cannot be read is kept for the next start', async () => {
    const session = await startUnsavedEdit();
    const readFile = failReads(session, '.json');
    const secondSession = await relaunchEditor(session);
    await jest.advanceTimersByTimeAsync(5_000);
    readFile.mockRestore();

    const { getActiveFile } = await relaunchEditor(secondSession);

    expect(secondSession.getToast()).toMatch('Cannot recover unsaved text');
    expect(getActiveFile().content.toString()).toBe('saved\nunsaved');
  });

  test('unsaved text is restored although the tabs record is corrupt', async () => {
    const session = await startUnsavedEdit();
    await session.services.keyValue.setItem(`editorTabs/${session.projectId}`, '{');

    const { getActiveFile } = await relaunchEditor(session);

    expect(getActiveFile().content.toString()).toBe('saved\nunsaved');
  });
});

test('tabs follow a renamed project, and nothing is recreated at the old path', async () => {
  const { disk, fileId, getActiveFile, projectId, stores } = await startUnsavedEdit(AUTO_SAVE);

  await stores.projects.getState().renameProject(projectId, 'renamed');
  await jest.advanceTimersByTimeAsync(5_000);

  const path = `${stores.system.directories.workspace}/renamed/${MAIN}`;
  expect(getActiveFile()).toMatchObject({ id: fileId, path });
  expect(await disk.readText(path)).toBe('saved\r\nunsaved');
  expect(await disk.hasPath(disk.directory)).toBe(false);
});

test('tabs close with a deleted project, and nothing of it is recreated', async () => {
  const { disk, listTabs, projectId, services, stores } = await startUnsavedEdit(AUTO_SAVE);

  await stores.projects.getState().deleteProject(projectId);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(listTabs()).toEqual([]);
  expect(await disk.hasPath(disk.directory)).toBe(false);
  expect(await disk.hasPath(getProjectDataDirectory(stores.system.directories, projectId))).toBe(
    false,
  );
  expect(await services.keyValue.getItem(`editorTabs/${projectId}`)).toBeNull();
});

describe('with a second project', () => {
  async function openSecondProject({ disk, stores: { projects, system } }: EditingSession) {
    await disk.writeFile(`${system.directories.workspace}/other/src/lib.rs`, 'library');
    await projects.getState().refreshProjects();
    projects
      .getState()
      .openProject(projects.getState().projects.find(({ name }) => name === 'other')!.id);
    await jest.advanceTimersByTimeAsync(0);
  }

  test('its first visit shows its crate root', async () => {
    const session = await startUnsavedEdit();

    await openSecondProject(session);

    expect(session.getActiveFile().content.toString()).toBe('library');
  });

  test('returning to the first finds its tab with unsaved text and undo history', async () => {
    const session = await startUnsavedEdit();
    const fileBeforeSwitch = session.getActiveFile();
    await openSecondProject(session);

    session.stores.projects.getState().openProject(session.projectId);
    await jest.advanceTimersByTimeAsync(0);

    expect(session.getActiveFile()).toBe(fileBeforeSwitch);
  });
});
