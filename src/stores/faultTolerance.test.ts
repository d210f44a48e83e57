import fc from 'fast-check';

import { isRunActive } from '@/lib/model/buildRun';
import type { FakeServices } from '@dev/fake/createFakeServices';
import { DEMO_MANIFEST } from '@tests/support/demoProject';
import { type Fault, fillDisk } from '@tests/support/faults';
import { countEdits, createText } from '@tests/support/numberedEdits';
import {
  type ProjectModel,
  runProjectScenario,
  stepsArbitrary,
} from '@tests/support/projectScenario';

import { type AppRuntime, startApp } from './startApp';

/** With four faults, these give 1,000 fault points. */
const SCENARIO_COUNT = 50;
const POINT_COUNT_PER_SCENARIO = 5;

jest.useFakeTimers();

type Outcome = Awaited<ReturnType<typeof runProjectScenario>>;

const pointSeedsArbitrary = fc.array(fc.noBias(fc.nat()), {
  minLength: POINT_COUNT_PER_SCENARIO,
  maxLength: POINT_COUNT_PER_SCENARIO,
});

/**
 * Counts each scenario's fault points in a run without a fault, so that the fault always occurs.
 */
function expectAtRandomPoints(fault: Fault, expectOutcome: (outcome: Outcome) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, pointSeedsArbitrary, async (steps, pointSeeds) => {
      const { app, state } = await runProjectScenario(steps, fault, Infinity);
      const { pointCount } = state;
      await app.dispose();
      // Deleting the project first ends its processes before any storage call.
      fc.pre(pointCount > 0);
      for (const pointSeed of pointSeeds) {
        const outcome = await runProjectScenario(steps, fault, pointSeed % pointCount);
        expect(outcome.state.activeFault).toBe(fault);
        await expectOutcome(outcome).finally(jest.clearAllTimers);
      }
    }),
    // Shrinking takes minutes, and a scenario is short enough to read.
    { numRuns: SCENARIO_COUNT, endOnFailure: true },
  );
}

/** Asserts that the app lists exactly the workspace, and that every confirmed change holds. */
async function expectIntactProjects(
  { stores, system }: AppRuntime,
  { fileSystem }: FakeServices,
  models: ProjectModel[],
) {
  const { projects } = stores.projects.getState();
  const listNames = (items: readonly { name: string }[]) => items.map(({ name }) => name).sort();
  const readText = (name: string, path: string) =>
    fileSystem.readText(`${system.directories.workspace}/${name}/${path}`);
  expect(listNames(projects)).toEqual(
    listNames(await fileSystem.listDirectory(system.directories.workspace)),
  );

  for (const [index, { id, savedEditCount, deletion }] of models.entries()) {
    // An interrupted delete can leave the project's unsaved text as a project of its own.
    const matches = projects.filter(
      ({ name }) =>
        !name.endsWith('-unsaved') &&
        readText(name, 'src/main.rs').startsWith(createText(index, 0)),
    );
    if (deletion === 'confirmed') expect(matches).toEqual([]);
    if (deletion === undefined && id !== undefined) expect(matches).toMatchObject([{ id }]);
    for (const { name } of matches) {
      const text = readText(name, 'src/main.rs');
      expect(text).toBe(createText(index, Math.max(savedEditCount, countEdits(text))));
      expect(readText(name, 'Cargo.toml')).toBe(DEMO_MANIFEST);
    }
  }
}

function expectNoActiveBuild({ stores }: AppRuntime) {
  const statuses = stores.projects.getState().projects.map((project) => project.lastBuildStatus);
  expect(statuses).not.toContain('building');
  expect(Object.values(stores.builds.getState().runs).filter(isRunActive)).toEqual([]);
}

async function expectCleanRelaunch({ storage, models }: Outcome) {
  const app = await startApp(storage);
  await jest.advanceTimersByTimeAsync(0);

  await expectIntactProjects(app, storage, models);
  expectNoActiveBuild(app);
  expect(app.stores.feedback.getState().toast?.message ?? '').not.toMatch(/^Cannot/);
  expect(await storage.fileSystem.listDirectory(app.system.directories.staging)).toEqual([]);
  await app.dispose();
}

test('killing the app at any point loses no project and no saved edit', async () => {
  await expectAtRandomPoints('killApp', expectCleanRelaunch);
});

test('a disk that fills at any point loses nothing, and the app starts while it is full', async () => {
  await expectAtRandomPoints('fullDisk', async ({ app, storage, models }) => {
    await expectIntactProjects(app, storage, models);
    await app.dispose();

    const relaunchedApp = await startApp(fillDisk(storage).services);

    await expectIntactProjects(relaunchedApp, storage, models);
    await relaunchedApp.dispose();
  });
});

test('a language server that is killed at any point restarts, and nothing is lost', async () => {
  await expectAtRandomPoints('killLanguageServer', async (outcome) => {
    const { status, project } = outcome.app.stores.languageServer.getState();
    expect(status).toBe(project === null ? 'off' : 'ready');

    await outcome.app.dispose();
    await expectCleanRelaunch(outcome);
  });
});

test('a build that is killed at any point ends, and nothing is lost', async () => {
  await expectAtRandomPoints('killBuild', async (outcome) => {
    expectNoActiveBuild(outcome.app);
    expect(outcome.storage.device.state.notificationText).toBeNull();

    await outcome.app.dispose();
    await expectCleanRelaunch(outcome);
  });
});
