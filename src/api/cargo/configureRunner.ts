import { splitEnvironment } from '@/lib/cargo/runConfiguration';
import { type RunnerWrapper, wrapRunners } from '@/lib/cargo/runnerConfig';

import type { Command, ProcessRunner } from '../process/ProcessRunner';
import { runCargoCommand } from './runCargoCommand';

const CONFIG_GET_ARGS = ['config', 'get', '--show-origin', '-Zunstable-options'];
const SUBCOMMANDS_WITH_PROGRAM = ['run', 'test'];

type CargoCommand = Omit<Command, 'program'>;

/**
 * Returns `command` with a runner that passes the variables meant for the program only, such as
 * PATH, and that `wrapRunner` has wrapped. A runner in the project's configuration stays in effect.
 */
export async function configureRunner(
  processRunner: ProcessRunner,
  command: CargoCommand,
  wrapRunner?: RunnerWrapper,
): Promise<CargoCommand> {
  const { cwd, abortSignal } = command;
  const [subcommand = '', ...args] = command.args;
  const { buildEnv, programEnv } = splitEnvironment(command.env ?? {});
  const assignments = Object.entries(programEnv).map(([name, value]) => `${name}=${value}`);
  const needsRunner = assignments.length > 0 || wrapRunner !== undefined;
  if (!needsRunner || !SUBCOMMANDS_WITH_PROGRAM.includes(subcommand)) {
    return { ...command, env: buildEnv };
  }

  const configText = await runCargoCommand(processRunner, CONFIG_GET_ARGS, {
    cwd,
    abortSignal,
    // `cargo config` is unstable.
    env: { RUSTC_BOOTSTRAP: '1' },
  });
  const options = wrapRunners(configText, { cwd, env: buildEnv }, (projectRunner) => {
    const runner = [...(assignments.length > 0 ? ['env', ...assignments] : []), ...projectRunner];
    return wrapRunner?.(runner) ?? runner;
  });
  return { ...command, args: [subcommand, ...options.args, ...args], env: options.env };
}
