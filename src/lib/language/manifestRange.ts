import { escapeRegExp } from 'es-toolkit';

import type { TextRange } from '@/lib/model/position';

interface ManifestLine {
  index: number;
  text: string;
}

function listLines(manifestText: string): ManifestLine[] {
  const lines = manifestText.split('\n').map((text, index) => ({ index, text }));
  return lines.filter(({ text }) => !text.trimStart().startsWith('#'));
}

/** `pattern` has two groups: what precedes the range in the match, and the range. */
function findRange(lines: readonly ManifestLine[], pattern: RegExp): TextRange | null {
  for (const { index, text } of lines) {
    const match = pattern.exec(text);
    if (match === null) continue;
    const [, prefix = '', rangeText = ''] = match;
    const startCol = match.index + prefix.length;
    return { startLine: index, startCol, endLine: index, endCol: startCol + rangeText.length };
  }
  return null;
}

/** Matches a part of a dotted key or of a table header, or the `package` of a renamed dependency. */
function createKeyPattern(key: string): RegExp {
  const prefix = String.raw`(?:^|[[.{,])\s*["']?|package\s*=\s*["']`;
  const suffix = String.raw`["']?\s*[.=]|\s*\]|["']\s*(?:[}#]|,\s*[\w-]|$)`;
  return new RegExp(`(${prefix})(${escapeRegExp(key)})(?=${suffix})`);
}

/** Cargo names a dependency or a feature but not its position, and TOML parsers keep none. */
export function findKeyRange(manifestText: string, key: string): TextRange | null {
  return findRange(listLines(manifestText), createKeyPattern(key));
}

/** Finds the string `value` that belongs to `key`: a feature, or a version with an optional `^`. */
export function findValueRange(manifestText: string, key: string, value: string): TextRange | null {
  const lines = listLines(manifestText);
  const keyPattern = createKeyPattern(key);
  const keyLines = lines.filter(({ text }) => keyPattern.test(text));
  const subsequentLines = lines.filter(({ index }) => index > (keyLines[0]?.index ?? Infinity));
  const valueSource = escapeRegExp(value.replace(/^\^/, ''));
  const valuePattern = new RegExp(String.raw`(["'])(\^?${valueSource})["']`);
  const featurePattern = new RegExp(String.raw`(["']${escapeRegExp(key)}\??/)(${valueSource})["']`);
  return (
    findRange(keyLines, valuePattern) ??
    findRange(lines, featurePattern) ??
    findRange(subsequentLines, valuePattern)
  );
}
