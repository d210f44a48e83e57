import { type AppDirectories, getAppDirectories } from '@/lib/appDirectories';
import type { SystemServices } from '@/services/Services';

import { type CargoScheduler, createCargoScheduler } from './cargo/CargoScheduler';
import { createPreparationCache, type PreparationCache } from './cargo/PreparationCache';
import { createRegistryFailures, type RegistryFailures } from './cargo/RegistryFailures';
import { getToolEnvironment } from './cargo/toolEnvironment';
import { createForegroundTasks, type ForegroundTasks } from './device/ForegroundTasks';
import { createProcessRunner, type ProcessRunner } from './process/ProcessRunner';

/** The shared dependencies of API clients and stores. Each declares the members that it needs. */
export interface System extends Omit<SystemServices, 'process'> {
  directories: AppDirectories;
  processRunner: ProcessRunner;
  cargoScheduler: CargoScheduler;
  preparationCache: PreparationCache;
  registryFailures: RegistryFailures;
  foregroundTasks: ForegroundTasks;
}

export async function createSystem(services: SystemServices): Promise<System> {
  const { dataDirectory, baseEnvironment } = await services.toolchain.getLayout();
  const directories = getAppDirectories(dataDirectory);
  const totalMemoryBytes = await services.device.getTotalMemoryBytes();
  const toolEnvironment = getToolEnvironment(baseEnvironment, directories, totalMemoryBytes);
  await services.fileSystem.createDirectory(directories.workspace);
  await services.fileSystem.createDirectory(directories.staging);
  const processRunner = createProcessRunner(services.process, toolEnvironment);
  return {
    ...services,
    directories,
    processRunner,
    cargoScheduler: createCargoScheduler(services.device, totalMemoryBytes),
    preparationCache: createPreparationCache({ ...services, directories }),
    registryFailures: createRegistryFailures(),
    foregroundTasks: createForegroundTasks({ ...services, processRunner }),
  };
}
