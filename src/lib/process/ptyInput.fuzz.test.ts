/* eslint-disable no-control-regex -- The test models a pty's handling of control characters. */
import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { formatInputLine } from './ptyInput';

/** In canonical mode, Ctrl-V quotes the next character, and no other control reaches the program. */
function readFromPty(input: string) {
  return input.replace(/\x16([^])|[\x00-\x08\x0b-\x1f\x7f]/g, '$1');
}

test('a program reads any line as it was typed', () => {
  const fragments = ['a', '\t', '\r', '\x03', '\x04', '\x16', '\x7f', '🦀', 'é'.repeat(499)];

  fc.assert(
    fc.property(createTextArbitrary(fragments, 12), (text) => {
      expect(readFromPty(formatInputLine(text))).toBe(`${text}\n`);
    }),
  );
});
