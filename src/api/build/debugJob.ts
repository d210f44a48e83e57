import { join as joinArguments } from 'shlex';

import {
  DEBUG_COMPILER_SCRIPTS,
  getDebugCompilerArg,
  getDebugProfileArgs,
  TEST_SELECTION_SCRIPTS,
} from '@/lib/cargo/debugBuild';
import { parseEnvironment, type RunConfiguration } from '@/lib/cargo/runConfiguration';
import type { RunnerWrapper } from '@/lib/cargo/runnerConfig';
import { applyActiveFile, planRun, resolveRunBuild } from '@/lib/cargo/runTarget';
import { planTests, type TestScope } from '@/lib/cargo/testTargets';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { createDisposableStore, type DisposableStore } from '@/lib/DisposableStore';
import { UserError } from '@/lib/errors';

import { readPathDependencies } from '../cargo/readPathDependencies';
import type { DebugSession } from '../debugger/DebugSession';
import { startDebugSession } from '../debugger/startDebugSession';
import { hasPath } from '../files/hasPath';
import { installScripts } from '../files/installScripts';
import { type AnalyzedProject, describeAnalyzedProject } from '../lsp/AnalyzedProject';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import type { BuildContext, BuildJob } from './BuildJob';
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
  /** Without it, the run target is debugged. */
  scope?: TestScope;
}

export interface DebugContext {
  session: DebugSession;
  project: AnalyzedProject;
  build: BuildContext;
  /** Disposed of when the run ends. */
  disposables: DisposableStore;
}

type CargoStarter = (wrapRunner: RunnerWrapper) => Promise<unknown>;

function planCargoArgs(workspace: CargoWorkspace, target: DebugTarget): string[] {
  const { configuration, activeFilePath, scope } = target;
  if (scope !== undefined) {
    return [...planTests(workspace, configuration, scope).args, '--nocapture'];
  }
  const { runArgs } = planRun(workspace, applyActiveFile(workspace, configuration, activeFilePath));
  if (runArgs[0] !== 'run') throw new UserError(NO_PROGRAM_MESSAGE);
  return runArgs;
}

async function runSelectedTest(
  system: System,
  wrapRunner: RunnerWrapper,
  runCargo: CargoStarter,
): Promise<void> {
  const scriptDirectory = await installScripts(system, TEST_SELECTION_SCRIPTS);
  await runInStagingDirectory(system, async (directory) => {
    const markerPath = `${directory}/selected`;
    await runCargo((projectRunner) => {
      const runner = wrapRunner(projectRunner);
      return [`${scriptDirectory}/select-test`, markerPath, String(runner.length), ...runner];
    });
    if (!(await hasPath(system.fileSystem, markerPath))) {
      throw new UserError(NO_TEST_MESSAGE);
    }
  });
}

/** A gdb failure also kills the program, so gdb's error takes precedence over cargo's exit code. */
async function superviseProgram(
  session: DebugSession,
  preparation: Promise<void>,
  cargoExit: Promise<unknown>,
): Promise<void> {
  const sessionErrors: unknown[] = [];
  Promise.all([preparation.then(session.startProgram), session.ended]).catch((error: unknown) => {
    sessionErrors.push(error);
    void session.stopSession();
  });
  await cargoExit.catch((error: unknown) => sessionErrors.push(error));
  if (sessionErrors.length > 0) throw sessionErrors[0];
}

/**
 * Builds `target` with full debuginfo, and runs it under gdb with Run's input and output.
 * `prepareSession` is called before the build, and the program starts once it has resolved.
 */
export function createDebugJob(
  system: System,
  target: DebugTarget,
  prepareSession: (context: DebugContext) => Promise<void>,
): BuildJob {
  const { configuration, activeFilePath, scope } = target;

  async function runJob(build: BuildContext): Promise<void> {
    const { projectDirectory, abortSignal } = build;
    if (build.project.kind === 'gui' && scope === undefined) throw new UserError(GUI_MESSAGE);
    const workspace = await prepareWorkspace(build);
    const [subcommand = '', ...args] = planCargoArgs(workspace, target);
    build.setCommand(joinArguments(['cargo', subcommand, ...args]));
    const runBuild = resolveRunBuild(build.project, workspace, configuration, activeFilePath);
    const project = describeAnalyzedProject(system.directories, build.project, runBuild);
    const pathNames = await readPathDependencies(system.fileSystem, projectDirectory, workspace);
    const profileArgs = getDebugProfileArgs(workspace, pathNames, configuration.profile);
    const compilerArg = getDebugCompilerArg(await installScripts(system, DEBUG_COMPILER_SCRIPTS));
    const env = parseEnvironment(configuration.environmentText);
    const runCargo: CargoStarter = (wrapRunner) =>
      build.runCargo([subcommand, compilerArg, ...profileArgs, ...args], { env, wrapRunner });

    const session = await startDebugSession(system.processRunner, {
      projectDirectory,
      abortSignal,
    });
    const wrapRunner: RunnerWrapper = (projectRunner) => [...session.runner, ...projectRunner];
    const disposables = createDisposableStore(session.stopSession);
    try {
      await superviseProgram(
        session,
        prepareSession({ session, project, build, disposables }),
        scope === undefined ? runCargo(wrapRunner) : runSelectedTest(system, wrapRunner, runCargo),
      );
    } finally {
      await disposables.disposeAsync();
    }
  }
  return { command: scope === undefined ? 'cargo run' : 'cargo test', isRunTarget: true, runJob };
}
