import { noop } from 'es-toolkit';

import { getProjectCacheDirectory } from '@/lib/appDirectories';
import { encodeUtf8 } from '@/lib/utf8';
import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import type { FakeProgram } from '@dev/fake/FakeProgram';
import { runFakeCargo } from '@dev/fake/programs/cargo';
import { registerCleanup } from '@tests/support/cleanup';
import { createRunFixture, ECHO_SOURCE, TYPE_ERROR_SOURCE } from '@tests/support/runs';
import { respondToDialog } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

function createFixture(mainSource = 'fn main() {}', cargoProgram = runFakeCargo) {
  const services = createFakeServices();
  services.process.programs.set('cargo', cargoProgram);
  return createRunFixture(services, { 'src/main.rs': mainSource });
}

async function createRunningProgram(cargoProgram?: FakeProgram) {
  const fixture = await createFixture(ECHO_SOURCE, cargoProgram);
  const runId = await fixture.startRun();
  return { ...fixture, runId, input: await fixture.waitForInput(runId) };
}

function listRunProcesses({ process }: FakeServices) {
  return process.spawnRecords.filter(({ args }) => args[0] === 'run');
}

describe('states', () => {
  test('passes through queued and running to succeeded', async () => {
    const { stores, runToEnd } = await createFixture();
    const states = new Set<string | undefined>();
    stores.builds.subscribe(({ runs }) => states.add(Object.values(runs)[0]?.state));

    await runToEnd();

    expect([...states]).toEqual(['queued', 'running', 'succeeded']);
  });

  test('marks the run and the project as failed after a compiler error', async () => {
    const { runToEnd, getProject } = await createFixture(TYPE_ERROR_SOURCE);

    expect(await runToEnd()).toMatchObject({ state: 'failed', exitCode: 101 });
    expect(getProject().lastBuildStatus).toBe('failed');
  });

  test('fails with the error text in the log when cargo cannot be spawned', async () => {
    const { services, runToEnd } = await createFixture();
    services.process.programs.delete('cargo');

    expect(await runToEnd()).toMatchObject({ state: 'failed', text: 'ENOENT: path=cargo' });
  });

  test('does not count a running program as a build', async () => {
    const { stores } = await createRunningProgram();

    expect(stores.builds.getState().activities).toEqual({});
  });
});

describe('queue', () => {
  async function createRunningBuild() {
    let finishBuild = noop;
    const buildFinished = new Promise<void>((resolve) => (finishBuild = resolve));
    const fixture = await createFixture('fn main() {}', async (context) => {
      if (context.args[0] === 'build') await buildFinished;
      return runFakeCargo(context);
    });
    const { stores, project, getRun } = fixture;
    const runId = (await stores.runTargets.getState().runSubcommand(project, 'build'))!;
    await waitUntil(() => getRun(runId).state === 'running');
    return { ...fixture, runId, finishBuild };
  }

  test('starts a second run only after the first has been built', async () => {
    const { finishBuild, startRun, getRun, waitForRunEnd } = await createRunningBuild();

    const secondRunId = await startRun();
    expect(getRun(secondRunId).state).toBe('queued');

    finishBuild();
    expect(await waitForRunEnd(secondRunId)).toMatchObject({
      state: 'succeeded',
      text: expect.stringContaining('Waiting for cargo build in hello'),
    });
  });

  test('does not queue a build behind a program', async () => {
    const { stores, project, waitForRunEnd } = await createRunningProgram();

    const buildId = await stores.runTargets.getState().runSubcommand(project, 'build');

    expect((await waitForRunEnd(buildId)).state).toBe('succeeded');
  });

  test('cancels a queued run without disturbing the running one', async () => {
    const { runId, startRun, stopRun, getRun } = await createRunningBuild();
    const secondRunId = await startRun();

    await stopRun(secondRunId);

    expect([getRun(runId).state, getRun(secondRunId).state]).toEqual(['running', 'cancelled']);
  });

  test('starts no queued run when the project is deleted', async () => {
    const { services, stores, project, startRun } = await createRunningBuild();
    await startRun();

    await stores.projects.getState().deleteProject(project.id);

    expect(listRunProcesses(services)).toEqual([]);
  });
});

