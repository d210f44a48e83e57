import { getTargetKind } from './workspace';

const CRATES_IO_SOURCE = 'registry+https://github.com/rust-lang/crates.io-index';

interface MetadataPackage {
  id: string;
  name: string;
  version: string;
  source: string | null;
  manifest_path: string;
  targets: { name: string; kind: string[]; src_path: string }[];
  features: Record<string, string[]>;
  dependencies: { name: string; rename: string | null; kind: string | null; optional: boolean }[];
}

/**
 * Cargo keeps this format stable. The output can be megabytes long, too slow to validate with zod.
 */
interface Metadata {
  packages: MetadataPackage[];
  resolve: { nodes: { id: string; dependencies: string[]; features: string[] }[] };
}

export interface ResolvedPackage {
  id: string;
  name: string;
  version: string;
  /** False for a package on a local path, in a Git repository or in another registry. */
  isFromCratesIo: boolean;
  isProceduralMacro: boolean;
  manifestPath: string;
  libraryPath: string | undefined;
  /** The crate name as written in code, such as `serde_json`. */
  libraryName: string | undefined;
  enabledFeatures: string[];
  dependencyIds: string[];
  /** The package names of the dependencies that the library's code can import. */
  importableNames: string[];
}

/** Cargo also resolves an optional dependency that is off, when a `name?/feature` mentions it. */
function listImportableNames(
  { dependencies, features }: MetadataPackage,
  enabledFeatures: readonly string[],
): string[] {
  const enabledValues = enabledFeatures.flatMap((feature) => features[feature] ?? []);
  const isEnabled = (key: string): boolean =>
    enabledValues.some((value) => value === `dep:${key}` || value.startsWith(`${key}/`));
  return dependencies
    .filter(({ kind }) => kind === null)
    .filter(({ name, rename, optional }) => !optional || isEnabled(rename ?? name))
    .map(({ name }) => name);
}

/** Parses the output of `cargo metadata --format-version=1`. */
export function parseDependencyGraph(json: string): ResolvedPackage[] {
  const { packages, resolve } = JSON.parse(json) as Metadata;
  const nodesById = new Map(resolve.nodes.map((node) => [node.id, node]));
  return packages.map((metadataPackage) => {
    const { id, name, version, source, manifest_path, targets } = metadataPackage;
    const node = nodesById.get(id);
    const library = targets.find(({ kind }) => getTargetKind(kind) === 'lib');
    const enabledFeatures = node?.features ?? [];
    return {
      id,
      name,
      version,
      isFromCratesIo: source === CRATES_IO_SOURCE,
      isProceduralMacro: library?.kind.includes('proc-macro') ?? false,
      manifestPath: manifest_path,
      libraryPath: library?.src_path,
      libraryName: library?.name,
      enabledFeatures,
      dependencyIds: node?.dependencies ?? [],
      importableNames: listImportableNames(metadataPackage, enabledFeatures),
    };
  });
}
