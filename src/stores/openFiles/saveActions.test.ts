import { createPosixError } from '@dev/posixError';
import { type EditingSession, blockFileCall, startEditing } from '@tests/support/editingSession';

const MAIN = 'src/main.rs';
const AUTO_SAVE = { settings: { autoSaveDelaySec: 3 } };

jest.useFakeTimers();

describe('saving', () => {
  test('writes the text and makes the file clean', async () => {
    const { actions, disk, fileId, getFile, typeText } = await startEditing({ [MAIN]: 'a' });
    typeText(fileId, 'b');

    await actions.saveFile(fileId);

    expect(await disk.readText(MAIN)).toBe('ab');
    expect(getFile(fileId)).toMatchObject({
      isDirty: false,
      savedContent: getFile(fileId).content,
    });
  });

  test.each([
    ['CRLF', 'a\r\nb\r\n', 'a\r\nXb\r\n'],
    ['mixed line endings', 'a\r\nb\nc\r\n', 'a\r\nXb\nc\r\n'],
    ['a BOM', '\uFEFFa\nb\n', '\uFEFFa\nXb\n'],
    ['tabs and no final newline', 'a\n\tb\t', 'a\nX\tb\t'],
  ])(
    'changes only the edited bytes of a file with %s',
    async (_description, text, expectedText) => {
      const { actions, disk, fileId, typeText } = await startEditing({ [MAIN]: text });
      typeText(fileId, 'X', 2);

      await actions.saveFile(fileId);

      expect(await disk.readText(MAIN)).toBe(expectedText);
    },
  );

  test('on a full disk keeps the original, keeps the tab dirty and names the cause', async () => {
    const session = await startEditing({ [MAIN]: 'a' });
    session.typeText(session.fileId, 'b');
    jest
      .spyOn(session.services.fileSystem, 'writeFileAtomically')
      .mockRejectedValue(createPosixError('ENOSPC', MAIN));

    await session.actions.saveFile(session.fileId);

    expect(await session.disk.readText(MAIN)).toBe('a');
    expect(session.getActiveFile().isDirty).toBe(true);
    expect(session.getToast()).toMatch('Cannot save main.rs: The phone is out of storage');
  });

  test('on a full disk reports the auto-saves of one minute once', async () => {
    const session = await startEditing({ [MAIN]: 'a' }, AUTO_SAVE);
    session.typeText(session.fileId, 'b');
    await session.actions.flushSession();
    jest
      .spyOn(session.services.fileSystem, 'writeFileAtomically')
      .mockRejectedValue(createPosixError('ENOSPC', MAIN));
    const messages: unknown[] = [];
    session.stores.feedback.subscribe(({ toast }) => messages.push(toast?.message));

    for (const text of 'cde') {
      session.typeText(session.fileId, text);
      await jest.advanceTimersByTimeAsync(3_000);
    }

    expect(messages).toEqual([expect.stringMatching('Cannot save main.rs: The phone is out of')]);
  });

  test('leaves text typed during the write dirty', async () => {
    const { actions, disk, fileId, getFile, services, typeText } = await startEditing({
      [MAIN]: '',
    });
    typeText(fileId, 'a');
    const pendingWrite = blockFileCall(services, 'writeFileAtomically', disk.resolvePath(MAIN));
    const saving = actions.saveFile(fileId);
    const { release } = await pendingWrite;

    typeText(fileId, 'b');
    release();
    await saving;

    expect(await disk.readText(MAIN)).toBe('a');
    expect(getFile(fileId).isDirty).toBe(true);
  });

  test('gives each path its own latest text when tabs switch during a write', async () => {
    const session = await startEditing({ [MAIN]: '', 'src/lib.rs': '' });
    const { actions, disk, fileId: mainId, services, typeText } = session;
    const libId = await session.openFile('src/lib.rs');
    typeText(mainId, 'main 1');
    const pendingWrite = blockFileCall(services, 'writeFileAtomically', disk.resolvePath(MAIN));
    const saves = [actions.saveFile(mainId)];
    const { release } = await pendingWrite;

    typeText(libId, 'lib');
    actions.activateTab(session.getFile(mainId).viewId);
    typeText(mainId, ', main 2');
    saves.push(actions.saveFile(libId), actions.saveFile(mainId));
    await jest.advanceTimersByTimeAsync(0);
    release();
    await Promise.all(saves);

    expect(await disk.readText(MAIN)).toBe('main 1, main 2');
    expect(await disk.readText('src/lib.rs')).toBe('lib');
  });

  test('a project writes all of its dirty files', async () => {
    const session = await startEditing({ [MAIN]: '', 'src/lib.rs': '' });
    session.typeText(session.fileId, 'main');
    session.typeText(await session.openFile('src/lib.rs'), 'lib');

    await session.actions.saveProjectFiles(session.projectId);

    expect(await session.disk.readText(MAIN)).toBe('main');
    expect(await session.disk.readText('src/lib.rs')).toBe('lib');
  });
});

