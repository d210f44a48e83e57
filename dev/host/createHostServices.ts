import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { DisposableStore } from '@/lib/DisposableStore';

import { createSimulatedDocuments } from '../documents/simulatedDocuments';
import { createProcessTable, type ProcessTable } from '../ProcessTable';
import { createSimulatedDevice } from '../simulatedDevice';
import type { StandInServices } from '../StandInServices';
import { addCrateCache } from './addCrateCache';
import { createHostFileSystemService } from './services/hostFileSystemService';
import { createHostKeyValueService } from './services/hostKeyValueService';
import { createHostPackagingService } from './services/hostPackagingService';
import { createHostProcessService } from './services/hostProcessService';
import { createHostToolchainService } from './services/hostToolchainService';

/** Services backed by this computer's files and tools. `processTable` receives every process. */
export function createHostServices(
  dataDirectory: string,
  processTable: ProcessTable,
): StandInServices {
  const fileSystem = createHostFileSystemService();
  const toolchain = addCrateCache(createHostToolchainService(dataDirectory));
  return {
    process: createHostProcessService(processTable),
    fileSystem,
    keyValue: createHostKeyValueService(join(dataDirectory, 'records.json')),
    toolchain,
    device: createSimulatedDevice(),
    documents: createSimulatedDocuments(fileSystem, dataDirectory, copyFile),
    packaging: createHostPackagingService(toolchain),
  };
}

/** The services of one page of the preview, whose processes end with `disposables`. */
export function createPageServices(
  dataDirectory: string,
  disposables: DisposableStore,
): StandInServices {
  const processTable = createProcessTable();
  disposables.add(processTable.killAllProcesses);
  return createHostServices(dataDirectory, processTable);
}
