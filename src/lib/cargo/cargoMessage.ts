import { z } from 'zod';

import type { OutputEvent } from '@/lib/output/outputEvent';
import { createReport } from '@/lib/report/createReport';

import { isErrorDiagnostic, type RustcDiagnostic, rustcDiagnosticSchema } from './rustcDiagnostic';
import { findReportedSpan, findWorkspaceSpan, getSpanRange } from './rustcSpan';

/** A message about generated code can be megabytes long, which is too large to render. */
const MAX_RENDERED_LENGTH = 20_000;

const cargoMessageSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('compiler-message'), message: rustcDiagnosticSchema }),
  z.object({
    reason: z.literal('compiler-artifact'),
    target: z.object({ name: z.string() }),
    filenames: z.array(z.string()),
    fresh: z.boolean(),
  }),
  z.object({ reason: z.literal('build-script-executed') }),
  z.object({ reason: z.literal('build-finished'), success: z.boolean() }),
]);

export type CargoMessage = z.infer<typeof cargoMessageSchema>;

/** Returns null for a line that is not one of cargo's JSON messages, such as a macro's print. */
export function parseCargoMessage(line: string): CargoMessage | null {
  try {
    return cargoMessageSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

export function renderDiagnostic({ level, message, rendered }: RustcDiagnostic): string {
  return (rendered ?? `${level}: ${message}`).trimEnd();
}

/** A diagnostic without a span, such as a linker error, has nothing to link to and becomes text. */
export function convertDiagnostic(diagnostic: RustcDiagnostic): OutputEvent {
  const rendered = renderDiagnostic(diagnostic);
  const primarySpan = diagnostic.spans.find((span) => span.is_primary);
  if (primarySpan === undefined) return { type: 'text', text: `${rendered}\n` };
  const span = findWorkspaceSpan(findReportedSpan(primarySpan, rendered));
  const { startLine, startCol, endLine, endCol } = getSpanRange(span);
  return {
    type: 'message',
    message: {
      isError: isErrorDiagnostic(diagnostic),
      rendered: rendered.slice(0, MAX_RENDERED_LENGTH),
      label: primarySpan.label ?? null,
      location: { path: span.file_name, line: startLine, column: startCol },
      end: { line: endLine, column: endCol },
      report: createReport(diagnostic),
    },
  };
}
