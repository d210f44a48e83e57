import { delay } from 'es-toolkit';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { runFakeCargo } from '@dev/fake/programs/cargo';
import { registerCleanup } from '@tests/support/cleanup';
import { GREETING_PROJECT_FILES } from '@tests/support/loopbackRegistry';
import { createRunFixture } from '@tests/support/runs';

import { DEPENDENCY_BUILD_DELAY_MS } from './buildAfterDownload';

const BUILD_DURATION_MS = 60_000;

/** A project whose dependency has just been downloaded, under fake timers. */
async function downloadDependency() {
  const fixture = await createRunFixture(createFakeServices(), GREETING_PROJECT_FILES);
  const { services, stores, project } = fixture;
  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);
  services.process.programs.set('cargo', async (context) => {
    if (context.args[0] === 'build') await delay(BUILD_DURATION_MS);
    return runFakeCargo(context);
  });
  void stores.dependencies.getState().downloadDependencies(project);
  await jest.advanceTimersByTimeAsync(1_000);
  return {
    ...fixture,
    waitForDelay: () => jest.advanceTimersByTimeAsync(DEPENDENCY_BUILD_DELAY_MS + 1_000),
    listBuilds: () => services.process.spawnRecords.filter(({ args }) => args[0] === 'build'),
  };
}

test('builds offline after a download, without a BuildRun', async () => {
  const { stores, waitForDelay, listBuilds } = await downloadDependency();

  await waitForDelay();

  expect(listBuilds()).toMatchObject([{ args: expect.arrayContaining(['--offline']) }]);
  expect(stores.builds.getState().runs).toEqual({});
});

test('builds nothing when background builds are off', async () => {
  const { stores, waitForDelay, listBuilds } = await downloadDependency();
  await stores.settings.getState().updateSettings({ backgroundBuild: false });

  await waitForDelay();

  expect(listBuilds()).toEqual([]);
});

test('builds nothing under battery saver', async () => {
  const { services, waitForDelay, listBuilds } = await downloadDependency();
  services.device.state.isBatterySaverOn = true;

  await waitForDelay();

  expect(listBuilds()).toEqual([]);
});

test('Run replaces the build without waiting for it', async () => {
  const { waitForDelay, listBuilds, startRun, getRun } = await downloadDependency();
  await waitForDelay();

  const runId = await startRun();
  await waitForDelay();

  expect(getRun(runId).state).toBe('succeeded');
  expect(listBuilds()).toHaveLength(1);
});

test('builds again after a check has preempted it', async () => {
  const { system, project, waitForDelay, listBuilds } = await downloadDependency();
  await waitForDelay();

  const request = { projectId: project.id, priority: 'check', cause: 'a check' } as const;
  void system.cargoScheduler.runTask(request, () => Promise.resolve());
  await waitForDelay();

  expect(listBuilds()).toHaveLength(2);
});
