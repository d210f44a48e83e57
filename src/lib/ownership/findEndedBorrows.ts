import { type FlowGraph, type FlowNode, getDestination, listLocalNodes } from './FlowGraph';
import { type AccessKind, doPlacesOverlap, isWithinPlace, type MirPlace } from './mir';
import type { VariableTrace } from './VariableTrace';

const READING_KINDS: readonly AccessKind[] = ['borrow', 'copy', 'read', 'storageLive'];

/** Returns the statements whose results flow into `assignment`, and `assignment` itself. */
function findSourceNodes(graph: FlowGraph, assignment: FlowNode): FlowNode[] {
  const sourceNodes = new Set([assignment]);
  for (const { accesses } of sourceNodes) {
    for (const { mirPlace } of accesses.filter(({ kind }) => kind !== 'assign')) {
      for (const node of listLocalNodes(graph, mirPlace)) {
        if (getDestination(node)?.localIndex === mirPlace.localIndex) sourceNodes.add(node);
      }
    }
  }
  return [...sourceNodes];
}

/** Returns what the value of `assignment` borrows: the loans that flow into it and outlive it. */
function listBorrowedPlaces(graph: FlowGraph, assignment: FlowNode): MirPlace[] {
  return findSourceNodes(graph, assignment).flatMap((node) => {
    const liveRanges = graph.body.loansByStatementIndex.get(node.index)?.liveRanges ?? [];
    const isHeld =
      node === assignment ||
      assignment.successors.some(({ index }) =>
        liveRanges.some(([first, last]) => first <= index && index <= last),
      );
    const borrows = node.accesses.filter(
      ({ kind }) => kind === 'borrow' || kind === 'mutableBorrow',
    );
    return isHeld ? borrows.map(({ mirPlace }) => mirPlace) : [];
  });
}

function doesInvalidate({ accesses }: FlowNode, borrowedPlace: MirPlace): boolean {
  return accesses.some(({ kind, mirPlace }) => {
    // A reborrow through a reference outlives that reference.
    const isOuterReference =
      borrowedPlace.isIndirect && !mirPlace.isIndirect && isWithinPlace(borrowedPlace, mirPlace);
    return (
      !READING_KINDS.includes(kind) && !isOuterReference && doPlacesOverlap(mirPlace, borrowedPlace)
    );
  });
}

/**
 * Returns the statements before which the variable may point to freed memory. A reference stays in
 * scope after its last use, when its target is free to be moved, dropped or reallocated.
 */
export function findEndedBorrows({ graph, variable, accesses }: VariableTrace): Set<FlowNode> {
  const assignments = accesses
    .filter(({ kind, mirPlace }) => kind === 'assign' && isWithinPlace(variable.mirPlace, mirPlace))
    .map(({ node }) => node);

  function listNodesUntilAssignment(startNodes: readonly FlowNode[]): FlowNode[] {
    const reachedNodes = new Set(startNodes.flatMap(({ successors }) => successors));
    for (const node of reachedNodes) {
      if (assignments.includes(node)) continue;
      for (const successor of node.successors) reachedNodes.add(successor);
    }
    return [...reachedNodes];
  }

  return new Set(
    assignments.flatMap((assignment) => {
      const borrowedPlaces = listBorrowedPlaces(graph, assignment);
      if (borrowedPlaces.length === 0) return [];
      const invalidations = listNodesUntilAssignment([assignment]).filter(
        (node) =>
          !assignments.includes(node) &&
          borrowedPlaces.some((mirPlace) => doesInvalidate(node, mirPlace)),
      );
      return listNodesUntilAssignment(invalidations);
    }),
  );
}
