import { createEmitter } from '@/lib/emitter';
import type { DeviceService } from '@/services/DeviceService';

const GIB = 1024 ** 3;

export interface DeviceState {
  totalMemoryBytes: number;
  freeStorageBytes: number;
  isOnline: boolean;
  isBatterySaverOn: boolean;
  isScreenOn: boolean;
  /** The wake lock is held until `Date.now()` reaches this. */
  wakeLockEndsAtMs: number;
  /** Null while the foreground service is stopped. */
  notificationText: string | null;
}

/** A phone whose state a test sets and reads. Both stand-ins use it. */
export interface SimulatedDevice extends DeviceService {
  state: DeviceState;
  emitLowMemory: () => void;
  emitStopRequest: () => void;
  emitUncaughtError: (error: unknown) => void;
}

export function createSimulatedDevice(): SimulatedDevice {
  const lowMemory = createEmitter();
  const stopRequest = createEmitter();
  const uncaughtError = createEmitter<unknown>();
  const state: DeviceState = {
    totalMemoryBytes: 8 * GIB,
    freeStorageBytes: 32 * GIB,
    isOnline: true,
    isBatterySaverOn: false,
    isScreenOn: true,
    wakeLockEndsAtMs: 0,
    notificationText: null,
  };

  function updateState(changes: Partial<DeviceState>): Promise<void> {
    Object.assign(state, changes);
    return Promise.resolve();
  }

  return {
    state,
    emitLowMemory: lowMemory.emitEvent,
    emitStopRequest: stopRequest.emitEvent,
    emitUncaughtError: uncaughtError.emitEvent,
    getDescription: () => Promise.resolve('Simulated phone'),
    getTotalMemoryBytes: () => Promise.resolve(state.totalMemoryBytes),
    getFreeStorageBytes: () => Promise.resolve(state.freeStorageBytes),
    isOnline: () => Promise.resolve(state.isOnline),
    isBatterySaverOn: () => Promise.resolve(state.isBatterySaverOn),
    isScreenOn: () => Promise.resolve(state.isScreenOn),
    onLowMemory: lowMemory.subscribe,
    onUncaughtError: uncaughtError.subscribe,
    requestNotificationPermission: () => Promise.resolve(),
    startForegroundService: (notificationText) => updateState({ notificationText }),
    renewWakeLock: (timeoutMs) => updateState({ wakeLockEndsAtMs: Date.now() + timeoutMs }),
    stopForegroundService: () => updateState({ notificationText: null, wakeLockEndsAtMs: 0 }),
    onStopRequest: stopRequest.subscribe,
  };
}
