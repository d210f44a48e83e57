import { join as joinArguments } from 'shlex';

import {
  getDebugProfileArgs,
  LAUNCH_SCRIPTS,
  parseLaunchRecord,
  type ProgramLaunch,
} from '@/lib/cargo/debugBuild';
import {
  parseEnvironment,
  type RunConfiguration,
  splitEnvironment,
} from '@/lib/cargo/runConfiguration';
import { applyActiveFile, planRun } from '@/lib/cargo/runTarget';
import { planTests, type TestScope } from '@/lib/cargo/testTargets';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { UserError } from '@/lib/errors';
import { decodeUtf8 } from '@/lib/utf8';

import { installScripts, type ScriptSystem } from '../files/installScripts';
import { runInStagingDirectory } from '../workspace/staging';
import type { BuildContext } from './BuildJob';
import { prepareWorkspace } from './cargoJobs';

const GUI_MESSAGE =
  'A GUI preview cannot be debugged. Its tests can: hold the play button beside one.';
const NO_PROGRAM_MESSAGE =
  'This package has no program. To debug a test, hold the play button beside it.';
const NO_TEST_MESSAGE =
  'This test was not built. Check that a “mod” line declares this file, and that the test’s features are on.';

export interface DebugTarget {
  configuration: RunConfiguration;
  activeFilePath: string | undefined;
  /** A test function. Without it, the run target is built. */
  scope?: TestScope;
}

function planCargoArgs(workspace: CargoWorkspace, target: DebugTarget): string[] {
  const { configuration, activeFilePath, scope } = target;
  if (scope !== undefined) {
    return [...planTests(workspace, configuration, scope).args, '--nocapture'];
  }
  const { runArgs } = planRun(workspace, applyActiveFile(workspace, configuration, activeFilePath));
  if (runArgs[0] !== 'run') throw new UserError(NO_PROGRAM_MESSAGE);
  return runArgs;
}

/** A module beside both `lib.rs` and `main.rs` gives two executables, of which one has the test. */
async function findTestLaunch(
  { processRunner }: ScriptSystem,
  launches: readonly ProgramLaunch[],
  abortSignal: AbortSignal,
): Promise<ProgramLaunch> {
  for (const launch of launches) {
    const args = [...launch.args, '--list'];
    const { stdout } = await processRunner.runCommand({ ...launch, args, abortSignal });
    if (/: test$/m.test(stdout)) return launch;
  }
  throw new UserError(NO_TEST_MESSAGE);
}

/** Builds `target` with full debuginfo, and resolves to the command that cargo would start. */
export async function buildDebugTarget(
  system: ScriptSystem,
  context: BuildContext,
  target: DebugTarget,
): Promise<ProgramLaunch> {
  const { fileSystem } = system;
  const { configuration, scope } = target;
  if (context.project.kind === 'gui' && scope === undefined) throw new UserError(GUI_MESSAGE);
  const workspace = await prepareWorkspace(context);
  const [subcommand = '', ...args] = planCargoArgs(workspace, target);
  context.setCommand(joinArguments(['cargo', subcommand, ...args]));
  const env = parseEnvironment(configuration.environmentText);
  const scriptDirectory = await installScripts(system, LAUNCH_SCRIPTS);

  const launches = await runInStagingDirectory(system, async (directory) => {
    await context.runCargo(
      [subcommand, ...getDebugProfileArgs(workspace, configuration.profile), ...args],
      {
        env: { ...env, PEACRAB_LAUNCH_DIRECTORY: directory },
        replacementRunner: `${scriptDirectory}/debug`,
      },
    );
    const entries = await fileSystem.listDirectory(directory);
    const records = entries.map(({ name }) => fileSystem.readFile(`${directory}/${name}`));
    return (await Promise.all(records)).map((bytes) => parseLaunchRecord(decodeUtf8(bytes)));
  });
  const launch =
    launches.length > 1 ? await findTestLaunch(system, launches, context.abortSignal) : launches[0];
  if (launch === undefined) throw new UserError(NO_TEST_MESSAGE);
  return { ...launch, env: { ...launch.env, ...splitEnvironment(env).programEnv } };
}
