import { z } from 'zod';

/** The backup file can be brute-forced offline, so it needs a long password. */
export const MIN_BACKUP_PASSWORD_LENGTH = 10;

export const backupPasswordSchema = z
  .object({
    password: z
      .string()
      .min(MIN_BACKUP_PASSWORD_LENGTH, `Use at least ${MIN_BACKUP_PASSWORD_LENGTH} characters.`)
      // Java's tools on a computer refuse any other PKCS #12 password.
      .regex(/^[ -~]*$/, 'Use only the letters A to Z, digits, spaces and punctuation.'),
    repeatedPassword: z.string(),
  })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    error: 'The two passwords differ.',
  });
