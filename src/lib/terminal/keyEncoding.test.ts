import fc from 'fast-check';

import { encodeKey, encodePaste } from './keyEncoding';

test.each([
  [{ key: 'a' }, 'a'],
  [{ key: '🦀' }, '🦀'],
  [{ key: 'Enter' }, '\r'],
  [{ key: 'Backspace' }, '\x7f'],
  [{ key: 'c', isCtrlPressed: true }, '\x03'],
  [{ key: 'C', isCtrlPressed: true }, '\x03'],
  [{ key: ' ', isCtrlPressed: true }, '\0'],
  [{ key: 'b', isAltPressed: true }, '\x1bb'],
  [{ key: 'Tab', isShiftPressed: true }, '\x1b[Z'],
  [{ key: 'ArrowUp' }, '\x1b[A'],
  [{ key: 'ArrowLeft', isCtrlPressed: true }, '\x1b[1;5D'],
  [{ key: 'PageDown' }, '\x1b[6~'],
  [{ key: 'F1' }, '\x1bOP'],
  [{ key: 'CapsLock' }, ''],
])('encodes %j as %j', (press, expectedSequence) => {
  expect(encodeKey(press, false)).toBe(expectedSequence);
});

test('encodes an arrow with SS3 in application cursor mode', () => {
  expect(encodeKey({ key: 'ArrowUp' }, true)).toBe('\x1bOA');
});

test('pastes each line ending as one carriage return', () => {
  expect(encodePaste('a\r\nb\nc', false)).toBe('a\rb\rc');
});

test('lets no pasted text end a bracketed paste early', () => {
  const text = fc.string({
    unit: fc.constantFrom('\x1b', '[201~', '\x1b[201~', '\x9b', 'a', '\n'),
  });
  fc.assert(
    fc.property(text, (pastedText) => {
      expect(encodePaste(pastedText, true).split('\x1b[201~')).toEqual([expect.any(String), '']);
    }),
  );
});
