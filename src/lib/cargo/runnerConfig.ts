import { parse as parseToml, stringify as stringifyToml } from 'smol-toml';
import { z } from 'zod';

import { getParentDirectory, resolvePath } from '@/lib/paths';

/** One `runner` in the output of `cargo config get --show-origin`: its key, then its value. */
const RUNNER_STATEMENT_PATTERN = /^target\.(.+)\.runner = (\[\n[^]*?^\]|.*)$/gm;
const ORIGIN_COMMENT_PATTERN = / # (\/.*)$/m;
const RUNNER_VARIABLE_PATTERN = /^CARGO_TARGET_\w+_RUNNER$/;

const statementSchema = z.object({
  platforms: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
});

type Variables = Readonly<Record<string, string>>;

/** Returns the command that cargo puts before a binary. `runner` is the project's own, or empty. */
export type RunnerWrapper = (runner: readonly string[]) => string[];

interface ConfiguredRunner {
  /** A target triple or a `cfg(…)` expression. */
  platform: string;
  command: string[];
  isArray: boolean;
}

/** Cargo resolves a program with a slash against `baseDirectory`, and finds another on PATH. */
function resolveRunner(runner: string | string[], baseDirectory: string): string[] {
  const [program = '', ...args] = Array.isArray(runner) ? runner : runner.trim().split(/\s+/);
  return [program.includes('/') ? resolvePath(baseDirectory, program) : program, ...args];
}

function parseRunners(configText: string, cwd: string): ConfiguredRunner[] {
  return [...configText.matchAll(RUNNER_STATEMENT_PATTERN)].flatMap(([, key = '', value = '']) => {
    const { platforms } = statementSchema.parse(parseToml(`platforms.${key} = ${value}`));
    const configPath = ORIGIN_COMMENT_PATTERN.exec(value)?.[1];
    const baseDirectory =
      configPath === undefined ? cwd : getParentDirectory(getParentDirectory(configPath));
    return Object.entries(platforms).map(([platform, runner]) => ({
      platform,
      command: resolveRunner(runner, baseDirectory),
      isArray: Array.isArray(runner),
    }));
  });
}

/** Matches where no other `cfg` runner does, because cargo rejects two matches. */
function getFallbackPlatform(runners: readonly ConfiguredRunner[]): string {
  const predicates = runners.flatMap(({ platform }) => /^cfg\((.*)\)$/s.exec(platform)?.[1] ?? []);
  return `cfg(not(any(${predicates.join(', ')})))`;
}

/**
 * Returns the cargo options and environment that wrap every runner in `configText`, the output of
 * `cargo config get --show-origin`, or in `env`. Cargo itself then chooses among them.
 */
export function wrapRunners(
  configText: string,
  { cwd, env }: { cwd: string; env: Variables },
  wrapRunner: RunnerWrapper,
): { args: string[]; env: Variables } {
  const wrappedEnv = { ...env };
  let argumentCount = 0;

  /** Cargo splits a string at whitespace, so `env -S` takes each argument from a variable. */
  function formatAsString(command: readonly string[]): string {
    const references = command.map((argument) => {
      const name = `PEACRAB_RUNNER_${argumentCount++}`;
      wrappedEnv[name] = argument;
      return `"\${${name}}"`;
    });
    return `env -S${references.join('\\_')}`;
  }

  for (const [name, runner] of Object.entries(env)) {
    if (!RUNNER_VARIABLE_PATTERN.test(name)) continue;
    wrappedEnv[name] = formatAsString(wrapRunner(resolveRunner(runner, cwd)));
  }

  const runners = parseRunners(configText, cwd);
  const fallbackRunner = { platform: getFallbackPlatform(runners), command: [], isArray: true };
  const args = [...runners, fallbackRunner].flatMap(({ platform, command, isArray }) => {
    // Cargo refuses to replace a string with an array.
    const runner = isArray ? wrapRunner(command) : formatAsString(wrapRunner(command));
    return ['--config', `target.${JSON.stringify(platform)}.${stringifyToml({ runner }).trim()}`];
  });
  return { args, env: wrappedEnv };
}
