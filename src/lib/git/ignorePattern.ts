/** Returns the pattern that matches `path` alone. It cannot hold a line break, which `?` matches. */
function toIgnorePattern(path: string): string {
  return `/${path.replace(/[\\*?[]| $/g, '\\$&').replace(/[\r\n]/g, '?')}`;
}

/** Returns the text of a root `.gitignore` with a line for `path`, in the file's own line ending. */
export function appendIgnoredPath(text: string, path: string): string {
  const lineEnding = text.includes('\r\n') ? '\r\n' : '\n';
  const separator = text === '' || text.endsWith('\n') ? '' : lineEnding;
  return text + separator + toIgnorePattern(path) + lineEnding;
}
