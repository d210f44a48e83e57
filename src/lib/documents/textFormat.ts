import { type ChangeDesc, MapMode, RangeSet, RangeValue, Text } from '@codemirror/state';
import { isEqual } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/utf8';

const BOM = '\uFEFF';

/** The encoding details of a file that its document omits. There, every line break is one `\n`. */
export interface TextFormat {
  hasBom: boolean;
  /** The ending of most lines, and of every new line. */
  lineEnding: '\n' | '\r\n';
  /** Offsets of the line breaks that have the other ending. */
  minorityLineBreaks: RangeSet<RangeValue>;
}

/** A `TextFormat` as plain data. */
interface SerializedTextFormat extends Omit<TextFormat, 'minorityLineBreaks'> {
  minorityLineBreaks: number[];
}

export interface FormattedText {
  content: Text;
  textFormat: TextFormat;
}

/** Stays directly before its line break, and is removed with it. */
class LineBreakMarker extends RangeValue {
  override startSide = 1;
  override endSide = 1;
  override mapMode = MapMode.TrackAfter;
}

const LINE_BREAK_MARKER = new LineBreakMarker();

function createLineBreakSet(offsets: number[]): RangeSet<RangeValue> {
  return RangeSet.of(offsets.map((offset) => LINE_BREAK_MARKER.range(offset)));
}

function listLineBreakOffsets(lineBreaks: RangeSet<RangeValue>): number[] {
  const offsets: number[] = [];
  const cursor = lineBreaks.iter();
  while (cursor.value !== null) {
    offsets.push(cursor.from);
    cursor.next();
  }
  return offsets;
}

/** Splits at LF and CRLF. A lone CR is an ordinary character, as it is to rustc. */
export function createDocument(text: string): Text {
  return Text.of(text.includes('\r') ? text.split(/\r?\n/) : text.split('\n'));
}

function detectLineEndings(text: string): Omit<TextFormat, 'hasBom'> {
  if (!text.includes('\r\n')) return { lineEnding: '\n', minorityLineBreaks: RangeSet.of([]) };

  const lfOffsets: number[] = [];
  const crlfOffsets: number[] = [];
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    const documentOffset = index - crlfOffsets.length;
    if (text[index - 1] === '\r') crlfOffsets.push(documentOffset - 1);
    else lfOffsets.push(documentOffset);
  }
  const isMostlyCrlf = crlfOffsets.length > lfOffsets.length;
  const minorityOffsets = isMostlyCrlf ? lfOffsets : crlfOffsets;
  return {
    lineEnding: isMostlyCrlf ? '\r\n' : '\n',
    minorityLineBreaks: createLineBreakSet(minorityOffsets),
  };
}

function decodeUtf8Strictly(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    throw new UserError('It is not UTF-8 text.');
  }
}

export function parseText(rawText: string): FormattedText {
  const hasBom = rawText.startsWith(BOM);
  const text = hasBom ? rawText.slice(BOM.length) : rawText;
  return { content: createDocument(text), textFormat: { hasBom, ...detectLineEndings(text) } };
}

/** Throws a `UserError` for bytes that `encodeText` could not reproduce or that are not text. */
export function decodeText(bytes: Uint8Array): FormattedText {
  if (bytes.includes(0)) throw new UserError('It is a binary or UTF-16 file, not UTF-8 text.');
  return parseText(decodeUtf8Strictly(bytes));
}

function restoreLineEndings({ content, textFormat }: FormattedText): string {
  const { lineEnding, minorityLineBreaks } = textFormat;
  const text = content.toString();
  if (lineEnding === '\n' && minorityLineBreaks.size === 0) return text;

  const minorityEnding = lineEnding === '\n' ? '\r\n' : '\n';
  const minorityOffsets = new Set(listLineBreakOffsets(minorityLineBreaks));
  return text.replace(/\n/g, (_lineBreak, offset: number) =>
    minorityOffsets.has(offset) ? minorityEnding : lineEnding,
  );
}

export function serializeText(text: FormattedText): string {
  return (text.textFormat.hasBom ? BOM : '') + restoreLineEndings(text);
}

export function encodeText(text: FormattedText): Uint8Array {
  return encodeUtf8(serializeText(text));
}

export function mapTextFormat(textFormat: TextFormat, changes: ChangeDesc): TextFormat {
  if (textFormat.minorityLineBreaks.size === 0) return textFormat;
  return { ...textFormat, minorityLineBreaks: textFormat.minorityLineBreaks.map(changes) };
}

export function serializeTextFormat(textFormat: TextFormat): SerializedTextFormat {
  return { ...textFormat, minorityLineBreaks: listLineBreakOffsets(textFormat.minorityLineBreaks) };
}

export function deserializeTextFormat(data: SerializedTextFormat): TextFormat {
  return { ...data, minorityLineBreaks: createLineBreakSet(data.minorityLineBreaks) };
}

export function isSameTextFormat(first: TextFormat, second: TextFormat): boolean {
  return isEqual(serializeTextFormat(first), serializeTextFormat(second));
}
