import { createFakeServices } from '@dev/fake/createFakeServices';
import { readBufferText, startTestSession } from '@tests/support/terminal';
import { respondToDialog, createTestProject, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const { project } = await createTestProject(app);
  const getShells = () => services.process.spawnRecords.filter(({ program }) => program === 'bash');
  return { services, app, project, getShells, ...app.stores };
}

test('starts in the workspace when no project is open', async () => {
  const app = await startTestApp(createFakeServices());

  const { getSession } = await startTestSession(app);

  expect(getSession().cwd).toBe(app.system.directories.workspace);
});

test('refuses a sixth session and names the limit', async () => {
  const { terminal, feedback, project } = await createFixture();

  await Promise.all(Array.from({ length: 6 }, () => terminal.getState().startSession(project)));

  expect(terminal.getState().sessions).toHaveLength(5);
  expect(feedback.getState().toast?.message).toContain('5 sessions is the limit');
});

test('replaces an exited session at the limit', async () => {
  const { app, terminal, project } = await createFixture();
  const { enterLine, getSession } = await startTestSession(app, project);
  for (let index = 0; index < 4; index++) await terminal.getState().startSession(project);
  enterLine('exit');
  await waitUntil(() => getSession().state === 'exited');

  expect(await terminal.getState().startSession(project)).toBe(true);
});

test('starts no shell in a project that the user declines to trust', async () => {
  const { app, terminal, projects, project, getShells } = await createFixture();
  await projects.getState().updateProject(project.id, { isTrusted: false });

  await Promise.all([terminal.getState().startSession(project), respondToDialog(app, null)]);

  expect(getShells()).toEqual([]);
});

test('reports a shell that cannot start', async () => {
  const { services, terminal, feedback, project } = await createFixture();
  services.process.programs.delete('bash');

  await terminal.getState().startSession(project);

  expect(feedback.getState().toast?.message).toContain('Cannot start a session');
});

test('shows a backlog that a command wrote before its session was listed', async () => {
  const { services, terminal, project } = await createFixture();
  services.process.programs.set('seq', ({ writeStdout }) => {
    writeStdout('1\r\n'.repeat(30_000));
    return 0;
  });

  await terminal.getState().startSession(project, { program: 'seq', args: [] });
  const { pty } = terminal.getState().sessions[0]!;
  await pty.exitCode;

  expect(readBufferText(pty.emulator)).toMatch(/1\n\[process exited 0\]$/);
});

test('ends the sessions of a deleted project', async () => {
  const { app, projects, project, getShells } = await createFixture();
  await startTestSession(app, project);

  await projects.getState().deleteProject(project.id);

  expect(getShells()).toMatchObject([{ exitCode: 137 }]);
});
