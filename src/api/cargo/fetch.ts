import { compact } from 'es-toolkit';

import { getCompileTarget } from '@/lib/cargo/BuildConfiguration';
import {
  explainBuildError,
  findUnmetRequirement,
  isMissingDependencyFailure,
} from '@/lib/cargo/explainFailure';
import { UserError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';
import type { OutputEvent } from '@/lib/output/outputEvent';
import { describeProcessExit } from '@/lib/processExit';

import { assertFreeStorage } from '../device/lowStorage';
import type { System } from '../System';
import { CargoCommandError, type CargoOptions, runCargoCommand } from './runCargoCommand';
import { streamCargo } from './streamCargo';

const NOT_FETCHED_MESSAGE = 'Dependencies not fetched; connect once to download them';

/** Cargo's default of three retries takes 11 s to report a connection that is down. */
export const NETWORK_ENVIRONMENT = { CARGO_NET_RETRY: '1' };

/** libcurl's codes for a failed proxy or host lookup, connection, timeout, handshake or read. */
const CURL_NETWORK_ERROR_PATTERN = /^\s*\[(5|6|7|28|35|52|56)\] /m;
const GIT_NETWORK_ERROR_PATTERN = /^\s*failed to (resolve address|connect to)/m;

export type DependencyStatus = 'fetched' | 'missing' | 'downloaded';

type FetchSystem = Pick<System, 'device' | 'fileSystem' | 'processRunner' | 'registryFailures'>;

interface FetchListener {
  onStatus: (status: DependencyStatus) => void;
  onDownloadStart: () => void;
  onOutputEvent: (event: OutputEvent) => void;
}

export function isNetworkFailure(errorText: string): boolean {
  return CURL_NETWORK_ERROR_PATTERN.test(errorText) || GIT_NETWORK_ERROR_PATTERN.test(errorText);
}

function describeFetchError(exitCode: number, errorText: string): string {
  const cause = /^error: (.*)/m.exec(errorText)?.[1];
  return (
    explainBuildError(errorText) ??
    `Cargo cannot fetch the dependencies: ${describeProcessExit('cargo', exitCode, cause)}`
  );
}

/** Excludes other platforms' crates. A cross-compilation also downloads the host's crates. */
function getFetchArgs(project: Pick<Project, 'kind'>): string[] {
  const targets = compact(['host-tuple', getCompileTarget(project)]);
  return ['fetch', ...targets.map((target) => `--target=${target}`)];
}

/** Asks cargo whether the project's dependencies are present, and downloads them if not. */
export async function fetchMissingDependencies(
  { device, fileSystem, processRunner, registryFailures }: FetchSystem,
  project: Pick<Project, 'kind'>,
  options: CargoOptions,
  listener: FetchListener,
): Promise<void> {
  await assertFreeStorage(device);
  const args = getFetchArgs(project);
  const isOnline = await device.isOnline();
  let manifestError: UserError | undefined;
  try {
    // Online, the check must not write Cargo.lock: it would lock the old versions in the cache.
    await runCargoCommand(processRunner, [...args, isOnline ? '--frozen' : '--offline'], options);
    listener.onStatus('fetched');
    return;
  } catch (error) {
    if (!(error instanceof CargoCommandError)) throw error;
    // Online, the registry may have a newer release that meets the requirement.
    if (findUnmetRequirement(error.message) !== undefined) manifestError = error;
    else if (isMissingDependencyFailure(error.message)) listener.onStatus('missing');
    else throw error;
  }

  const offlineError = manifestError ?? new UserError(NOT_FETCHED_MESSAGE);
  if (!isOnline) throw offlineError;
  listener.onDownloadStart();
  const { exitCode, errorText } = await streamCargo(
    { fileSystem, processRunner },
    { ...options, args, env: NETWORK_ENVIRONMENT },
    { onEvent: listener.onOutputEvent },
  );
  if (exitCode !== 0) {
    registryFailures.recordFailure(errorText);
    throw isNetworkFailure(errorText)
      ? offlineError
      : new UserError(describeFetchError(exitCode, errorText));
  }
  // Cargo prints nothing when it only writes the Cargo.lock of a project without dependencies.
  listener.onStatus(errorText === '' ? 'fetched' : 'downloaded');
}
