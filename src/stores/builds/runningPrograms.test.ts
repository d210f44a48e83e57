import { noop } from 'es-toolkit';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { runFakeCargo } from '@dev/fake/programs/cargo';
import { createRunFixture, ECHO_SOURCE } from '@tests/support/runs';
import { waitUntil } from '@tests/support/waitUntil';

async function createRunningProgram(mainSource = ECHO_SOURCE, cargoProgram = runFakeCargo) {
  const services = createFakeServices();
  services.process.programs.set('cargo', cargoProgram);
  const fixture = await createRunFixture(services, { 'src/main.rs': mainSource });
  const runId = await fixture.startRun();
  return { ...fixture, runId, input: await fixture.waitForInput(runId) };
}

test('Run replaces the program that is running', async () => {
  const { stores, runId, startRun, waitForInput, getRun } = await createRunningProgram();

  const secondRunId = await startRun();
  await waitForInput(secondRunId);

  expect(getRun(runId).state).toBe('cancelled');
  expect(Object.keys(stores.builds.getState().programs)).toEqual([secondRunId]);
});

test('Run replaces a Run that is still building', async () => {
  let finishBuild = noop;
  const buildFinished = new Promise<void>((resolve) => (finishBuild = resolve));
  const services = createFakeServices();
  services.process.programs.set('cargo', async (context) => {
    if (context.args[0] === 'run') await buildFinished;
    return runFakeCargo(context);
  });
  const { stores, startRun, waitForInput, getRun } = await createRunFixture(services, {
    'src/main.rs': ECHO_SOURCE,
  });
  const firstRunId = await startRun();
  await waitUntil(() => services.process.spawnRecords.some(({ args }) => args[0] === 'run'));

  const secondRunId = await startRun();
  finishBuild();
  await waitForInput(secondRunId);

  expect(getRun(firstRunId).state).toBe('cancelled');
  expect(Object.keys(stores.builds.getState().programs)).toEqual([secondRunId]);
});

test('a restart waits for the old program to exit', async () => {
  const { input, startRun, waitForInput, getRun } = await createRunningProgram(
    ECHO_SOURCE,
    (context) => {
      context.setInterruptHandler(noop);
      return runFakeCargo(context);
    },
  );

  const secondRunId = await startRun();
  await new Promise(setImmediate);
  expect(getRun(secondRunId).state).toBe('queued');

  input.sendLine('1');
  await waitForInput(secondRunId);
});

test('no process remains after Run, Run again and Stop', async () => {
  const { services, startRun, stopRun } = await createRunningProgram();

  await stopRun(await startRun());

  const runProcesses = services.process.spawnRecords.filter(({ args }) => args[0] === 'run');
  expect(runProcesses.map(({ exitCode }) => exitCode)).not.toContain(null);
});

test('leaves the program running', async () => {
  const { stores, project, runId, waitForRunEnd, getRun } = await createRunningProgram();

  const testRunId = await stores.runTargets.getState().runTests(project, { kind: 'package' });

  expect((await waitForRunEnd(testRunId)).endedAt).toBeDefined();
  expect(getRun(runId).state).toBe('running');
});

test('the build status is final while the program runs', async () => {
  const { getProject } = await createRunningProgram();

  expect(getProject().lastBuildStatus).toBe('success');
});

test('a panic fails the run, and not the project’s build', async () => {
  const { runId, input, waitForRunEnd, getProject } = await createRunningProgram(
    ECHO_SOURCE.replace('println!("You', 'panic!("You'),
  );

  input.sendLine('1');

  expect((await waitForRunEnd(runId)).state).toBe('failed');
  expect(getProject().lastBuildStatus).toBe('success');
});
