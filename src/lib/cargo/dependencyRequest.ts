import { z } from 'zod';

/** Books and READMEs give a dependency as its line in Cargo.toml: `rand = "0.8.5"`. */
const MANIFEST_LINE_PATTERN = /^([\w-]+)\s*=\s*"(.+)"$/;

export const dependencyRequestSchema = z.object({
  /** A crate name of at most 64 characters, as on crates.io, with an optional `@requirement`. */
  crate: z
    .string()
    .trim()
    .overwrite((text) => text.replace(MANIFEST_LINE_PATTERN, '$1@$2'))
    .regex(/^[A-Za-z][\w-]{0,63}(@[\w.*^~=<>, +-]{1,64})?$/, {
      error: 'Enter a crate name such as rand, or rand@0.8.5 for one version.',
    }),
  features: z
    .string()
    .trim()
    .regex(/^[\w.+, -]{0,500}$/, { error: 'Separate feature names with commas.' }),
  kind: z.enum(['normal', 'dev', 'build']),
});

export type DependencyRequest = z.infer<typeof dependencyRequestSchema>;
