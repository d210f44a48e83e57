import { sortBy, uniqBy } from 'es-toolkit';

import { getTargetKind } from '@/lib/cargo/workspace';
import { getParentDirectory } from '@/lib/paths';

/** The order in which crates of the same name take precedence. */
const CRATE_ROLES = ['member', 'direct', 'indirect'] as const;

export type CrateRole = (typeof CRATE_ROLES)[number];

/** The part of `cargo metadata` that is read here. It is too large to check with zod. */
interface CrateMetadata {
  workspace_members: string[];
  packages: {
    id: string;
    name: string;
    version: string;
    description: string | null;
    manifest_path: string;
    targets: { name: string; kind: string[]; src_path: string }[];
  }[];
  resolve: {
    nodes: { id: string; deps: { pkg: string; dep_kinds: { kind: string | null }[] }[] }[];
  };
}

/** A library or binary that rustdoc can document. */
export interface ProjectCrate {
  /** The crate name as written in code, with underscores. */
  name: string;
  role: CrateRole;
  packageId: string;
  packageName: string;
  packageDirectory: string;
  version: string;
  description: string;
  /** Null for a library. */
  binaryName: string | null;
  rootFilePath: string;
  /** True when only tests, examples and benchmarks use it. */
  isDevOnly: boolean;
}

/** Parses the output of `cargo metadata`. Dependencies of build scripts are left out. */
export function parseProjectCrates(json: string): ProjectCrate[] {
  const { workspace_members: memberIds, packages, resolve } = JSON.parse(json) as CrateMetadata;
  const edgesById = new Map(resolve.nodes.map(({ id, deps }) => [id, deps]));

  /** Cargo gives a normal dependency the kind null. */
  function listDependencyIds(packageId: string, kinds: (string | null)[]): string[] {
    return (edgesById.get(packageId) ?? [])
      .filter((edge) => edge.dep_kinds.some(({ kind }) => kinds.includes(kind)))
      .map(({ pkg }) => pkg);
  }

  function findReachableIds(rootIds: readonly string[]): Set<string> {
    const ids = new Set(rootIds);
    for (const id of ids) listDependencyIds(id, [null]).forEach((nextId) => ids.add(nextId));
    return ids;
  }

  const directIds = memberIds.flatMap((id) => listDependencyIds(id, [null, 'dev']));
  const usedIds = findReachableIds([...memberIds, ...directIds]);
  const normalIds = findReachableIds(memberIds);

  function getRole(id: string): CrateRole {
    if (memberIds.includes(id)) return 'member';
    return directIds.includes(id) ? 'direct' : 'indirect';
  }

  const crates = packages
    .filter(({ id }) => usedIds.has(id))
    .flatMap(({ id, name, version, description, manifest_path, targets }) =>
      targets.flatMap((target): ProjectCrate | [] => {
        const kind = getTargetKind(target.kind);
        const role = getRole(id);
        if (kind !== 'lib' && !(kind === 'bin' && role === 'member')) return [];
        return {
          name: target.name.replaceAll('-', '_'),
          role,
          packageId: id,
          packageName: name,
          packageDirectory: getParentDirectory(manifest_path),
          version,
          description: description?.trim().replace(/\s+/g, ' ') ?? '',
          binaryName: kind === 'bin' ? target.name : null,
          rootFilePath: target.src_path,
          isDevOnly: !normalIds.has(id),
        };
      }),
    );
  const sortedCrates = sortBy(crates, [
    ({ role }) => CRATE_ROLES.indexOf(role),
    'name',
    ({ binaryName }) => binaryName !== null,
  ]);
  // rustdoc has one directory for each name.
  return uniqBy(sortedCrates, ({ name }) => name);
}
