import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { asyncNoop, noop } from 'es-toolkit';

import { createEmitter } from '@/lib/emitter';
import { BUILD_TOOLS_PATH } from '@/lib/runtime/buildTools';
import { getLibraryDirectory } from '@/lib/runtime/layout';
import { ARCHIVE_FILE_NAMES } from '@/lib/runtime/manifest';
import { createNodeFileWatcher } from '@dev/bundled/nodeFileWatcher';
import { createHostFileSystemService } from '@dev/host/services/hostFileSystemService';
import { hostPackagingPrimitives } from '@dev/host/services/hostPackagingService';
import { STAND_IN_KEY_STORE_PASSWORD } from '@dev/packaging/nodeCrypto';
import type { DeviceModule } from '@modules/toolchain/src/DeviceModule';
import type { requireDocumentsModule } from '@modules/toolchain/src/DocumentsModule';
import type { requireFilesModule } from '@modules/toolchain/src/FilesModule';
import type { requireForegroundModule } from '@modules/toolchain/src/ForegroundModule';
import type { requirePackagingModule } from '@modules/toolchain/src/PackagingModule';
import type { PreviewModule } from '@modules/toolchain/src/PreviewModule';
import type { ProcessModule } from '@modules/toolchain/src/ProcessModule';
import type { ToolchainModule } from '@modules/toolchain/src/ToolchainModule';
import type { SandboxMachine } from '@tests/support/sandbox/SandboxMachine';
import { HOST_ARCHITECTURE } from '@toolchain/builder/crossCompiler';
import { linkTrees } from '@toolchain/builder/fileTree';

import { resolveTo } from './noOps';

const FREE_STORAGE_BYTES = 32 * 1024 ** 3;

interface PeacrabModules {
  PeacrabDevice: DeviceModule;
  PeacrabDocuments: ReturnType<typeof requireDocumentsModule>;
  PeacrabFiles: ReturnType<typeof requireFilesModule>;
  PeacrabForeground: ReturnType<typeof requireForegroundModule>;
  PeacrabPackaging: ReturnType<typeof requirePackagingModule>;
  PeacrabPreview: PreviewModule;
  PeacrabProcess: ProcessModule;
  PeacrabToolchain: ToolchainModule;
}

const addListener = () => ({ remove: noop });

function throwUnsupported(): never {
  throw new Error(
    'The function needs an Android activity or document provider, and has no stand-in',
  );
}

/** The app names the arm64 libraries, and the sandbox has this computer's. */
function createProcessModule({ processModule }: SandboxMachine): ProcessModule {
  const convertArgument = (argument: string) =>
    argument.replace(getLibraryDirectory('arm64'), getLibraryDirectory(HOST_ARCHITECTURE));
  return {
    ...processModule,
    startProcess: (argv, environment) =>
      processModule.startProcess(argv.map(convertArgument), environment),
  };
}

/** Extraction links the files that the Kotlin core has already extracted for `machine`. */
function createToolchainModule(machine: SandboxMachine, dnsPort: number): ToolchainModule {
  const progress = createEmitter<{ percent: number }>();
  return {
    ...createNodeFileWatcher(),
    dataDirectory: machine.dataDirectory,
    nativeLibraryDirectory: dirname(machine.layout.loaderPath),
    startDnsForwarder: resolveTo(dnsPort),
    readAssetText: resolveTo(JSON.stringify(machine.manifest)),
    async extractArchive(assetName, _sizeBytes, _sha256, outputDirectory) {
      const { rootDirectory } = machine.layout;
      const buildToolsDirectory = join(outputDirectory, BUILD_TOOLS_PATH);
      if (assetName === ARCHIVE_FILE_NAMES.buildTools) {
        await linkTrees([join(rootDirectory, BUILD_TOOLS_PATH)], buildToolsDirectory);
      } else {
        await linkTrees([rootDirectory], outputDirectory);
        await rm(buildToolsDirectory, { recursive: true });
      }
      progress.emitEvent({ percent: 100 });
    },
    cancelExtraction: noop,
    addListener: (_eventName, listener) => ({ remove: progress.subscribe(listener) }),
  };
}

/** Stand-ins for the Kotlin modules in modules/toolchain, on real files and sandboxed processes. */
export function createPeacrabModules(machine: SandboxMachine, dnsPort: number): PeacrabModules {
  return {
    PeacrabDevice: {
      addListener,
      isScreenOn: resolveTo(true),
      isMemoryLow: resolveTo(false),
      isBatterySaverOn: resolveTo(false),
      getFreeStorageBytes: resolveTo(FREE_STORAGE_BYTES),
    },
    PeacrabDocuments: {
      addListener,
      getTreeRoot: throwUnsupported,
      listDocuments: throwUnsupported,
      renameDocument: throwUnsupported,
      deleteDocument: throwUnsupported,
      copyFromStorage: throwUnsupported,
      copyToStorage: throwUnsupported,
      cancelCopy: throwUnsupported,
    },
    PeacrabFiles: createHostFileSystemService(),
    PeacrabForeground: {
      addListener,
      startService: asyncNoop,
      renewWakeLock: asyncNoop,
      stopService: asyncNoop,
    },
    PeacrabPackaging: {
      ...hostPackagingPrimitives,
      generatePassword: resolveTo(STAND_IN_KEY_STORE_PASSWORD),
    },
    PeacrabPreview: {
      startPreview: throwUnsupported,
      readLog: throwUnsupported,
      getExitInfo: throwUnsupported,
      killPreview: throwUnsupported,
    },
    PeacrabProcess: createProcessModule(machine),
    PeacrabToolchain: createToolchainModule(machine, dnsPort),
  };
}
