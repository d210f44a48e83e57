import { buildBaseEnvironment } from '@/lib/runtime/baseEnvironment';
import {
  LEARN_CONTENT_PATH,
  OVERLAY_LIBRARY_PATH,
  type RuntimeLayout,
  STD_SOURCE_PATH,
} from '@/lib/runtime/layout';
import {
  ARCHIVE_FILE_NAMES,
  LOADER_FILE_NAME,
  MANIFEST_FILE_NAME,
  type ToolchainManifest,
  toolchainManifestSchema,
} from '@/lib/runtime/manifest';
import type { ToolchainModule } from '@modules/toolchain/src/ToolchainModule';

import type { FileSystemService } from '../FileSystemService';
import type { ToolchainLayout, ToolchainService } from '../ToolchainService';

export function getRuntimeLayout(native: ToolchainModule): RuntimeLayout {
  return {
    architecture: 'arm64',
    rootDirectory: `${native.dataDirectory}/toolchain`,
    loaderPath: `${native.nativeLibraryDirectory}/${LOADER_FILE_NAME}`,
  };
}

export function createAndroidToolchainService(
  native: ToolchainModule,
  fileSystem: FileSystemService,
): ToolchainService {
  const { rootDirectory } = getRuntimeLayout(native);

  async function getLayout(): Promise<ToolchainLayout> {
    const homeDirectory = `${native.dataDirectory}/home`;
    await fileSystem.createDirectory(homeDirectory);
    return {
      dataDirectory: native.dataDirectory,
      baseEnvironment: buildBaseEnvironment({
        rootDirectory,
        homeDirectory,
        // With network access denied, as GrapheneOS allows, even a loopback socket fails.
        dnsPort: await native.startDnsForwarder().catch(() => null),
        timezoneOffsetMinutes: new Date().getTimezoneOffset(),
      }),
      stdSourceDirectory: `${rootDirectory}/${STD_SOURCE_PATH}`,
      overlayLibrary: `${rootDirectory}/${OVERLAY_LIBRARY_PATH}`,
    };
  }

  async function readManifest(): Promise<ToolchainManifest> {
    const json = await native.readAssetText(MANIFEST_FILE_NAME);
    return toolchainManifestSchema.parse(JSON.parse(json));
  }

  return {
    getLayout,
    getToolVersions: async () => (await readManifest()).tools,
    prepareLearnContent: (section) =>
      Promise.resolve(`${rootDirectory}/${LEARN_CONTENT_PATH}/${section}`),
    getBundle: async () => ({ manifest: await readManifest(), rootDirectory }),
    async extractArchive(name, outputDirectory) {
      const { sizeBytes, sha256 } = (await readManifest()).archives[name];
      await native.extractArchive(ARCHIVE_FILE_NAMES[name], sizeBytes, sha256, outputDirectory);
    },
    cancelExtraction: () => native.cancelExtraction(),
    onExtractionProgress(listener) {
      const subscription = native.addListener('onExtractionProgress', ({ percent }) => {
        listener(percent / 100);
      });
      return () => subscription.remove();
    },
    waitForFile: (path) => native.waitForFile(path),
    cancelFileWait: () => void native.cancelFileWait(),
  };
}
