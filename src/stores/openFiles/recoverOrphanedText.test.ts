import { createPosixError } from '@dev/posixError';
import { type EditingSession, relaunchEditor, startEditing } from '@tests/support/editingSession';

const WORKSPACE = '/data/workspace';
const RECOVERED_PATH = `${WORKSPACE}/demo-unsaved/src/main.rs`;

jest.useFakeTimers();

async function startUnsavedEdit() {
  const session = await startEditing({ 'src/main.rs': 'saved\r\n' });
  session.typeText(session.fileId, 'unsaved');
  await session.actions.flushSession();
  return session;
}

async function moveEditedProject() {
  const session = await startUnsavedEdit();
  await session.services.fileSystem.movePath(session.disk.directory, '/data/moved');
  await session.services.fileSystem.createDirectory(`${WORKSPACE}/other`);
  return session;
}

async function refreshProjects({ stores }: EditingSession) {
  await stores.projects.getState().refreshProjects();
  await jest.advanceTimersByTimeAsync(5_000);
}

function listProjectNames({ stores }: EditingSession) {
  const { projects } = stores.projects.getState();
  return projects.map(({ name }) => name).sort();
}

describe('when the terminal moves a project with unsaved text out of the workspace', () => {
  test('the text becomes a plain file', async () => {
    const session = await moveEditedProject();

    await refreshProjects(session);

    expect(await session.disk.readText(RECOVERED_PATH)).toBe('saved\r\nunsaved');
  });

  test('a message names the project that holds the text', async () => {
    const session = await moveEditedProject();

    await refreshProjects(session);

    expect(session.getToast()).toMatch('the project “demo-unsaved”');
    expect(listProjectNames(session)).toEqual(['demo-unsaved', 'other']);
  });

  test('the text is recovered although the app died before it saw the move', async () => {
    const { disk } = await relaunchEditor(await moveEditedProject());
    await jest.advanceTimersByTimeAsync(0);

    expect(await disk.readText(RECOVERED_PATH)).toBe('saved\r\nunsaved');
  });

  test('the text is recovered only once', async () => {
    const session = await moveEditedProject();
    await refreshProjects(session);

    const newSession = await relaunchEditor(session);
    await jest.advanceTimersByTimeAsync(0);

    expect(listProjectNames(newSession)).toEqual(['demo-unsaved', 'other']);
  });

  test('text that was recovered earlier is not overwritten', async () => {
    const session = await moveEditedProject();
    await session.disk.writeFile(RECOVERED_PATH, 'earlier');

    await refreshProjects(session);

    expect(listProjectNames(session)).toEqual(['demo-unsaved', 'demo-unsaved-2', 'other']);
  });

  test('a recovery that fails on a full disk is retried at the next start', async () => {
    const session = await moveEditedProject();
    jest
      .spyOn(session.services.fileSystem, 'writeFileAtomically')
      .mockRejectedValueOnce(createPosixError('ENOSPC', RECOVERED_PATH));
    await refreshProjects(session);

    const { disk } = await relaunchEditor(session);
    await jest.advanceTimersByTimeAsync(0);

    expect(session.getToast()).toMatch('Cannot recover unsaved text');
    expect(await disk.readText(RECOVERED_PATH)).toBe('saved\r\nunsaved');
  });
});

test.each([
  ['while the app runs', (session: EditingSession) => refreshProjects(session).then(() => session)],
  ['just before the app dies', (session: EditingSession) => relaunchEditor(session)],
])(
  'unsaved text stays in its tab when the terminal renames the project %s',
  async (_time, resume) => {
    const session = await startUnsavedEdit();
    await session.services.fileSystem.movePath(session.disk.directory, `${WORKSPACE}/renamed`);

    const { path, content } = (await resume(session)).getActiveFile();

    expect([path, content.toString()]).toEqual([
      `${WORKSPACE}/renamed/src/main.rs`,
      'saved\nunsaved',
    ]);
  },
);

test('nothing is recovered from a project that the user deletes in the app', async () => {
  const session = await startUnsavedEdit();

  await session.stores.projects.getState().deleteProject(session.projectId);
  await refreshProjects(session);

  expect(listProjectNames(session)).toEqual([]);
});
