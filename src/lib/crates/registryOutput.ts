import { compact } from 'es-toolkit';

export interface CrateSummary {
  name: string;
  description: string;
}

export interface CrateDetails extends CrateSummary {
  version: string;
  license: string | undefined;
  features: { name: string; isDefault: boolean }[];
}

/** One line of `cargo update --dry-run --verbose`. */
export interface VersionChange {
  name: string;
  lockedVersion: string;
  /** The newest version that Cargo.toml allows, if that is newer. */
  compatibleVersion: string | undefined;
  /** A newer, semver-incompatible version, which needs a different requirement. */
  latestVersion: string | undefined;
}

/** Parses the stdout of `cargo search`. */
export function parseSearchOutput(stdout: string): CrateSummary[] {
  return Array.from(
    stdout.matchAll(/^([\w-]+) = "[^"]*"(?: +# (.*))?/gm),
    ([, name = '', description = '']) => ({ name, description: description.trim() }),
  );
}

function parseFeatures(text: string): CrateDetails['features'] {
  const activations = new Map<string, string[]>();
  for (const [, name = '', list = ''] of text.matchAll(/^ [ +](\S+) += \[(.*)\]/gm)) {
    activations.set(name, list.split(', '));
  }
  // A set's iterator also visits the elements that are added during iteration.
  const defaultNames = new Set(['default']);
  for (const name of defaultNames) {
    for (const activatedName of activations.get(name) ?? []) defaultNames.add(activatedName);
  }
  // By convention, a leading underscore marks a feature for the crate's own use.
  const names = [...activations.keys()].filter((name) => !/^(_|default$)/.test(name));
  return names.map((name) => ({ name, isDefault: defaultNames.has(name) }));
}

/** Parses the stdout of `cargo info --verbose`. */
export function parseInfoOutput(stdout: string): CrateDetails {
  const [, name, description = '', version, fields = ''] =
    /^([\w-]+).*\n([^]*)^version: (\S+)([^]*)/m.exec(stdout) ?? [];
  if (name === undefined || version === undefined) {
    throw new Error(`cargo info printed no version: stdout=${JSON.stringify(stdout)}`);
  }
  return {
    name,
    version,
    description: description.replace(/\s+/g, ' ').trim(),
    license: /^license: (?!unknown$)(.+)$/m.exec(fields)?.[1],
    features: parseFeatures(fields),
  };
}

/** Parses the stderr of `cargo update`. A version that needs a newer Rust is left out. */
export function parseUpdateOutput(stderr: string): VersionChange[] {
  const pattern =
    /^ *(?:Updating|Unchanged) (\S+) v(\S+)(?: -> v(\S+))?(?: \(available: v(\S+)\))?/gm;
  const changes = Array.from(
    stderr.matchAll(pattern),
    ([, name = '', lockedVersion = '', compatibleVersion, latestVersion]) =>
      (compatibleVersion ?? latestVersion) !== undefined && {
        name,
        lockedVersion,
        compatibleVersion,
        latestVersion,
      },
  );
  return compact(changes);
}

/**
 * Returns the prefix that all compatible releases share: `1` for `^1.2.3`, and `0.8` for `0.8.5`.
 */
export function getReleaseSeries(versionOrRequirement: string): string | undefined {
  return /(?:0\.){0,2}\d+/.exec(versionOrRequirement)?.[0];
}
