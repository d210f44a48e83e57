import type { OffsetRange } from '@/lib/documents/positions';

import type { InlayHint } from '../inlayHints';
import type { ValueHint } from '../valueHints';
import {
  getIndentColumn,
  getIndentOffset,
  type NarrowIndentation,
  narrowIndentation,
} from './narrowIndentation';
import { wrapLine, type WrapOptions, type WrappedRow } from './wrapLine';

/** A hint, a value, or the placeholder of a fold. `offset` is relative to the line. */
export interface Inlay extends Omit<InlayHint, 'kind'> {
  kind: InlayHint['kind'] | ValueHint['kind'] | 'fold';
}

/** One line as it is drawn. A display offset is an offset in `text`. */
export interface DisplayLine {
  /** The line with its narrowed indentation and its inlays. */
  text: string;
  indentation: NarrowIndentation;
  /** In order, each with its range in `text`. */
  inlays: readonly (Inlay & OffsetRange)[];
  rows: readonly WrappedRow[];
}

/** The order of the inlays at one offset. The cursor is drawn after a `parameter`. */
const KIND_ORDER = { parameter: -1, type: 1, value: 2, changedValue: 2, fold: 3 };
const BEFORE_INLAYS = -Infinity;
const AT_CURSOR = 0;
const AFTER_INLAYS = Infinity;

/** A type hint wraps to the next row as a unit, without its leading colon or space. */
function getInlayPhrase({ from, to, label }: Inlay & OffsetRange): OffsetRange {
  return { from: from + label.search(/[^: ]|$/), to };
}

export function createDisplayLine(
  lineText: string,
  lineInlays: readonly Inlay[],
  options: WrapOptions,
): DisplayLine {
  const indentation = narrowIndentation(lineText, options);
  const sortedInlays = lineInlays
    .map((inlay) => ({ ...inlay, offset: Math.max(inlay.offset, indentation.text.length) }))
    .sort(
      (first, second) =>
        first.offset - second.offset || KIND_ORDER[first.kind] - KIND_ORDER[second.kind],
    );

  const inlays: (Inlay & OffsetRange)[] = [];
  let text = ' '.repeat(indentation.width);
  let offset = indentation.text.length;
  for (const inlay of sortedInlays) {
    text += lineText.slice(offset, inlay.offset);
    inlays.push({ ...inlay, from: text.length, to: text.length + inlay.label.length });
    text += inlay.label;
    offset = inlay.offset;
  }
  text += lineText.slice(offset);
  return { text, indentation, inlays, rows: wrapLine(text, options, inlays.map(getInlayPhrase)) };
}

/** `order` selects the result's position among the inlays at `offset`. */
export function getDisplayOffset(
  { indentation, inlays }: DisplayLine,
  offset: number,
  order = AT_CURSOR,
): number {
  if (offset < indentation.text.length) return getIndentColumn(indentation, offset);
  const lastInlay = inlays.findLast(
    (inlay) => inlay.offset < offset || (inlay.offset === offset && KIND_ORDER[inlay.kind] < order),
  );
  return lastInlay === undefined
    ? indentation.width + offset - indentation.text.length
    : lastInlay.to + offset - lastInlay.offset;
}

/** Returns where text that starts at `offset` is drawn. */
export function getDisplayStart(line: DisplayLine, offset: number): number {
  return getDisplayOffset(line, offset, AFTER_INLAYS);
}

/** Returns where text that ends at `offset` ends on screen. */
export function getDisplayEnd(line: DisplayLine, offset: number): number {
  return getDisplayOffset(line, offset, BEFORE_INLAYS);
}

/** Leaves out the inlays at both ends. */
export function getDisplayRange(line: DisplayLine, { from, to }: OffsetRange): OffsetRange {
  const displayEnd = getDisplayEnd(line, to);
  return { from: Math.min(getDisplayStart(line, from), displayEnd), to: displayEnd };
}

/** Every display offset inside an inlay gives the offset of that inlay. */
export function getLineOffset({ indentation, inlays }: DisplayLine, displayOffset: number): number {
  if (displayOffset < indentation.width) return getIndentOffset(indentation, displayOffset);
  const lastInlay = inlays.findLast(({ from }) => from <= displayOffset);
  return lastInlay === undefined
    ? indentation.text.length + displayOffset - indentation.width
    : lastInlay.offset + Math.max(0, displayOffset - lastInlay.to);
}
