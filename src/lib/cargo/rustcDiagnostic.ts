import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { type Span, spanSchema } from './rustcSpan';

const noteSchema = z.object({
  level: z.string().default('help'),
  message: z.string(),
  spans: z.array(spanSchema),
});

export const rustcDiagnosticSchema = noteSchema.extend({
  level: z.string(),
  code: z.object({ code: z.string() }).nullish(),
  rendered: z.string().nullish(),
  children: z.array(noteSchema).default([]),
});

type RustcNote = z.infer<typeof noteSchema>;
export type RustcDiagnostic = z.infer<typeof rustcDiagnosticSchema>;

/** One change that the compiler suggests. Each of `spans` has a `suggested_replacement`. */
export interface RustcSuggestion {
  /** Its position among all suggestions of the diagnostic. */
  index: number;
  note: RustcNote;
  spans: Span[];
}

function countStartPositions(spans: Span[]): number {
  return new Set(spans.map((span) => `${span.line_start}:${span.column_start}`)).size;
}

/**
 * rustc lists the parts of one suggestion and its alternatives in the same array. They can be
 * separated when every alternative has one part at each position.
 */
function splitAlternatives(spans: Span[]): Span[][] {
  const partCount = countStartPositions(spans);
  if (partCount === 0) return [];
  const alternatives = chunk(spans, partCount);
  const isUniform = alternatives.every((parts) => countStartPositions(parts) === partCount);
  return isUniform ? alternatives : [];
}

export function isReplacement(span: Span): boolean {
  return typeof span.suggested_replacement === 'string';
}

export function listSuggestions({ children }: RustcDiagnostic): RustcSuggestion[] {
  return children
    .filter((note) => note.spans.every(isReplacement))
    .flatMap((note) => splitAlternatives(note.spans).map((spans) => ({ note, spans })))
    .map((suggestion, index) => ({ ...suggestion, index }));
}

export function isErrorDiagnostic({ level }: RustcDiagnostic): boolean {
  return level.startsWith('error');
}
