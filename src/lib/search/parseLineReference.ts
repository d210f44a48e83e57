import type { TextPosition } from '@/lib/model/position';

/** Parses `12` or `12:5`, which count from 1 as compiler messages do. Returns null for other text. */
export function parseLineReference(text: string): TextPosition | null {
  const match = /^(\d+)(?::(\d+)?)?$/.exec(text.trim());
  const lineNumber = Number(match?.[1] ?? 0);
  if (lineNumber < 1) return null;
  return { line: lineNumber - 1, column: Math.max(Number(match?.[2] ?? 1) - 1, 0) };
}
