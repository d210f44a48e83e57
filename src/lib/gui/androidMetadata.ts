import { attempt, isEqual, isUndefined, omitBy, uniq } from 'es-toolkit';
import { parse as parseToml, TomlError } from 'smol-toml';
import { z } from 'zod';

import { UserError } from '../errors';
import type { PackageDetails } from '../model/packageOptions';
import { deleteTomlValue, setTomlValue, updateTomlArray } from '../toml/editToml';
import { ORIENTATIONS } from './orientation';

const TABLE_PATH = ['package', 'metadata', 'android'];
const PERMISSIONS_PATH = [...TABLE_PATH, 'uses_permission'];

/**
 * The keys are cargo-apk's, except `version`: cargo-apk has only the crate's version, which a
 * workspace can share, and whose change rebuilds the crate.
 */
const KEY_PATHS = {
  packageId: ['package'],
  version: ['version'],
  resourceDirectory: ['resources'],
  label: ['application', 'label'],
  iconResource: ['application', 'icon'],
  orientation: ['application', 'activity', 'orientation'],
};

type TextField = keyof typeof KEY_PATHS;

const activitySchema = z.object({ orientation: z.enum(ORIENTATIONS) }).partial();

const tableSchema = z
  .object({
    package: z.string(),
    version: z.string(),
    resources: z.string(),
    assets: z.string(),
    uses_permission: z.array(z.object({ name: z.string(), max_sdk_version: z.int32().optional() })),
    application: z
      .object({ label: z.string(), icon: z.string(), activity: activitySchema })
      .partial(),
  })
  .partial();

const manifestSchema = z.object({
  package: z.object({ metadata: z.object({ android: tableSchema.optional() }).optional() }),
});

/** The Android app settings in a Cargo.toml. A key that is missing there is absent here too. */
export interface AndroidMetadata {
  details: Partial<PackageDetails>;
  /** By permission, the highest API level at which the app requests it. */
  maxSdkVersions: Partial<Record<string, number>>;
  /** Such as `@mipmap/ic_launcher`, which names a file in `resourceDirectory`. */
  iconResource?: string;
  /** Both directories are relative to Cargo.toml. */
  resourceDirectory?: string;
  assetDirectory?: string;
}

/** Null deletes a key. */
export type MetadataChanges = Partial<
  Record<TextField, string | null> & Pick<PackageDetails, 'permissions'>
>;

function parseTable(manifestText: string): z.infer<typeof tableSchema> {
  const [syntaxError, manifest] = attempt(() => parseToml(manifestText));
  if (syntaxError instanceof TomlError) {
    throw new UserError(`Cargo.toml has a syntax error on line ${syntaxError.line}.`);
  }
  const { data, error } = manifestSchema.safeParse(manifest);
  if (error) {
    throw new UserError(`Cargo.toml has no valid value for ${error.issues[0]?.path.join('.')}.`);
  }
  return data.package.metadata?.android ?? {};
}

/** Throws a `UserError` that names the invalid line or key. */
export function parseAndroidMetadata(manifestText: string): AndroidMetadata {
  const table = parseTable(manifestText);
  const { application, uses_permission: permissions } = table;
  const details = {
    packageId: table.package,
    version: table.version,
    label: application?.label,
    orientation: application?.activity?.orientation,
    permissions: permissions && uniq(permissions.map(({ name }) => name)),
  };
  return {
    details: omitBy(details, isUndefined),
    maxSdkVersions: Object.fromEntries(
      (permissions ?? []).map(({ name, max_sdk_version }) => [name, max_sdk_version]),
    ),
    iconResource: application?.icon,
    resourceDirectory: table.resources,
    assetDirectory: table.assets,
  };
}

function setPermissions(manifestText: string, names: readonly string[]): string {
  const text = updateTomlArray(manifestText, PERMISSIONS_PATH, {
    currentKeys: parseTable(manifestText).uses_permission?.map(({ name }) => name) ?? [],
    keys: names,
    createElement: (name) => ({ name }),
  });
  // A missing key would mean the default permissions.
  return names.length === 0 ? setTomlValue(text, PERMISSIONS_PATH, []) : text;
}

/** Returns the manifest with `changes` applied, and all other text preserved. */
export function updateAndroidMetadata(manifestText: string, changes: MetadataChanges): string {
  let text = manifestText;
  let table = parseTable(text);

  /** Skips an edit that would change only the notation. Parsing also validates the edit. */
  function applyEdit(editedText: string): void {
    const editedTable = parseTable(editedText);
    if (isEqual(editedTable, table)) return;
    text = editedText;
    table = editedTable;
  }

  for (const field of Object.keys(KEY_PATHS) as TextField[]) {
    const value = changes[field];
    if (value === undefined) continue;
    const path = [...TABLE_PATH, ...KEY_PATHS[field]];
    applyEdit(value === null ? deleteTomlValue(text, path) : setTomlValue(text, path, value));
  }
  if (changes.permissions !== undefined) applyEdit(setPermissions(text, changes.permissions));
  return text;
}
