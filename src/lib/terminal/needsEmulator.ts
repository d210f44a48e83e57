/* eslint-disable no-control-regex -- This module recognizes control sequences. */

const EMULATOR_PATTERNS = [
  // Cursor movement, erasing or scrolling the screen, and queries that wait for a response.
  /\x1b\[[\d;?>]*[@A-HJLMPSTXcdfnrsu]/,
  // Private modes other than the cursor's visibility, such as the alternate screen and the mouse.
  /\x1b\[\?(?!25h)[\d;]+h/,
  // Saving and restoring the cursor, reverse index, full reset, and backspace.
  /\x1b[78Mc]|\x08/,
];

/** Whether `text` does more than a list of lines can show: colors, and rewriting the last line. */
export function needsEmulator(text: string): boolean {
  return EMULATOR_PATTERNS.some((pattern) => pattern.test(text));
}
