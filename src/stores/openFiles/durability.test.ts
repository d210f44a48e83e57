import { noop } from 'es-toolkit';
import fc from 'fast-check';

import type { OpenFile } from '@/lib/documents/OpenFile';
import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import { type EditingSession, relaunchEditor, startEditing } from '@tests/support/editingSession';
import { type Fault, injectFaults } from '@tests/support/faults';
import { countEdits, createText } from '@tests/support/numberedEdits';

/** Each of the two faults is injected into this many scenarios, each at one random storage call. */
const SCENARIO_COUNT = 500;
const FILE_INDEXES = [0, 1];

jest.useFakeTimers();

const stepArbitrary = fc.record({
  action: fc.constantFrom('type', 'type', 'type', 'save', 'rename', 'leaveApp', 'pause'),
  fileIndex: fc.constantFrom(...FILE_INDEXES),
  /** Pending work gets this many microtasks before the next step, so that steps overlap. */
  microtaskCount: fc.nat(120),
});

const scenarioArbitrary = fc.record({
  autoSaveDelaySec: fc.constantFrom(0, 1),
  steps: fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }),
  faultSeed: fc.noBias(fc.nat()),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runScenario(scenario: Scenario, fault: Fault, pointIndex: number) {
  const storage = createFakeServices();
  const { services, state } = injectFaults(storage);
  const files = { 'src/main.rs': createText(0, 0), 'src/lib.rs': createText(1, 0) };
  const settings = { autoSaveDelaySec: scenario.autoSaveDelaySec };
  const session = await startEditing(files, { services, settings });
  const { actions, disk } = session;
  const models = [session.fileId, await session.openFile('src/lib.rs')].map((fileId) => ({
    fileId,
    typedCount: 0,
    /** The edits that a Save has confirmed. */
    savedCount: 0,
    /** The edits that were followed by a pause or by leaving the app. */
    durableCount: 0,
  }));

  async function markDurableAfter(task: Promise<void>) {
    const typedCounts = models.map((model) => model.typedCount);
    await task;
    if (state.activeFault !== null) return;
    for (const [index, model] of models.entries()) {
      model.durableCount = Math.max(model.durableCount, typedCounts[index]!);
    }
  }

  state.pointCount = 0;
  state.plannedFault = { fault, pointIndex };
  for (const [stepIndex, { action, fileIndex, microtaskCount }] of scenario.steps.entries()) {
    if (state.activeFault === 'killApp') break;
    const model = models[fileIndex]!;
    const { fileId, typedCount } = model;
    actions.activateTab(session.getFile(fileId).viewId);
    if (action === 'type') {
      session.typeText(fileId, `\nedit ${model.typedCount++}`);
    } else if (action === 'save') {
      void actions.saveFile(fileId).then((isSaved) => {
        if (isSaved) model.savedCount = typedCount;
      });
    } else if (action === 'rename') {
      const paths = {
        path: session.getFile(fileId).path,
        newPath: disk.resolvePath(`m${stepIndex}/mod.rs`),
      };
      actions.applyFileOperations([{ type: 'rename', ...paths }]).catch(noop);
    } else if (action === 'leaveApp') {
      void markDurableAfter(actions.flushSession());
    } else {
      await markDurableAfter(jest.advanceTimersByTimeAsync(600));
    }
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
  }
  await jest.advanceTimersByTimeAsync(2_000);
  return { session, storage, state, models };
}

/** Counts the scenario's fault points in a run without a fault, so that the fault always occurs. */
async function runUntilFault(scenario: Scenario, fault: Fault) {
  const { state } = await runScenario(scenario, fault, Infinity);
  const result = await runScenario(scenario, fault, scenario.faultSeed % state.pointCount);
  expect(result.state.activeFault).toBe(fault);
  return result;
}

/** Asserts that the file exists at exactly one path, as a text that the editor once held. */
function expectWholeFile(
  { fileSystem }: FakeServices,
  { disk }: EditingSession,
  fileIndex: number,
) {
  const texts = fileSystem
    .listFilePaths(disk.directory)
    .map(fileSystem.readText)
    .filter((text) => text.startsWith(createText(fileIndex, 0)));
  const editCount = countEdits(texts[0] ?? '');
  expect(texts).toEqual([createText(fileIndex, editCount)]);
  return editCount;
}

function findTab({ stores }: EditingSession, fileIndex: number): OpenFile | undefined {
  return Object.values(stores.openFiles.getState().files).find(
    ({ content }) => content.line(1).text === createText(fileIndex, 0),
  );
}

test('a kill at any point loses no saved or backed-up edit', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { session, storage, models } = await runUntilFault(scenario, 'killApp');

      const newSession = await relaunchEditor(session, storage);
      newSession.actions.dispose();

      for (const [fileIndex, { savedCount, durableCount }] of models.entries()) {
        const diskEditCount = expectWholeFile(storage, session, fileIndex);
        const tab = findTab(newSession, fileIndex);
        const visibleText = tab?.content.toString() ?? createText(fileIndex, diskEditCount);
        const visibleEditCount = countEdits(visibleText);
        expect(visibleText).toBe(createText(fileIndex, visibleEditCount));
        expect(diskEditCount).toBeGreaterThanOrEqual(savedCount);
        expect(visibleEditCount).toBeGreaterThanOrEqual(Math.max(durableCount, diskEditCount));
        expect(visibleEditCount === diskEditCount || tab?.isDirty).toBe(true);
      }
    }),
    { numRuns: SCENARIO_COUNT },
  );
});

test('a disk that fills at any point loses no edit', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { session, storage, state, models } = await runUntilFault(scenario, 'fullDisk');
      for (const [fileIndex, { fileId, typedCount }] of models.entries()) {
        const diskEditCount = expectWholeFile(storage, session, fileIndex);
        expect(session.getFile(fileId).isDirty).toBe(diskEditCount < typedCount);
      }

      state.activeFault = null;
      await session.actions.saveProjectFiles(session.projectId);
      session.actions.dispose();

      for (const [fileIndex, { typedCount }] of models.entries()) {
        expect(expectWholeFile(storage, session, fileIndex)).toBe(typedCount);
      }
    }),
    { numRuns: SCENARIO_COUNT },
  );
});
