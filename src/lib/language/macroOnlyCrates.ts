import { difference, uniq } from 'es-toolkit';

/**
 * Matches `syn v2.0.1`, with `(*)` when it is a repeat. Macros use these crates only while they
 * run. That is not known of other crates, so the server keeps those.
 */
const PARSER_CRATE_PATTERN = /^(syn|quote|proc-macro2|unicode-ident) v(\S+)(?: \(\*\))?$/gm;

/** Only a package on a local path is followed by its directory. */
const LOCAL_MACRO_MARKER = ' (proc-macro) (/';

function listParserCrates(tree: string): string[] {
  return uniq([...tree.matchAll(PARSER_CRATE_PATTERN)].map((match) => match.slice(1).join('-')));
}

/**
 * Returns names such as `syn-2.0.1` for the parser crates that no editable code can refer to. The
 * arguments are the output of `cargo tree --prefix=none`, the second with `--edges=no-proc-macro`.
 */
export function findMacroOnlyCrates(fullTree: string, treeWithoutMacros: string): string[] {
  if (fullTree.includes(LOCAL_MACRO_MARKER)) return [];
  return difference(listParserCrates(fullTree), listParserCrates(treeWithoutMacros));
}
