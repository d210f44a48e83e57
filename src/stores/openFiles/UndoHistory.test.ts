import { blockFileCall } from '@tests/support/editingSession';
import { createReplacement, startWorkspace } from '@tests/support/workspaceEdits';

const MAIN = 'src/main.rs';
const LIB = 'src/lib.rs';
const CREATED = 'src/shapes/dot.rs';

/** Edits the active file and a closed one, and moves a third. */
async function renameModule() {
  const session = await startWorkspace({ [MAIN]: 'mod a;', [LIB]: 'use a;', 'src/a.rs': 'module' });
  await session.applyEdit(
    createReplacement(MAIN, 'mod a;', 'mod b;'),
    createReplacement(LIB, 'use a;', 'use b;'),
    { type: 'rename', path: 'src/a.rs', newPath: 'src/b.rs' },
  );

  async function saveAndRead() {
    const { disk, saveAll } = session;
    await saveAll();
    const modulePath = (await disk.hasPath('src/a.rs')) ? 'a.rs' : 'b.rs';
    return [await disk.readText(MAIN), await disk.readText(LIB), modulePath];
  }
  return { ...session, saveAndRead };
}

const BEFORE_RENAME = ['mod a;', 'use a;', 'a.rs'];
const AFTER_RENAME = ['mod b;', 'use b;', 'b.rs'];

async function extractModule() {
  const session = await startWorkspace({ [MAIN]: 'main' });
  await session.applyEdit({ type: 'create', path: CREATED }, createReplacement(CREATED, '', 'Dot'));
  return session;
}

describe('Undo of a workspace edit', () => {
  test.each([MAIN, LIB])('in %s reverts every file', async (path) => {
    const { saveAndRead, undoIn } = await renameModule();

    await undoIn(path);

    expect(await saveAndRead()).toEqual(BEFORE_RENAME);
  });

  test('reverts a file whose tab was saved and closed', async () => {
    const { actions, getTab, saveAll, saveAndRead, undoIn } = await renameModule();
    await saveAll();
    await actions.closeFile(getTab(LIB).id);

    await undoIn(MAIN);

    expect(await saveAndRead()).toEqual(BEFORE_RENAME);
  });

  test('follows a renamed project', async () => {
    const { actions, fileId, getFile, projectId, stores } = await renameModule();
    await stores.projects.getState().renameProject(projectId, 'renamed');

    actions.undoEdit(fileId);
    await actions.checkDiskChanges();

    expect(getFile(fileId).content.toString()).toBe('mod a;');
  });

  test('deletes a created file and its directory, from a tab that was not edited', async () => {
    const { disk, listTabs, saveAll, undoIn } = await extractModule();
    await saveAll();

    await undoIn(MAIN);

    expect(await disk.hasPath('src/shapes')).toBe(false);
    expect(listTabs()).toEqual([MAIN]);
  });

  test('that moved a file and was saved is saved too', async () => {
    const { disk, saveAll, undoIn } = await renameModule();
    await saveAll();

    await undoIn(MAIN);

    expect([await disk.readText(MAIN), await disk.readText(LIB)]).toEqual(['mod a;', 'use a;']);
  });

  test('keeps extracted code on disk until it is saved in its old file', async () => {
    const { applyEdit, disk, saveAll, services, undoIn } = await startWorkspace({ [MAIN]: 'Dot' });
    await applyEdit(
      { type: 'create', path: CREATED },
      createReplacement(CREATED, '', 'Dot'),
      createReplacement(MAIN, 'Dot', 'mod dot;'),
    );
    await saveAll();
    const pendingSave = blockFileCall(services, 'writeFileAtomically', disk.resolvePath(MAIN));

    void undoIn(MAIN);
    await pendingSave;

    expect(await disk.readText(CREATED)).toBe('Dot');
  });

  test('keeps a created directory that has gained a file', async () => {
    const { disk, undoIn } = await extractModule();
    await disk.writeFile('src/shapes/line.rs', 'Line');

    await undoIn(MAIN);

    expect(await disk.readText('src/shapes/line.rs')).toBe('Line');
  });

  test('keeps a file that was created empty and has been written since', async () => {
    const { applyEdit, disk, undoIn } = await startWorkspace({ [MAIN]: 'main' });
    await applyEdit({ type: 'create', path: CREATED });
    await disk.writeFile(CREATED, 'Dot');

    await undoIn(MAIN);

    expect(await disk.readText(CREATED)).toBe('Dot');
  });
});

