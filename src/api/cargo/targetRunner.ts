import type { Environment } from '@/services/ProcessService';

import { installScripts, type ScriptSystem } from '../files/installScripts';
import { type CargoOptions, runCargoCommand } from './runCargoCommand';

/**
 * Cargo has no stable command that prints its configuration, but it passes the resolved target and
 * runner to rustdoc. The probe is an empty library with a `rustdoc` that prints its arguments.
 */
const PROBE_FILES = {
  'Cargo.toml': '[package]\nname = "runner-probe"\nedition = "2021"\n\n[workspace]\n',
  'src/lib.rs': '//! Empty.\n#![no_std]\n',
  rustdoc: String.raw`#!/bin/sh
printf '%s\0' "$@" --target "$(rustc --print host-tuple)"
`,
};

interface TargetRunner {
  targetTriple: string;
  /** The program and arguments of the `runner` setting. Empty when the project has none. */
  runner: string[];
}

async function readTargetRunner(
  system: ScriptSystem,
  options: CargoOptions,
): Promise<TargetRunner> {
  const directory = await installScripts(system, PROBE_FILES);
  const env = {
    ...options.env,
    RUSTDOC: `${directory}/rustdoc`,
    // The project's configuration must not send the probe's files into the project.
    CARGO_TARGET_DIR: `${directory}/target`,
    CARGO_BUILD_BUILD_DIR: `${directory}/target`,
    CARGO_RESOLVER_LOCKFILE_PATH: `${directory}/Cargo.lock`,
  };
  const args = ['test', '--doc', '--offline', '--manifest-path', `${directory}/Cargo.toml`];
  const stdout = await runCargoCommand(system.processRunner, args, { ...options, env });

  const rustdocArgs = stdout.split('\0');
  const listValues = (...optionNames: string[]): string[] =>
    rustdocArgs.filter((_arg, index) => optionNames.includes(rustdocArgs[index - 1] ?? ''));
  const [targetTriple] = listValues('--target');
  if (targetTriple === undefined) throw new Error(`The probe named no target: stdout=${stdout}`);
  return { targetTriple, runner: listValues('--test-runtool', '--test-runtool-arg') };
}

/**
 * Resolves to the variables that make cargo start each binary through the command that
 * `wrapRunner` builds around the project's own runner. Compilation is not affected.
 *
 * `--config` cannot do this, because it fails unless its value has the type of the project's.
 * Cargo splits the variable at white space, so each argument is in a variable that `env` expands.
 */
export async function createRunnerEnvironment(
  system: ScriptSystem,
  options: CargoOptions,
  wrapRunner: (projectRunner: readonly string[]) => readonly string[],
): Promise<Environment> {
  const { targetTriple, runner } = await readTargetRunner(system, options);
  const runnerName = `CARGO_TARGET_${targetTriple.toUpperCase().replace(/[-.]/g, '_')}_RUNNER`;
  const argsByName = Object.fromEntries(
    wrapRunner(runner).map((arg, index) => [`PEACRAB_RUNNER_${index}`, arg]),
  );
  const argNames = Object.keys(argsByName);
  const unsetOptions = [runnerName, ...argNames].map((name) => `-u ${name}`).join(' ');
  const expansions = argNames.map((name) => `"\${${name}}"`).join('\\_');
  return { ...argsByName, [runnerName]: `/usr/bin/env ${unsetOptions} -S ${expansions}` };
}
