import { createSimulatedDevice } from '@dev/simulatedDevice';
import { registerCleanup } from '@tests/support/cleanup';

import type { CargoRequest } from '../cargo/CargoRequest';
import { createCargoScheduler } from '../cargo/CargoScheduler';
import { COMPILATION_GRACE_PERIOD_MS, createIndexingMonitor } from './IndexingMonitor';

async function startLoading() {
  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);
  const device = createSimulatedDevice();
  const scheduler = createCargoScheduler(device, device.state.totalMemoryBytes);
  const listener = { onRestartRequired: jest.fn(), onStallChange: jest.fn(), onTimeout: jest.fn() };
  const jobCount = scheduler.getJobCount('a');
  const monitor = createIndexingMonitor(scheduler, { projectId: 'a', jobCount, ...listener });
  monitor.setLoading(true);
  await jest.advanceTimersByTimeAsync(0);
  return {
    scheduler,
    monitor,
    ...listener,
    acquireLease: (priority: CargoRequest['priority']) =>
      scheduler.acquireLease({ projectId: 'a', priority, cause: priority }),
    compileFor: async (durationMs: number) => {
      monitor.setCompiling(true);
      await jest.advanceTimersByTimeAsync(durationMs);
      monitor.setCompiling(false);
    },
  };
}

test('defers the check until the project has loaded', async () => {
  const { monitor, acquireLease } = await startLoading();
  const startCheck = jest.fn();

  void acquireLease('check').then(startCheck);
  await jest.advanceTimersByTimeAsync(0);
  expect(startCheck).not.toHaveBeenCalled();

  monitor.setLoading(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(startCheck).toHaveBeenCalled();
});

test('lets a server compile under its lease', async () => {
  const fixture = await startLoading();

  await fixture.compileFor(10 * COMPILATION_GRACE_PERIOD_MS);

  expect(fixture.onRestartRequired).not.toHaveBeenCalled();
});

test('lets a server with nothing to compile load during a build', async () => {
  const fixture = await startLoading();
  await fixture.acquireLease('user');

  await fixture.compileFor(COMPILATION_GRACE_PERIOD_MS - 1);

  expect(fixture.onRestartRequired).not.toHaveBeenCalled();
});

test('reports a server that compiles during a build', async () => {
  const fixture = await startLoading();
  await fixture.acquireLease('user');

  await fixture.compileFor(COMPILATION_GRACE_PERIOD_MS);

  expect(fixture.onRestartRequired).toHaveBeenCalled();
});

test('reports a server that started with more jobs than are now allowed', async () => {
  const fixture = await startLoading();
  fixture.monitor.setLoading(false);
  fixture.scheduler.limitToOneJob('a');

  fixture.monitor.setLoading(true);
  await fixture.compileFor(COMPILATION_GRACE_PERIOD_MS);

  expect(fixture.onRestartRequired).toHaveBeenCalled();
});

test('requires a restart after a change of a macro, also when other crates finish meanwhile', async () => {
  const { monitor, compileFor, onRestartRequired } = await startLoading();
  monitor.setCompiling(true);

  monitor.recordCompileTimeChange();
  await compileFor(COMPILATION_GRACE_PERIOD_MS);

  expect(onRestartRequired).toHaveBeenCalled();
});

test('reports a compilation that finishes no crate, until it does', async () => {
  const { compileFor, onStallChange } = await startLoading();

  await compileFor(5 * 60_000);

  expect(onStallChange.mock.calls).toEqual([[true], [false]]);
});

test('times out a compilation that never ends', async () => {
  const { compileFor, onTimeout } = await startLoading();

  await compileFor(30 * 60_000);

  expect(onTimeout).toHaveBeenCalled();
});
