import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceModule } from '@modules/toolchain/src/DeviceModule';

/**
 * The `ComponentCallbacks2` levels that indicate low memory. `UI_HIDDEN` (20) and `BACKGROUND` (40)
 * arrive on every switch to another app.
 */
const WARNING_TRIM_LEVELS = { runningLow: 10, runningCritical: 15, moderate: 60, complete: 80 };

/** Android 14 and later deliver none of those levels, so the system's flag is polled as well. */
const POLL_INTERVAL_MS = 5_000;

export type MemoryModule = Pick<DeviceModule, 'isMemoryLow' | 'addListener'>;

export function subscribeToLowMemory(native: MemoryModule, listener: () => void): Unsubscribe {
  let wasMemoryLow = false;

  async function pollMemory(): Promise<void> {
    const isMemoryLow = await native.isMemoryLow();
    if (isMemoryLow && !wasMemoryLow) listener();
    wasMemoryLow = isMemoryLow;
  }

  const pollTimer = setInterval(() => void pollMemory(), POLL_INTERVAL_MS);
  const subscription = native.addListener('onTrimMemory', ({ level }) => {
    if (Object.values(WARNING_TRIM_LEVELS).includes(level)) listener();
  });
  return () => {
    clearInterval(pollTimer);
    subscription.remove();
  };
}
