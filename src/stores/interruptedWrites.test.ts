import { isEqual, range } from 'es-toolkit';

import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import type { StandInServices } from '@dev/StandInServices';
import type { DataWriter, WriterContext } from '@tests/support/dataWriters/DataWriter';
import { GIT_WRITERS } from '@tests/support/dataWriters/gitWriters';
import { LEARN_WRITERS } from '@tests/support/dataWriters/learnWriters';
import { PROJECT_WRITERS } from '@tests/support/dataWriters/projectWriters';
import { type Fault, injectFaults } from '@tests/support/faults';
import { createTestProject } from '@tests/support/testApp';

import { startApp } from './startApp';

/** Longer than any action on the fake, with its debounced writes. */
const SETTLING_TIME_MS = 5_000;

jest.useFakeTimers();

async function runWithTimers<Result>(task: Promise<Result> | Result) {
  const [result] = await Promise.all([task, jest.advanceTimersByTimeAsync(SETTLING_TIME_MS)]);
  return result;
}

/** The user confirms every dialog. */
async function launchApp(storage: FakeServices, services: StandInServices = storage) {
  const context: WriterContext = {
    ...(await runWithTimers(startApp(services))),
    storage,
    services,
  };
  context.stores.feedback.subscribe(({ dialogs }) => dialogs[0]?.submitChoice('confirm'));
  return context;
}

async function runAfterRelaunch<Result>(
  storage: FakeServices,
  task: (context: WriterContext) => Promise<Result> | Result,
) {
  const context = await launchApp(storage);
  const result = await runWithTimers(task(context));
  await runWithTimers(context.dispose());
  return result;
}

/** Runs the writer on new storage, with `fault` from its write point `pointIndex` on. */
async function runWriter(writer: DataWriter, fault: Fault, pointIndex: number) {
  const storage = createFakeServices();
  const { services, state } = injectFaults(storage, { countsOnlyWrites: true });
  const context = await launchApp(storage, services);
  await runWithTimers(createTestProject(context));
  await runWithTimers(writer.prepareData?.(context));

  let isReported = false;
  context.stores.feedback.subscribe(({ toast }) => {
    isReported ||= toast?.message.startsWith('Cannot') ?? false;
  });
  context.stores.builds.subscribe(({ runs }) => {
    isReported ||= Object.values(runs).some((run) => run.state === 'failed');
  });
  state.plannedFault = { fault, pointIndex };
  // A screen shows a rejection as an error. In a killed app, the promise never settles.
  Promise.resolve(writer.writeData(context)).catch(() => (isReported = true));
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  const { pointCount } = state;
  state.activeFault = 'killApp';
  jest.clearAllTimers();
  return { storage, pointCount, isReported };
}

describe.each([...PROJECT_WRITERS, ...LEARN_WRITERS, ...GIT_WRITERS])('writing $name', (writer) => {
  let pointIndexes: number[];
  let oldData: object;
  let newData: object;

  async function readInterruptedData(fault: Fault, pointIndex: number) {
    const outcome = await runWriter(writer, fault, pointIndex);
    return { ...outcome, data: await runAfterRelaunch(outcome.storage, writer.readData) };
  }

  /** Lists the values that are neither those from before the write nor those from after it. */
  function listTornValues(data: object) {
    return Object.entries(data).filter(
      ([key, value]) =>
        ![oldData, newData].some((other) => isEqual(Reflect.get(other, key), value)),
    );
  }

  beforeAll(async () => {
    const outcome = await readInterruptedData('killApp', Infinity);
    pointIndexes = range(outcome.pointCount);
    newData = outcome.data;
    oldData = (await readInterruptedData('killApp', 0)).data;
  });

  test('changes the data', () => {
    expect(newData).not.toEqual(oldData);
  });

  test('leaves each value old or new when the app is killed at any point', async () => {
    for (const pointIndex of pointIndexes) {
      const { data } = await readInterruptedData('killApp', pointIndex);

      expect({ pointIndex, values: listTornValues(data) }).toEqual({ pointIndex, values: [] });
    }
  });

  test('is complete, or reported and harmless, when the disk fills at any point', async () => {
    for (const pointIndex of pointIndexes) {
      const { data, isReported } = await readInterruptedData('fullDisk', pointIndex);

      expect({ pointIndex, values: listTornValues(data) }).toEqual({ pointIndex, values: [] });
      expect({ pointIndex, data }).toEqual({ pointIndex, data: isReported ? data : newData });
    }
  });

  test('succeeds at the second attempt after the app is killed at any point', async () => {
    for (const pointIndex of pointIndexes) {
      const { storage } = await runWriter(writer, 'killApp', pointIndex);

      await runAfterRelaunch(storage, writer.writeData);

      const data = await runAfterRelaunch(storage, writer.readData);
      expect({ pointIndex, data }).toEqual({ pointIndex, data: newData });
    }
  });
});
