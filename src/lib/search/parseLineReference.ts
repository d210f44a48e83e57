import { UserError } from '@/lib/errors';
import type { TextPosition } from '@/lib/model/position';

/** Parses `12` or `12:5`, which count from 1 as compiler messages do. */
export function parseLineReference(text: string, lineCount: number): TextPosition {
  const match = /^(\d+)(?::(\d+))?$/.exec(text.trim());
  const lineNumber = Number(match?.[1] ?? 0);
  if (lineNumber < 1 || lineNumber > lineCount) {
    throw new UserError(`Enter a line number from 1 to ${lineCount}.`);
  }
  return { line: lineNumber - 1, column: Math.max(Number(match?.[2] ?? 1) - 1, 0) };
}
