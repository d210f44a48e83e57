import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';

import { encodeSignalFrame } from '@/lib/runtime/launcherProtocol';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import { createAndroidProcessService } from './androidProcessService';

const PID = 42;
const STATUS_LINE = `started ${PID}\n`;

/** Creates the service on a launcher that has written the given chunks and exited. */
function createFixture(stdoutChunks: string[], stderrChunks: string[] = [], exitCode = 0) {
  const createReader = (chunks: string[]) =>
    jest.fn(() => Promise.resolve(chunks.length > 0 ? encodeUtf8(chunks.shift()!) : null));
  const native = {
    startProcess: () => Promise.resolve(1),
    readStdout: createReader([...stdoutChunks]),
    readStderr: createReader([...stderrChunks]),
    writeStdin: jest.fn(),
    waitForExit: jest.fn(() => Promise.resolve(exitCode)),
  };
  const service = createAndroidProcessService(native, {
    architecture: 'arm64',
    rootDirectory: '/data/toolchain',
    loaderPath: '/lib/libloader.so',
  });
  const events: (string | number)[] = [];

  async function spawnProcess() {
    const pid = await service.spawn('cargo', ['run'], '/data', {});
    service.onStdout(pid, (bytes) => events.push(decodeUtf8(bytes)));
    service.onStderr(pid, (bytes) => events.push(decodeUtf8(bytes)));
    service.onExit(pid, (code) => events.push(code));
  }

  async function resumeOutput() {
    service.resumeOutput(PID);
    await flushPromises();
  }

  return { native, service, events, spawnProcess, resumeOutput };
}

test('separates the status line from the output wherever the chunks end', async () => {
  const stdout = `${STATUS_LINE}first\nsecond\n`;
  const splitOffsets = fc.subarray([...Array(stdout.length).keys()].slice(1));

  await fc.assert(
    fc.asyncProperty(splitOffsets, async (offsets) => {
      const chunks = [0, ...offsets].map((start, index) => stdout.slice(start, offsets[index]));
      const { events, spawnProcess, resumeOutput } = createFixture(chunks);

      await spawnProcess();
      await resumeOutput();

      expect(events.slice(0, -1).join('')).toBe('first\nsecond\n');
    }),
  );
});

test('delivers nothing before the output is resumed', async () => {
  const { events, spawnProcess } = createFixture([`${STATUS_LINE}out`], ['err']);

  await spawnProcess();
  await flushPromises();

  expect(events).toEqual([]);
});

test('reports the exit after the longer stream has ended', async () => {
  const { events, spawnProcess, resumeOutput } = createFixture([STATUS_LINE], ['a', 'b', 'c'], 3);

  await spawnProcess();
  await resumeOutput();

  expect(events).toEqual(['a', 'b', 'c', 3]);
});

test('reads only one chunk ahead of a listener that pauses', async () => {
  const fixture = createFixture([STATUS_LINE, 'a', 'b', 'c', 'd']);
  await fixture.spawnProcess();
  fixture.service.onStdout(PID, () => fixture.service.pauseOutput(PID));

  await fixture.resumeOutput();

  expect(fixture.events).toEqual(['a']);
  expect(fixture.native.readStdout).toHaveBeenCalledTimes(3);
});

test('sends a signal as a frame while the output is paused', async () => {
  const { native, service, spawnProcess } = createFixture([STATUS_LINE, 'a']);
  await spawnProcess();

  service.signal(PID, 'INT');

  expect(native.writeStdin).toHaveBeenCalledWith(1, encodeSignalFrame('INT'));
});

test('ignores a signal after the exit has been reported', async () => {
  const { native, service, spawnProcess, resumeOutput } = createFixture([STATUS_LINE]);
  await spawnProcess();
  await resumeOutput();

  service.signal(PID, 'KILL');

  expect(native.writeStdin).not.toHaveBeenCalled();
});

test("rejects with the launcher's error code and releases the handle", async () => {
  const { native, spawnProcess } = createFixture(['failed ENOENT cargo\n'], [], 127);

  await expect(spawnProcess()).rejects.toMatchObject({ code: 'ENOENT' });
  expect(native.waitForExit).toHaveBeenCalledTimes(1);
});

test("rejects with the loader's message when the launcher cannot start", async () => {
  const { spawnProcess } = createFixture([], ['libc.so.6: ', 'cannot open\n'], 127);

  await expect(spawnProcess()).rejects.toThrow(
    'The launcher exited with code 127. libc.so.6: cannot open',
  );
});
