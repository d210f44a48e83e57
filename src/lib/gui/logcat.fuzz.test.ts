import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseLogcatLine } from './logcat';

test('keeps any message, also one that looks like the tag of a panic', () => {
  const messages = createTextArbitrary(['E/RustPanic', ': ', ' ', 'a', '\r', '\u2028', '🦀'], 8);
  fc.assert(
    fc.property(messages, (message) => {
      expect(parseLogcatLine(`F/libc    : ${message}`)).toEqual({ message, isPanic: false });
    }),
  );
});
