import type { Unsubscribe } from '@/lib/emitter';

export interface DeviceService {
  /** The model and system version, for bug reports. */
  getDescription: () => Promise<string>;
  getTotalMemoryBytes: () => Promise<number>;
  getFreeStorageBytes: () => Promise<number>;
  isOnline: () => Promise<boolean>;
  isBatterySaverOn: () => Promise<boolean>;
  isScreenOn: () => Promise<boolean>;
  onLowMemory: (listener: () => void) => Unsubscribe;
  /** Fires for an exception or a rejection that no code handled. The app keeps running. */
  onUncaughtError: (listener: (error: unknown) => void) => Unsubscribe;
  /** Resolves even when the user denies it: the service also runs with its notification hidden. */
  requestNotificationPermission: () => Promise<void>;
  /** Keeps Android from freezing child processes. A second call replaces the text. */
  startForegroundService: (notificationText: string) => Promise<void>;
  /** Keeps the CPU running with the screen off, until `timeoutMs` from now. */
  renewWakeLock: (timeoutMs: number) => Promise<void>;
  /** Also releases the wake lock. */
  stopForegroundService: () => Promise<void>;
  /** Fires when the user taps Stop in the foreground service's notification. */
  onStopRequest: (listener: () => void) => Unsubscribe;
}
