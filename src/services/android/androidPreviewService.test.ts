import type { ExitInfo } from '@/lib/gui/previewExit';
import { encodeUtf8 } from '@/lib/utf8';

import { createAndroidPreviewService } from './androidPreviewService';

const NORMAL_EXIT = { reason: 1, status: 0 };
const REQUEST = { libraryPath: '/libapp.so', assetArchivePath: null, orientationCode: -1 };

/** The native module delivers `log` one byte at a time, then reports `exitInfo`. */
function createTestService(log: string, exitInfo: ExitInfo | null = NORMAL_EXIT) {
  const chunks = Array.from(encodeUtf8(log), (byte) => Uint8Array.of(byte));
  const nativeProcess = { isStarted: false, isKilled: false };
  const service = createAndroidPreviewService({
    async startPreview() {
      await Promise.resolve();
      nativeProcess.isStarted = true;
    },
    readLog: () => Promise.resolve(chunks.shift() ?? null),
    getExitInfo: () => Promise.resolve(exitInfo),
    killPreview() {
      nativeProcess.isKilled = nativeProcess.isStarted;
    },
  });
  const outputs: string[] = [];
  service.onPreviewOutput((text) => outputs.push(text));
  return { service, nativeProcess, getOutput: () => outputs.join('') };
}

test('forwards whole messages without the prefixes and headings of logcat', async () => {
  const { service, getOutput } = createTestService(
    '--------- beginning of main\nI/RustStdoutStderr:   größe: 🦀\nF/libc    : Fatal signal 11\n',
  );

  await service.runPreview(REQUEST);

  expect(getOutput()).toBe('  größe: 🦀\nFatal signal 11\n');
});

test('a panic gives exit code 101, although the process exits normally', async () => {
  const { service } = createTestService('E/RustPanic: index out of bounds\n');

  expect(await service.runPreview(REQUEST)).toBe(101);
});

test.each([
  ['exit(3)', { reason: 1, status: 3 }, 3],
  ['SIGKILL', { reason: 2, status: 9 }, 137],
  ['low memory', { reason: 3, status: 0 }, 137],
  ['a Java exception', { reason: 4, status: 0 }, 1],
  ['SIGSEGV', { reason: 5, status: 11 }, 139],
  ['removal from the recent apps', { reason: 10, status: 0 }, 0],
])('maps %s to its exit code', async (_cause, exitInfo, expectedExitCode) => {
  const { service } = createTestService('', exitInfo);

  expect(await service.runPreview(REQUEST)).toBe(expectedExitCode);
});

test('a stop during the start kills the process once it exists', async () => {
  const { service, nativeProcess } = createTestService('');
  const completion = service.runPreview(REQUEST);

  service.stopPreview();
  await completion;

  expect(nativeProcess.isKilled).toBe(true);
});

test('refuses a second preview while one is open', async () => {
  const { service } = createTestService('');
  const completion = service.runPreview(REQUEST);

  await expect(service.runPreview(REQUEST)).rejects.toMatchObject({ code: 'EBUSY' });
  await completion;
});
