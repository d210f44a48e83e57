/* eslint-disable no-control-regex -- This module escapes control characters. */
import { chunk } from 'es-toolkit';

/** Ctrl-D. It flushes the current line to the program, which reads an empty one as end of input. */
const EOF_CHARACTER = '\x04';

/** Ctrl-V. It makes the pty treat the next character literally. */
const LITERAL_NEXT_CHARACTER = '\x16';

/** A pty truncates a line at 4,095 bytes, and a character has up to 4 bytes. */
const MAX_SEGMENT_LENGTH = 1_000;

/** One EOF character ends one read. This many fit in a pty's input queue of 4,096 bytes. */
const EOF_CHARACTER_COUNT = 4_000;

/** Makes the later reads of a program on a pty return nothing, like those of a closed pipe. */
export const END_OF_INPUT = EOF_CHARACTER.repeat(EOF_CHARACTER_COUNT);

function escapeControls(text: string): string {
  return text.replace(/[\x00-\x08\x0b-\x1f\x7f]/g, `${LITERAL_NEXT_CHARACTER}$&`);
}

/** Returns what to write to a pty in canonical mode, so that the program reads `text` and an LF. */
export function formatInputLine(text: string): string {
  const segments = chunk(Array.from(`${text}\n`), MAX_SEGMENT_LENGTH);
  return segments.map((characters) => escapeControls(characters.join(''))).join(EOF_CHARACTER);
}
