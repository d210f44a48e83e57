import type { Engine } from '../engine/Engine';
import { SYSTEM_BAR_INSETS, WINDOW_RECT } from '../fabric/display';
import type { Surface } from '../fabric/Surface';
import { LISTENER_NO_OPS, resolveTo } from './noOps';

const SAFE_AREA_METRICS = { insets: SYSTEM_BAR_INSETS, frame: WINDOW_RECT };

type StorageCallback = (error: null, result: unknown) => void;

function createAsyncStorageModule(engine: Engine, records: Map<string, string>) {
  function sendResult(callback: StorageCallback, result?: unknown) {
    engine.postTask(() => callback(null, engine.copyValue(result)));
  }

  return {
    getAllKeys: (callback: StorageCallback) => sendResult(callback, [...records.keys()]),
    multiGet(keys: string[], callback: StorageCallback) {
      const entries = keys.map((key) => [key, records.get(key) ?? null]);
      sendResult(callback, entries);
    },
    multiSet(entries: [string, string][], callback: StorageCallback) {
      for (const [key, value] of entries) records.set(key, value);
      sendResult(callback);
    },
    multiRemove(keys: string[], callback: StorageCallback) {
      for (const key of keys) records.delete(key);
      sendResult(callback);
    },
  };
}

function createSafeAreaModule(surface: Surface) {
  surface.onMount((view) => {
    if (view.name !== 'RNCSafeAreaProvider') return;
    surface.dispatchEvent(view, 'topInsetsChange', SAFE_AREA_METRICS);
  });
  return { getConstants: () => ({ initialWindowMetrics: SAFE_AREA_METRICS }) };
}

/** The turbo modules of the libraries that need little from native code. */
export function createLibraryModules(
  engine: Engine,
  surface: Surface,
  records: Map<string, string>,
) {
  return {
    RNCAsyncStorage: createAsyncStorageModule(engine, records),
    RNCNetInfo: {
      ...LISTENER_NO_OPS,
      getCurrentState: resolveTo({ type: 'none', isConnected: false, isInternetReachable: false }),
    },
    RNCSafeAreaContext: createSafeAreaModule(surface),
  };
}
