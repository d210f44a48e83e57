import { inspect, types } from 'node:util';

import { mapValues, noop } from 'es-toolkit';

import { excludeFromAppTime } from './appClock';
import { createEventLoop } from './EventLoop';
import { copyIntoRealm, createRealm } from './Realm';
import { createRuntimeScheduler } from './runtimeScheduler';
import { watchUncaughtErrors } from './watchUncaughtErrors';

/** The level that `console.error` passes to `nativeLoggingHook`. */
const ERROR_LOG_LEVEL = 3;

type AnyFunction = (...args: unknown[]) => unknown;

export type Engine = ReturnType<typeof createEngine>;

/** The JavaScript runtime of one app process, with the globals of React Native's C++ core. */
export function createEngine() {
  const errorMessages: string[] = [];
  const pendingCalls = new Set<Promise<unknown>>();
  const callableModules = new Map<string, () => Record<string, AnyFunction>>();
  let clockOffsetMs = 0;
  const getTimeMs = () => performance.now() + clockOffsetMs;
  const eventLoop = createEventLoop((error) => reportUncaughtError(error));
  const realm = createRealm({
    ...eventLoop.timerGlobals,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: noop },
    RN$Bridgeless: true,
    RN$registerCallableModule: callableModules.set.bind(callableModules),
    nativePerformanceNow: getTimeMs,
    nativeRuntimeScheduler: createRuntimeScheduler(eventLoop),
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LOG_LEVEL) errorMessages.push(message);
    },
  });
  const reportUncaughtError = watchUncaughtErrors(realm, (error) =>
    errorMessages.push(inspect(error)),
  );
  const copyValue = (value: unknown) => copyIntoRealm(realm, value);

  function copyError({ message, code }: NodeJS.ErrnoException): Error {
    return Object.assign(new realm.Error(message), { code });
  }

  function copyResult(result: unknown) {
    if (!types.isPromise(result)) return copyValue(result);
    pendingCalls.add(result);
    return new realm.Promise((resolve, reject) => {
      result
        .finally(() => pendingCalls.delete(result))
        .then(
          (value) => eventLoop.postTask(() => resolve(copyValue(value))),
          (error: unknown) => eventLoop.postTask(() => reject(copyError(error as Error))),
        );
    });
  }

  function callModule(moduleName: string, functionName: string, ...args: unknown[]) {
    eventLoop.postTask(() => {
      callableModules.get(moduleName)!()[functionName]!(...args.map(copyValue));
    });
  }

  return {
    ...eventLoop,
    realm,
    /** Uncaught errors and `console.error` output. Jest itself fails on an unhandled rejection. */
    errorMessages,
    getTimeMs,
    /** Moves the app's `performance.now()` forward. Timers keep to real time. */
    advanceClock: (durationMs: number) => {
      clockOffsetMs += durationMs;
    },
    copyValue,
    callModule,
    waitForNativeCalls: () => Promise.allSettled(pendingCalls),
    emitDeviceEvent: (eventName: string, payload?: unknown) =>
      callModule('RCTDeviceEventEmitter', 'emit', eventName, payload),
    /** Wraps a stand-in so that its results belong to the realm, and arrive through its tasks. */
    exposeModule: (module: object): Record<string, unknown> =>
      mapValues(module as Record<string, unknown>, (member) => {
        if (typeof member !== 'function') return copyValue(member);
        return function (this: unknown, ...args: unknown[]) {
          return copyResult(excludeFromAppTime((): unknown => member.apply(this, args))());
        };
      }),
  };
}
