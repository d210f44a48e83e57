import type { Text } from '@codemirror/state';
import { clamp } from 'es-toolkit';

import type { TextPosition, TextRange } from '@/lib/model/position';

export interface OffsetRange {
  from: number;
  to: number;
}

export function getPositionAtOffset(content: Text, offset: number): TextPosition {
  const line = content.lineAt(offset);
  return { line: line.number - 1, column: offset - line.from };
}

/** A column past the end of its line, or a line past the end of the document, is clamped. */
export function getOffsetAtPosition(content: Text, position: TextPosition): number {
  if (position.line >= content.lines) return content.length;
  const line = content.line(Math.max(position.line, 0) + 1);
  return line.from + clamp(position.column, 0, line.length);
}

export function getTextRange(content: Text, { from, to }: OffsetRange): TextRange {
  const start = getPositionAtOffset(content, from);
  const end = getPositionAtOffset(content, to);
  return { startLine: start.line, startCol: start.column, endLine: end.line, endCol: end.column };
}

export function getOffsetRange(content: Text, range: TextRange): OffsetRange {
  return {
    from: getOffsetAtPosition(content, { line: range.startLine, column: range.startCol }),
    to: getOffsetAtPosition(content, { line: range.endLine, column: range.endCol }),
  };
}
