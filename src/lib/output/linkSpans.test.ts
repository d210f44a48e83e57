import fc from 'fast-check';

import { splitIntoChunks } from '@tests/support/splitIntoChunks';

import { joinSpans } from './ansiLines';
import { linkSpans } from './linkSpans';

test('marks exactly the link, wherever the colors of its line change', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (offsets) => {
      const chunks = splitIntoChunks('see src/main.rs:2:5 for details', offsets);

      const spans = linkSpans(chunks.map((text) => ({ text, style: {} })));

      expect(joinSpans(spans.filter((span) => span.link))).toBe('src/main.rs:2:5');
      expect(joinSpans(spans.filter((span) => !span.link))).toBe('see  for details');
    }),
  );
});
