import { compact } from 'es-toolkit';

import type { CargoDependency } from '../cargo/workspace';

/** At most 64 characters, as on crates.io. */
export const CRATE_NAME_PATTERN = /^[A-Za-z][\w-]{0,63}$/;

/** The keys of a manifest entry that `cargo add` takes as options of the same name. */
export const SOURCE_KEYS = ['git', 'branch', 'tag', 'rev', 'path', 'registry'] as const;

export interface FeatureSelection {
  features: readonly string[];
  hasDefaultFeatures: boolean;
}

/** One entry of a dependency table. */
export interface DependencyRequest extends FeatureSelection {
  name: string;
  kind: CargoDependency['kind'];
  /** Without it, cargo chooses the latest version. */
  versionRequirement?: string;
  /** The key in the manifest, where it differs from `name`. */
  alias?: string;
  isOptional?: boolean;
  /** A `cfg(...)` expression or a triple. */
  platform?: string;
  source?: Partial<Record<(typeof SOURCE_KEYS)[number], string>>;
}

export function createDependencyRequest(name: string): DependencyRequest {
  return { name, kind: 'normal', features: [], hasDefaultFeatures: true };
}

export function getCrateSpec({ name, versionRequirement }: DependencyRequest): string {
  return compact([name, versionRequirement]).join('@');
}

export function getKindArgs(kind: CargoDependency['kind']): string[] {
  return kind === 'normal' ? [] : [`--${kind}`];
}

/** The arguments of `cargo add`. Each value is joined to its option, so none can be an option. */
export function getAddArgs(request: DependencyRequest): string[] {
  const { features, alias, platform, source } = request;
  return compact([
    ...getKindArgs(request.kind),
    features.length > 0 && `--features=${features.join(',')}`,
    !request.hasDefaultFeatures && '--no-default-features',
    request.isOptional && '--optional',
    alias && `--rename=${alias}`,
    platform && `--target=${platform}`,
    ...SOURCE_KEYS.map((key) => source?.[key] && `--${key}=${source[key]}`),
    '--',
    getCrateSpec(request),
  ]);
}
