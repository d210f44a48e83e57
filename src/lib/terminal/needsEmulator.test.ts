import { needsEmulator } from './needsEmulator';

test.each([
  ['colors', '\x1b[1;38;5;9mred\x1b[0m\x1b(B\r\n', false],
  ['a progress bar on one line', '\x1b[?25l\r\x1b[2K50%\x1b[?25h', false],
  ['moving up', '\x1b[2A', true],
  ['clearing the screen', '\x1b[2J', true],
  ['the alternate screen', '\x1b[?1049h', true],
  ['a query of the cursor’s position', '\x1b[6n', true],
  ['a spinner that backspaces', '|\b/', true],
])('%s', (_title, text, expected) => {
  expect(needsEmulator(text)).toBe(expected);
});
