import { compact } from 'es-toolkit';

import type { AppDirectories } from '@/lib/appDirectories';
import { chooseJobCount } from '@/lib/cargo/jobCount';
import { ANDROID_TARGET_ENVIRONMENT } from '@/lib/gui/androidTarget';
import type { Environment } from '@/services/ProcessService';

/**
 * The environment of every run, terminal and language server. Compiler settings belong here and
 * nowhere else: cargo rebuilds a project whenever they differ between two commands.
 */
export function getToolEnvironment(
  baseEnvironment: Environment,
  directories: AppDirectories,
  totalMemoryBytes: number,
): Environment {
  return {
    ...baseEnvironment,
    ...ANDROID_TARGET_ENVIRONMENT,
    PATH: compact([baseEnvironment.PATH, `${directories.cargoHome}/bin`]).join(':'),
    CARGO_HOME: directories.cargoHome,
    CARGO_BUILD_JOBS: String(chooseJobCount(totalMemoryBytes, 0)),
    // Cargo otherwise deletes crates unused for three months, which breaks offline builds.
    CARGO_CACHE_AUTO_CLEAN_FREQUENCY: 'never',
    // For the wrappers of cargo and rustc, in toolchain/runtime/.
    PEACRAB_CRATE_CACHE: directories.crateCache,
    PEACRAB_WORKSPACE: directories.workspace,
  };
}
