type Cleanup = () => unknown;

const pendingCleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  pendingCleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of pendingCleanups.splice(0).reverse()) await cleanup();
}
