import { type AppDirectories, getProjectDirectory } from '@/lib/appDirectories';
import { BUILD_OUTPUT } from '@/lib/cargo/projectLayout';
import type { Project } from '@/lib/model/project';

import type { System } from '../System';
import { listEvictableCaches } from './evictCaches';
import { measureDiskUsage } from './measureDiskUsage';

/** Cargo writes these into its output directory. Without one, `target` holds the user's files. */
const BUILD_OUTPUT_MARKERS = [BUILD_OUTPUT.markerFileName, '.rustc_info.json'];

/**
 * The rest of cargo's home is the user's configuration, installed programs, and marker files that
 * the language server's cargo writes again at once.
 */
const DEPENDENCY_CACHE_DIRECTORIES = [
  'registry/src',
  'registry/cache',
  'registry/index',
  'git/checkouts',
  'git/db',
];

export interface StorageUsage {
  freeBytes: number;
  /** Null when the app did not install the tools. */
  toolchainBytes: number | null;
  dependencyCacheBytes: number;
  /** The language server's caches of closed projects. */
  analysisCacheBytes: number;
  buildOutputs: { project: Project; sizeBytes: number }[];
}

export function getDependencyCachePaths({ cargoHome }: AppDirectories): string[] {
  return DEPENDENCY_CACHE_DIRECTORIES.map((directory) => `${cargoHome}/${directory}`);
}

/** Returns the project's `target` directory, or nothing when cargo has not made one. */
export async function listBuildOutputPaths(
  { directories, fileSystem }: Pick<System, 'directories' | 'fileSystem'>,
  project: Project,
): Promise<string[]> {
  const targetDirectory = `${getProjectDirectory(directories, project)}/${BUILD_OUTPUT.directoryName}`;
  for (const marker of BUILD_OUTPUT_MARKERS) {
    if (await fileSystem.getFileInfo(`${targetDirectory}/${marker}`)) return [targetDirectory];
  }
  return [];
}

/** Measures one directory at a time, to stay within Android's limit on child processes. */
export async function measureStorageUsage(
  system: System,
  projects: readonly Project[],
  openProjectId: string | null,
): Promise<StorageUsage> {
  const measurePaths = (paths: readonly string[]): Promise<number> =>
    measureDiskUsage(system.processRunner, system.directories.data, paths);
  const buildOutputs: StorageUsage['buildOutputs'] = [];
  for (const project of projects) {
    const sizeBytes = await measurePaths(await listBuildOutputPaths(system, project));
    if (sizeBytes > 0) buildOutputs.push({ project, sizeBytes });
  }
  const bundle = await system.toolchain.getBundle();
  return {
    freeBytes: await system.device.getFreeStorageBytes(),
    toolchainBytes: bundle?.manifest.archive.unpackedSizeBytes ?? null,
    dependencyCacheBytes: await measurePaths(getDependencyCachePaths(system.directories)),
    analysisCacheBytes: await measurePaths(await listEvictableCaches(system, openProjectId)),
    buildOutputs,
  };
}
