import { once } from 'es-toolkit';

import type { Unsubscribe } from '@/lib/emitter';
import type { SystemServices } from '@/services/Services';
import type { AppRuntime } from '@/stores/startApp';

const SUBSCRIBING_METHOD_PATTERN = /^(subscribe$|on[A-Z])/;

/** Counts, from now on, the subscriptions to every store, store event and service event. */
export function countSubscriptions({ stores }: AppRuntime, services: SystemServices) {
  const counts = { openedCount: 0, closedCount: 0 };

  function wrapMethods(target: object) {
    const methods = Object.entries(target) as [string, (...args: unknown[]) => Unsubscribe][];
    for (const [name, subscribe] of methods) {
      if (!SUBSCRIBING_METHOD_PATTERN.test(name)) continue;
      const subscribeAndCount = (...args: unknown[]) => {
        const unsubscribe = subscribe(...args);
        counts.openedCount++;
        return once(() => {
          counts.closedCount++;
          unsubscribe();
        });
      };
      Object.assign(target, { [name]: subscribeAndCount });
    }
  }

  Object.values({ ...services }).forEach(wrapMethods);
  for (const store of Object.values({ ...stores })) [store, store.getState()].forEach(wrapMethods);
  return counts;
}
