import { type HighlightedSpan, splitSpans } from '@/lib/editor/syntax/highlightCode';
import { INITIAL_LINE_STATE } from '@/lib/editor/syntax/Language';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { tokenizeLine } from '@/lib/editor/syntax/tokenizeLine';

const ELLIPSIS_SPAN: HighlightedSpan = { text: '…', kind: 'comment' };

/** Tokenizes the whole line, because `startOffset` can lie inside a string. */
function highlightFromOffset(lineText: string, startOffset: number): HighlightedSpan[] {
  const tokens = tokenizeLine(lineText, rustLanguage, INITIAL_LINE_STATE).map((token) => ({
    ...token,
    from: Math.max(token.from - startOffset, 0),
    to: Math.max(token.to - startOffset, 0),
  }));
  return splitSpans(lineText.slice(startOffset), tokens);
}

/** Highlights a line of Rust, cut so that its first `rowLength` characters show the name at `column`. */
export function highlightExcerpt(
  lineText: string,
  column: number,
  rowLength: number,
): HighlightedSpan[] {
  const indentLength = lineText.length - lineText.trimStart().length;
  const nameEnd = column + lineText.slice(column).search(/\W|$/);
  const centeredOffset = column - Math.floor(rowLength / 2);
  const endAlignedOffset = lineText.length - rowLength + ELLIPSIS_SPAN.text.length;
  const startOffset = Math.min(centeredOffset, endAlignedOffset);
  const isTruncated = nameEnd - indentLength >= rowLength && startOffset > indentLength;
  return isTruncated
    ? [ELLIPSIS_SPAN, ...highlightFromOffset(lineText, startOffset)]
    : highlightFromOffset(lineText, indentLength);
}
