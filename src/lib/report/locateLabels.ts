import { getOffsetAtPosition, type OffsetRange } from '@/lib/documents/positions';
import type { SourceFile } from '@/lib/documents/Replacement';
import { type CompilerReport, listExcerpts } from '@/lib/model/compilerReport';
import { resolvePath } from '@/lib/paths';

import type { ReportLabel } from './reportLabels';

/** A report is not mapped through edits, so a label whose line has moved or changed is omitted. */
export function locateLabels(
  report: CompilerReport,
  projectDirectory: string,
  { path, content }: SourceFile,
): (ReportLabel & OffsetRange)[] {
  return listExcerpts(report).flatMap((excerpt) => {
    if (resolvePath(projectDirectory, excerpt.path) !== path) return [];
    const offset = getOffsetAtPosition(content, excerpt);
    if (content.sliceString(offset, offset + excerpt.text.length) !== excerpt.text) return [];
    const isInNote = !report.excerpts.includes(excerpt);
    return excerpt.marks.flatMap(({ from, to, isPrimary, label }) => {
      if (label === null) return [];
      return { ...label, isPrimary: isPrimary && !isInNote, from: offset + from, to: offset + to };
    });
  });
}
