import { BUILD_TOOLS_PATH, BUILD_TOOLS_REQUEST_PATH } from '@/lib/runtime/buildTools';
import type { ToolchainBundle } from '@/services/ToolchainService';

import { hasPath } from '../files/hasPath';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { unpackArchive, type UnpackOptions } from './unpackArchive';

/** It is inside the toolchain's root directory, so an update or a reinstallation removes it too. */
export function getBuildToolsDirectory({ rootDirectory }: ToolchainBundle): string {
  return `${rootDirectory}/${BUILD_TOOLS_PATH}`;
}

export async function areBuildToolsUnpacked(
  { fileSystem }: System,
  bundle: ToolchainBundle,
): Promise<boolean> {
  return hasPath(fileSystem, getBuildToolsDirectory(bundle));
}

/** The directory is created by one atomic rename, so it is either complete or absent. */
export function unpackBuildTools(
  system: System,
  bundle: ToolchainBundle,
  options: UnpackOptions,
): Promise<void> {
  return runInStagingDirectory(system, async (stagingDirectory) => {
    const outputDirectory = `${stagingDirectory}/root`;
    await unpackArchive(system, bundle, { ...options, name: 'buildTools', outputDirectory });
    await system.fileSystem.movePath(
      `${outputDirectory}/${BUILD_TOOLS_PATH}`,
      getBuildToolsDirectory(bundle),
    );
  });
}

/**
 * Calls `handleRequest` whenever a process starts a build tool that is not unpacked. That process
 * waits until the call has ended, and then runs the tool or fails. Resolves when it is aborted.
 */
export async function serveBuildToolsRequests(
  { fileSystem, toolchain }: System,
  { rootDirectory }: ToolchainBundle,
  abortSignal: AbortSignal,
  handleRequest: () => Promise<void>,
): Promise<void> {
  const requestPath = `${rootDirectory}/${BUILD_TOOLS_REQUEST_PATH}`;
  abortSignal.addEventListener('abort', () => toolchain.cancelFileWait());
  try {
    while (!abortSignal.aborted) {
      await toolchain.waitForFile(requestPath);
      await handleRequest();
      await fileSystem.deletePath(requestPath);
    }
  } catch (error) {
    if (!abortSignal.aborted) throw error;
  }
}
