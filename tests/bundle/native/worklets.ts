import { runInContext } from 'node:vm';

import { chunk, mapKeys, noop } from 'es-toolkit';

import type { Engine } from '../engine/Engine';
import { createRealm } from '../engine/Realm';
import { createSerializer, type Reference, type WorkletRealm } from './Serializer';

/** `RuntimeKind.UI`. */
const UI_RUNTIME_KIND = 2;

/** `loadUnpackers` takes the code, location and source map of each unpacker. */
const ARGUMENTS_PER_UNPACKER = 3;

type AnyFunction = (...args: unknown[]) => unknown;

export type Worklets = ReturnType<typeof createWorklets>;

/** The native side of react-native-worklets. As on a phone, worklets run in a realm of their own. */
export function createWorklets(engine: Engine) {
  const appRealm = engine.realm as WorkletRealm;
  const uiRealm = createRealm() as WorkletRealm;
  const { factories, readReference, getCell } = createSerializer(appRealm);
  const runWorklet = (worklet: Reference) => (readReference(worklet, uiRealm) as AnyFunction)();

  function postUiTask(task: () => void) {
    engine.postNativeTask(() => {
      task();
      uiRealm.__callMicrotasks();
    });
  }

  function createModuleProxy(realm: WorkletRealm) {
    const runOnUISync = (worklet: Reference) =>
      readReference(runWorklet(worklet) as Reference, realm);
    const readSynchronizable = (reference: Reference) =>
      readReference(getCell(reference).value, realm);
    return {
      ...factories,
      loadUnpackers(...args: string[]) {
        for (const [code] of chunk(args, ARGUMENTS_PER_UNPACKER))
          runInContext(`(${code!})()`, uiRealm);
      },
      runOnUISync,
      runOnRuntimeSyncWithId: (_runtimeId: number, worklet: Reference) => runOnUISync(worklet),
      scheduleOnUI: (worklets: Reference) =>
        postUiTask(() => {
          for (const worklet of readReference(worklets, uiRealm) as AnyFunction[]) worklet();
        }),
      scheduleOnRN: (callback: Reference, args = factories.createSerializableArray([])) =>
        engine.postTask(() => {
          const appFunction = readReference(callback, appRealm) as AnyFunction;
          appFunction(...(readReference(args, appRealm) as unknown[]));
        }),
      synchronizableGetDirty: readSynchronizable,
      synchronizableGetBlocking: readSynchronizable,
      synchronizableSetBlocking(reference: Reference, value: Reference) {
        getCell(reference).value = value;
      },
      synchronizableLock: noop,
      synchronizableUnlock: noop,
      getStaticFeatureFlag: () => false,
      setDynamicFeatureFlag: noop,
      getUIRuntimeHolder: () => ({}),
      getUISchedulerHolder: () => ({}),
    };
  }

  Object.assign(uiRealm, {
    ...mapKeys(factories, (_factory, name) => `_${name}`),
    global: uiRealm,
    performance: { now: () => performance.now() },
    _WORKLET: true,
    __DEV__: false,
    __RUNTIME_KIND: UI_RUNTIME_KIND,
    __RUNTIME_NAME: 'UI',
    __nativeRequestAnimationFrame: engine.requestNativeFrame,
    __workletsModuleProxy: createModuleProxy(uiRealm),
  });

  return {
    uiRealm,
    /** Calls `worklet` in a task of the UI thread, as native code does for an event. */
    postWorkletCall: (worklet: Reference, ...args: unknown[]) =>
      postUiTask(() => void (readReference(worklet, uiRealm) as AnyFunction)(...args)),
    turboModule: {
      installTurboModule() {
        Object.assign(appRealm, { __workletsModuleProxy: createModuleProxy(appRealm) });
        return true;
      },
      start: noop,
    },
  };
}
