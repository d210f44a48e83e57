import type { Unsubscribe } from '@/lib/emitter';

export interface DeviceService {
  /** The model and system version, for bug reports. */
  getDescription: () => Promise<string>;
  getTotalMemoryBytes: () => Promise<number>;
  getFreeStorageBytes: () => Promise<number>;
  isOnline: () => Promise<boolean>;
  isBatterySaverOn: () => Promise<boolean>;
  onLowMemory: (listener: () => void) => Unsubscribe;
  /** Resolves whatever the user answers: the service also runs with its notification hidden. */
  requestNotificationPermission: () => Promise<void>;
  /** Keeps child processes running with the screen off. A second call replaces the text. */
  startForegroundService: (notificationText: string) => Promise<void>;
  stopForegroundService: () => Promise<void>;
  /** Fires when the user taps Stop in the foreground service's notification. */
  onStopRequest: (listener: () => void) => Unsubscribe;
}
