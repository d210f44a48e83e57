import { createHostServices } from '@dev/host/createHostServices';
import { createProcessTable } from '@dev/ProcessTable';
import type { StandInServices } from '@dev/StandInServices';

import { registerCleanup } from './cleanup';
import { closeStorageAfterTest } from './closeStorageAfterTest';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Real tools on a new data directory. Its files and processes end with the current test. */
export async function createTestHostServices(): Promise<StandInServices> {
  const dataDirectory = await createTemporaryDirectory();
  const processTable = createProcessTable();
  registerCleanup(processTable.killAllProcesses);
  return closeStorageAfterTest(createHostServices(dataDirectory, processTable));
}
