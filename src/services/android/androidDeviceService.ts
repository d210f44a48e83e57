import { refresh as refreshNetworkState } from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { AppRegistry, PermissionsAndroid } from 'react-native';

import { requireDeviceModule } from '@modules/toolchain/src/DeviceModule';
import { requireForegroundModule } from '@modules/toolchain/src/ForegroundModule';

import type { DeviceService } from '../DeviceService';
import { subscribeToLowMemory } from './lowMemory';
import { type ErrorGlobals, interceptUncaughtErrors } from './uncaughtErrors';

const HEADLESS_TASK_KEY = 'PeacrabForegroundTask';

/** Android 13. Earlier versions have no such permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

async function requestNotificationPermission(): Promise<void> {
  if ((Device.platformApiLevel ?? 0) < NOTIFICATION_PERMISSION_API_LEVEL) return;
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}

function describeDevice(): string {
  return [Device.manufacturer, Constants.deviceName, 'Android', Device.osVersion].join(' ');
}

export function createAndroidDeviceService(): DeviceService {
  const device = requireDeviceModule();
  const foreground = requireForegroundModule();

  // React Native stops timers in the background unless a headless task is active. This one does
  // nothing else, and stays pending until the native side finishes it.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(noop));

  return {
    getDescription: () => Promise.resolve(describeDevice()),
    getTotalMemoryBytes: () => Promise.resolve(Device.totalMemory ?? 0),
    getFreeStorageBytes: () => device.getFreeStorageBytes(),
    // An unknown state counts as online, so that the tool tries and reports its own error.
    isOnline: async () => (await refreshNetworkState()).isConnected !== false,
    isBatterySaverOn: () => device.isBatterySaverOn(),
    isScreenOn: () => device.isScreenOn(),
    onLowMemory: (listener) => subscribeToLowMemory(device, listener),
    onUncaughtError: interceptUncaughtErrors(globalThis as unknown as ErrorGlobals),
    requestNotificationPermission,
    startForegroundService: (text) => foreground.startService(text, HEADLESS_TASK_KEY),
    renewWakeLock: (timeoutMs) => foreground.renewWakeLock(timeoutMs),
    stopForegroundService: () => foreground.stopService(),
    onStopRequest(listener) {
      const subscription = foreground.addListener('onStopRequest', () => listener());
      return () => subscription.remove();
    },
  };
}
