import { attempt, omit, pick, pickBy } from 'es-toolkit';
import { split } from 'shlex';
import { z } from 'zod';

import { UserError } from '@/lib/errors';

/** Keeps the record small, and far below the kernel's limit on one argument. */
const MAX_TEXT_LENGTH = 4_000;

const VARIABLE_PATTERN = /^([A-Za-z_]\w*)=(.*)$/s;

/** With other values for these, cargo would not find the compiler, the linker or its own files. */
const PROGRAM_ONLY_VARIABLES = ['CARGO_HOME', 'HOME', 'LD_PRELOAD', 'PATH', 'TMPDIR'];

type Variables = Record<string, string>;

/** `hint` is shown beside the field. The message, which a run shows, also names the field. */
class FieldError extends UserError {
  readonly hint: string;

  constructor(fieldLabel: string, hint: string) {
    super(`Check ${fieldLabel} under Run target. ${hint}`);
    this.hint = hint;
  }
}

/** Splits at spaces outside quotes, as a shell does. Nothing is expanded or redirected. */
function splitWords(text: string, fieldLabel: string): string[] {
  try {
    return split(text);
  } catch {
    throw new FieldError(fieldLabel, 'Close the quote, or put a backslash before it.');
  }
}

export function parseArguments(text: string): string[] {
  return splitWords(text, 'Arguments');
}

/** Parses `NAME=value` pairs, separated and quoted like arguments. */
export function parseEnvironment(text: string): Variables {
  const fieldLabel = 'Environment variables';
  const entries = splitWords(text, fieldLabel).map((assignment): [string, string] => {
    const [, name, value = ''] = VARIABLE_PATTERN.exec(assignment) ?? [];
    if (name === undefined) {
      throw new FieldError(
        fieldLabel,
        `Write “${assignment}” as NAME=value, and quote a value with spaces.`,
      );
    }
    return [name, value];
  });
  return Object.fromEntries(entries);
}

/** The program inherits `buildEnv` from cargo, and gets `programEnv` as well. */
export function splitEnvironment(env: Variables): { buildEnv: Variables; programEnv: Variables } {
  return {
    buildEnv: omit(env, PROGRAM_ONLY_VARIABLES),
    programEnv: pick(env, PROGRAM_ONLY_VARIABLES),
  };
}

/** The variables for cargo and the compiler. Text that does not parse gives none: Run reports it. */
export function getBuildEnvironment({ environmentText }: RunConfiguration): Variables {
  const [, env] = attempt(() => parseEnvironment(environmentText));
  return splitEnvironment(env ?? {}).buildEnv;
}

const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, { error: `Use at most ${MAX_TEXT_LENGTH} characters.`, abort: true });

function createParsedTextSchema(parseText: (text: string) => unknown): z.ZodString {
  return textSchema.superRefine((text, context) => {
    try {
      parseText(text);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      context.addIssue(error.hint);
    }
  });
}

/** Stores the texts as typed, so that Run never uses a valid prefix of an invalid one. */
export const runConfigurationSchema = z.object({
  /** Null, or a name that the workspace no longer has, selects the default. So does `target`. */
  packageName: z.string().nullable(),
  target: z.object({ kind: z.enum(['bin', 'example']), name: z.string() }).nullable(),
  argumentsText: textSchema,
  environmentText: textSchema,
  features: z.array(z.string()),
  usesDefaultFeatures: z.boolean(),
  profile: z.enum(['debug', 'release']),
});

/** A configuration whose texts all parse. */
export const validRunConfigurationSchema = runConfigurationSchema.extend({
  argumentsText: createParsedTextSchema(parseArguments),
  environmentText: createParsedTextSchema(parseEnvironment),
});

export type RunConfiguration = z.infer<typeof runConfigurationSchema>;

export const DEFAULT_RUN_CONFIGURATION: RunConfiguration = {
  packageName: null,
  target: null,
  argumentsText: '',
  environmentText: '',
  features: [],
  usesDefaultFeatures: true,
  profile: 'debug',
};

export function pickStorableFields(configuration: RunConfiguration): Partial<RunConfiguration> {
  const { shape } = runConfigurationSchema;
  return pickBy(configuration, (value, fieldName) => shape[fieldName].safeParse(value).success);
}
