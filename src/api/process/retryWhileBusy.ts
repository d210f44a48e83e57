import { delay } from 'es-toolkit';

/** With the retry delay, this allows enough time for a linker or `cp` to write a large binary. */
const MAX_RETRY_COUNT = 6;
const FIRST_RETRY_DELAY_MS = 100;

/**
 * Repeats `startProgram` while `isBusy` finds ETXTBSY in its result. The kernel refuses to execute
 * a file for as long as any process has it open for writing.
 */
export async function retryWhileBusy<Result>(
  startProgram: () => Promise<Result>,
  isBusy: (result: Result) => boolean,
): Promise<Result> {
  let result = await startProgram();
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT && isBusy(result); retryCount++) {
    await delay(FIRST_RETRY_DELAY_MS * 2 ** retryCount);
    result = await startProgram();
  }
  return result;
}
