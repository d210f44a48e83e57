import { setTimeout as delay } from 'node:timers/promises';

import { getErrorMessage } from '@/lib/errors';

import type { AppProcess } from './AppProcess';
import { listTexts } from './queries';

/** Two frames, so that an animation moves between two attempts. */
const POLL_INTERVAL_MS = 32;

/** Real compilers on two cores are slow. */
const DEFAULT_TIMEOUT_MS = 120_000;

export function assertNoErrors({ engine }: AppProcess): void {
  const errorMessages = engine.errorMessages.splice(0);
  if (errorMessages.length > 0) throw new Error(`The app failed:\n${errorMessages.join('\n')}`);
}

/** Repeats `attempt` until it does not throw. Rejects at once when the app reports an error. */
export async function waitFor<Result>(
  appProcess: AppProcess,
  attempt: () => Result | Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    await delay(POLL_INTERVAL_MS);
    assertNoErrors(appProcess);
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() < deadlineMs) continue;
      const screenTexts = JSON.stringify(listTexts(appProcess.surface.getTopWindow()));
      throw new Error(`${getErrorMessage(error)}\nscreenTexts=${screenTexts}`, { cause: error });
    }
  }
}
