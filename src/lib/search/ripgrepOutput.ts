import { z } from 'zod';

import type { OffsetRange } from '@/lib/documents/positions';
import type { TextPosition } from '@/lib/model/position';
import { encodeUtf8 } from '@/lib/utf8';

/** A result row is about 40 characters wide, and the match has to start within it. */
const MAX_PREVIEW_PREFIX_LENGTH = 18;
export const MAX_PREVIEW_PART_LENGTH = 120;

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

/** A line with matches. The position, `length` and `preview` are those of the first. */
export interface LineResult extends TextPosition {
  length: number;
  preview: { before: string; match: string; after: string };
  text: string;
  matches: OffsetRange[];
}

/** `byteRanges` are in ascending order, so each byte is decoded once. */
function convertByteRanges(
  text: string,
  byteRanges: readonly { start: number; end: number }[],
): OffsetRange[] {
  if (!NON_ASCII_CHARACTER_PATTERN.test(text)) {
    const clampOffset = (offset: number): number => Math.min(offset, text.length);
    return byteRanges.map(({ start, end }) => ({ from: clampOffset(start), to: clampOffset(end) }));
  }
  const bytes = encodeUtf8(text);
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  let byteOffset = 0;
  let offset = 0;

  function advanceTo(nextByteOffset: number): number {
    offset += decoder.decode(bytes.subarray(byteOffset, nextByteOffset)).length;
    byteOffset = nextByteOffset;
    return offset;
  }

  return byteRanges.map(({ start, end }) => ({ from: advanceTo(start), to: advanceTo(end) }));
}

function createPreview(lineText: string, from: number, to: number): LineResult['preview'] {
  const before = lineText.slice(0, from).trimStart();
  const isPrefixTruncated = before.length > MAX_PREVIEW_PREFIX_LENGTH;
  return {
    before: isPrefixTruncated ? `…${before.slice(-MAX_PREVIEW_PREFIX_LENGTH)}` : before,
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
  const matches = convertByteRanges(lineText, data.submatches);
  const { from = 0, to = 0 } = matches[0] ?? {};
  return {
    path: data.path.text.replace(/^\.\//, ''),
    result: {
      line: data.line_number - 1,
      column: from,
      length: to - from,
      preview: createPreview(lineText, from, to),
      text: lineText,
      matches,
    },
  };
}
