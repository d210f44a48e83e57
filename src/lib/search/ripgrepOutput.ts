import { z } from 'zod';

import type { TextPosition } from '@/lib/model/position';
import { encodeUtf8 } from '@/lib/utf8';

/** A result row is about 40 characters wide, and the match has to start within it. */
const MAX_PREVIEW_PREFIX_LENGTH = 18;
const MAX_PREVIEW_PART_LENGTH = 120;

const NON_ASCII_CHARACTER_PATTERN = /[\u0080-\uFFFF]/;

/** ripgrep sends `bytes` in place of `text` for invalid UTF-8, which the editor cannot open. */
const matchMessageSchema = z.object({
  data: z.object({
    path: z.object({ text: z.string() }),
    lines: z.object({ text: z.string() }),
    line_number: z.number(),
    submatches: z.array(z.object({ start: z.number(), end: z.number() })),
  }),
});

/** The first match in a line. */
export interface LineResult extends TextPosition {
  length: number;
  preview: { before: string; match: string; after: string };
}

function getUtf16Offset(text: string, byteOffset: number): number {
  if (!NON_ASCII_CHARACTER_PATTERN.test(text)) return Math.min(byteOffset, text.length);
  const prefixBytes = encodeUtf8(text).subarray(0, byteOffset);
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(prefixBytes).length;
}

function createPreview(lineText: string, from: number, to: number): LineResult['preview'] {
  const before = lineText.slice(0, from).trimStart();
  const isPrefixCut = before.length > MAX_PREVIEW_PREFIX_LENGTH;
  return {
    before: isPrefixCut ? `…${before.slice(-MAX_PREVIEW_PREFIX_LENGTH)}` : before,
    match: lineText.slice(from, Math.min(to, from + MAX_PREVIEW_PART_LENGTH)),
    after: lineText.slice(to, to + MAX_PREVIEW_PART_LENGTH),
  };
}

/** Parses one line of `rg --json`. Returns null for any message but a match in UTF-8 text. */
export function parseRipgrepLine(jsonLine: string): { path: string; result: LineResult } | null {
  if (!jsonLine.startsWith('{"type":"match"')) return null;
  const data = matchMessageSchema.safeParse(JSON.parse(jsonLine)).data?.data;
  if (data === undefined) return null;

  const lineText = data.lines.text.replace(/\r?\n$/, '');
  const from = getUtf16Offset(lineText, data.submatches[0]?.start ?? 0);
  const to = getUtf16Offset(lineText, data.submatches[0]?.end ?? 0);
  return {
    path: data.path.text.replace(/^\.\//, ''),
    result: {
      line: data.line_number - 1,
      column: from,
      length: to - from,
      preview: createPreview(lineText, from, to),
    },
  };
}
