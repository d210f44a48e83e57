import { noop } from 'es-toolkit';

import type { SystemServices } from '@/services/Services';
import { createPosixError } from '@dev/posixError';

const ALLOCATING_METHODS = ['writeFileAtomically', 'createDirectory', 'movePath', 'setItem'];

export type StorageFault = 'kill' | 'fullDisk';

/**
 * Wraps the storage of `services`. Each call passes two fault points, one before its effect and
 * one after. From the chosen point on, `kill` makes every call hang, as nothing runs in a dead
 * process, and `fullDisk` fails every call that allocates.
 */
export function injectStorageFaults(services: SystemServices) {
  const state = {
    pointCount: 0,
    plannedFault: null as { fault: StorageFault; pointIndex: number } | null,
    activeFault: null as StorageFault | null,
  };

  async function passFaultPoint() {
    if (state.pointCount === state.plannedFault?.pointIndex) {
      state.activeFault = state.plannedFault.fault;
    }
    state.pointCount++;
    if (state.activeFault === 'kill') await new Promise(noop);
  }

  function wrapService<Service extends object>(service: Service): Service {
    const methods = Object.entries(service) as [string, (...args: unknown[]) => unknown][];
    const wrappedMethods = methods.map(([name, callMethod]) => [
      name,
      async (...args: unknown[]) => {
        await passFaultPoint();
        if (state.activeFault === 'fullDisk' && ALLOCATING_METHODS.includes(name)) {
          throw createPosixError('ENOSPC', String(args[0]));
        }
        const result = await callMethod(...args);
        await passFaultPoint();
        return result;
      },
    ]);
    return Object.fromEntries(wrappedMethods) as Service;
  }

  const fileSystem = wrapService(services.fileSystem);
  return { state, services: { ...services, fileSystem, keyValue: wrapService(services.keyValue) } };
}
