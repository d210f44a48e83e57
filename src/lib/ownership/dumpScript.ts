/** The directories of the units without and with `cfg(test)`, in the order of preference. */
export const UNIT_KINDS = ['normal', 'test'] as const;

/**
 * A rustc wrapper. For a workspace member it first runs a second rustc that only writes MIR dumps,
 * so that cargo's artifacts, diagnostics and build scripts never depend on RUSTC_BOOTSTRAP. A
 * dependency goes to the wrapper that this one has replaced.
 *
 * PEACRAB_MIR_DIRECTORY receives one directory per unit, under its kind. PEACRAB_MIR_FILTER selects
 * the functions. PEACRAB_MIR_LOCATION is text whose presence in a dump ends the search.
 */
export const DUMP_SCRIPT = `#!/bin/bash
[[ -n $CARGO_PRIMARY_PACKAGE ]] || exec \${CARGO_BUILD_RUSTC_WRAPPER:+"$CARGO_BUILD_RUSTC_WRAPPER"} "$@"

unit_kind=normal
searched_directory=$PEACRAB_MIR_DIRECTORY/normal
command=()
for argument; do
  case $argument in
    --emit=*) ;;
    # A result from the incremental cache writes no dump. This removes the preceding -C.
    incremental=*) unset 'command[-1]' ;;
    *) command+=("$argument") ;;
  esac
  [[ $argument == --out-dir ]] && output_index=\${#command[@]}
  if [[ $argument == --test ]]; then
    unit_kind=test
    searched_directory=$PEACRAB_MIR_DIRECTORY
  fi
done

if ! /usr/bin/grep -rqsF --include='*.mir' -e "$PEACRAB_MIR_LOCATION" "$searched_directory"; then
  dump_directory=$PEACRAB_MIR_DIRECTORY/$unit_kind/$$
  command[output_index]=$dump_directory
  RUSTC_BOOTSTRAP=1 "\${command[@]}" --emit=metadata -Zmir-include-spans=on \\
    -Zdump-mir="$PEACRAB_MIR_FILTER" -Zdump-mir-dir="$dump_directory" &>/dev/null
fi
exec "$@"
`;
