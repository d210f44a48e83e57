import { createFakeServices } from '@dev/fake/createFakeServices';
import { createDebugFixture } from '@tests/support/debugFixture';
import { createGuiProject } from '@tests/support/packaging/guiProject';
import { createTestProject } from '@tests/support/testApp';

async function createPausedProgram() {
  const fixture = await createDebugFixture(createFakeServices());
  const listLiveProcesses = () =>
    fixture.services.process.spawnRecords.filter(({ exitCode }) => exitCode === null);
  return { ...fixture, listLiveProcesses, runId: await fixture.pauseAtLine(3) };
}

test('a step moves the current line, and shows the values beside their lines', async () => {
  const { getActive, waitForLine, listValueLabels } = await createPausedProgram();

  await getActive().session.stepOver(1);
  await waitForLine(4);

  expect(listValueLabels()).toEqual(['width = 3', 'height = 4']);
});

test('the end of the program removes the current line and the values', async () => {
  const { getActive, runId, waitForRunEnd, listMarkers, listValueLabels } =
    await createPausedProgram();

  await getActive().session.continueProgram();

  expect(await waitForRunEnd(runId)).toMatchObject({ state: 'succeeded' });
  expect(listMarkers()).toEqual([{ kind: 'breakpoint', line: 3 }]);
  expect(listValueLabels()).toEqual([]);
});

test('a paused program blocks no build', async () => {
  const { stores, project, waitForRunEnd, getPause } = await createPausedProgram();

  const buildRunId = await stores.runTargets.getState().runSubcommand(project, 'build');

  expect(await waitForRunEnd(buildRunId)).toMatchObject({ state: 'succeeded' });
  expect(getPause()).not.toBeNull();
});

test('a paused program releases the wake lock within a minute', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { services } = await createPausedProgram();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.device.state.wakeLockEndsAtMs).toBeLessThanOrEqual(Date.now());
  jest.useRealTimers();
});

test('Stop leaves no process', async () => {
  const { runId, stopRun, listLiveProcesses } = await createPausedProgram();

  await stopRun(runId);

  expect(listLiveProcesses()).toEqual([]);
});

test('a crash of gdb fails the run, and leaves no process', async () => {
  const { services, runId, waitForRunEnd, listLiveProcesses } = await createPausedProgram();

  services.process.signal(
    listLiveProcesses().find(({ args }) => args.join().includes('exec cat'))!.pid,
    'KILL',
  );

  expect((await waitForRunEnd(runId)).failure?.message).toContain('stopped unexpectedly');
  expect(listLiveProcesses()).toEqual([]);
});

test('invalid environment variables fail the run before gdb starts', async () => {
  const fixture = await createDebugFixture(createFakeServices());
  const { updateConfiguration } = fixture.stores.runTargets.getState();
  await updateConfiguration(fixture.project.id, { environmentText: 'no-value' });

  const { state } = await fixture.waitForRunEnd(await fixture.startDebugging());

  expect(state).toBe('failed');
  expect(fixture.services.process.spawnRecords.map(({ program }) => program)).not.toContain('bash');
});

test('opening another project ends the session', async () => {
  const fixture = await createPausedProgram();

  await createTestProject(fixture, 'other');

  expect(await fixture.waitForRunEnd(fixture.runId)).toMatchObject({ state: 'cancelled' });
});

test('an edit marks the session as outdated', async () => {
  const { stores, insertText } = await createPausedProgram();

  insertText(0, '\n');

  expect(stores.debugger.getState().isOutdated).toBe(true);
});

test('a step in an outdated session marks the line where its code now is', async () => {
  const { insertText, getActive, getPause, waitForLine } = await createPausedProgram();
  insertText(0, '\n\n');

  await getActive().session.stepOver(1);
  await waitForLine(6);

  expect(getPause()?.frame.source?.lineNumber).toBe(4);
});

test('a GUI preview says that it cannot be debugged', async () => {
  const fixture = await createDebugFixture(createFakeServices());
  const project = await createGuiProject(fixture);

  const runId = await fixture.stores.runTargets.getState().startCommand(project, { kind: 'debug' });

  expect((await fixture.waitForRunEnd(runId)).failure?.message).toContain('cannot be debugged');
});
