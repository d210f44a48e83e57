import { mapValues, noop } from 'es-toolkit';

import type { StandInServices } from '@dev/StandInServices';

import { registerCleanup } from './cleanup';

type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

/**
 * The app's promise chains outlive a test, and a write among them would race with the deletion of
 * the data directory. After the test, started storage calls finish and new ones never settle.
 */
export function closeStorageAfterTest(services: StandInServices): StandInServices {
  const pendingCalls = new Set<Promise<unknown>>();
  let isClosed = false;

  function guardMethod(method: AsyncMethod): AsyncMethod {
    return (...args) => {
      if (isClosed) return new Promise(noop);
      const call = method(...args).finally(() => pendingCalls.delete(call));
      pendingCalls.add(call);
      return call;
    };
  }

  function guardService<Service>(service: Service): Service {
    return mapValues(service as Record<string, AsyncMethod>, guardMethod) as Service;
  }

  registerCleanup(() => {
    isClosed = true;
    return Promise.allSettled(pendingCalls);
  });
  return {
    ...services,
    fileSystem: guardService(services.fileSystem),
    keyValue: guardService(services.keyValue),
  };
}
