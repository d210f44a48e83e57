import { z } from 'zod';

const markSchema = z.object({
  /** Offsets in the excerpt's `text`. A mark that spans lines ends with its first line. */
  from: z.int(),
  to: z.int(),
  endLine: z.int(),
  /** True for the span of the error itself, and false for a secondary span. */
  isPrimary: z.boolean(),
  /** Numbers count from 1 through the whole report. */
  label: z.object({ number: z.int(), text: z.string() }).nullable(),
});

/** A later line of a mark that spans lines. The mark covers `text` up to the offset `to`. */
const continuationLineSchema = z.object({ line: z.int(), text: z.string(), to: z.int() });

/** One line of source. `path` is relative to the project directory unless it is outside. */
const excerptSchema = z.object({
  path: z.string(),
  line: z.int(),
  /** Where `text` starts in the line. */
  column: z.int(),
  text: z.string(),
  marks: z.array(markSchema),
  /** The rest of the mark that ends last. The middle of a long one is left out. */
  continuation: z.array(continuationLineSchema).optional(),
});

/** The whole lines from `line` on that a suggestion changes. */
const hunkSchema = z.object({
  path: z.string(),
  line: z.int(),
  oldText: z.string(),
  newText: z.string(),
});

const noteSchema = z.object({
  /** `note` or `help`. */
  level: z.string(),
  message: z.string(),
  excerpts: z.array(excerptSchema),
  /** Alternative changes. `index` counts through the whole report. */
  suggestions: z.array(z.object({ index: z.int(), hunks: z.array(hunkSchema) })),
});

/** The structured content of a rustc message below its first line. Run logs store it. */
export const compilerReportSchema = z.object({
  excerpts: z.array(excerptSchema),
  notes: z.array(noteSchema),
});

export type ReportMark = z.infer<typeof markSchema>;
export type ReportExcerpt = z.infer<typeof excerptSchema>;
export type ReportHunk = z.infer<typeof hunkSchema>;
export type ReportNote = z.infer<typeof noteSchema>;
export type CompilerReport = z.infer<typeof compilerReportSchema>;

export function listExcerpts({ excerpts, notes }: CompilerReport): ReportExcerpt[] {
  return [...excerpts, ...notes.flatMap((note) => note.excerpts)];
}
