type Cleanup = () => unknown;

const pendingCleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  pendingCleanups.push(cleanup);
}

/** Returns a function that runs the cleanups registered so far, which then outlive the test. */
export function detachCleanups(): () => Promise<void> {
  const cleanups = pendingCleanups.splice(0).reverse();
  return async () => {
    for (const cleanup of cleanups) await cleanup();
  };
}

export async function runCleanups(): Promise<void> {
  const runDetachedCleanups = detachCleanups();
  await runDetachedCleanups();
}
