import type { RunConfiguration } from './runConfiguration';
import type { CargoWorkspace } from './workspace';

const FULL_DEBUGINFO = 'debug=2';
const DEBUG_PROFILE_SETTINGS = [FULL_DEBUGINFO, 'opt-level=0', 'strip=false'];

/**
 * A module beside both `lib.rs` and `main.rs` gives two test executables, and a session debugs one.
 * This cargo runner skips all but the first that has the test. It takes the path of a marker file
 * and the word count of the runner that follows.
 */
export const TEST_SELECTION_SCRIPTS = {
  'select-test': `#!/bin/bash
marker_path=$1
runner_word_count=$2
shift 2
[[ -e $marker_path ]] && exit 0
[[ $("\${@:runner_word_count + 1}" --list </dev/null) == *': test'* ]] || exit 0
: > "$marker_path"
exec "$@"
`,
};

/**
 * A rustc wrapper for the workspace's members. Even without optimization, the pass SingleUseConsts
 * moves `let a = 7;` to the start of its function, where a breakpoint on that line would stop
 * before the lines above it have run. Only an unstable option disables the pass, and
 * `-Zallow-features=` keeps the source to stable Rust. Version probes have no CARGO_CRATE_NAME.
 */
export const DEBUG_COMPILER_SCRIPTS = {
  'debug-rustc': `#!/bin/bash
[[ -n $CARGO_CRATE_NAME ]] || exec "$@"
[[ -n $RUSTC_BOOTSTRAP ]] || set -- "$@" -Zallow-features=
RUSTC_BOOTSTRAP=1 exec "$@" -Zmir-enable-passes=-SingleUseConsts
`,
};

export function getDebugCompilerArg(scriptDirectory: string): string {
  return `--config=build.rustc-workspace-wrapper=${JSON.stringify(`${scriptDirectory}/debug-rustc`)}`;
}

/** Overrides the profile for the user's own packages only, so downloaded ones stay up to date. */
export function getDebugProfileArgs(
  { packages }: CargoWorkspace,
  pathDependencyNames: readonly string[],
  profile: RunConfiguration['profile'],
): string[] {
  const profileName = profile === 'release' ? 'release' : 'dev';
  const formatArg = (name: string, setting: string): string =>
    `--config=profile.${profileName}.package."${name}".${setting}`;
  const memberArgs = packages.flatMap(({ name }) =>
    DEBUG_PROFILE_SETTINGS.map((setting) => formatArg(name, setting)),
  );
  if (profile === 'release') return memberArgs;
  return [...memberArgs, ...pathDependencyNames.map((name) => formatArg(name, FULL_DEBUGINFO))];
}
