import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { registerCleanup } from '@tests/support/cleanup';

import { createProcessRunner } from '../process/ProcessRunner';
import { createForegroundTasks } from './ForegroundTasks';

function createFixture() {
  const { device, fileSystem, process } = createFakeServices();
  const processRunner = createProcessRunner(process, {});
  const tasks = createForegroundTasks({ device, fileSystem, processRunner });
  registerCleanup(tasks.dispose);
  return { device, tasks };
}

function createTask(label: string) {
  return { label, onStopRequest: jest.fn() };
}

test('names every active task in the notification', async () => {
  const { device, tasks } = createFixture();

  tasks.acquireTask(createTask('Building hello'));
  tasks.acquireTask(createTask('Cloning demo'));
  await flushPromises();

  expect(device.state.notificationText).toBe('Building hello, Cloning demo');
});

test('keeps the service when one of two tasks is released twice', async () => {
  const { device, tasks } = createFixture();
  const task = createTask('Terminal');
  const releaseTask = tasks.acquireTask(task);
  tasks.acquireTask(task);

  releaseTask();
  releaseTask();
  await flushPromises();

  expect(device.state.notificationText).toBe('Terminal');
});

test('stops the service when the last operation fails', async () => {
  const { device, tasks } = createFixture();

  const result = tasks.runTask(createTask('Cloning demo'), async () => {
    await flushPromises();
    throw new Error('offline');
  });
  await expect(result).rejects.toThrow('offline');
  await flushPromises();

  expect(device.state.notificationText).toBeNull();
});

test('does not stop the service when one task directly replaces another', async () => {
  const { device, tasks } = createFixture();
  const stopService = jest.spyOn(device, 'stopForegroundService');
  const releaseTask = tasks.acquireTask(createTask('Building hello'));
  await flushPromises();

  releaseTask();
  tasks.acquireTask(createTask('Testing hello'));
  await flushPromises();

  expect(stopService).not.toHaveBeenCalled();
});

test('forwards Stop only to the tasks that are still active', () => {
  const { device, tasks } = createFixture();
  const activeTask = createTask('Building hello');
  const releasedTask = createTask('Cloning demo');
  tasks.acquireTask(activeTask);
  tasks.acquireTask(releasedTask)();

  device.emitStopRequest();

  expect(activeTask.onStopRequest).toHaveBeenCalledTimes(1);
  expect(releasedTask.onStopRequest).not.toHaveBeenCalled();
});

test('takes no wake lock for a task that starts after dispose', () => {
  const { device, tasks } = createFixture();
  const renewWakeLock = jest.spyOn(device, 'renewWakeLock');
  tasks.dispose();

  tasks.acquireTask(createTask('Building hello'));

  expect(renewWakeLock).not.toHaveBeenCalled();
});

test('runs the operation when Android refuses the service', async () => {
  const { device, tasks } = createFixture();
  jest.spyOn(device, 'startForegroundService').mockRejectedValue(new Error('in background'));

  const result = tasks.runTask(createTask('Building hello'), () => flushPromises('built'));

  await expect(result).resolves.toBe('built');
});
