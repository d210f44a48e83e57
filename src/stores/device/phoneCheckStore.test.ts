import { noop } from 'es-toolkit';

import { PROGRAM_CHECK, PTY_CHECK } from '@/api/device/phoneCheck/processChecks';
import { SCREEN_OFF_CHECK } from '@/api/device/phoneCheck/screenOffCheck';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { startTestApp } from '@tests/support/testApp';

jest.useFakeTimers();

async function createFixture() {
  const services = createFakeServices();
  services.process.programs.set('cat', ({ onStdin, writeStdout }) => {
    onStdin(writeStdout);
    return new Promise(noop);
  });
  const { system, stores } = await startTestApp(services);
  return { ...services, system, getState: stores.phoneCheck.getState };
}

describe('the screen-off check', () => {
  async function startCheck() {
    const fixture = await createFixture();
    void fixture.getState().runScreenOffCheck();
    await jest.advanceTimersByTimeAsync(3_000);
    fixture.device.state.isScreenOn = false;
    return { ...fixture, getResult: () => fixture.getState().results.get(SCREEN_OFF_CHECK) };
  }

  test('passes when the process responds for a minute with the screen off', async () => {
    const { getResult } = await startCheck();

    await jest.advanceTimersByTimeAsync(63_000);

    expect(getResult()?.status).toBe('passed');
  });

  test('runs under the foreground service and its wake lock, as a build does', async () => {
    const { device } = await startCheck();

    expect(device.state.notificationText).toBe('Checking this phone');
    expect(device.state.wakeLockEndsAtMs).toBeGreaterThan(Date.now());
  });

  test('names the battery setting when the app was frozen', async () => {
    const { getResult } = await startCheck();

    jest.setSystemTime(Date.now() + 90_000);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(getResult()).toMatchObject({ fixHint: expect.stringContaining('Unrestricted') });
  });

  test('names the child process limit when the process was killed', async () => {
    const { process, getResult } = await startCheck();

    process.signal(process.spawnRecords.at(-1)!.pid, 'KILL');
    await jest.advanceTimersByTimeAsync(2_000);

    expect(getResult()).toMatchObject({ fixHint: expect.stringContaining('child process') });
  });

  test('does not pass while the screen stays on', async () => {
    const { device, getResult } = await startCheck();
    device.state.isScreenOn = true;

    await jest.advanceTimersByTimeAsync(125_000);

    expect(getResult()).toMatchObject({ fixHint: expect.stringContaining('was not off') });
  });

  test("ends its process and has no result after the notification's Stop", async () => {
    const { device, system, getState } = await startCheck();

    device.emitStopRequest();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(getState()).toMatchObject({ pendingChecks: [], results: new Map() });
    expect(system.processRunner.listPids()).toEqual([]);
  });
});

test('a process that never starts fails its check, and the next check runs', async () => {
  const { process, getState } = await createFixture();
  jest.spyOn(process, 'spawn').mockReturnValue(new Promise(noop));

  void getState().runAutomaticChecks();
  await jest.advanceTimersByTimeAsync(PROGRAM_CHECK.timeoutMs);

  expect(getState().results.get(PROGRAM_CHECK)?.status).toBe('failed');
  expect(getState().pendingChecks[0]).toBe(PTY_CHECK);
});

test('the wait for a long build fails no check', async () => {
  const { system, getState } = await createFixture();
  await system.cargoScheduler.acquireLease({ projectId: null, priority: 'user', cause: 'a build' });

  void getState().runAutomaticChecks();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getState()).toMatchObject({ waitCause: 'a build', results: new Map() });
});
