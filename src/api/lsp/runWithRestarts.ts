const MAX_RESTART_COUNT = 3;
const RESTART_WINDOW_MS = 5 * 60_000;

/**
 * Restarts `runServer` when it rejects. Rejects after three failed restarts within five minutes.
 */
export async function runWithRestarts(runServer: () => Promise<void>): Promise<void> {
  let restartTimesMs: number[] = [];
  for (;;) {
    try {
      await runServer();
      return;
    } catch (error) {
      restartTimesMs = restartTimesMs.filter((timeMs) => Date.now() - timeMs < RESTART_WINDOW_MS);
      if (restartTimesMs.length === MAX_RESTART_COUNT) throw error;
      restartTimesMs.push(Date.now());
    }
  }
}
