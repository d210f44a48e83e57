import { difference } from 'es-toolkit';

import type { TestExecutable } from './testExecutables';

const FUNCTIONS_SCRIPT = `
event_options=(-Zunstable-options --format=json)

# libtest sends events when RUSTC_BOOTSTRAP has any value. To rustc and cargo, 0 enables nothing.
enable_events() {
  [[ -n \${RUSTC_BOOTSTRAP+set} ]] && return
  export RUSTC_BOOTSTRAP=0
  export PEACRAB_CARGO=$CARGO
  export CARGO=$script_directory/bin/cargo
  export PATH=$script_directory/bin:$PATH
}

report_start() {
  printf '{ "type": "executable", "event": "started", "key": "%s" }\\n' "$1"
}

run_and_report_exit() {
  # The outer redirection drops only bash's own report of a fatal signal.
  { "$@" </dev/null 2>&1; } 2>/dev/null
  local exit_code=$?
  printf '{ "type": "executable", "event": "exited", "code": %d }\\n' "$exit_code"
  # For any other code than libtest's, cargo would print this script's whole command line.
  exit $((exit_code == 0 ? 0 : 101))
}
`;

const RUNNER_SCRIPT = `#!/bin/bash
script_directory=\${0%/*}
. "$script_directory/functions"
export RUSTDOC=$PEACRAB_RUSTDOC
libtest_keys=$1
module_prefix=$2
project_runner=("\${@:4:$3}")
shift $((3 + $3))
executable=$1
shift

if [[ -n $PEACRAB_IN_RUSTDOC ]]; then
  unset PEACRAB_IN_RUSTDOC
  for bundle in "\${executable%/*}"/doctest_bundle_*.rs; do
    [[ -f $bundle ]] || continue
    /usr/bin/awk '/^pub mod __doctest_/ { print "{ \\"type\\": \\"doctest\\", \\"bundle_line\\": " NR " }" }' "$bundle"
    # rustdoc sets this when there is no runner, to give each merged doctest its own process.
    [[ \${#project_runner[@]} == 0 ]] && export RUSTDOC_DOCTEST_BIN_PATH=$executable
  done
  exec "\${project_runner[@]}" "$executable" "$@"
fi

file_name=\${executable##*/}
key=$CARGO_PKG_NAME/\${file_name%-*}
command=("\${project_runner[@]}" "$executable")
report_start "$key"
if [[ " $libtest_keys " == *" $key "* ]]; then
  enable_events
  command+=("\${event_options[@]}")
  definitions=$("\${command[@]}" --list "$@" </dev/null 2>/dev/null | /usr/bin/grep '"discovered"')
  [[ -n $definitions ]] && printf '%s\\n' "$definitions"
  if [[ -n $module_prefix ]]; then
    # A filter matches anywhere in a name, so the module's tests are named one by one.
    command+=(--exact $(printf '%s\\n' "$definitions" |
      /usr/bin/awk -F '"' -v prefix="$module_prefix" 'index($12, prefix) == 1 { print $12 }'))
  fi
fi
run_and_report_exit "\${command[@]}" "$@"
`;

/** rustdoc is the harness of doctests, and cargo starts it without the runner. */
const RUSTDOC_SCRIPT = `#!/bin/bash
script_directory=\${0%/*}
. "$script_directory/functions"
export RUSTDOC=$PEACRAB_RUSTDOC
# A build script can call rustdoc for another purpose.
[[ " $* " == *" --test-runtool "* ]] || exec "$RUSTDOC" "$@"
export PEACRAB_IN_RUSTDOC=1
enable_events
report_start "$CARGO_PKG_NAME/$CARGO_CRATE_NAME"
run_and_report_exit "$RUSTDOC" --test-args "\${event_options[*]}" "$@"
`;

/** Crates such as anyhow are rebuilt when RUSTC_BOOTSTRAP changes, also by a cargo in a test. */
const CARGO_SCRIPT = `#!/bin/bash
[[ $RUSTC_BOOTSTRAP == 0 ]] && unset RUSTC_BOOTSTRAP
export PATH=\${PATH//"\${0%/*}:"/}
export CARGO=\${PEACRAB_CARGO:-cargo}
exec "$CARGO" "$@"
`;

/**
 * The scripts that make `cargo test` print events, by file name. They run after compilation, which
 * therefore never sees RUSTC_BOOTSTRAP and shares its artifacts with the terminal's.
 */
export const TEST_SCRIPTS = {
  functions: FUNCTIONS_SCRIPT,
  runner: RUNNER_SCRIPT,
  rustdoc: RUSTDOC_SCRIPT,
  'bin/cargo': CARGO_SCRIPT,
};

/** `modulePrefix`, unless it is empty, limits the run to the tests whose names start with it. */
export function getRunnerScriptArgs(
  executables: readonly TestExecutable[],
  modulePrefix: string,
  projectRunner: readonly string[],
): string[] {
  // A library and a binary can share a key. libtest's text is understood too, so custom wins.
  const libtestKeys = difference(
    executables.map(({ key }) => key),
    executables.filter(({ hasCustomHarness }) => hasCustomHarness).map(({ key }) => key),
  );
  return [libtestKeys.join(' '), modulePrefix, String(projectRunner.length), ...projectRunner];
}
