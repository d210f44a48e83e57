import type { Terminal } from '@xterm/headless';

/** More than any screen has rows or columns. */
const MAX_REPEAT_COUNT = 10_000;

/** Insert and delete lines, scroll up and down, tab forward and back, and repeat a character. */
const REPEATING_CSI_FINALS = ['L', 'M', 'S', 'T', 'I', 'Z', 'b'];

/**
 * Discards the control sequences whose count exceeds `MAX_REPEAT_COUNT`. xterm would loop up to
 * 2^31 times for each, on the thread that also serves the editor.
 */
export function limitRepeatCounts(terminal: Terminal): void {
  for (const final of REPEATING_CSI_FINALS) {
    terminal.parser.registerCsiHandler({ final }, ([count]) => Number(count) > MAX_REPEAT_COUNT);
  }
}
