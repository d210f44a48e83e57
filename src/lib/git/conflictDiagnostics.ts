import type { Text } from '@codemirror/state';

import { getTextRange } from '@/lib/documents/positions';
import { SYNTAX_ERROR_CODE } from '@/lib/language/DiagnosticCollection';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { parseConflicts } from './conflictMarkers';

/** rustc gives its syntax errors no code. */
function isSyntaxError({ severity, code = SYNTAX_ERROR_CODE }: Diagnostic): boolean {
  return severity === 'error' && code === SYNTAX_ERROR_CODE;
}

/**
 * Replaces the diagnostics of a file that conflict markers keep from parsing with one for each
 * conflict. Markers in a string or a comment cause no error, and so change nothing.
 */
export function summarizeConflicts(content: Text, diagnostics: Diagnostic[]): Diagnostic[] {
  const syntaxErrors = diagnostics.filter(isSyntaxError);
  if (syntaxErrors.length === 0) return diagnostics;
  const conflicts = parseConflicts(content.toString());
  const markerError = syntaxErrors.find(({ range: { startLine } }) =>
    conflicts.some(
      ({ firstLineIndex, lastLineIndex }) =>
        firstLineIndex <= startLine && startLine <= lastLineIndex,
    ),
  );
  if (markerError === undefined) return diagnostics;
  return conflicts.map(({ from }) => ({
    fileUri: markerError.fileUri,
    range: getTextRange(content, content.lineAt(from)),
    severity: 'error',
    message: 'Merge conflict: choose which lines to keep',
  }));
}
