import { range, sum } from 'es-toolkit';
import fc from 'fast-check';

import { createFailureEvent, type OutputEvent } from '@/lib/output/outputEvent';
import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';
import { waitUntil } from '@tests/support/waitUntil';

import { createLogWriter, deleteLog, readLogEvents } from './runLog';

const LOG_PATH = '/logs/run.jsonl';
const MAX_BYTE_COUNT = 10_000;

function createFixture() {
  const fileSystem = createFakeFileSystem();
  const writer = createLogWriter(fileSystem, LOG_PATH, jest.fn(), MAX_BYTE_COUNT);
  const readEvents = () => readLogEvents(fileSystem, LOG_PATH);
  const getText = (event: OutputEvent) => (event.type === 'text' ? event.text : '');
  return {
    ...writer,
    fileSystem,
    readEvents,
    appendNumbers: (numbers: number[]) =>
      numbers.forEach((number) => writer.appendEvent({ type: 'text', text: `${number} ` })),
    readText: async () => (await readEvents()).map(getText).join(''),
  };
}

test('keeps a prefix and a suffix of any output within the limit, and marks a gap', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 }),
      async (sizes) => {
        const { fileSystem, appendNumbers, finishLog, readText } = createFixture();
        const numbers = range(sum(sizes));
        const fullText = `${numbers.join(' ')} `;
        for (const batchSize of sizes) {
          appendNumbers(numbers.splice(0, batchSize));
          await Promise.resolve();
        }

        await finishLog();

        const [head = '', tail = head] = (await readText()).split(/\n.*not stored.*\n/);
        expect([fullText.slice(0, head.length), fullText.slice(-tail.length)]).toEqual([
          head,
          tail,
        ]);
        expect(fileSystem.listFilePaths('/logs')).toEqual([LOG_PATH]);
        expect((await fileSystem.readFile(LOG_PATH)).length).toBeLessThanOrEqual(MAX_BYTE_COUNT);
      },
    ),
  );
});

test('has the start and the end on disk before the run ends', async () => {
  const { appendNumbers, readText } = createFixture();

  appendNumbers(range(5_000));

  await waitUntil(async () => (await readText()).endsWith('4999 '));
  expect(await readText()).toMatch(/^0 1 2 .*not stored.* 4998 4999 $/s);
});

test('keeps a result from the middle of output that exceeds the limit', async () => {
  const { appendEvent, appendNumbers, finishLog, readEvents } = createFixture();
  const event = createFailureEvent('The program aborted.');

  appendNumbers(range(5_000));
  appendEvent(event);
  appendNumbers(range(5_000));
  await finishLog();

  expect(await readEvents()).toContainEqual(event);
});

test('deletes the segments of a log that was never finished', async () => {
  const { fileSystem, appendNumbers, readText } = createFixture();
  appendNumbers(range(5_000));
  await waitUntil(async () => (await readText()).endsWith('4999 '));

  await deleteLog(fileSystem, LOG_PATH);

  expect(fileSystem.listFilePaths('/logs')).toEqual([]);
});
