import { z } from 'zod';

export const MAX_PROJECT_NAME_LENGTH = 64;

/** Surrounding whitespace is dropped, because keyboards add a space after a suggested word. */
export function createProjectNameSchema(existingNames: readonly string[]): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_PROJECT_NAME_LENGTH, `Use at most ${MAX_PROJECT_NAME_LENGTH} characters.`)
    .regex(/^[a-z]/, 'Start with a lowercase letter.')
    .regex(/^[a-z0-9_-]*$/, 'Use only lowercase letters, digits, - and _.')
    .refine((name) => !existingNames.includes(name), 'A project with this name already exists.');
}
