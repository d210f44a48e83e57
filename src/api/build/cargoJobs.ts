import { join as joinArguments } from 'shlex';

import {
  getCompileTarget,
  getPackageArgs,
  resolveBuildConfiguration,
} from '@/lib/cargo/BuildConfiguration';
import {
  getBuildEnvironment,
  parseEnvironment,
  type RunConfiguration,
} from '@/lib/cargo/runConfiguration';
import {
  applyActiveFile,
  isRunTargetAmbiguous,
  planRun,
  selectProjectPackage,
} from '@/lib/cargo/runTarget';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import type { PackagingService } from '@/services/PackagingService';

import type { Compilation } from './BackgroundBuilder';
import type { BuildContext, BuildJob, RunCargoOptions } from './BuildJob';

export type CargoSubcommand = 'build' | 'clippy';

const AMBIGUOUS_TARGET_NOTE =
  'This project has several programs. To start another, open its file or choose Run target.\n';

/** The two commands are independent, and both delay the first output. */
export async function prepareWorkspace(context: BuildContext): Promise<CargoWorkspace> {
  const [workspace] = await Promise.all([context.readWorkspace(), context.ensureDependencies()]);
  return workspace;
}

export async function runResolvedCommand(
  context: BuildContext,
  args: string[],
  options: RunCargoOptions,
): Promise<void> {
  context.setCommand(joinArguments(['cargo', ...args]));
  await context.runCargo(args, options);
}

export function createRunJob(
  storedConfiguration: RunConfiguration,
  activeFilePath: string | undefined,
  onCompilation: (compilation: Compilation) => void,
): BuildJob {
  async function runJob(context: BuildContext): Promise<void> {
    const workspace = await prepareWorkspace(context);
    const configuration = applyActiveFile(workspace, storedConfiguration, activeFilePath);
    const { runArgs, buildArgs } = planRun(workspace, configuration);
    const env = parseEnvironment(configuration.environmentText);
    if (isRunTargetAmbiguous(workspace, configuration)) context.writeOutput(AMBIGUOUS_TARGET_NOTE);

    await runResolvedCommand(context, runArgs, {
      env,
      onCompiled(durationMs) {
        onCompilation({
          projectId: context.project.id,
          command: {
            args: buildArgs,
            cwd: context.projectDirectory,
            env: getBuildEnvironment(configuration),
          },
          targetDirectory: workspace.targetDirectory,
          durationMs,
        });
      },
    });
  }
  return { command: 'cargo run', reusesBackgroundBuild: true, runJob };
}

function getSubcommandArgs(subcommand: CargoSubcommand, compileTarget: string | null): string[] {
  if (compileTarget !== null) return ['--lib'];
  return subcommand === 'clippy' ? ['--all-targets'] : [];
}

export function createSubcommandJob(
  subcommand: CargoSubcommand,
  configuration: RunConfiguration,
  packaging: PackagingService,
): BuildJob {
  async function runJob(context: BuildContext): Promise<void> {
    const workspace = await prepareWorkspace(context);
    const cargoPackage = selectProjectPackage(
      context.project,
      workspace,
      configuration.packageName,
    );
    const compileTarget = getCompileTarget(context.project);
    const build = resolveBuildConfiguration(
      configuration,
      { workspace, cargoPackage },
      compileTarget,
    );
    const args = [
      subcommand,
      ...getSubcommandArgs(subcommand, compileTarget),
      ...getPackageArgs(build),
    ];
    if (compileTarget !== null) await packaging.prepareAndroidTarget();
    await runResolvedCommand(context, args, {
      env: parseEnvironment(configuration.environmentText),
    });
  }
  return { command: `cargo ${subcommand}`, runJob };
}

export const CLEAN_JOB: BuildJob = {
  command: 'cargo clean',
  successStatus: 'none',
  async runJob(context) {
    await context.runCargo(['clean']);
  },
};
