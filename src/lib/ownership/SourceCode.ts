import type { Text } from '@codemirror/state';
import { escapeRegExp } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';
import { INITIAL_LINE_STATE } from '@/lib/editor/syntax/Language';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { findPartitionIndex } from '@/lib/findPartitionIndex';
import { resolvePath } from '@/lib/paths';

import type { MirSpan } from './mir';

const NAME_CHARACTER = String.raw`[\w\u0080-\uffff]`;

const SURROGATE_PATTERN = /[\ud800-\udfff]/;

/** From `offset` to the next brace, `block` is the innermost pair of braces. */
interface BlockBoundary {
  offset: number;
  block: OffsetRange | undefined;
}

/** The text that the compiler read. */
export interface SourceCode {
  path: string;
  /** The compiler's working directory, to which the file names in spans are relative. */
  workspaceDirectory: string;
  content: Text;
  /** `content` with spaces in place of its comments and literals. */
  maskedText: string;
  /** One after each brace. */
  blockBoundaries: BlockBoundary[];
}

/** Joins `lines` of Rust, with spaces in place of their comments and literals. */
export function maskRustLines(lines: Iterable<string>): string {
  let state = INITIAL_LINE_STATE;
  const maskedLines = Array.from(lines, (text) => {
    const { literals, endState } = rustLanguage.scanLiterals(text, state);
    state = endState;
    if (literals.length === 0) return text;
    const characters = text.split('');
    for (const { from, to } of literals) characters.fill(' ', from, to);
    return characters.join('');
  });
  return maskedLines.join('\n');
}

function listBlockBoundaries(maskedText: string): BlockBoundary[] {
  const openBlocks: OffsetRange[] = [];
  return Array.from(maskedText.matchAll(/[{}]/g), ({ index }) => {
    if (maskedText[index] === '{') {
      openBlocks.push({ from: index, to: maskedText.length });
    } else {
      const closedBlock = openBlocks.pop();
      if (closedBlock !== undefined) closedBlock.to = index + 1;
    }
    return { offset: index + 1, block: openBlocks.at(-1) };
  });
}

export function createSourceCode(
  workspaceDirectory: string,
  path: string,
  content: Text,
): SourceCode {
  const maskedText = maskRustLines(content.iterLines());
  const blockBoundaries = listBlockBoundaries(maskedText);
  return { path, workspaceDirectory, content, maskedText, blockBoundaries };
}

/** Returns null for a span in another file. */
export function convertSpan(source: SourceCode, span: MirSpan | null): OffsetRange | null {
  const { content, path, workspaceDirectory } = source;
  if (span === null) return null;
  const { fileName, startLine, endLine } = span;
  const isInBounds = startLine >= 1 && startLine <= endLine && endLine <= content.lines;
  if (!isInBounds || resolvePath(workspaceDirectory, fileName) !== path) return null;

  function getOffset(lineNumber: number, column: number): number {
    const { from, text } = content.line(lineNumber);
    if (!SURROGATE_PATTERN.test(text)) return from + text.slice(0, column - 1).length;
    const codePoints = Array.from(text).slice(0, column - 1);
    return from + codePoints.join('').length;
  }
  return { from: getOffset(startLine, span.startColumn), to: getOffset(endLine, span.endColumn) };
}

export function getLineNumber({ content }: SourceCode, offset: number): number {
  return content.lineAt(offset).number;
}

export function isWithinRange(inner: OffsetRange, outer: OffsetRange): boolean {
  return inner.from >= outer.from && inner.to <= outer.to;
}

/** Returns the identifier that touches `offset`, which may be in a format string. */
export function findNameAt(content: Text, offset: number): OffsetRange | undefined {
  const line = content.lineAt(offset);
  return Array.from(line.text.matchAll(new RegExp(`${NAME_CHARACTER}+`, 'g')), (match) => ({
    from: line.from + match.index,
    to: line.from + match.index + match[0].length,
  })).find(({ from, to }) => from <= offset && offset <= to);
}

/** Leaves out fields and methods of that name. */
export function listOccurrences(
  { maskedText }: SourceCode,
  name: string,
  { from, to }: OffsetRange,
): OffsetRange[] {
  const pattern = `(?<!${NAME_CHARACTER}|[^.]\\.)${escapeRegExp(name)}(?!${NAME_CHARACTER})`;
  return Array.from(maskedText.slice(from, to).matchAll(new RegExp(pattern, 'g')), ({ index }) => ({
    from: from + index,
    to: from + index + name.length,
  }));
}

/** Returns the innermost pair of braces around `offset`, with the braces, or else the whole text. */
export function findEnclosingBlock(source: SourceCode, offset: number): OffsetRange {
  const { blockBoundaries, maskedText } = source;
  const nextIndex = findPartitionIndex(blockBoundaries, (boundary) => boundary.offset > offset);
  return blockBoundaries[nextIndex - 1]?.block ?? { from: 0, to: maskedText.length };
}

/** Returns the last function that begins before `offset` in each block around it. */
export function listEnclosingFunctionNames({ maskedText }: SourceCode, offset: number): string[] {
  const namesByDepth: (string | undefined)[] = [undefined];
  const tokenPattern = new RegExp(`\\bfn\\s+(?:r#)?(${NAME_CHARACTER}+)|[{}]`, 'g');
  for (const [token, name] of maskedText.slice(0, offset).matchAll(tokenPattern)) {
    if (name !== undefined) namesByDepth[namesByDepth.length - 1] = name;
    else if (token === '{') namesByDepth.push(undefined);
    else if (namesByDepth.length > 1) namesByDepth.pop();
  }
  return namesByDepth.filter((name) => name !== undefined);
}
