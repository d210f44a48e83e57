import { compact } from 'es-toolkit';

import type { SourceLocation } from './outputEvent';

/** `startIndex` and `endIndex` delimit the link in its text. */
export interface FileLink extends SourceLocation {
  startIndex: number;
  endIndex: number;
}

/** A word with an optional `:line:column`. Matching every word keeps the scan linear. */
const WORD_PATTERN = /([^\s:"'`<>()|,=[][^\s:"'`<>()|,=]*)(?::(\d{1,9})(?::(\d{1,9}))?)?/g;

/** In a compiler message, a panic and a backtrace the path is delimited, so it can hold spaces. */
const DELIMITED_PATTERN = /(^\s*(?:-->|:::|at) | panicked at )(.+?):(\d{1,9}):(\d{1,9})/;

const EXTENSION_PATTERN = /\.[a-z]\w{0,7}$/i;

/**
 * Only the extension distinguishes `notes.md:80` from a host and port, such as `example.com:80`.
 */
const BARE_NAME_EXTENSION_PATTERN =
  /\.(rs|toml|lock|md|txt|log|csv|json|ya?ml|ron|xml|html|css|[jt]s|c|h|cpp|py|sh|sql|slint|wgsl|glsl)$/i;

/** Links without a line, as when Rustlings names the current exercise. */
const RUST_PATH_PATTERN = /\/[\w-]+\.rs$/;

/** `//host` is the rest of a URL, and `/rustc/<commit>` is a directory only where std was built. */
const NON_FILE_PATTERN = /^\/(\/|rustc\/)/;

function getPathPattern(path: string, line?: string, column?: string): RegExp {
  if (line === undefined) return RUST_PATH_PATTERN;
  return column === undefined && !path.includes('/')
    ? BARE_NAME_EXTENSION_PATTERN
    : EXTENSION_PATTERN;
}

function createLink(startIndex: number, fields: (string | undefined)[]): FileLink[] {
  const [path = '', line, column] = fields;
  if (!getPathPattern(path, line, column).test(path) || NON_FILE_PATTERN.test(path)) return [];
  return [
    {
      startIndex,
      endIndex: startIndex + compact(fields).join(':').length,
      path,
      line: Math.max(0, Number(line ?? 1) - 1),
      column: Math.max(0, Number(column ?? 1) - 1),
    },
  ];
}

/** Finds each `path:line`, `path:line:column` and `directory/file.rs` in one line of a tool's output. */
export function findFileLinks(text: string): FileLink[] {
  const delimitedMatch = DELIMITED_PATTERN.exec(text);
  if (delimitedMatch !== null) {
    const [, prefix = '', ...fields] = delimitedMatch;
    return createLink(delimitedMatch.index + prefix.length, fields);
  }
  return [...text.matchAll(WORD_PATTERN)].flatMap((match) =>
    createLink(match.index, match.slice(1)),
  );
}

export function formatLocation({ path, line, column }: SourceLocation): string {
  return `${path}:${line + 1}:${column + 1}`;
}
