import { setImmediate as flushPromises } from 'node:timers/promises';

import { noop } from 'es-toolkit';

import { createProcessTable } from '../../ProcessTable';
import { addFlowControl } from './addFlowControl';

const PID = 1;
const FULL_CHUNK = new Uint8Array(64 * 1024);

/** The process has printed three chunks, and the page has confirmed none. */
async function createFloodingProcess() {
  const table = createProcessTable();
  const reporter = table.registerProcess(PID, { write: noop, closeStdin: noop, signal: noop });
  const pageWaiters: (() => void)[] = [];
  const service = addFlowControl(
    { ...table.service, spawn: jest.fn() },
    () => new Promise((resolve) => pageWaiters.push(resolve)),
  );
  const onStdout = jest.fn();
  service.onStdout(PID, onStdout);
  for (const chunk of [FULL_CHUNK, FULL_CHUNK, FULL_CHUNK]) reporter.reportStdout(chunk);
  service.resumeOutput(PID);
  await flushPromises();

  async function confirmChunk() {
    pageWaiters.shift()?.();
    await flushPromises();
  }
  return { service, onStdout, confirmChunk };
}

test('sends one more chunk for each that the page confirms', async () => {
  const { onStdout, confirmChunk } = await createFloodingProcess();

  await confirmChunk();

  expect(onStdout).toHaveBeenCalledTimes(2);
});

test('keeps the page’s own pause after a confirmation', async () => {
  const { service, onStdout, confirmChunk } = await createFloodingProcess();
  service.pauseOutput(PID);

  await confirmChunk();

  expect(onStdout).toHaveBeenCalledTimes(1);
});
