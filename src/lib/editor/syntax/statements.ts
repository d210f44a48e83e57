import type { Line, Text } from '@codemirror/state';

import { getIndentation } from '../indentation';

/** Bounds the search for the first line of a statement or a signature. */
const MAX_STATEMENT_LINE_COUNT = 100;
/** A bracket, a method call, a binary operator, a comment, `where` or a blank line. */
const CONTINUATION_PATTERN = /^\s*(?:[{})\]>]|\.(?!\.)|[-+*/&|=]+ |\/\/|where\b|$)/;

/** Searches upward from `startLine`, and skips the lines that are indented more than it is. */
function findLineUpward(
  doc: Text,
  startLine: Line,
  isMatch: (line: Line) => boolean,
): Line | undefined {
  const indentLength = getIndentation(startLine.text).length;
  const lastNumber = Math.max(1, startLine.number - MAX_STATEMENT_LINE_COUNT);
  for (let lineNumber = startLine.number; lineNumber >= lastNumber; lineNumber--) {
    const line = doc.line(lineNumber);
    if (getIndentation(line.text).length <= indentLength && isMatch(line)) return line;
  }
  return undefined;
}

function isContinuationLine(doc: Text, line: Line): boolean {
  const followsAssignment = line.number > 1 && / =>?$/.test(doc.line(line.number - 1).text);
  return followsAssignment || CONTINUATION_PATTERN.test(line.text);
}

/** Returns the first line of the statement that `line` is part of. It relies on the indentation. */
export function findStatementStart(doc: Text, line: Line): Line {
  return findLineUpward(doc, line, (other) => !isContinuationLine(doc, other)) ?? line;
}

/**
 * Returns the first line of the statement whose block opens on `braceLine`. In a header that is
 * aligned with its first line, `braceLine` is indented more than the block's content.
 */
export function findBlockHeader(doc: Text, braceLine: Line): Line {
  const header = findStatementStart(doc, braceLine);
  if (braceLine.number === doc.lines) return header;
  const contentLine = doc.line(braceLine.number + 1);
  if (CONTINUATION_PATTERN.test(contentLine.text)) return header;
  const indentation = getIndentation(contentLine.text);
  if (indentation.length >= getIndentation(header.text).length) return header;
  const isOutdented = ({ text }: Line): boolean => !text.startsWith(indentation);
  return findLineUpward(doc, contentLine, isOutdented) ?? header;
}

/** Returns the `where` line, if `line` holds one of its bounds. */
export function findWhereClause(doc: Text, line: Line): Line | undefined {
  const indentation = getIndentation(line.text);
  const parentLine = findLineUpward(doc, line, ({ text }) => !text.startsWith(indentation));
  return parentLine?.text.trim() === 'where' ? parentLine : undefined;
}
