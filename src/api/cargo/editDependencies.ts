import { parse as parseToml } from 'smol-toml';

import type { DependencyRequest } from '@/lib/cargo/dependencyRequest';
import type { CargoDependency, CargoPackage } from '@/lib/cargo/workspace';
import { getErrorMessage, UserError } from '@/lib/errors';
import { decodeUtf8 } from '@/lib/utf8';

import type { System } from '../System';
import { isNetworkFailure, NETWORK_ENVIRONMENT } from './fetch';
import { type CargoOptions, runCargoCommand } from './runCargoCommand';

type CargoSystem = Pick<System, 'device' | 'fileSystem' | 'processRunner'>;

function getSectionArgs(cargoPackage: CargoPackage, kind: CargoDependency['kind']): string[] {
  return ['--package', cargoPackage.name, ...(kind === 'normal' ? [] : [`--${kind}`])];
}

/**
 * Cargo edits the manifest first and then updates Cargo.lock, which fails when the registry's index
 * is neither cached nor reachable. The edit has then succeeded, and the next build does the rest.
 */
async function runManifestCommand(
  { fileSystem, processRunner }: CargoSystem,
  { manifestPath }: CargoPackage,
  args: readonly string[],
  options: CargoOptions,
): Promise<void> {
  const readManifest = async (): Promise<string> =>
    decodeUtf8(await fileSystem.readFile(manifestPath));
  const previousManifest = await readManifest();
  try {
    await runCargoCommand(processRunner, args, options);
  } catch (error) {
    if ((await readManifest()) === previousManifest) throw error;
  }
}

/** Runs `cargo add`. Offline, it finds only the crates that some project has fetched before. */
export async function addDependency(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  { crate, features, kind }: DependencyRequest,
  options: CargoOptions,
): Promise<void> {
  const isOnline = await system.device.isOnline();
  const args = ['add', ...getSectionArgs(cargoPackage, kind)];
  if (features !== '') args.push(`--features=${features}`);
  if (!isOnline) args.push('--offline');
  args.push('--', crate);

  try {
    await runManifestCommand(system, cargoPackage, args, { ...options, env: NETWORK_ENVIRONMENT });
  } catch (error) {
    const message = getErrorMessage(error);
    const isUnknownCrate = message.includes('could not be found in registry index');
    if (isNetworkFailure(message) || (isUnknownCrate && !isOnline)) {
      throw new UserError(`Connect to the internet to add “${crate}”.`);
    }
    throw isUnknownCrate ? new UserError(`There is no crate “${crate}” on crates.io.`) : error;
  }
}

/** Metadata respaces a `cfg(...)` expression, but `cargo remove` needs the manifest's spelling. */
async function findPlatformKey(
  { fileSystem }: CargoSystem,
  manifestPath: string,
  platform: string,
): Promise<string> {
  const removeSpaces = (text: string): string => text.replace(/\s/g, '');
  const manifest = parseToml(decodeUtf8(await fileSystem.readFile(manifestPath)));
  const keys = Object.keys(manifest.target ?? {});
  return keys.find((key) => removeSpaces(key) === removeSpaces(platform)) ?? platform;
}

export async function removeDependency(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  { name, kind, platform }: CargoDependency,
  options: CargoOptions,
): Promise<void> {
  const args = ['remove', '--offline', ...getSectionArgs(cargoPackage, kind)];
  if (platform !== null) {
    args.push(`--target=${await findPlatformKey(system, cargoPackage.manifestPath, platform)}`);
  }
  await runManifestCommand(system, cargoPackage, [...args, '--', name], options);
}
