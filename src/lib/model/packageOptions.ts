import { z } from 'zod';

import { UserError } from '../errors';
import { ORIENTATIONS } from '../gui/orientation';

const PACKAGE_ID_PATTERN = /^[a-z][a-z0-9_]*(\.[a-z][a-z0-9_]*)+$/;
const VERSION_PATTERN = /^\d+\.\d+\.\d+$/;
const PEACRAB_PACKAGE_ID = 'dev.peacrab.ide';

/** Far above the length that a launcher shows. */
const MAX_LABEL_LENGTH = 100;

/** Android names a directory after the package id, and refuses to install a longer one. */
const MAX_PACKAGE_ID_LENGTH = 223;

/** Three parts in this base give a version code that fits Android's signed 32 bits. */
const VERSION_PART_BASE = 1000;

function parseVersionParts(version: string): number[] {
  return version.split('.').map(Number);
}

/**
 * Android requires a positive code, and installs an update only when the code has not decreased.
 */
export function getVersionCode(version: string): number {
  return parseVersionParts(version).reduce((code, part) => code * VERSION_PART_BASE + part) + 1;
}

export const packageOptionsSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, 'Enter the name to show under the icon.')
    .max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`),
  packageId: z
    .string()
    .trim()
    .regex(
      PACKAGE_ID_PATTERN,
      'Use two or more lowercase words joined by dots, like com.example.demo.',
    )
    .max(MAX_PACKAGE_ID_LENGTH, `Use at most ${MAX_PACKAGE_ID_LENGTH} characters.`)
    .refine((packageId) => packageId !== PEACRAB_PACKAGE_ID, 'That id belongs to Peacrab itself.'),
  version: z
    .string()
    .trim()
    .regex(VERSION_PATTERN, 'Use three numbers joined by dots, like 1.0.0.')
    .refine(
      (version) => parseVersionParts(version).every((part) => part < VERSION_PART_BASE),
      `Each number can be at most ${VERSION_PART_BASE - 1}.`,
    ),
  variant: z.enum(['debug', 'release']),
});

export type PackageOptions = z.infer<typeof packageOptionsSchema>;
export type PackageVariant = PackageOptions['variant'];

export const packageFormSchema = packageOptionsSchema.extend({
  orientation: z.enum(ORIENTATIONS),
  /** Full names, such as `android.permission.CAMERA`. */
  permissions: z.array(z.string()),
});

export type PackageFormValues = z.infer<typeof packageFormSchema>;
export type PackageFormField = keyof PackageFormValues;

/**
 * The fields that identify two packages as releases of one app. They are also the form's text
 * fields.
 */
export const IDENTITY_FIELDS = ['label', 'packageId', 'version'] as const;

/** Throws a `UserError` that gives the rule of the first invalid field. */
export function parsePackageValues(values: PackageFormValues): PackageFormValues {
  const { data, error } = packageFormSchema.safeParse(values);
  if (error) throw new UserError(`The package details are not valid. ${error.issues[0]?.message}`);
  return data;
}

/** Returns the parsed values of `fields`, with undefined for each invalid one. */
export function parseValidFields(
  values: PackageFormValues,
  fields: readonly PackageFormField[],
): Partial<PackageFormValues> {
  return Object.fromEntries(
    fields.map((field) => [field, packageFormSchema.shape[field].safeParse(values[field]).data]),
  );
}

/** The values that belong to the app, and so are stored in its Cargo.toml. */
export type PackageDetails = Omit<PackageFormValues, 'variant'>;

/** The preview has Peacrab's network access, and an app must behave the same once installed. */
export const DEFAULT_PERMISSIONS = ['android.permission.INTERNET'];

/** An imported project can have any directory name, so the id keeps only what its rule allows. */
export function getDefaultPackageDetails(projectName: string): PackageDetails {
  const idSegment = projectName
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^[^a-z]+/, '');
  return {
    label: projectName,
    packageId: `com.example.${idSegment || 'app'}`,
    version: '1.0.0',
    orientation: 'unspecified',
    permissions: DEFAULT_PERMISSIONS,
  };
}
