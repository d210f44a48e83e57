import { createEmitter } from '@/lib/emitter';
import { encodeUtf8 } from '@/lib/utf8';
import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';
import { createSimulatedDevice } from '@dev/simulatedDevice';
import { registerCleanup } from '@tests/support/cleanup';

import { createForegroundTasks } from './ForegroundTasks';
import { WAKE_LOCK_TIMEOUT_MS } from './WakeLock';

const SHELL_PID = 100;
const MINUTE_MS = 60_000;

jest.useFakeTimers();

async function createFixture({ canIdle = true } = {}) {
  const device = createSimulatedDevice();
  const fileSystem = createFakeFileSystem();
  const traffic = createEmitter();
  const processRunner = { listPids: () => [SHELL_PID], onTraffic: traffic.subscribe };
  const tasks = createForegroundTasks({ device, fileSystem, processRunner });
  registerCleanup(tasks.dispose);

  async function writeStat(sessionId: number, tickCount: number) {
    const text = `101 (job) S 1 101 ${sessionId} 0 0 0 0 0 0 0 ${tickCount} 0 0 0`;
    await fileSystem.createDirectory('/proc/101');
    await fileSystem.writeFileAtomically('/proc/101/stat', encodeUtf8(text));
  }

  async function computeForAnHour(sessionId: number) {
    for (let minute = 1; minute <= 60; minute++) {
      await writeStat(sessionId, minute * 6_000);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    }
  }

  await writeStat(SHELL_PID, 0);
  return {
    device,
    fileSystem,
    computeForAnHour,
    emitTraffic: traffic.emitEvent,
    releaseTask: tasks.acquireTask({ label: 'Running', canIdle, onStopRequest: jest.fn() }),
    isLockHeld: () => device.state.wakeLockEndsAtMs > Date.now(),
  };
}

test('holds the lock as soon as a task starts', async () => {
  expect((await createFixture()).isLockHeld()).toBe(true);
});

test('lets the lock of an idle program expire, and keeps its service', async () => {
  const { device, isLockHeld } = await createFixture();

  await jest.advanceTimersByTimeAsync(WAKE_LOCK_TIMEOUT_MS);

  expect(isLockHeld()).toBe(false);
  expect(device.state.notificationText).toBe('Running');
});

test('takes the lock again as soon as an idle program gets input', async () => {
  const { emitTraffic, isLockHeld } = await createFixture();
  await jest.advanceTimersByTimeAsync(WAKE_LOCK_TIMEOUT_MS);

  emitTraffic();

  expect(isLockHeld()).toBe(true);
});

test('keeps the lock for a program that computes without output', async () => {
  const { computeForAnHour, isLockHeld } = await createFixture();

  await computeForAnHour(SHELL_PID);

  expect(isLockHeld()).toBe(true);
});

test("ignores the CPU time of a process outside the children's sessions", async () => {
  const { computeForAnHour, isLockHeld } = await createFixture();

  await computeForAnHour(1);

  expect(isLockHeld()).toBe(false);
});

test('keeps the lock when CPU time cannot be measured', async () => {
  const { fileSystem, isLockHeld } = await createFixture();
  await fileSystem.deletePath('/proc');

  await jest.advanceTimersByTimeAsync(WAKE_LOCK_TIMEOUT_MS);

  expect(isLockHeld()).toBe(true);
});

test('keeps the lock for a task that works without a child process', async () => {
  const { isLockHeld } = await createFixture({ canIdle: false });

  await jest.advanceTimersByTimeAsync(WAKE_LOCK_TIMEOUT_MS);

  expect(isLockHeld()).toBe(true);
});

test('renews the lock once for a burst of output', async () => {
  const { device, emitTraffic } = await createFixture();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const renewWakeLock = jest.spyOn(device, 'renewWakeLock');

  for (let index = 0; index < 100; index++) emitTraffic();

  expect(renewWakeLock).toHaveBeenCalledTimes(1);
});

test('takes no lock after the last task has ended', async () => {
  const { releaseTask, emitTraffic, isLockHeld } = await createFixture();
  releaseTask();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  emitTraffic();

  expect(isLockHeld()).toBe(false);
});
