import { z } from 'zod';

/** What `git check-ref-format --branch` refuses, control characters aside. */
const INVALID_BRANCH_NAME_PATTERN =
  /[\s~^:?*[\\]|\.\.|@\{|\/\/|\/\.|\.lock(\/|$)|^[-./]|[./]$|^(HEAD|@)$/;

export const branchNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a branch name.')
  .refine(
    (name) => !INVALID_BRANCH_NAME_PATTERN.test(name),
    'Git does not allow this name. Try one like fix-parser or feature/login.',
  );

/** git strips every other character from the ends of a name, and refuses an empty result. */
const NAME_CHARACTER_PATTERN = /[^\0- .,:;<>"'\\]/;

export const identitySchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    .regex(NAME_CHARACTER_PATTERN, 'Git needs a name with more than punctuation.'),
  email: z
    .string()
    .trim()
    .regex(/^[^\s<>@]+@[^\s<>@]+$/, 'Enter an email address, such as you@example.com.'),
});

export type GitIdentity = z.infer<typeof identitySchema>;
