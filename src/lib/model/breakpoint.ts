import { z } from 'zod';

import { hasAssignment } from '../debugger/hasAssignment';

export const breakpointSchema = z.object({
  id: z.string(),
  /** Relative to the project's directory. */
  path: z.string(),
  /** 1-based. */
  line: z.int().positive(),
  /** A Rust expression that must be true for a stop. */
  condition: z.string().optional(),
  /** The number of the first hit that stops the program. */
  hitCount: z.int().positive().optional(),
  /** Printed in place of a stop. */
  logMessage: z.string().optional(),
});

export type Breakpoint = z.infer<typeof breakpointSchema>;

export type BreakpointOptions = Pick<Breakpoint, 'condition' | 'hitCount' | 'logMessage'>;

const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? undefined : text));

/** Converts the fields of the form to `BreakpointOptions`. gdb counts hits in 32 bits. */
export const breakpointFormSchema = z.object({
  condition: optionalTextSchema.refine((text = '') => !hasAssignment(text), 'Use == to compare.'),
  hitCount: z
    .string()
    .trim()
    .regex(/^([1-9]\d{0,8})?$/, 'Enter a whole number from 1 to 999999999.')
    .transform((text) => (text === '' ? undefined : Number(text))),
  logMessage: optionalTextSchema.refine(
    (text = '') => !text.match(/\{[^{}]+\}/g)?.some(hasAssignment),
    "A message can't change a value.",
  ),
});
