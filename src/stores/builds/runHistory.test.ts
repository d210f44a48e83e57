import { noop } from 'es-toolkit';

import { getPlainText } from '@/lib/output/OutputBuffer';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createPosixError } from '@dev/posixError';
import {
  createRunDriver,
  createRunFixture,
  ECHO_SOURCE,
  TYPE_ERROR_SOURCE,
} from '@tests/support/runs';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture(mainSource = 'fn main() {}') {
  const fixture = await createRunFixture(createFakeServices(), { 'src/main.rs': mainSource });
  const { services, system, project } = fixture;
  return {
    ...fixture,
    listLogPaths: () =>
      services.fileSystem
        .listFilePaths(system.directories.projectData)
        .filter((path) => path.endsWith('.jsonl')),
    relaunchApp: async () => {
      await fixture.dispose();
      return createRunDriver(await startTestApp(services), project);
    },
  };
}

test('restores an earlier run with its links after a relaunch', async () => {
  const { runToEnd, relaunchApp } = await createFixture(TYPE_ERROR_SOURCE);
  const { id } = await runToEnd();

  const { rows } = await (await relaunchApp()).waitForRunEnd(id);

  expect(rows.find((row) => row.kind === 'message')?.message.location).toEqual({
    path: 'src/main.rs',
    line: 1,
    column: 17,
  });
});

test('leaves nothing running or building after the app dies during a build', async () => {
  const { services, stores, project, startRun, getRun, relaunchApp } = await createFixture();
  services.process.programs.set('cargo', () => new Promise(noop));
  const runIds = [
    await startRun(),
    (await stores.runTargets.getState().runSubcommand(project, 'build'))!,
  ];
  await waitUntil(() => getRun(runIds[0]!).state === 'running');

  const relaunchedApp = await relaunchApp();

  expect(runIds.map((runId) => relaunchedApp.getRun(runId).state)).toEqual(['failed', 'failed']);
  expect(relaunchedApp.getProject().lastBuildStatus).toBe('failed');
});

test('keeps the result of the build after the app dies while its program runs', async () => {
  const { startRun, waitForInput, relaunchApp } = await createFixture(ECHO_SOURCE);
  await waitForInput(await startRun());

  const { getProject } = await relaunchApp();

  expect(getProject().lastBuildStatus).toBe('success');
});

test('lists a program that ended with the app as cancelled, not as failed', async () => {
  const { startRun, waitForInput, relaunchApp } = await createFixture(ECHO_SOURCE);
  const runId = await startRun();
  await waitForInput(runId);

  const { getRun } = await relaunchApp();

  expect(getRun(runId).state).toBe('cancelled');
});

test('shows the output of an interrupted run up to a half-written log line', async () => {
  const { services, startRun, waitForInput, listLogPaths, relaunchApp } =
    await createFixture(ECHO_SOURCE);
  const runId = await startRun();
  await waitForInput(runId);
  const { waitForRunEnd } = await relaunchApp();
  const logPath = listLogPaths()[0]!;
  services.fileSystem.writeText(logPath, `${services.fileSystem.readText(logPath)}{"type":"te`);

  expect(await waitForRunEnd(runId)).toMatchObject({
    text: expect.stringMatching(/Please input your guess\.$/),
    failure: { message: 'Peacrab was closed before this run finished.' },
  });
});

test('deletes the oldest run and its log beyond 20', async () => {
  const { runToEnd, getRun, listLogPaths } = await createFixture();
  const oldestRun = await runToEnd();

  for (let runCount = 0; runCount < 20; runCount++) await runToEnd();

  expect(getRun(oldestRun.id)).toBeUndefined();
  expect(listLogPaths()).toHaveLength(20);
});

test('deletes the runs of a deleted project', async () => {
  const { stores, project, runToEnd, listLogPaths, relaunchApp } = await createFixture();
  const { id } = await runToEnd();

  await stores.projects.getState().deleteProject(project.id);

  expect((await relaunchApp()).getRun(id)).toBeUndefined();
  expect(listLogPaths()).toEqual([]);
});

test('keeps a program running when its log cannot be written', async () => {
  const { services, stores, startRun, waitForInput } = await createFixture(ECHO_SOURCE);
  jest
    .spyOn(services.fileSystem, 'appendFile')
    .mockRejectedValue(createPosixError('ENOSPC', 'log'));

  const runId = await startRun();
  await waitForInput(runId);

  expect(getPlainText(await stores.builds.getState().readOutput(runId))).toContain(
    'This output is not stored: The phone is out of storage.',
  );
});

describe('a project that is not open at start', () => {
  async function relaunchWithOtherProject() {
    const fixture = await createFixture();
    const { id: runId } = await fixture.runToEnd();
    const lastOpenedAt = new Date(0).toISOString();
    await fixture.stores.projects.getState().updateProject(fixture.project.id, { lastOpenedAt });
    await createTestProject(fixture, 'other');
    await fixture.dispose();
    const app = await startTestApp(fixture.services);
    return { ...fixture, ...app, ...createRunDriver(app, fixture.project), runId };
  }

  test('has no run read at start', async () => {
    const { getRun, runId } = await relaunchWithOtherProject();

    expect(getRun(runId)).toBeUndefined();
  });

  test('gets its runs when it opens', async () => {
    const { stores, project, getRun, runId } = await relaunchWithOtherProject();

    stores.projects.getState().openProject(project.id);
    await waitUntil(() => runId in stores.builds.getState().runs);

    expect(getRun(runId).state).toBe('succeeded');
  });

  test('has its runs deleted with it', async () => {
    const { services, stores, project, runId } = await relaunchWithOtherProject();
    const readRecord = () => services.keyValue.getItem(`buildRuns/${project.id}/${runId}`);
    expect(await readRecord()).not.toBeNull();

    await stores.projects.getState().deleteProject(project.id);

    await waitUntil(async () => (await readRecord()) === null);
  });
});
