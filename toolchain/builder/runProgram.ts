import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { hasErrorCode } from '@/lib/errors';
import type { Environment } from '@/services/ProcessService';

/** The disassembly of glibc, the largest output, is about 20 MB. */
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Returns the program's stdout. Rejects, with its stderr, unless it exits with code 0. */
export async function runProgram(
  program: string,
  args: readonly string[],
  // Output that is parsed must not be translated.
  environment: Environment = { ...(process.env as Environment), LC_ALL: 'C' },
): Promise<string> {
  try {
    const options = { env: environment as NodeJS.ProcessEnv, maxBuffer: MAX_OUTPUT_BYTES };
    const { stdout } = await promisify(execFile)(program, args, options);
    return stdout;
  } catch (error) {
    if (!hasErrorCode(error, 'ENOENT')) throw error;
    const message = `Program is not installed: program=${program}. docs/runtime.md lists the packages to install.`;
    throw new Error(message, { cause: error });
  }
}
