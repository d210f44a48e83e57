import type { Line, Text } from '@codemirror/state';

/** How many lines at the top of a file are read to learn whether it is indented with tabs. */
const SAMPLED_LINE_COUNT = 200;

export function getIndentation(text: string): string {
  return /^[ \t]*/.exec(text)?.[0] ?? '';
}

function usesTabs(doc: Text, line: Line): boolean {
  const sampledLines = doc.iterLines(1, Math.min(doc.lines, SAMPLED_LINE_COUNT) + 1);
  // One space is not an indent: block comments use it to align their asterisks.
  const indentedLine = [line.text, ...sampledLines].find((text) => /^(?:\t| {2})/.test(text));
  return indentedLine?.startsWith('\t') ?? false;
}

/** Returns one level of indentation for `line`: spaces, unless the file already uses tabs. */
export function getIndentUnit(doc: Text, line: Line, tabWidth: number): string {
  return usesTabs(doc, line) ? '\t' : ' '.repeat(tabWidth);
}

/** Removes a tab, or the spaces back to the previous tab stop. */
export function removeIndentLevel(indentation: string, tabWidth: number): string {
  const spaceCount = indentation.length - indentation.lastIndexOf('\t') - 1;
  const removedLength = spaceCount === 0 ? 1 : ((spaceCount - 1) % tabWidth) + 1;
  return indentation.slice(0, -removedLength);
}
