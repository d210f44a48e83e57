import { difference, uniq } from 'es-toolkit';

import { maskRustLines } from '@/lib/ownership/SourceCode';

/** What can start a path without being a dependency: crates, keywords, tools and primitive types. */
const BUILT_IN_PATTERN =
  /^(std|core|alloc|proc_macro|test|crate|self|super|clippy|rustfmt|rustdoc|diagnostic|bool|char|str|[fiu](\d+|size))$/;

/** Each pattern captures the name in group 1. */
const EXTERN_CRATE_PATTERN = /\bextern\s+crate\s+(\w+)/g;
const PATH_ROOT_PATTERN = /(?<![\w:.$])([a-z_]\w*)::(?!<)/g;
const USE_ROOT_PATTERN = /\buse\s+(?:::)?([a-z_]\w*)/g;
const MODULE_PATTERN = /\bmod\s+(\w+)/g;

/** Capture group 1 is the text after the first path segment. */
const IMPORT_PATTERN = /\b(?:use|extern\s+crate)\s+(?:::)?\w+([^;]*);/g;

function listGroups(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, group = '']) => group);
}

/** Returns the names that start a path in `code`, and that it neither declares nor imports. */
export function listCrateNames(code: string): string[] {
  const text = maskRustLines(code.split('\n'));
  const importedNames = listGroups(listGroups(text, IMPORT_PATTERN).join(' '), /(\w+)/g);
  const names = [
    ...listGroups(text, EXTERN_CRATE_PATTERN),
    ...listGroups(text, USE_ROOT_PATTERN),
    ...difference(listGroups(text, PATH_ROOT_PATTERN), importedNames),
  ];
  return difference(uniq(names), listGroups(text, MODULE_PATTERN)).filter(
    (name) => !BUILT_IN_PATTERN.test(name),
  );
}
