import { once as waitForEvent } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { createSimulatedDevice } from '@dev/simulatedDevice';

import type { CargoLease, CargoRequest } from './CargoRequest';
import { createCargoScheduler } from './CargoScheduler';

const TERMINAL_BUILD = { sessionCount: 1, isBusy: true, isCompiling: true };
const TERMINAL_EDITOR = { ...TERMINAL_BUILD, isCompiling: false };

function createFixture() {
  const device = createSimulatedDevice();
  const scheduler = createCargoScheduler(device, device.state.totalMemoryBytes);

  async function sendRequest(priority: CargoRequest['priority'], fields?: Partial<CargoRequest>) {
    const abortController = new AbortController();
    const outcome: { lease?: CargoLease; error?: unknown } = {};
    const request = { projectId: 'a', cause: priority, abortSignal: abortController.signal };
    scheduler.acquireLease({ ...request, priority, ...fields }).then(
      (lease) => (outcome.lease = lease),
      (error: unknown) => (outcome.error = error),
    );
    await setImmediate();
    let isReleased = false;
    return {
      outcome,
      getState() {
        if (outcome.error !== undefined) return 'rejected';
        if (outcome.lease === undefined) return 'waiting';
        if (isReleased) return 'released';
        return outcome.lease.abortSignal.aborted ? 'aborted' : 'granted';
      },
      async abortRequest() {
        abortController.abort();
        await setImmediate();
      },
      async releaseLease() {
        isReleased = outcome.lease !== undefined;
        outcome.lease?.release();
        await setImmediate();
      },
    };
  }

  return { device, scheduler, sendRequest };
}

describe('priorities', () => {
  test('queues a build behind a build, and names it', async () => {
    const { sendRequest } = createFixture();
    const onWait = jest.fn();
    const first = await sendRequest('user', { cause: 'cargo run in a' });

    const second = await sendRequest('user', { projectId: 'b', onWait });

    expect([first.getState(), second.getState()]).toEqual(['granted', 'waiting']);
    expect(onWait).toHaveBeenCalledWith('cargo run in a');
  });

  test.each(['download', 'indexing', 'check', 'background'] as const)(
    'preempts a %s lease for a build, which starts after its release',
    async (priority) => {
      const { sendRequest } = createFixture();
      const holder = await sendRequest(priority);

      const build = await sendRequest('user');
      expect([holder.getState(), build.getState()]).toEqual(['aborted', 'waiting']);

      await holder.releaseLease();
      expect(build.getState()).toBe('granted');
    },
  );

  test('grants the waiting request with the highest priority first', async () => {
    const { sendRequest } = createFixture();
    const build = await sendRequest('user');
    const check = await sendRequest('check');
    const indexing = await sendRequest('indexing');

    await build.releaseLease();

    expect([indexing.getState(), check.getState()]).toEqual(['granted', 'waiting']);
  });

  test.each([
    ['a', 'granted'],
    ['b', 'aborted'],
  ])('a Run of project %s leaves the background build of a %s', async (projectId, expected) => {
    const { sendRequest } = createFixture();
    const background = await sendRequest('background');

    await sendRequest('user', { projectId, reusesBackgroundBuild: true });

    expect(background.getState()).toBe(expected);
  });

  test('rejects a waiting request that is aborted', async () => {
    const { sendRequest } = createFixture();
    await sendRequest('user');
    const second = await sendRequest('user');

    await second.abortRequest();

    expect(second.getState()).toBe('rejected');
  });

  test('repeats a preempted task after the build', async () => {
    const { scheduler, sendRequest } = createFixture();
    const task = jest.fn<Promise<string>, [CargoLease]>().mockResolvedValue('downloaded');
    task.mockImplementationOnce(async ({ abortSignal }) => {
      await waitForEvent(abortSignal, 'abort');
      throw new Error('Interrupted');
    });
    const result = scheduler.runTask({ projectId: 'a', priority: 'download', cause: '' }, task);
    await setImmediate();

    await (await sendRequest('user')).releaseLease();

    expect(await result).toBe('downloaded');
  });
});

describe('limits', () => {
  test('gives the check one job after “Retry with one job”', async () => {
    const { scheduler, sendRequest } = createFixture();

    scheduler.limitToOneJob('a');

    expect((await sendRequest('check')).outcome.lease?.jobCount).toBe(1);
  });

  test('defers the check until a terminal build has ended', async () => {
    const { scheduler, sendRequest } = createFixture();
    scheduler.setTerminalUsage(TERMINAL_BUILD);

    const check = await sendRequest('check');
    expect(check.getState()).toBe('waiting');

    scheduler.setTerminalUsage(TERMINAL_EDITOR);
    await setImmediate();
    expect(check.getState()).toBe('granted');
  });

  test('preempts the check when a terminal build starts', async () => {
    const { scheduler, sendRequest } = createFixture();
    const check = await sendRequest('check');

    scheduler.setTerminalUsage(TERMINAL_BUILD);

    expect(check.getState()).toBe('aborted');
  });

  test('gives a build one job during a terminal build', async () => {
    const { scheduler, sendRequest } = createFixture();

    scheduler.setTerminalUsage(TERMINAL_BUILD);

    expect((await sendRequest('user')).outcome.lease?.jobCount).toBe(1);
  });

  test.each([
    ['user', 'granted'],
    ['check', 'aborted'],
  ] as const)('a low-memory warning leaves a %s lease %s', async (priority, expected) => {
    const { device, sendRequest } = createFixture();
    const holder = await sendRequest(priority);

    device.emitLowMemory();

    expect(holder.getState()).toBe(expected);
  });

  test.each([
    ['user', 'granted'],
    ['check', 'rejected'],
  ] as const)('on a full disk a %s request is %s', async (priority, expected) => {
    const { device, sendRequest } = createFixture();

    device.state.freeStorageBytes = 0;

    expect((await sendRequest(priority)).getState()).toBe(expected);
  });
});

test('has one lease whenever a request is pending, after any sequence of calls', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('request', 'abort', 'release'),
    priority: fc.constantFrom('user', 'download', 'indexing', 'check', 'background'),
    index: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30 }), async (steps) => {
      const { sendRequest } = createFixture();
      const requests = [await sendRequest('check')];
      for (const { action, priority, index } of steps) {
        const request = requests[index % requests.length]!;
        if (action === 'request') requests.push(await sendRequest(priority));
        else await (action === 'abort' ? request.abortRequest() : request.releaseLease());

        const states = requests.map((candidate) => candidate.getState());
        const leaseCount = states.filter((state) => ['granted', 'aborted'].includes(state)).length;
        expect(leaseCount).toBeLessThanOrEqual(1);
        expect(states.includes('waiting') && leaseCount === 0).toBe(false);
      }
    }),
  );
});
