import { z } from 'zod';

import type { TextRange } from '@/lib/model/position';
import { stripAnsi } from '@/lib/output/ansiLines';

export const spanSchema = z.object({
  file_name: z.string(),
  line_start: z.int(),
  line_end: z.int().optional(),
  column_start: z.int().default(1),
  column_end: z.int().optional(),
  is_primary: z.boolean().default(true),
  label: z.string().nullish(),
  suggested_replacement: z.string().nullish(),
  suggestion_applicability: z.string().nullish(),
  /** The source lines that the span touches. */
  text: z.array(z.object({ text: z.string() })).default([]),
  get expansion() {
    return z.object({ span: spanSchema }).nullish();
  },
});

export type Span = z.infer<typeof spanSchema>;

/** A span in std or a dependency has an absolute path, and one in generated code has `<name>`. */
export function isWorkspaceSpan(span: Span): boolean {
  return !/^[/<]/.test(span.file_name);
}

/** The primary span can lie in another crate's macro, where the `rendered` message shows its call. */
export function findReportedSpan(primarySpan: Span, rendered: string): Span {
  const location = /^ *--> (.*)$/m.exec(stripAnsi(rendered))?.[1];
  for (let span: Span | undefined = primarySpan; span !== undefined; span = span.expansion?.span) {
    if (`${span.file_name}:${span.line_start}:${span.column_start}` === location) return span;
  }
  return primarySpan;
}

/** Follows macro expansions out of std and dependencies. */
export function findWorkspaceSpan(span: Span): Span {
  return !isWorkspaceSpan(span) && span.expansion ? findWorkspaceSpan(span.expansion.span) : span;
}

/** rustc counts columns from 1, in code points. */
function convertColumn(rustcColumn: number, lineText = ''): number {
  const codePointCount = rustcColumn - 1;
  if (!/[\uD800-\uDBFF]/.test(lineText)) return codePointCount;
  return Array.from(lineText).slice(0, codePointCount).join('').length;
}

export function getSpanRange(span: Span): TextRange {
  return {
    // An empty file has its errors on line 0.
    startLine: Math.max(0, span.line_start - 1),
    startCol: convertColumn(span.column_start, span.text[0]?.text),
    endLine: Math.max(0, (span.line_end ?? span.line_start) - 1),
    endCol: convertColumn(span.column_end ?? span.column_start, span.text.at(-1)?.text),
  };
}
