import { difference } from 'es-toolkit';

import type { SymbolKind } from '../language/symbolKind';
import type { TomlCursorContext } from '../toml/cursorContext';
import { COMMON_CRATES } from './commonCrates';
import {
  DEPENDENCY_KEYS,
  DEPENDENCY_TABLES,
  KEYS_BY_TABLE,
  STRINGS_BY_KEY,
  SUBTABLES_BY_TABLE,
} from './manifestKeys';
import type { CrateDetails } from './registryOutput';

interface ManifestSuggestion {
  label: string;
  kind: SymbolKind;
  /** The snippet that follows `label`. */
  suffix?: string;
  description?: string;
}

type CrateLookup = (name: string, versionRequirement?: string) => Promise<CrateDetails>;

function findByPath<Value>(entries: [RegExp, Value][], path: readonly string[]): Value | undefined {
  return entries.find(([pattern]) => pattern.test(path.join('.')))?.[1];
}

function suggestKeys(keys: Record<string, string> = {}): ManifestSuggestion[] {
  return Object.entries(keys).map(([label, suffix]) => ({ label, suffix, kind: 'field' }));
}

function suggestLabels(kind: SymbolKind, labels: readonly string[] = []): ManifestSuggestion[] {
  return labels.map((label) => ({ label, kind }));
}

/** `entryPath` ends with the dependency's key. */
async function suggestDependencyValues(
  { path, strings }: TomlCursorContext,
  entryPath: readonly string[],
  readCrate: CrateLookup,
): Promise<string[]> {
  const getStrings = (key: string): string[] => strings.get([...entryPath, key].join('.')) ?? [];
  const [name = entryPath.at(-1) ?? ''] = getStrings('package');
  // A registry crate of the same name would be a different crate.
  if (getStrings('path').length > 0 || getStrings('registry').length > 0) return [];

  const key = path[entryPath.length] ?? 'version';
  if (key === 'version') return [(await readCrate(name)).version];
  if (key !== 'features') return [];
  const { features } = await readCrate(name, getStrings('version')[0]);
  return difference(
    features.map((feature) => feature.name),
    getStrings('features'),
  );
}

/** Lists what can be written at the cursor of a Cargo.toml. Rejects when `readCrate` does. */
export async function listManifestSuggestions(
  context: TomlCursorContext,
  readCrate: CrateLookup,
): Promise<ManifestSuggestion[]> {
  const { kind, path } = context;
  if (kind === 'header') return suggestLabels('module', findByPath(SUBTABLES_BY_TABLE, path));

  const tableIndex = path.findIndex((key) => DEPENDENCY_TABLES.includes(key));
  if (tableIndex === -1) {
    return kind === 'key'
      ? suggestKeys(findByPath(KEYS_BY_TABLE, path))
      : suggestLabels('constant', findByPath(STRINGS_BY_KEY, path));
  }

  const entryPath = path.slice(0, tableIndex + 2);
  if (kind === 'string') {
    return suggestLabels('constant', await suggestDependencyValues(context, entryPath, readCrate));
  }
  if (path.length > tableIndex + 1) return suggestKeys(DEPENDENCY_KEYS);
  return COMMON_CRATES.map(({ name, description }) => ({
    label: name,
    kind: 'module',
    description,
  }));
}
