import { noop } from 'es-toolkit';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';

type ErrorListener = (error: unknown) => void;

/** The globals through which React Native and Hermes report errors. */
export interface ErrorGlobals {
  ErrorUtils: { setGlobalHandler: (handler: ErrorListener) => void };
  HermesInternal?: {
    enablePromiseRejectionTracker?: (options: {
      allRejections: boolean;
      onUnhandled: (id: number, error: unknown) => void;
      onHandled: () => void;
    }) => void;
  };
}

/**
 * Replaces React Native's handling, which in a release build closes the app on an exception and
 * ignores a rejection. Returns the function that subscribes to both.
 */
export function interceptUncaughtErrors({
  ErrorUtils,
  HermesInternal,
}: ErrorGlobals): (listener: ErrorListener) => Unsubscribe {
  const uncaughtErrors = createEmitter<unknown>();
  /** The errors thrown during start-up, or null once they have been delivered to a listener. */
  let startupErrors: unknown[] | null = [];

  function reportError(error: unknown): void {
    startupErrors?.push(error);
    uncaughtErrors.emitEvent(error);
  }

  ErrorUtils.setGlobalHandler(reportError);
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
    onHandled: noop,
  });

  return (listener) => {
    for (const error of startupErrors ?? []) listener(error);
    startupErrors = null;
    return uncaughtErrors.subscribe(listener);
  };
}
