import type { ProcessRunner } from '../process/ProcessRunner';

/** Raw mode, or a password prompt, whose answer a text field would show. */
const KEY_MODE_PATTERN = /\s-(icanon|echo)\s/;

/** Whether the process has turned off its pty's line editing or echo. False once it has exited. */
export async function isReadingKeys(processRunner: ProcessRunner, pid: number): Promise<boolean> {
  const command = { program: 'stty', args: ['-a', '-F', `/proc/${pid}/fd/0`], cwd: '/' };
  // A failed spawn, as at Android's process limit, must not affect the program.
  const result = await processRunner.runCommand(command).catch(() => null);
  return KEY_MODE_PATTERN.test(result?.stdout ?? '');
}
