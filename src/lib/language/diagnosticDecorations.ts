import type { Text, TransactionSpec } from '@codemirror/state';
import { upperFirst } from 'es-toolkit';

import { getOffsetRange, type OffsetRange } from '@/lib/documents/positions';
import { type GutterMarker, type Mark, setGutterMarkers, setMarks } from '@/lib/editor/decorations';
import { type Diagnostic, sortBySeverity } from '@/lib/model/diagnostic';

const DECORATION_SOURCE = 'diagnostics';

/** An empty range marks something missing, such as a `;`, so the character before it is shown. */
function widenEmptyRange(content: Text, { from, to }: OffsetRange): OffsetRange {
  if (from < to) return { from, to };
  const line = content.lineAt(from);
  return from > line.from ? { from: from - 1, to } : { from, to: Math.min(to + 1, line.to) };
}

/** Returns the underlines, and one gutter marker per line for its most severe diagnostic. */
export function decorateDiagnostics(
  content: Text,
  diagnostics: readonly Diagnostic[],
): TransactionSpec[] {
  const marks: Mark[] = [];
  const markersByLine = new Map<number, GutterMarker>();
  for (const { range, severity } of sortBySeverity(diagnostics)) {
    const kind = severity === 'hint' ? 'info' : severity;
    const { from, to } = widenEmptyRange(content, getOffsetRange(content, range));
    marks.push({ from, to, style: { underline: kind } });
    if (markersByLine.has(range.startLine)) continue;
    const label = `${upperFirst(severity)} on line ${range.startLine + 1}`;
    markersByLine.set(range.startLine, { offset: from, kind, label });
  }
  return [
    setMarks(DECORATION_SOURCE, marks),
    setGutterMarkers(DECORATION_SOURCE, [...markersByLine.values()]),
  ];
}
