import { sortBy } from 'es-toolkit';

import { getSpanRange, type Span } from '@/lib/cargo/rustcSpan';
import { getOffsetRange } from '@/lib/documents/positions';
import { createDocument } from '@/lib/documents/textFormat';
import type { ReportHunk } from '@/lib/model/compilerReport';

/** Replacements that share lines of `path`, with the text of those lines from `line` on. */
interface ReplacementGroup {
  path: string;
  line: number;
  lineTexts: string[];
  spans: Span[];
}

function groupReplacements(spans: Span[]): ReplacementGroup[] {
  const groups: ReplacementGroup[] = [];
  for (const span of sortBy(spans, ['file_name', 'line_start', 'column_start'])) {
    const line = getSpanRange(span).startLine;
    const lineTexts = span.text.map(({ text }) => text);
    const group = groups.at(-1);
    if (group?.path === span.file_name && line < group.line + group.lineTexts.length) {
      group.lineTexts = group.lineTexts.concat(lineTexts.slice(1));
      group.spans.push(span);
    } else {
      groups.push({ path: span.file_name, line, lineTexts, spans: [span] });
    }
  }
  return groups;
}

function createHunk({ path, line, lineTexts, spans }: ReplacementGroup): ReportHunk {
  const oldText = lineTexts.join('\n');
  const content = createDocument(oldText);
  let newText = '';
  let offset = 0;
  for (const span of spans) {
    const range = getSpanRange(span);
    const { from, to } = getOffsetRange(content, {
      ...range,
      startLine: range.startLine - line,
      endLine: range.endLine - line,
    });
    newText += oldText.slice(offset, from) + (span.suggested_replacement ?? '');
    offset = to;
  }
  return { path, line, oldText, newText: newText + oldText.slice(offset) };
}

/** Applies the parts of one suggestion to the lines that rustc sent with them. */
export function createHunks(spans: Span[]): ReportHunk[] {
  return groupReplacements(spans).map(createHunk);
}