describe('Stop', () => {
  test('sends SIGKILL when the program ignores SIGINT for 5 s', async () => {
    const { services, runId, stopRun, getRun } = await createRunningProgram((context) => {
      context.setInterruptHandler(noop);
      return runFakeCargo(context);
    });
    jest.useFakeTimers();
    registerCleanup(jest.useRealTimers);

    const completion = stopRun(runId);
    jest.advanceTimersByTime(4_999);
    expect(listRunProcesses(services)[0]?.receivedSignals).toEqual(['INT']);
    jest.advanceTimersByTime(1);
    await completion;

    expect(getRun(runId)).toMatchObject({ state: 'cancelled', exitCode: 137 });
  });

  test('works from the notification, which then closes', async () => {
    const { services, runId, getRun } = await createRunningProgram();

    services.device.emitStopRequest();
    await waitUntil(() => services.device.state.notificationText === null);

    expect(getRun(runId).state).toBe('cancelled');
  });

  test('leaves a successful build status when the program had started', async () => {
    const { runId, stopRun, getProject } = await createRunningProgram();

    await stopRun(runId);

    expect(getProject().lastBuildStatus).toBe('success');
  });
});

describe('output', () => {
  test('echoes input before the program’s response', async () => {
    const { runId, input, waitForRunEnd } = await createRunningProgram();

    input.sendLine('42');

    expect((await waitForRunEnd(runId)).text).toMatch(/guess\.\n42\nYou guessed: 42\.$/);
  });

  test('decodes characters and JSON lines that arrive one byte at a time', async () => {
    const { runToEnd } = await createFixture('println!("Grüße 🦀");', (context) =>
      runFakeCargo({
        ...context,
        writeStdout(text) {
          for (const byte of encodeUtf8(String(text))) context.writeStdout(Uint8Array.of(byte));
        },
      }),
    );

    expect((await runToEnd()).text).toMatch(/^[^{]*\nGrüße 🦀$/);
  });
});

describe('before a build', () => {
  test('runs nothing in a project that the user does not trust', async () => {
    const fixture = await createFixture();
    await fixture.stores.projects
      .getState()
      .updateProject(fixture.project.id, { isTrusted: false });
    const { spawnRecords } = fixture.services.process;
    const previousSpawnCount = spawnRecords.length;

    await Promise.all([fixture.startRun(), respondToDialog(fixture, null)]);

    expect(spawnRecords.slice(previousSpawnCount)).toEqual([]);
  });

  test.each([
    ['confirm', 1],
    [null, 0],
  ])('warns of low storage, and answer %s starts %i runs', async (response, expectedRunCount) => {
    const fixture = await createFixture();
    fixture.services.device.state.freeStorageBytes = 400_000_000;

    const [dialog] = await Promise.all([respondToDialog(fixture, response), fixture.startRun()]);

    expect(dialog.title).toBe('Storage is low');
    expect(Object.keys(fixture.stores.builds.getState().runs)).toHaveLength(expectedRunCount);
  });

  test('evicts the caches of closed projects when storage is low', async () => {
    const fixture = await createFixture();
    const { services, system, project } = fixture;
    const openCachePath = `${getProjectCacheDirectory(system.directories, project.id)}/data`;
    services.fileSystem.writeText(openCachePath, '');
    services.fileSystem.writeText(
      `${getProjectCacheDirectory(system.directories, 'closed')}/data`,
      '',
    );
    services.device.state.freeStorageBytes = 0;

    await Promise.all([fixture.startRun(), respondToDialog(fixture, null)]);

    expect(services.fileSystem.listFilePaths(system.directories.projectCache)).toEqual([
      openCachePath,
    ]);
  });
});
