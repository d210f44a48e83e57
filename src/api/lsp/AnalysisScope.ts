import { difference } from 'es-toolkit';

import { getCrateId, listLockedCrates, parseDependencyTree } from '@/lib/cargo/dependencyTree';
import { findReachableCrates } from '@/lib/language/reachableCrates';
import { decodeUtf8 } from '@/lib/utf8';

import type { System } from '../System';
import { type AnalysisTarget, getTargetArgs } from './AnalysisTarget';

/** Matches `std::arch`, `core::simd` and `std::{arch, ...}`, in grep's extended syntax. */
const SIMD_PATH_PATTERN = String.raw`\b(std|core)::(\{.*)?\b(arch|simd)\b`;

/** The sources outside the project that a server loads. It is fixed when the server starts. */
export interface AnalysisScope {
  stdView: 'reduced' | 'full';
  excludedDirectories: readonly string[];
}

export const FULL_SCOPE: AnalysisScope = { stdView: 'full', excludedDirectories: [] };

async function checkUsesSimd(system: System, projectDirectory: string): Promise<boolean> {
  const { exitCode } = await system.processRunner.runCommand({
    program: 'grep',
    args: ['-rqE', '--include=*.rs', '--exclude-dir=target', SIMD_PATH_PATTERN, '.'],
    cwd: projectDirectory,
  });
  return exitCode === 0;
}

/** Returns none when the lock file or a download is missing, or the lock file is outdated. */
async function findUnreachableCrates(system: System, target: AnalysisTarget): Promise<string[]> {
  const lockFilePath = `${target.projectDirectory}/Cargo.lock`;
  if ((await system.fileSystem.getFileInfo(lockFilePath)) === null) return [];

  const { exitCode, stdout } = await system.processRunner.runCommand({
    program: 'cargo',
    args: [
      ...['tree', '--workspace', '--all-features', '--frozen', '--prefix=depth', '--color=never'],
      ...getTargetArgs(target),
    ],
    cwd: target.projectDirectory,
  });
  if (exitCode !== 0) return [];

  // The server loads optional dependencies that are locked but not compiled, which the tree omits.
  const lockFile = await system.fileSystem.readFile(lockFilePath);
  const lockedCrateIds = listLockedCrates(decodeUtf8(lockFile)).map(getCrateId);
  return difference(lockedCrateIds, findReachableCrates(parseDependencyTree(stdout)));
}

export async function listCrateDirectories(
  { directories, fileSystem }: System,
  crateIds: readonly string[],
): Promise<string[]> {
  const registriesDirectory = `${directories.cargoHome}/registry/src`;
  // The directory is missing until cargo has downloaded a crate.
  const registries = await fileSystem.listDirectory(registriesDirectory).catch(() => []);
  return registries.flatMap((registry) =>
    crateIds.map((crateId) => `${registriesDirectory}/${registry.name}/${crateId}`),
  );
}

/** Returns the smallest scope in which every answer about the project's own code is complete. */
export async function computeProjectScope(
  system: System,
  target: AnalysisTarget,
): Promise<AnalysisScope> {
  const [usesSimd, unreachableCrateIds] = await Promise.all([
    checkUsesSimd(system, target.projectDirectory),
    findUnreachableCrates(system, target),
  ]);
  return {
    stdView: usesSimd ? 'full' : 'reduced',
    excludedDirectories: await listCrateDirectories(system, unreachableCrateIds),
  };
}
