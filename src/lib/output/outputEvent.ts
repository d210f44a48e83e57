import { z } from 'zod';

import { compilerReportSchema } from '@/lib/model/compilerReport';

/** Like `FileLocation`, but `path` is relative to the project directory unless it is outside. */
const sourceLocationSchema = z.object({ path: z.string(), line: z.int(), column: z.int() });

const compilerMessageSchema = z.object({
  isError: z.boolean(),
  /** The compiler's own layout of the message, with ANSI colors. */
  rendered: z.string(),
  /** The text beside the carets, such as "expected `i32`, found `&str`". */
  label: z.string().nullable(),
  location: sourceLocationSchema,
  /** Where the text under the carets ends. */
  end: sourceLocationSchema.omit({ path: true }).optional(),
  /** Absent in a version 1 log, and when it would be too large. */
  report: compilerReportSchema.optional(),
});

const testResultSchema = z.object({
  /** Position among the run's results. A later event with the same index replaces the result. */
  index: z.int(),
  name: z.string(),
  outcome: z.enum(['passed', 'failed', 'ignored']),
  /** What a failed test printed, including its panic message. */
  output: z.string(),
  location: sourceLocationSchema.nullable(),
});

const runFailureSchema = z.object({ message: z.string(), canRetryWithOneJob: z.boolean() });

/** A run's output is a sequence of these. Its log stores them, one JSON object a line. */
export const outputEventSchema = z.discriminatedUnion('type', [
  /** `isStatus` marks one whole line of cargo's progress, such as "Compiling hello". */
  z.object({ type: z.literal('text'), text: z.string(), isStatus: z.boolean().optional() }),
  /** The build has ended, and the text that follows is the program's. */
  z.object({ type: z.literal('start') }),
  /** Removes the unfinished line, and `lineCount` lines before it. */
  z.object({ type: z.literal('erase'), lineCount: z.int().min(0) }),
  z.object({ type: z.literal('message'), message: compilerMessageSchema }),
  z.object({ type: z.literal('test'), result: testResultSchema }),
  z.object({ type: z.literal('failure'), failure: runFailureSchema }),
]);

export type SourceLocation = z.infer<typeof sourceLocationSchema>;
export type CompilerMessage = z.infer<typeof compilerMessageSchema>;
export type TestResult = z.infer<typeof testResultSchema>;
export type RunFailure = z.infer<typeof runFailureSchema>;
export type OutputEvent = z.infer<typeof outputEventSchema>;

export function createStatusEvent(line: string): OutputEvent {
  return { type: 'text', text: line, isStatus: true };
}

export function createFailureEvent(message: string): OutputEvent {
  return { type: 'failure', failure: { message, canRetryWithOneJob: false } };
}
