import { clamp, groupBy, maxBy, sortBy } from 'es-toolkit';

import { isReplacement, listSuggestions, type RustcDiagnostic } from '@/lib/cargo/rustcDiagnostic';
import { findWorkspaceSpan, getSpanRange, type Span } from '@/lib/cargo/rustcSpan';
import type { CompilerReport, ReportExcerpt, ReportMark } from '@/lib/model/compilerReport';

import { createHunks } from './createHunks';

/** A report on generated code can be megabytes long, which is too large to render. */
const MAX_REPORT_JSON_LENGTH = 20_000;

/**
 * About six rows on a phone. A longer line is truncated, starting shortly before its first mark.
 */
const MAX_EXCERPT_LENGTH = 240;
const LEADING_CONTEXT_LENGTH = 40;

/** Enough for a short chain or call. A longer span keeps its first lines and its last. */
const MAX_CONTINUATION_LINE_COUNT = 4;

/** rustc shortens a type to the terminal's width, and then adds these two notes. */
const LONG_TYPE_NOTE_PATTERN =
  /^(the full name for the type has been written to|consider using `--verbose` to print)/;

function findOutermostCall(span: Span): Span {
  return span.expansion ? findOutermostCall(span.expansion.span) : span;
}

/** As rustc does, moves a span out of another crate's macro, and adds the call of a local one. */
function resolveExpansion(span: Span): Span[] {
  const shownSpan = { ...findWorkspaceSpan(span), is_primary: span.is_primary, label: span.label };
  const call = findOutermostCall(shownSpan);
  const isInsideCall =
    call.file_name === shownSpan.file_name &&
    call.line_start <= shownSpan.line_start &&
    shownSpan.line_start <= (call.line_end ?? call.line_start);
  if (isInsideCall || !span.is_primary) return [shownSpan];
  return [shownSpan, { ...call, is_primary: false, label: 'in this macro invocation' }];
}

/** `spans` start on one line, and `firstSpan` is the leftmost of them. */
function createExcerpt(firstSpan: Span, spans: Span[], takeNumber: () => number): ReportExcerpt {
  const lineText = firstSpan.text[0]?.text.trimEnd() ?? '';
  const { startLine: line, startCol: firstColumn } = getSpanRange(firstSpan);
  const indentLength = lineText.length - lineText.trimStart().length;
  const column =
    lineText.length - indentLength > MAX_EXCERPT_LENGTH
      ? Math.max(indentLength, firstColumn - LEADING_CONTEXT_LENGTH)
      : indentLength;
  const text = lineText.slice(column, column + MAX_EXCERPT_LENGTH);

  const marks = spans.map((span): ReportMark => {
    const { startCol, endLine, endCol } = getSpanRange(span);
    return {
      from: clamp(startCol - column, 0, text.length),
      to: endLine > line ? text.length : clamp(endCol - column, 0, text.length),
      endLine,
      isPrimary: span.is_primary,
      label: span.label ? { number: takeNumber(), text: span.label } : null,
    };
  });
  return { path: firstSpan.file_name, line, column, text, marks };
}

/** Returns undefined for one line, and when another of `allSpans` shows a line inside `span`. */
function createContinuation(span: Span, allSpans: Span[]): ReportExcerpt['continuation'] {
  const { startLine, endLine, endCol } = getSpanRange(span);
  const hasInnerSpan = allSpans
    .filter((other) => other.file_name === span.file_name)
    .map((other) => getSpanRange(other).startLine)
    .some((line) => startLine < line && line <= endLine);
  if (span.text.length <= 1 || hasInnerSpan) return undefined;

  const lines = span.text.slice(1).map(({ text: lineText }, index) => {
    const line = startLine + 1 + index;
    const indentLength = lineText.length - lineText.trimStart().length;
    const text = lineText.trim().slice(0, MAX_EXCERPT_LENGTH);
    const to = line < endLine ? text.length : clamp(endCol - indentLength, 0, text.length);
    return { line, text, to };
  });
  return lines.filter(
    ({ line }, index) => index < MAX_CONTINUATION_LINE_COUNT - 1 || line === endLine,
  );
}

/** Returns the lines in text order, starting with the file of the primary span. */
function createExcerpts(rawSpans: Span[], takeNumber: () => number): ReportExcerpt[] {
  const spans = rawSpans.filter((span) => !isReplacement(span)).flatMap(resolveExpansion);
  const primaryPath = spans.find((span) => span.is_primary)?.file_name;
  const sortedSpans = sortBy(spans, [
    (span) => span.file_name !== primaryPath,
    'file_name',
    'line_start',
    'column_start',
  ]);
  const spansByLine = groupBy(sortedSpans, (span) => `${span.file_name}:${span.line_start}`);
  return Object.values(spansByLine).flatMap((lineSpans) => {
    const [firstSpan] = lineSpans;
    const longestSpan = maxBy(lineSpans, (span) => getSpanRange(span).endLine);
    if (firstSpan === undefined || longestSpan === undefined) return [];
    return {
      ...createExcerpt(firstSpan, lineSpans, takeNumber),
      continuation: createContinuation(longestSpan, spans),
    };
  });
}

/** Returns undefined for a report that is too large to show. */
export function createReport(diagnostic: RustcDiagnostic): CompilerReport | undefined {
  let labelCount = 0;
  const takeNumber = (): number => ++labelCount;
  const suggestions = listSuggestions(diagnostic);
  const notes = diagnostic.children.filter(({ message }) => !LONG_TYPE_NOTE_PATTERN.test(message));
  const report = {
    excerpts: createExcerpts(diagnostic.spans, takeNumber),
    notes: notes.map((note) => ({
      level: note.level,
      message: note.message,
      excerpts: createExcerpts(note.spans, takeNumber),
      suggestions: suggestions
        .filter((suggestion) => suggestion.note === note)
        .map(({ index, spans }) => ({ index, hunks: createHunks(spans) })),
    })),
  };
  return JSON.stringify(report).length <= MAX_REPORT_JSON_LENGTH ? report : undefined;
}
