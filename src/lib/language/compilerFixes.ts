import type { Text } from '@codemirror/state';
import { compact, groupBy } from 'es-toolkit';

import { getSpanRange, type Span } from '@/lib/cargo/rustcSpan';
import type { EditOperation } from '@/lib/documents/FileOperation';
import type { Diagnostic, DiagnosticFix } from '@/lib/model/diagnostic';

import type { CompilerDiagnostic, Suggestion } from './compilerDiagnostics';

/**
 * Resolves to the text of a file as the check read it, saved or not, or to null when it is
 * unreadable.
 */
export type SourceReader = (path: string) => Promise<Text | null>;

/** A file on disk is read after the check, so it may have changed since the compiler read it. */
function hasSpanLines(content: Text, span: Span): boolean {
  return span.text.every(({ text }, index) => {
    const lineNumber = span.line_start + index;
    return lineNumber >= 1 && lineNumber <= content.lines && content.line(lineNumber).text === text;
  });
}

async function createFix(
  { spans, ...description }: Suggestion,
  readSource: SourceReader,
): Promise<DiagnosticFix | null> {
  const operations: EditOperation[] = [];
  for (const [path, fileSpans] of Object.entries(groupBy(spans, (span) => span.file_name))) {
    const content = await readSource(path);
    if (content === null || !fileSpans.every((span) => hasSpanLines(content, span))) return null;
    const edits = fileSpans.map((span) => ({
      range: getSpanRange(span),
      newText: span.suggested_replacement ?? '',
    }));
    operations.push({ type: 'edit', path, edits, expectedContent: content });
  }
  return { ...description, operations };
}

/** Turns the compiler's suggestions into fixes that carry the text they were computed for. */
export async function attachFixes(
  { suggestions, ...diagnostic }: CompilerDiagnostic,
  readSource: SourceReader,
): Promise<Diagnostic> {
  const fixes = await Promise.all(suggestions.map((item) => createFix(item, readSource)));
  return { ...diagnostic, fixes: compact(fixes) };
}
