import { type CargoWorkspace, parseCargoMetadata } from '@/lib/cargo/workspace';

import type { ProcessRunner } from '../process/ProcessRunner';
import { type CargoOptions, runCargoCommand } from './runCargoCommand';

/** Reads only the manifests, so it needs neither a network nor fetched dependencies. */
export async function readWorkspace(
  processRunner: ProcessRunner,
  options: CargoOptions,
): Promise<CargoWorkspace> {
  const args = ['metadata', '--no-deps', '--offline', '--format-version=1'];
  return parseCargoMetadata(await runCargoCommand(processRunner, args, options));
}
