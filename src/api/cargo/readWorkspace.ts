import { type CargoWorkspace, parseCargoMetadata } from '@/lib/cargo/workspace';
import { UserError } from '@/lib/errors';

import type { ProcessRunner } from '../process/ProcessRunner';
import { type CargoOptions, runCargoCommand } from './runCargoCommand';

/** Reads only the manifests, so it needs neither a network nor fetched dependencies. */
export async function readWorkspace(
  processRunner: ProcessRunner,
  options: CargoOptions,
): Promise<CargoWorkspace> {
  const args = ['metadata', '--no-deps', '--offline', '--format-version=1'];
  const workspace = parseCargoMetadata(await runCargoCommand(processRunner, args, options));
  if (workspace.packages.length === 0) throw new UserError('This workspace has no packages.');
  return workspace;
}
