import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Condition still false after ${timeoutMs} ms: ${isSatisfied.toString()}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
