import { noop } from 'es-toolkit';

import { encodeUtf8 } from '@/lib/utf8';
import { createFakeServices } from '@dev/fake/createFakeServices';
import type { FakeProgram } from '@dev/fake/FakeProgram';
import { createPosixError } from '@dev/posixError';

import { createProcessRunner } from './ProcessRunner';

const COMMAND = { program: 'tool', args: [], cwd: '/' };

const runForever: FakeProgram = () => new Promise(noop);

function createFixture(program: FakeProgram) {
  const service = createFakeServices().process;
  service.programs.set('tool', program);
  const runner = createProcessRunner(service, { PATH: '/bin', LANG: 'C' });
  return { runner, service, getRecord: () => service.spawnRecords[0]! };
}

afterEach(() => jest.useRealTimers());

test('adds the variables of a command to the tool environment', async () => {
  const { runner, getRecord } = createFixture(() => 0);

  await runner.runCommand({ ...COMMAND, env: { LANG: 'C.UTF-8' } });

  expect(getRecord().env).toEqual({ PATH: '/bin', LANG: 'C.UTF-8' });
});

test('starts a program whose first spawn fails with ETXTBSY', async () => {
  const { runner, service } = createFixture(() => 0);
  jest.spyOn(service, 'spawn').mockRejectedValueOnce(createPosixError('ETXTBSY', 'tool'));

  expect((await runner.runCommand(COMMAND)).exitCode).toBe(0);
});

test('decodes a character that is split across chunks', async () => {
  const { runner } = createFixture(({ writeStdout }) => {
    for (const byte of encodeUtf8('🦀')) writeStdout(Uint8Array.of(byte));
    return 0;
  });

  expect((await runner.runCommand(COMMAND)).stdout).toBe('🦀');
});

test('kills a command whose output exceeds the limit', async () => {
  const { runner } = createFixture((context) => {
    for (let index = 0; index < 40; index++) context.writeStdout('x'.repeat(1024 * 1024));
    return runForever(context);
  });

  await expect(runner.runCommand(COMMAND)).rejects.toThrow('Command output exceeds');
});

test('sends SIGKILL when the process ignores SIGINT for 5 s', async () => {
  jest.useFakeTimers();
  const { runner, getRecord } = createFixture((context) => {
    context.setInterruptHandler(noop);
    return runForever(context);
  });

  (await runner.startProcess(COMMAND)).stopProcess();
  jest.advanceTimersByTime(4_999);
  expect(getRecord().receivedSignals).toEqual(['INT']);
  jest.advanceTimersByTime(1);

  expect(getRecord().receivedSignals).toEqual(['INT', 'KILL']);
});

test('stops a process that was aborted while it spawned', async () => {
  const { runner } = createFixture(runForever);
  const controller = new AbortController();

  const result = runner.runCommand({ ...COMMAND, abortSignal: controller.signal });
  controller.abort();

  expect((await result).exitCode).toBe(130);
});

test('reports the exit of a paused process that is killed', async () => {
  const child = await createFixture(runForever).runner.startProcess(COMMAND);

  child.pauseOutput();
  child.killProcess();

  expect(await child.exitCode).toBe(137);
});
