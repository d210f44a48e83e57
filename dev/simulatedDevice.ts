import { createEmitter } from '@/lib/emitter';
import type { DeviceService } from '@/services/DeviceService';

const GIB = 1024 ** 3;

export interface DeviceState {
  totalMemoryBytes: number;
  freeStorageBytes: number;
  isOnline: boolean;
  isBatterySaverOn: boolean;
  /** Null while the foreground service is stopped. */
  notificationText: string | null;
}

/** A phone whose state a test sets and reads. Both stand-ins use it. */
export interface SimulatedDevice extends DeviceService {
  state: DeviceState;
  emitLowMemory: () => void;
  emitStopRequest: () => void;
}

export function createSimulatedDevice(): SimulatedDevice {
  const lowMemory = createEmitter();
  const stopRequest = createEmitter();
  const state: DeviceState = {
    totalMemoryBytes: 8 * GIB,
    freeStorageBytes: 32 * GIB,
    isOnline: true,
    isBatterySaverOn: false,
    notificationText: null,
  };

  function setNotificationText(notificationText: string | null): Promise<void> {
    state.notificationText = notificationText;
    return Promise.resolve();
  }

  return {
    state,
    emitLowMemory: lowMemory.emitEvent,
    emitStopRequest: stopRequest.emitEvent,
    getDescription: () => Promise.resolve('Simulated phone'),
    getTotalMemoryBytes: () => Promise.resolve(state.totalMemoryBytes),
    getFreeStorageBytes: () => Promise.resolve(state.freeStorageBytes),
    isOnline: () => Promise.resolve(state.isOnline),
    isBatterySaverOn: () => Promise.resolve(state.isBatterySaverOn),
    onLowMemory: lowMemory.subscribe,
    requestNotificationPermission: () => Promise.resolve(),
    startForegroundService: setNotificationText,
    stopForegroundService: () => setNotificationText(null),
    onStopRequest: stopRequest.subscribe,
  };
}
