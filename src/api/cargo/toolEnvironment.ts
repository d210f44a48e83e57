import type { AppDirectories } from '@/lib/appDirectories';
import type { Environment } from '@/services/ProcessService';

/**
 * The environment of every run, terminal and language server. Compiler settings belong here and
 * nowhere else: cargo rebuilds a project whenever they differ between two commands.
 */
export function getToolEnvironment(
  baseEnvironment: Environment,
  directories: AppDirectories,
): Environment {
  return { ...baseEnvironment, CARGO_HOME: directories.cargoHome };
}