describe('auto-save', () => {
  test('fires when the delay passes with no further edit', async () => {
    const { disk, fileId, typeText } = await startEditing({ [MAIN]: '' }, AUTO_SAVE);
    typeText(fileId, 'a');
    await jest.advanceTimersByTimeAsync(2_000);
    typeText(fileId, 'b');

    await jest.advanceTimersByTimeAsync(2_999);
    expect(await disk.readText(MAIN)).toBe('');
    await jest.advanceTimersByTimeAsync(1);
    expect(await disk.readText(MAIN)).toBe('ab');
  });

  test('stops when the delay is set to 0', async () => {
    const { disk, fileId, stores, typeText } = await startEditing({ [MAIN]: '' }, AUTO_SAVE);
    typeText(fileId, 'a');

    await stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await disk.readText(MAIN)).toBe('');
  });

  test('saves earlier edits once it is turned on', async () => {
    const { disk, fileId, stores, typeText } = await startEditing({ [MAIN]: '' });
    typeText(fileId, 'a');

    await stores.settings.getState().updateSettings({ autoSaveDelaySec: 1 });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await disk.readText(MAIN)).toBe('a');
  });
});

describe('format on save', () => {
  const FORMAT_ON_SAVE = { settings: { formatOnSave: true, autoSaveDelaySec: 3 } };

  test('formats for the Save command', async () => {
    const { actions, disk, fileId, typeText } = await startEditing({ [MAIN]: '' }, FORMAT_ON_SAVE);
    typeText(fileId, 'fn a() {\nb();\n}');

    void actions.saveFile(fileId);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await disk.readText(MAIN)).toBe('fn a() {\n    b();\n}\n');
  });

  test('does not format for auto-save', async () => {
    const { disk, fileId, typeText } = await startEditing({ [MAIN]: '' }, FORMAT_ON_SAVE);
    typeText(fileId, 'fn a() {\nb();\n}');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await disk.readText(MAIN)).toBe('fn a() {\nb();\n}');
  });

  test('saves a file with syntax errors as it is', async () => {
    const { actions, disk, fileId, typeText } = await startEditing({ [MAIN]: '' }, FORMAT_ON_SAVE);
    typeText(fileId, 'fn a( {');

    void actions.saveFile(fileId);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await disk.readText(MAIN)).toBe('fn a( {');
  });
});

describe('closing a dirty tab', () => {
  /** Leaves the dialog open for longer than the auto-save delay before it answers. */
  async function closeDirtyTab(session: EditingSession, choice: string | null) {
    const fileId = session.getActiveFile().id;
    session.typeText(fileId, ' edited');
    const closing = session.actions.closeFile(fileId);
    await jest.advanceTimersByTimeAsync(10_000);
    session.stores.feedback.getState().dialogs[0]!.submitChoice(choice);
    await closing;
  }

  test.each([
    { choice: 'save', expectedText: 'old edited', expectedTabs: [] },
    { choice: 'discard', expectedText: 'old', expectedTabs: [] },
    { choice: null, expectedText: 'old', expectedTabs: [MAIN] },
  ])('follows the choice $choice', async ({ choice, expectedText, expectedTabs }) => {
    const session = await startEditing({ [MAIN]: 'old' }, AUTO_SAVE);

    await closeDirtyTab(session, choice);

    expect(await session.disk.readText(MAIN)).toBe(expectedText);
    expect(session.listTabs()).toEqual(expectedTabs);
  });

  test('resumes auto-save after Cancel', async () => {
    const session = await startEditing({ [MAIN]: 'old' }, AUTO_SAVE);

    await closeDirtyTab(session, null);
    await jest.advanceTimersByTimeAsync(3_000);

    expect(await session.disk.readText(MAIN)).toBe('old edited');
  });

  test('keeps the tab when the save fails', async () => {
    const session = await startEditing({ [MAIN]: 'old' });
    jest
      .spyOn(session.services.fileSystem, 'writeFileAtomically')
      .mockRejectedValue(createPosixError('ENOSPC', MAIN));

    await closeDirtyTab(session, 'save');

    expect(session.getActiveFile().content.toString()).toBe('old edited');
  });
});
