import { findRegistryRequirement } from '@/lib/cargo/explainFailure';
import type { Environment } from '@/services/ProcessService';

import type { System } from '../../System';
import type { CheckOptions } from './runCargoCheck';

/** After this time on a stalled connection, the check continues with the cached index. */
const HTTP_TIMEOUT_SECONDS = 5;

/** True when a release that the cached index lacks may meet the requirement in a check's `stderr`. */
export async function needsIndexUpdate(
  { device, registryFailures }: System,
  stderr: string,
): Promise<boolean> {
  return (
    findRegistryRequirement(stderr) !== undefined &&
    !registryFailures.hasFailure(stderr) &&
    (await device.isOnline())
  );
}

/** Resolves the overlaid manifests online. It downloads no crate and changes no lock file. */
export async function updateRegistryIndex(
  { processRunner, registryFailures }: System,
  { project, abortSignal }: CheckOptions,
  overlayEnvironment: Environment,
): Promise<void> {
  const { stderr } = await processRunner.runCommand({
    program: 'cargo',
    args: ['update', '--workspace', '--dry-run', '--color=never'],
    cwd: project.projectDirectory,
    env: {
      ...overlayEnvironment,
      CARGO_HTTP_TIMEOUT: String(HTTP_TIMEOUT_SECONDS),
      CARGO_NET_RETRY: '0',
    },
    abortSignal,
  });
  registryFailures.recordFailure(stderr);
}
