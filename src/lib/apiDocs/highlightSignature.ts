import { highlightCode, type HighlightedSpan } from '@/lib/editor/syntax/highlightCode';
import { rustLanguage } from '@/lib/editor/syntax/rust';

import type { Signature } from './ApiPage';

interface SignatureSegment {
  spans: HighlightedSpan[];
  /** Undefined for the code between two links. */
  address?: string;
}

function sliceSpans(
  spans: readonly HighlightedSpan[],
  from: number,
  to: number,
): HighlightedSpan[] {
  let offset = 0;
  return spans.flatMap(({ text, kind }) => {
    const slicedText = text.slice(Math.max(from - offset, 0), Math.max(to - offset, 0));
    offset += text.length;
    return slicedText === '' ? [] : { text: slicedText, kind };
  });
}

/** Splits the highlighted code at the edges of its links. */
export function highlightSignature({ code, links }: Signature): SignatureSegment[] {
  const lineEnd: HighlightedSpan = { text: '\n', kind: null };
  const spans = highlightCode(code, rustLanguage).flatMap((lineSpans) => [...lineSpans, lineEnd]);
  const segments: SignatureSegment[] = [];
  let offset = 0;
  for (const [from, to, address] of links) {
    segments.push({ spans: sliceSpans(spans, offset, from) });
    segments.push({ spans: sliceSpans(spans, from, to), address });
    offset = to;
  }
  return [...segments, { spans: sliceSpans(spans, offset, code.length) }];
}
