import { omit } from 'es-toolkit';

import type { RunConfiguration } from './runConfiguration';
import type { CargoWorkspace } from './workspace';

/** A command as cargo would have started it. */
export interface ProgramLaunch {
  program: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
}

const DEBUG_PROFILE_SETTINGS = ['debug=2', 'opt-level=0', 'strip=false'];

/** These describe the recording shell and its pty, not the program's. */
const SHELL_VARIABLE_NAMES = ['_', 'OLDPWD', 'SHLVL', 'TERM'];

/** A cargo runner that writes its command to a file instead of starting it. */
export const LAUNCH_SCRIPTS = {
  debug: `#!/bin/bash
{ printf '%s\\0' "$PWD" "$#" "$@"; env -0; } > "$PEACRAB_LAUNCH_DIRECTORY/$$"
`,
};

/** Overrides the profile for the workspace's members only, so dependencies stay up to date. */
export function getDebugProfileArgs(
  { packages }: CargoWorkspace,
  profile: RunConfiguration['profile'],
): string[] {
  const profileName = profile === 'release' ? 'release' : 'dev';
  return packages.flatMap(({ name }) =>
    DEBUG_PROFILE_SETTINGS.map(
      (setting) => `--config=profile.${profileName}.package."${name}".${setting}`,
    ),
  );
}

/** Parses a file that the runner of `LAUNCH_SCRIPTS` has written. */
export function parseLaunchRecord(text: string): ProgramLaunch {
  const [cwd = '', wordCountText, ...fields] = text.split('\0').slice(0, -1);
  const wordCount = Number(wordCountText);
  const [program = '', ...args] = fields.slice(0, wordCount);
  const entries = fields.slice(wordCount).map((assignment): [string, string] => {
    const separatorIndex = assignment.indexOf('=');
    return [assignment.slice(0, separatorIndex), assignment.slice(separatorIndex + 1)];
  });
  return {
    program: program.startsWith('/') ? program : `${cwd}/${program}`,
    args,
    cwd,
    env: omit(Object.fromEntries(entries), SHELL_VARIABLE_NAMES),
  };
}
