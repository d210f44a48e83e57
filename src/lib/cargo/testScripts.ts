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

/** Takes `getRunnerScriptArgs`, then the executable and its arguments. */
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
command=("\${project_runner[@]}" "$executable")

# rustdoc merges doctests into one bundle, whose line numbers their panics then report.
prepare_merged_doctests() {
  local format='{ "type": "doctest", "bundle_line": %d }\\n'
  /usr/bin/awk -v format="$format" '/^pub mod __doctest_/ { printf format, NR }' "$1"
  # rustdoc sets this when there is no runner, to give each doctest its own process.
  [[ \${#project_runner[@]} == 0 ]] && export RUSTDOC_DOCTEST_BIN_PATH=$executable
}

# A filter matches anywhere in a name, so a module's tests are named one by one.
list_module_tests() {
  "\${command[@]}" --list "$@" </dev/null |
    /usr/bin/awk -v prefix="$module_prefix" 'index($0, prefix) == 1 && sub(/: test$/, "")'
}

# A cargo that is started as env!("CARGO") would bypass bin/cargo and inherit RUSTC_BOOTSTRAP.
can_send_events() {
  [[ " $libtest_keys " == *" $key "* ]] && ! /usr/bin/grep -qF "$CARGO" "$executable"
}

if [[ -n $PEACRAB_IN_RUSTDOC ]]; then
  unset PEACRAB_IN_RUSTDOC
  for bundle in "\${executable%/*}"/doctest_bundle_*.rs; do
    [[ -f $bundle ]] && prepare_merged_doctests "$bundle"
  done
  exec "\${command[@]}" "$@"
fi

file_name=\${executable##*/}
key=$CARGO_PKG_NAME/\${file_name%-*}
report_start "$key"
if [[ -n $module_prefix ]]; then
  command+=(--exact $(list_module_tests "$@"))
fi
if can_send_events; then
  enable_events
  command+=("\${event_options[@]}")
  "\${command[@]}" --list "$@" </dev/null 2>/dev/null | /usr/bin/grep '"event": "discovered"'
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
  // A library and a binary can share a key. The custom harness takes precedence, since its parser
  // also reads libtest's text.
  const libtestKeys = difference(
    executables.map(({ key }) => key),
    executables.filter(({ hasCustomHarness }) => hasCustomHarness).map(({ key }) => key),
  );
  return [libtestKeys.join(' '), modulePrefix, String(projectRunner.length), ...projectRunner];
}
