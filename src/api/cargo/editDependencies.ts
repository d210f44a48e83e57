import type { CargoDependency, CargoPackage } from '@/lib/cargo/workspace';
import {
  type DependencyRequest,
  type FeatureSelection,
  getAddArgs,
  getCrateSpec,
  getKindArgs,
} from '@/lib/crates/DependencyRequest';
import {
  listManifestDependencies,
  type ManifestDependency,
  setDependencyFeatures,
} from '@/lib/crates/manifestDependencies';
import { UserError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/utf8';

import { explainLookupFailure } from '../crates/registry';
import type { System } from '../System';
import { NETWORK_ENVIRONMENT } from './fetch';
import { readManifestText } from './readManifestText';
import { type CargoOptions, runCargoCommand } from './runCargoCommand';

export type CargoSystem = Pick<System, 'device' | 'fileSystem' | 'processRunner'>;

/**
 * Cargo edits the manifest first and then updates Cargo.lock, which fails when the registry's index
 * is neither cached nor reachable. The edit then counts as successful, and the next build updates
 * Cargo.lock.
 */
async function runManifestCommand(
  { fileSystem, processRunner }: CargoSystem,
  { manifestPath }: CargoPackage,
  args: readonly string[],
  options: CargoOptions,
): Promise<void> {
  const previousManifest = await readManifestText(fileSystem, manifestPath);
  try {
    await runCargoCommand(processRunner, args, options);
  } catch (error) {
    if ((await readManifestText(fileSystem, manifestPath)) === previousManifest) throw error;
  }
}

/** Runs `cargo add`. Offline, it finds only the crates that some project has fetched before. */
export async function addDependency(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  request: DependencyRequest,
  options: CargoOptions,
): Promise<void> {
  const isOnline = await system.device.isOnline();
  const args = ['add', '--package', cargoPackage.name];
  if (!isOnline) args.push('--offline');
  args.push(...getAddArgs(request));
  try {
    await runManifestCommand(system, cargoPackage, args, { ...options, env: NETWORK_ENVIRONMENT });
  } catch (error) {
    throw explainLookupFailure(error, getCrateSpec(request), isOnline);
  }
}

export async function readDependencies(
  { fileSystem }: CargoSystem,
  { manifestPath }: CargoPackage,
): Promise<ManifestDependency[]> {
  return listManifestDependencies(await readManifestText(fileSystem, manifestPath));
}

/** Finds the manifest's entry for a dependency that `cargo metadata` reported. */
export async function readDependencyEntry(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  { name, kind, platform }: CargoDependency,
): Promise<ManifestDependency> {
  // `cargo metadata` normalizes the whitespace of a `cfg(...)` expression.
  const removeSpaces = (text?: string | null): string | undefined => text?.replace(/\s/g, '');
  const entry = (await readDependencies(system, cargoPackage)).find(
    ({ request }) =>
      (request.alias ?? request.name) === name &&
      request.kind === kind &&
      removeSpaces(request.platform) === removeSpaces(platform),
  );
  if (entry === undefined) throw new UserError(`Cargo.toml no longer lists “${name}”.`);
  return entry;
}

export async function writeFeatures(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  dependency: CargoDependency,
  selection: FeatureSelection,
): Promise<void> {
  const { fileSystem } = system;
  const { manifestPath } = cargoPackage;
  const entry = await readDependencyEntry(system, cargoPackage, dependency);
  const text = setDependencyFeatures(
    await readManifestText(fileSystem, manifestPath),
    entry,
    selection,
  );
  await fileSystem.writeFileAtomically(manifestPath, encodeUtf8(text));
}

export async function removeDependency(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  dependency: CargoDependency,
  options: CargoOptions,
): Promise<void> {
  const { kind, platform } = (await readDependencyEntry(system, cargoPackage, dependency)).request;
  const args = ['remove', '--offline', '--package', cargoPackage.name, ...getKindArgs(kind)];
  if (platform !== undefined) args.push(`--target=${platform}`);
  await runManifestCommand(system, cargoPackage, [...args, '--', dependency.name], options);
}
