import fc from 'fast-check';

import { splitIntoChunks } from '@tests/support/splitIntoChunks';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { createLineBuffer } from './LineBuffer';

test('returns the same lines however the stream is split', () => {
  const texts = createTextArbitrary(['a', '🦀', '\n', '\r'], 20);
  fc.assert(
    fc.property(texts, fc.array(fc.nat()), (text, offsets) => {
      const buffer = createLineBuffer();
      const lines: string[] = [];

      for (const chunk of splitIntoChunks(`${text}\n`, offsets)) {
        buffer.appendText(chunk);
        for (let line = buffer.takeLine(); line !== null; line = buffer.takeLine())
          lines.push(line);
      }

      expect(lines).toEqual(`${text}\n`.split(/(?<=[\r\n])/));
    }),
  );
});
