import {
  createReplacement,
  relaunchWorkspace,
  startWorkspace,
} from '@tests/support/workspaceEdits';

const MAIN = 'src/main.rs';
const LIB = 'src/lib.rs';

type Workspace = Awaited<ReturnType<typeof relaunchWorkspace>>;

function startProject() {
  return startWorkspace({ [MAIN]: 'mod a;', [LIB]: 'use a;', 'src/a.rs': 'module' });
}

function renameModule({ applyEdit }: Workspace, name: string, newName: string) {
  return applyEdit(
    createReplacement(MAIN, `mod ${name};`, `mod ${newName};`),
    createReplacement(LIB, `use ${name};`, `use ${newName};`),
    { type: 'rename', path: `src/${name}.rs`, newPath: `src/${newName}.rs` },
  );
}

async function discardTab({ actions, respondToDialog, getTab }: Workspace, path: string) {
  const closing = actions.closeFile(getTab(path).id);
  await respondToDialog('discard');
  await closing;
}

async function expectOriginalProject({ disk, saveAll }: Workspace) {
  await saveAll();
  const texts = await Promise.all([MAIN, LIB, 'src/a.rs'].map(disk.readText));
  expect(texts).toEqual(['mod a;', 'use a;', 'module']);
}

test('saving the files of a refactoring does not store its steps again for each file', async () => {
  const session = await startProject();
  await renameModule(session, 'a', 'b');
  await session.actions.flushSession();
  const writeFile = jest.spyOn(session.services.fileSystem, 'writeFileAtomically');

  await session.saveAll();

  expect(writeFile.mock.calls.map(([path]) => path)).toEqual(
    [MAIN, LIB].map(session.disk.resolvePath),
  );
});

describe('after a relaunch', () => {
  test('Discard reverts each unsaved rename of a module in every file', async () => {
    const session = await startProject();
    await renameModule(session, 'a', 'b');
    await renameModule(session, 'b', 'c');
    session.typeText(session.fileId, ' typed');
    const newSession = await relaunchWorkspace(session);

    await discardTab(newSession, MAIN);

    await expectOriginalProject(newSession);
  });

  test('and a second one, Undo reverts an unsaved rename in every file', async () => {
    const session = await startProject();
    await renameModule(session, 'a', 'b');
    const newSession = await relaunchWorkspace(await relaunchWorkspace(session));

    await newSession.undoIn(LIB);

    await expectOriginalProject(newSession);
  });

  test('Discard keeps a rename that was saved', async () => {
    const session = await startProject();
    await renameModule(session, 'a', 'b');
    await session.saveAll();
    session.typeText(session.fileId, ' typed');
    const newSession = await relaunchWorkspace(session);

    await discardTab(newSession, MAIN);

    expect(await newSession.disk.hasPath('src/b.rs')).toBe(true);
  });
});

test('typing after a rename does not write the rename again', async () => {
  const session = await startProject();
  await renameModule(session, 'a', 'b');
  await session.actions.flushSession();
  const writeFile = jest.spyOn(session.services.fileSystem, 'writeFileAtomically');

  session.typeText(session.fileId, ' typed');
  await session.actions.flushSession();

  expect(writeFile).not.toHaveBeenCalled();
});
