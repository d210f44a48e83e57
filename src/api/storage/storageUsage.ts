import { filterAsync } from 'es-toolkit';

import { type AppDirectories, getProjectDirectory, getRunLogDirectory } from '@/lib/appDirectories';
import type { Project } from '@/lib/model/project';

import { findBuildOutput } from '../files/buildOutput';
import { hasPath } from '../files/hasPath';
import type { System } from '../System';
import { areBuildToolsUnpacked } from '../toolchain/buildTools';
import { listEvictableCaches } from './evictCaches';
import { measureDiskUsage } from './measureDiskUsage';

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

export interface BuildToolsUsage {
  isUnpacked: boolean;
  /** The size of the unpacked build tools. */
  sizeBytes: number;
}

export interface StorageUsage {
  freeBytes: number;
  /** Null when the app did not install the tools. */
  toolchainBytes: number | null;
  buildTools: BuildToolsUsage | null;
  dependencyCacheBytes: number;
  crateCacheBytes: number;
  /** The language server's caches of closed projects. */
  analysisCacheBytes: number;
  /** The output of earlier runs, in all projects. */
  runLogBytes: number;
  buildOutputs: { project: Project; sizeBytes: number }[];
}

export function getDependencyCachePaths({ cargoHome }: AppDirectories): string[] {
  return DEPENDENCY_CACHE_DIRECTORIES.map((directory) => `${cargoHome}/${directory}`);
}

export async function listBuildOutputPaths(system: System, project: Project): Promise<string[]> {
  const directory = getProjectDirectory(system.directories, project);
  // The terminal can have removed the project since it was listed.
  if (!(await hasPath(system.fileSystem, directory))) return [];
  return (await findBuildOutput(system, directory)).map((path) => `${directory}/${path}`);
}

/** An empty directory is left out, because `du` gives it a size. */
function listRunLogDirectories(
  { directories, fileSystem }: System,
  projects: readonly Project[],
): Promise<string[]> {
  return filterAsync(
    projects.map(({ id }) => getRunLogDirectory(directories, id)),
    async (directory) =>
      (await hasPath(fileSystem, directory)) &&
      (await fileSystem.listDirectory(directory)).length > 0,
  );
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
    toolchainBytes: bundle?.manifest.archives.main.unpackedSizeBytes ?? null,
    buildTools: bundle && {
      isUnpacked: await areBuildToolsUnpacked(system, bundle),
      sizeBytes: bundle.manifest.archives.buildTools.unpackedSizeBytes,
    },
    dependencyCacheBytes: await measurePaths(getDependencyCachePaths(system.directories)),
    crateCacheBytes: await measurePaths([system.directories.crateCache]),
    analysisCacheBytes: await measurePaths(await listEvictableCaches(system, openProjectId)),
    runLogBytes: await measurePaths(await listRunLogDirectories(system, projects)),
    buildOutputs,
  };
}
