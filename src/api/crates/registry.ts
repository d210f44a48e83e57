import { compact } from 'es-toolkit';

import {
  type CrateDetails,
  type CrateSummary,
  getReleaseSeries,
  parseInfoOutput,
  parseSearchOutput,
} from '@/lib/crates/registryOutput';
import { getErrorMessage, UserError } from '@/lib/errors';

import { isNetworkFailure, NETWORK_ENVIRONMENT } from '../cargo/fetch';
import { runCargoCommand } from '../cargo/runCargoCommand';
import type { System } from '../System';

export type RegistrySystem = Pick<System, 'device' | 'directories' | 'processRunner'>;

const SEARCH_RESULT_COUNT = 20;

/** Replaces cargo's error for an unreachable registry or an unknown crate with a `UserError`. */
export function explainLookupFailure(error: unknown, name: string, isOnline: boolean): unknown {
  const message = getErrorMessage(error);
  const isUnknownCrate = /could not (be found|find `.*`) in registry/.test(message);
  const isNotDownloaded = !isOnline && (isUnknownCrate || message.includes('--offline'));
  if (isNetworkFailure(message) || isNotDownloaded) {
    return new UserError(`Connect to the internet to add “${name}”.`);
  }
  return isUnknownCrate ? new UserError(`There is no crate “${name}” on crates.io.`) : error;
}

function getPackageSpec(name: string, versionRequirement = '*'): string {
  const exactVersion = /^=\s*(\S+)$/.exec(versionRequirement)?.[1];
  return compact([name, exactVersion ?? getReleaseSeries(versionRequirement)]).join('@');
}

/** Runs outside any project, so it needs neither trust nor a lease. */
function runRegistryCommand(
  { directories, processRunner }: RegistrySystem,
  args: readonly string[],
): Promise<string> {
  return runCargoCommand(processRunner, args, { cwd: directories.data, env: NETWORK_ENVIRONMENT });
}

export async function searchRegistry(
  system: RegistrySystem,
  query: string,
): Promise<CrateSummary[]> {
  const offlineError = new UserError('Connect to the internet to search crates.io.');
  if (!(await system.device.isOnline())) throw offlineError;
  const args = ['search', `--limit=${SEARCH_RESULT_COUNT}`, '--', query];
  try {
    return parseSearchOutput(await runRegistryCommand(system, args));
  } catch (error) {
    if (isNetworkFailure(getErrorMessage(error))) throw offlineError;
    throw new UserError('The search of crates.io is not available. Try again later.', {
      cause: error,
    });
  }
}

/** Describes the newest release that fits the requirement. Offline, it must be downloaded. */
export async function readCrate(
  system: RegistrySystem,
  name: string,
  versionRequirement?: string,
): Promise<CrateDetails> {
  const isOnline = await system.device.isOnline();
  const args = ['info', '--verbose', '--registry=crates-io'];
  if (!isOnline) args.push('--offline');
  args.push('--', getPackageSpec(name, versionRequirement));
  try {
    return parseInfoOutput(await runRegistryCommand(system, args));
  } catch (error) {
    throw explainLookupFailure(error, name, isOnline);
  }
}
