import fc from 'fast-check';

import { createFakeFileSystem } from '@dev/fake/fakeFileSystem';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { createLogWriter, readLogEvents } from './runLog';

const LOG_PATH = '/logs/run.jsonl';

test('a log that is truncated at any byte reads as its first events', async () => {
  const texts = fc.array(createTextArbitrary(['a', '\n', '"}', '\\', '\x1b', '🦀'], 6), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(texts, fc.nat(), async (eventTexts, lengthSeed) => {
      const fileSystem = createFakeFileSystem();
      const events = eventTexts.map((text) => ({ type: 'text' as const, text }));
      const writer = createLogWriter(fileSystem, LOG_PATH, jest.fn());
      events.forEach(writer.appendEvent);
      await writer.finishLog();
      const bytes = await fileSystem.readFile(LOG_PATH);
      const keptBytes = bytes.subarray(0, lengthSeed % bytes.length);
      await fileSystem.writeFileAtomically(LOG_PATH, keptBytes);

      // A line is complete even when only its line feed was truncated.
      const lineCount = bytes
        .subarray(0, keptBytes.length + 1)
        .filter((byte) => byte === 0x0a).length;
      expect(await readLogEvents(fileSystem, LOG_PATH)).toEqual(events.slice(0, lineCount));
    }),
  );
});