describe('Redo of a workspace edit', () => {
  test.each([MAIN, LIB])('in %s applies it to every file again', async (path) => {
    const { redoIn, saveAndRead, undoIn } = await renameModule();
    await undoIn(MAIN);

    await redoIn(path);

    expect(await saveAndRead()).toEqual(AFTER_RENAME);
  });

  test('brings back the redo steps of a file that Undo deleted', async () => {
    const { getTab, getText, redoIn, typeText, undoIn } = await extractModule();
    typeText(getTab(CREATED).id, ' typed');
    await undoIn(CREATED);
    await undoIn(CREATED);

    await redoIn(MAIN);
    await redoIn(CREATED);

    expect(getText(CREATED)).toBe('Dot typed');
  });

  test('does not replace a file that has taken the new path', async () => {
    const { disk, getText, redoIn, undoIn } = await renameModule();
    await undoIn(MAIN);
    await disk.writeFile('src/b.rs', 'other');

    await redoIn(MAIN);

    expect([getText(MAIN), await disk.readText('src/b.rs')]).toEqual(['mod a;', 'other']);
  });
});

describe('when another file has changed since', () => {
  async function undoAfterTyping() {
    const session = await renameModule();
    session.typeText(session.getTab(LIB).id, '!');
    await session.undoIn(MAIN);
    return session;
  }

  test('Undo names it', async () => {
    const { waitForDialog } = await undoAfterTyping();

    expect((await waitForDialog()).message).toContain('lib.rs has changed since.');
  });

  test('Undo changes nothing', async () => {
    const { respondToDialog, saveAndRead } = await undoAfterTyping();

    await respondToDialog(null);

    expect(await saveAndRead()).toEqual(['mod b;', 'use b;!', 'b.rs']);
  });

  test('the user can undo the current file alone', async () => {
    const { respondToDialog, saveAndRead } = await undoAfterTyping();

    await respondToDialog('confirm');

    expect(await saveAndRead()).toEqual(['mod a;', 'use b;!', 'b.rs']);
  });

  test('Undo works again once that change is undone', async () => {
    const { respondToDialog, saveAndRead, undoIn } = await undoAfterTyping();
    await respondToDialog(null);
    await undoIn(LIB);

    await undoIn(MAIN);

    expect(await saveAndRead()).toEqual(BEFORE_RENAME);
  });
});

describe('Discard', () => {
  async function discardTab(
    session: Awaited<ReturnType<typeof renameModule>>,
    path: string,
    ...nextResponses: (string | null)[]
  ) {
    const closing = session.actions.closeFile(session.getTab(path).id);
    for (const response of ['discard', ...nextResponses]) await session.respondToDialog(response);
    await closing;
  }

  test('says that it reverts the other files of an unsaved workspace edit', async () => {
    const { actions, fileId, waitForDialog } = await renameModule();

    void actions.closeFile(fileId);

    expect((await waitForDialog()).message).toContain('“Refactor”');
  });

  test('reverts an unsaved workspace edit in every file', async () => {
    const session = await renameModule();
    session.typeText(session.fileId, ' typed');

    await discardTab(session, MAIN);

    expect(await session.saveAndRead()).toEqual(BEFORE_RENAME);
  });

  test('keeps a workspace edit that was saved', async () => {
    const session = await renameModule();
    await session.saveAll();
    session.typeText(session.fileId, ' typed');

    await discardTab(session, MAIN);

    expect(await session.saveAndRead()).toEqual(AFTER_RENAME);
  });

  test('reverts an unsaved Undo in every file', async () => {
    const session = await renameModule();
    await session.applyEdit(
      createReplacement(MAIN, 'mod b;', 'main'),
      createReplacement(LIB, 'use b;', 'lib'),
    );
    await session.saveAll();
    await session.undoIn(MAIN);

    await discardTab(session, MAIN);

    expect(await session.saveAndRead()).toEqual(['main', 'lib', 'b.rs']);
  });

  test('keeps the text when the user cancels because another file has changed', async () => {
    const session = await renameModule();
    session.typeText(session.fileId, ' typed');
    session.typeText(session.getTab(LIB).id, '!');

    await discardTab(session, MAIN, null);

    expect(session.getText(MAIN)).toBe('mod b; typed');
  });

  test('of every tab restores the project, also after typing in another file', async () => {
    const session = await renameModule();
    session.typeText(session.getTab(LIB).id, '!');

    await discardTab(session, MAIN, 'confirm');
    await discardTab(session, LIB);

    expect(await session.saveAndRead()).toEqual(BEFORE_RENAME);
  });
});
