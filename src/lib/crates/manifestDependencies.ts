import { isPlainObject, pick } from 'es-toolkit';
import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import { deleteTomlValue, setTomlValue, updateTomlArray } from '../toml/editToml';
import { type DependencyRequest, type FeatureSelection, SOURCE_KEYS } from './DependencyRequest';

const KINDS_BY_TABLE = {
  dependencies: 'normal',
  'dev-dependencies': 'dev',
  'build-dependencies': 'build',
  // Editions before 2024 accept these spellings, and `default_features`.
  dev_dependencies: 'dev',
  build_dependencies: 'build',
} as const;

const entrySchema = z
  .object({
    version: z.string(),
    package: z.string(),
    features: z.array(z.string()),
    'default-features': z.boolean(),
    default_features: z.boolean(),
    optional: z.boolean(),
    workspace: z.boolean(),
    git: z.string(),
    branch: z.string(),
    tag: z.string(),
    rev: z.string(),
    path: z.string(),
    registry: z.string(),
  })
  .partial();

export interface ManifestDependency {
  request: DependencyRequest;
  /** The entry's path in the manifest. */
  path: string[];
  /** True for `name = "1.0"`, a form that cannot list features. */
  isVersionOnly: boolean;
  /** True when the workspace's manifest has its version. */
  isInherited: boolean;
}

function listEntries(table: unknown): [string, unknown][] {
  return isPlainObject(table) ? Object.entries(table) : [];
}

function getChild(table: unknown, key: string): unknown {
  return isPlainObject(table) ? table[key] : undefined;
}

function listPlatformDependencies(parentTable: unknown, platform?: string): ManifestDependency[] {
  const parentPath = platform === undefined ? [] : ['target', platform];
  return Object.entries(KINDS_BY_TABLE).flatMap(([tableName, kind]) =>
    listEntries(getChild(parentTable, tableName)).map(([key, value]) => {
      const isVersionOnly = typeof value === 'string';
      const entry = entrySchema.parse(isVersionOnly ? { version: value } : value);
      const request = {
        kind,
        platform,
        name: entry.package ?? key,
        alias: entry.package && key,
        versionRequirement: entry.version,
        features: entry.features ?? [],
        hasDefaultFeatures: entry['default-features'] ?? entry.default_features ?? true,
        isOptional: entry.optional,
        source: pick(entry, SOURCE_KEYS),
      };
      const path = [...parentPath, tableName, key];
      return { request, path, isVersionOnly, isInherited: entry.workspace === true };
    }),
  );
}

/** Throws for invalid TOML, and for an entry whose values have the wrong types. */
export function listManifestDependencies(manifestText: string): ManifestDependency[] {
  const manifest = parseToml(manifestText);
  return [
    ...listPlatformDependencies(manifest),
    ...listEntries(getChild(manifest, 'target')).flatMap(([platform, table]) =>
      listPlatformDependencies(table, platform),
    ),
  ];
}

/** `cargo add` can only add features, so this edits the manifest itself. */
export function setDependencyFeatures(
  manifestText: string,
  { path, request, isVersionOnly }: ManifestDependency,
  { features, hasDefaultFeatures }: FeatureSelection,
): string {
  let text = manifestText;
  if (isVersionOnly) {
    if (features.length === 0 && hasDefaultFeatures) return text;
    text = setTomlValue(text, path, { version: request.versionRequirement ?? '*' });
  }
  if (hasDefaultFeatures !== request.hasDefaultFeatures) {
    text = deleteTomlValue(text, [...path, 'default_features']);
    text = deleteTomlValue(text, [...path, 'default-features']);
    if (!hasDefaultFeatures) text = setTomlValue(text, [...path, 'default-features'], false);
  }
  if (features.length === 0) return deleteTomlValue(text, [...path, 'features']);
  return updateTomlArray(text, [...path, 'features'], {
    currentKeys: request.features,
    keys: features,
    createElement: (name) => name,
  });
}
