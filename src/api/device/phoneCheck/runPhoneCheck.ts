import { describeError, getErrorMessage, isDiskFullError, UserError } from '@/lib/errors';

import type { PhoneCheck, PhoneCheckResult, PhoneCheckSystem } from './PhoneCheck';

/** A linker's error quotes its whole command line, and names the cause last. */
const MAX_DETAILS_LENGTH = 2_000;

/** The exit code of a killed process, and how cargo and gcc report a killed child. */
const KILLED_PATTERN = /exited with code 137|SIGKILL|signal 9/;

const KILLED_HINT =
  'Android ended the program. Close other apps. On Android 14 or later, also turn on “Disable child process restrictions” in Developer options.';

function chooseFixHint(check: PhoneCheck, error: unknown): string {
  if (error instanceof UserError || isDiskFullError(error)) return describeError(error);
  return KILLED_PATTERN.test(getErrorMessage(error)) ? KILLED_HINT : check.fixHint;
}

function formatDetails(error: unknown): string {
  const cause = error instanceof UserError ? (error.cause ?? error) : error;
  return getErrorMessage(cause).trim().slice(-MAX_DETAILS_LENGTH);
}

/** Never rejects. After a timeout or an abort it resolves at once, even if a process hangs. */
export async function runPhoneCheck(
  system: PhoneCheckSystem,
  check: PhoneCheck,
  abortSignal: AbortSignal,
): Promise<PhoneCheckResult> {
  const startTimeMs = Date.now();
  const abortController = new AbortController();
  const abortCheck = (): void => abortController.abort();
  const interruption = new Promise((_resolve, reject) => {
    abortController.signal.addEventListener('abort', () => {
      reject(new Error(`Check did not finish: elapsedMs=${Date.now() - startTimeMs}`));
    });
  });
  const timer = setTimeout(abortCheck, check.timeoutMs);
  abortSignal.addEventListener('abort', abortCheck);
  try {
    await Promise.race([interruption, check.runCheck(system, abortController.signal)]);
    return { status: 'passed', durationMs: Date.now() - startTimeMs };
  } catch (error) {
    return {
      status: 'failed',
      fixHint: chooseFixHint(check, error),
      details: formatDetails(error),
    };
  } finally {
    clearTimeout(timer);
    abortSignal.removeEventListener('abort', abortCheck);
  }
}
