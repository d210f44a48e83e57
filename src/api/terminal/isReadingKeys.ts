import { parseProcessStat } from '@/lib/runtime/processStat';

import { readProcessFile } from '../device/listProcesses';
import type { System } from '../System';

/**
 * Matches raw mode, or disabled echo as at a password prompt, whose input must not be displayed.
 */
const KEY_MODE_PATTERN = /\s-(icanon|echo)\s/;

/** Whether the process has turned off its pty's line editing or echo. False once it has exited. */
export async function isReadingKeys(
  { fileSystem, processRunner }: Pick<System, 'fileSystem' | 'processRunner'>,
  pid: number,
): Promise<boolean> {
  const statText = await readProcessFile(fileSystem, pid, 'stat');
  const ptyPath = statText === null ? null : parseProcessStat(statText).ptyPath;
  if (ptyPath === null) return false;
  const command = { program: 'stty', args: ['-a', '-F', ptyPath], cwd: '/' };
  // A failed spawn, as at Android's process limit, must not affect the program.
  const result = await processRunner.runCommand(command).catch(() => null);
  return KEY_MODE_PATTERN.test(result?.stdout ?? '');
}
