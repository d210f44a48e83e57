import { mkdir, realpath } from 'node:fs/promises';

import { createAndroidProcessService } from '@/services/android/androidProcessService';
import {
  createAndroidToolchainService,
  getRuntimeLayout,
} from '@/services/android/androidToolchainService';
import type { Environment } from '@/services/ProcessService';
import { buildToolchain } from '@toolchain/builder/buildToolchain';
import { HOST_ARCHITECTURE } from '@toolchain/builder/crossCompiler';

import { createHostServices } from '../host/createHostServices';
import type { ServicesFactory } from '../host/startDevHost';
import { createProcessTable } from '../ProcessTable';
import { shareHostCertificates } from './hostCertificates';
import { createNodeProcessModule } from './nodeProcessModule';
import { createNodeToolchainModule } from './nodeToolchainModule';

/** The directories that toolchain/runtime/preload/path_mapping.c redirects into the archive. */
const MAPPED_PATH_PATTERN = /^\/(bin|etc|lib|lib64|sbin|tmp|usr|var)(\/|$)/;

const PROXY_VARIABLE_PATTERN = /^(HTTPS?|NO)_PROXY$/i;

/** What the archive's cargo and git need to reach the network as this computer does. */
async function prepareNetworkVariables(dataDirectory: string): Promise<Environment> {
  const entries = Object.entries(process.env as Environment);
  return {
    ...Object.fromEntries(entries.filter(([name]) => PROXY_VARIABLE_PATTERN.test(name))),
    ...(await shareHostCertificates(dataDirectory)),
  };
}

/**
 * Builds the archive for this computer. The returned services are the dev host's, except that the
 * phone's own toolchain and process services extract that archive and run its tools.
 */
export async function prepareBundledServices(requestedDirectory: string): Promise<ServicesFactory> {
  await mkdir(requestedDirectory, { recursive: true });
  const dataDirectory = await realpath(requestedDirectory);
  if (MAPPED_PATH_PATTERN.test(dataDirectory)) {
    throw new Error(
      `The bundled tools have their own /tmp, /usr and /var. Set PEACRAB_DATA_DIRECTORY to a directory outside them: dataDirectory=${dataDirectory}`,
    );
  }
  const { outputDirectory } = await buildToolchain(HOST_ARCHITECTURE);
  const networkVariables = await prepareNetworkVariables(dataDirectory);

  return (disposables) => {
    const services = createHostServices(dataDirectory, createProcessTable());
    const toolchainModule = createNodeToolchainModule(outputDirectory, dataDirectory);
    const processModule = createNodeProcessModule((argv) => argv);
    const toolchain = createAndroidToolchainService(toolchainModule, services.fileSystem);
    const runtimeLayout = { ...getRuntimeLayout(toolchainModule), architecture: HOST_ARCHITECTURE };
    disposables.add(
      toolchain.cancelExtraction,
      toolchain.cancelFileWait,
      processModule.closeEveryStdin,
    );
    return {
      ...services,
      process: createAndroidProcessService(processModule, runtimeLayout),
      toolchain: {
        ...toolchain,
        async getLayout() {
          const { baseEnvironment, ...layout } = await toolchain.getLayout();
          return { ...layout, baseEnvironment: { ...baseEnvironment, ...networkVariables } };
        },
      },
      // The archive includes the Android target.
      packaging: { ...services.packaging, prepareAndroidTarget: () => Promise.resolve() },
    };
  };
}
