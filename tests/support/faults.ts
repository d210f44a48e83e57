import { noop } from 'es-toolkit';

import { createSimulatedDocuments } from '@dev/documents/simulatedDocuments';
import type { FakeServices } from '@dev/fake/createFakeServices';
import { createPosixError } from '@dev/posixError';

/** AsyncStorage is SQLite, which writes a journal even to remove an item. */
const ALLOCATING_METHODS = [
  'writeFileAtomically',
  'appendFile',
  'movePath',
  'setItem',
  'removeItem',
];

export type Fault = 'killApp' | 'fullDisk' | 'killLanguageServer' | 'killBuild';

const KILLED_COMMANDS: Partial<Record<Fault, string>> = {
  killLanguageServer: 'rust-analyzer',
  killBuild: 'cargo run',
};

/**
 * Wraps the storage of `services`. Each call passes two fault points, one before its effect and
 * one after. From the chosen point on, `killApp` makes every call hang, as nothing runs in a dead
 * process, and `fullDisk` fails every call that allocates. For a fault that kills a child process,
 * only the points at which that process runs are counted.
 * `countsOnlyWrites` leaves one point before each change to the storage.
 */
export function injectFaults(services: FakeServices, { countsOnlyWrites = false } = {}) {
  const state = {
    pointCount: 0,
    plannedFault: null as { fault: Fault; pointIndex: number } | null,
    activeFault: null as Fault | null,
  };

  function findRunningPid(command: string) {
    return services.process.spawnRecords.find(
      ({ program, args, exitCode }) =>
        exitCode === null && `${program} ${args[0]}`.startsWith(command),
    )?.pid;
  }

  function countFaultPoint(fault: Fault, pointIndex: number) {
    const killedCommand = KILLED_COMMANDS[fault];
    const pid = killedCommand === undefined ? undefined : findRunningPid(killedCommand);
    if (killedCommand !== undefined && pid === undefined) return;
    if (state.pointCount++ !== pointIndex) return;
    state.activeFault = fault;
    if (pid !== undefined) services.process.signal(pid, 'KILL');
  }

  async function passFaultPoint(isBeforeWrite: boolean) {
    if (state.plannedFault && (isBeforeWrite || !countsOnlyWrites)) {
      countFaultPoint(state.plannedFault.fault, state.plannedFault.pointIndex);
    }
    if (state.activeFault === 'killApp') await new Promise(noop);
  }

  function isAllocating(methodName: string, path: string) {
    if (methodName === 'createDirectory') return !services.fileSystem.hasPath(path);
    return ALLOCATING_METHODS.includes(methodName);
  }

  function wrapService<Service extends object>(service: Service): Service {
    const methods = Object.entries(service) as [string, (...args: unknown[]) => unknown][];
    const wrappedMethods = methods.map(([name, callMethod]) => [
      name,
      async (...args: unknown[]) => {
        const path = String(args[0]);
        await passFaultPoint(name === 'deletePath' || isAllocating(name, path));
        if (state.activeFault === 'fullDisk' && isAllocating(name, path)) {
          throw createPosixError('ENOSPC', path);
        }
        const result = await callMethod(...args);
        await passFaultPoint(false);
        return result;
      },
    ]);
    return Object.fromEntries(wrappedMethods) as Service;
  }

  const fileSystem = wrapService(services.fileSystem);
  const keyValue = wrapService(services.keyValue);
  const documents = createSimulatedDocuments(fileSystem, '/data');
  return { state, services: { ...services, fileSystem, keyValue, documents } };
}

/** Returns `services` on a disk that has no free block. */
export function fillDisk(services: FakeServices) {
  const injection = injectFaults(services);
  injection.state.activeFault = 'fullDisk';
  return { services: injection.services, freeDisk: () => (injection.state.activeFault = null) };
}
