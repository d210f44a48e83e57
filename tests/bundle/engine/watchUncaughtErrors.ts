import type { Realm } from './Realm';

interface ErrorUtils {
  reportError: (error: unknown) => void;
  reportFatalError: (error: unknown) => void;
}

/**
 * Tells `onError` about each error that reaches the global `ErrorUtils`, whichever handler the app
 * installs there. Returns the function with which native code reports an uncaught error.
 */
export function watchUncaughtErrors(
  realm: Realm,
  onError: (error: unknown) => void,
): (error: unknown) => void {
  let errorUtils: ErrorUtils = { reportError: onError, reportFatalError: onError };

  function wrapReporter(report: (error: unknown) => void) {
    return (error: unknown) => {
      onError(error);
      report(error);
    };
  }

  // The bundle's first polyfill assigns it.
  Object.defineProperty(realm, 'ErrorUtils', {
    get: () => errorUtils,
    set(polyfill: ErrorUtils) {
      errorUtils = {
        ...polyfill,
        reportError: wrapReporter(polyfill.reportError),
        reportFatalError: wrapReporter(polyfill.reportFatalError),
      };
    },
  });
  return (error) => errorUtils.reportFatalError(error);
}
