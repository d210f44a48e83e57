import { joinSpans, type StyledSpan } from './ansiLines';
import { findOutputLinks, type OutputLink } from './outputLinks';

export interface LinkedSpan extends StyledSpan {
  link?: OutputLink;
}

function linkSpan({ text, style }: StyledSpan, offset: number, links: OutputLink[]): LinkedSpan[] {
  const innerBoundaries = links
    .flatMap((link) => [link.startIndex - offset, link.endIndex - offset])
    .filter((index) => index > 0 && index < text.length);
  return [0, ...innerBoundaries].map((startIndex, partIndex) => {
    const lineIndex = offset + startIndex;
    const link = links.find((item) => item.startIndex <= lineIndex && lineIndex < item.endIndex);
    return { text: text.slice(startIndex, innerBoundaries[partIndex]), style, link };
  });
}

/** Splits the spans of one line where its links start and end. */
export function linkSpans(spans: readonly StyledSpan[]): LinkedSpan[] {
  const links = findOutputLinks(joinSpans(spans));
  const linkedSpans: LinkedSpan[] = [];
  let offset = 0;
  for (const span of spans) {
    linkedSpans.push(...linkSpan(span, offset, links));
    offset += span.text.length;
  }
  return linkedSpans;
}
