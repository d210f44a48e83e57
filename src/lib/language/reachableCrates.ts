import { groupBy, union } from 'es-toolkit';

import { type DependencyEdge, getCrateId } from '@/lib/cargo/dependencyTree';

import { listPrivateDependencies } from './privateDependencies';

/**
 * A procedural macro uses these only while it runs. Another dependency can declare the macro, as
 * synstructure does, so the server keeps the others.
 */
const PARSER_CRATE_NAMES = ['proc-macro2', 'quote', 'syn', 'unicode-ident'];

const WORKSPACE_ID = 'workspace';

function isPrivateEdge({ dependent, dependency }: DependencyEdge): boolean {
  if (!dependent?.isFromCratesIo || !dependency.isFromCratesIo) return false;
  return listPrivateDependencies(dependent).includes(dependency.name);
}

function isMacroEdge({ dependent }: DependencyEdge): boolean {
  return dependent !== null && dependent.isFromCratesIo && dependent.isProcMacro;
}

function isParserEdge({ dependency }: DependencyEdge): boolean {
  return PARSER_CRATE_NAMES.includes(dependency.name);
}

function traverseEdges(edges: readonly DependencyEdge[]): string[] {
  const edgesByDependent: Partial<Record<string, DependencyEdge[]>> = groupBy(
    edges,
    ({ dependent }) => (dependent === null ? WORKSPACE_ID : getCrateId(dependent)),
  );
  const visitedIds = new Set([WORKSPACE_ID]);
  // The iterator of a set also yields the elements that are added during the loop.
  for (const id of visitedIds) {
    for (const { dependency } of edgesByDependent[id] ?? []) visitedIds.add(getCrateId(dependency));
  }
  visitedIds.delete(WORKSPACE_ID);
  return [...visitedIds];
}

/** Returns the ids of the crates whose items the workspace's code can name or receive. */
export function findReachableCrates(edges: readonly DependencyEdge[]): string[] {
  const publicEdges = edges.filter((edge) => !isPrivateEdge(edge));
  return union(
    traverseEdges(publicEdges.filter((edge) => !isMacroEdge(edge))),
    traverseEdges(publicEdges.filter((edge) => !isParserEdge(edge))),
  );
}
