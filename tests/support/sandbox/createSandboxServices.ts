import { join } from 'node:path';

import { LEARN_CONTENT_PATH, OVERLAY_LIBRARY_PATH, STD_SOURCE_PATH } from '@/lib/runtime/layout';
import { createAndroidProcessService } from '@/services/android/androidProcessService';
import { shareHostCertificates } from '@dev/bundled/hostCertificates';
import { createHostServices } from '@dev/host/createHostServices';
import { createProcessTable } from '@dev/ProcessTable';
import type { StandInServices } from '@dev/StandInServices';

import { closeStorageAfterTest } from '../closeStorageAfterTest';
import { prepareBaseEnvironment } from './baseEnvironment';
import { startLocalMachine } from './localMachine';
import type { SandboxMachine } from './SandboxMachine';

/**
 * The dev host's services, except that processes are the archive's tools, started by the phone's
 * `ProcessService` inside the sandbox of `machine`.
 */
export async function createMachineServices(machine: SandboxMachine): Promise<StandInServices> {
  const { layout, manifest, dataDirectory, processModule } = machine;
  const toolchainLayout = {
    dataDirectory,
    baseEnvironment: {
      ...(await prepareBaseEnvironment(machine)),
      ...(await shareHostCertificates(machine.dataDirectory)),
    },
    stdSourceDirectory: join(layout.rootDirectory, STD_SOURCE_PATH),
    overlayLibrary: join(layout.rootDirectory, OVERLAY_LIBRARY_PATH),
  };
  const services = closeStorageAfterTest(createHostServices(dataDirectory, createProcessTable()));
  return {
    ...services,
    process: createAndroidProcessService(processModule, layout),
    toolchain: {
      ...services.toolchain,
      getLayout: () => Promise.resolve(toolchainLayout),
      getToolVersions: () => Promise.resolve(manifest.tools),
      prepareLearnContent: (section) =>
        Promise.resolve(join(layout.rootDirectory, LEARN_CONTENT_PATH, section)),
    },
    // The archive includes the Android target.
    packaging: { ...services.packaging, prepareAndroidTarget: () => Promise.resolve() },
  };
}

/** The services of a new sandbox, whose files and processes end with the current test. */
export async function createSandboxServices(): Promise<StandInServices> {
  return createMachineServices(await startLocalMachine());
}
