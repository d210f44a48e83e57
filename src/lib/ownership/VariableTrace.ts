import { once, sortBy, union } from 'es-toolkit';

import { type FlowGraph, type FlowNode, listLocalNodes, type Variable } from './FlowGraph';
import { type Access, doPlacesOverlap, isWithinPlace } from './mir';

export interface VariableAccess extends Access {
  node: FlowNode;
}

/** The dataflow facts that hold on at least one path to a statement. */
export interface Facts {
  mayHaveValue: boolean;
  mayBeUninitialized: boolean;
  /** The moves out of the variable or its fields that no later assignment has reinitialized. */
  moves: VariableAccess[];
  /** The borrows of the variable or its fields that are still live. */
  borrows: VariableAccess[];
}

export type ValueState =
  'uninitialized' | 'maybeUninitialized' | 'moved' | 'maybeMoved' | 'partlyMoved' | 'live';

export interface VariableTrace {
  graph: FlowGraph;
  variable: Variable;
  /** True for a parameter, and for what a closure has captured. */
  hasValueOnEntry: boolean;
  accesses: VariableAccess[];
  /** Returns the facts before `node` runs. */
  getFacts: (node: FlowNode) => Facts;
  /** Returns the nodes before which `borrow` is live, in the order of the dump. */
  listLiveNodes: (borrow: VariableAccess) => FlowNode[];
}

const OUT_OF_SCOPE: Facts = {
  mayHaveValue: false,
  mayBeUninitialized: false,
  moves: [],
  borrows: [],
};

const NO_ACCESSES: readonly VariableAccess[] = [];

export function mergeFacts(factsList: readonly Facts[]): Facts {
  return factsList.reduce(
    (merged, facts) => ({
      mayHaveValue: merged.mayHaveValue || facts.mayHaveValue,
      mayBeUninitialized: merged.mayBeUninitialized || facts.mayBeUninitialized,
      moves: union(merged.moves, facts.moves),
      borrows: union(merged.borrows, facts.borrows),
    }),
    OUT_OF_SCOPE,
  );
}

function countFacts({ mayHaveValue, mayBeUninitialized, moves, borrows }: Facts): number {
  return Number(mayHaveValue) + Number(mayBeUninitialized) + moves.length + borrows.length;
}

/** False for an access to a field, an element, or what the variable points to. */
export function isWholeAccess({ mirPlace }: Access, variable: Variable): boolean {
  return isWithinPlace(variable.mirPlace, mirPlace);
}

function applyAccess(facts: Facts, access: VariableAccess, variable: Variable): Facts {
  const isWhole = isWholeAccess(access, variable);
  // Reborrows through a reference are dropped when the variable no longer holds that reference. Any
  // other borrow that is live here is an error, and is kept so that the overlap can be shown.
  const remainingBorrows = facts.borrows.filter(
    ({ mirPlace }) =>
      !mirPlace.isIndirect ||
      !isWithinPlace(mirPlace, access.mirPlace) ||
      !mirPlace.projections.includes('*', access.mirPlace.projections.length),
  );
  switch (access.kind) {
    case 'storageLive':
      return { ...OUT_OF_SCOPE, mayBeUninitialized: true };
    case 'storageDead':
      return { ...OUT_OF_SCOPE, borrows: remainingBorrows };
    case 'assign':
      return {
        mayHaveValue: facts.mayHaveValue || isWhole,
        mayBeUninitialized: facts.mayBeUninitialized && !isWhole,
        moves: facts.moves.filter(({ mirPlace }) => !isWithinPlace(mirPlace, access.mirPlace)),
        borrows: remainingBorrows,
      };
    case 'move':
      // rustc rejects a move out of a reference or an index, and continues as if it had not
      // happened.
      if (access.mirPlace.isIndirect || access.mirPlace.projections.includes('[]')) return facts;
      return {
        ...facts,
        mayHaveValue: facts.mayHaveValue && !isWhole,
        moves: union(facts.moves, [access]),
      };
    case 'borrow':
    case 'mutableBorrow':
      return { ...facts, borrows: union(facts.borrows, [access]) };
    default:
      return facts;
  }
}

function isBorrowLive({ body }: FlowGraph, borrow: VariableAccess, { index }: FlowNode): boolean {
  const liveRanges = body.loansByStatementIndex.get(borrow.node.index)?.liveRanges ?? [];
  return liveRanges.some(([firstIndex, lastIndex]) => firstIndex <= index && index <= lastIndex);
}

function removeEndedBorrows(graph: FlowGraph, facts: Facts, node: FlowNode): Facts {
  if (facts.borrows.length === 0) return facts;
  return { ...facts, borrows: facts.borrows.filter((borrow) => isBorrowLive(graph, borrow, node)) };
}

function groupNodesByBorrow(factsByNode: Map<FlowNode, Facts>): Map<VariableAccess, FlowNode[]> {
  const nodesByBorrow = new Map<VariableAccess, FlowNode[]>();
  factsByNode.forEach(({ borrows }, node) => {
    for (const borrow of borrows) {
      const nodes = nodesByBorrow.get(borrow) ?? [];
      nodes.push(node);
      nodesByBorrow.set(borrow, nodes);
    }
  });
  return nodesByBorrow;
}

/** Repeats the borrow checker's forward dataflow for one variable, over the regions it inferred. */
export function traceVariable(graph: FlowGraph, variable: Variable): VariableTrace {
  const accessesByNode = new Map(
    listLocalNodes(graph, variable.mirPlace).map((node) => [
      node,
      node.accesses
        .filter(({ mirPlace }) => doPlacesOverlap(mirPlace, variable.mirPlace))
        .map((access) => ({ ...access, node })),
    ]),
  );
  const hasValueOnEntry = variable.mirPlace.localIndex <= graph.body.parameterCount;
  const entryFacts = { ...OUT_OF_SCOPE, mayHaveValue: hasValueOnEntry };
  const factsByNode = new Map(graph.nodes.slice(0, 1).map((node) => [node, entryFacts]));
  const getFacts = (node: FlowNode): Facts => factsByNode.get(node) ?? OUT_OF_SCOPE;

  function propagateFacts(startNode: FlowNode): void {
    const worklist = new Set([startNode]);
    for (const node of worklist) {
      worklist.delete(node);
      let exitFacts = getFacts(node);
      for (const access of accessesByNode.get(node) ?? NO_ACCESSES) {
        exitFacts = applyAccess(exitFacts, access, variable);
      }
      for (const successor of node.successors) {
        const facts = removeEndedBorrows(graph, exitFacts, successor);
        const oldFacts = getFacts(successor);
        const newFacts = oldFacts === OUT_OF_SCOPE ? facts : mergeFacts([oldFacts, facts]);
        if (countFacts(newFacts) === countFacts(oldFacts)) continue;
        factsByNode.set(successor, newFacts);
        worklist.add(successor);
      }
    }
  }

  // Facts start only at these nodes, so those outside the variable's scope are never visited.
  sortBy([...factsByNode.keys(), ...accessesByNode.keys()], ['depth']).forEach(propagateFacts);

  const getNodesByBorrow = once(() => groupNodesByBorrow(factsByNode));
  return {
    graph,
    variable,
    hasValueOnEntry,
    accesses: [...accessesByNode.values()].flat(),
    getFacts,
    listLiveNodes: (borrow) => sortBy(getNodesByBorrow().get(borrow) ?? [], ['index']),
  };
}

/** Returns null where the variable is not in scope. */
export function getValueState(facts: Facts, variable: Variable): ValueState | null {
  const { mayHaveValue, mayBeUninitialized, moves } = facts;
  if (moves.some((move) => isWholeAccess(move, variable))) {
    return mayHaveValue ? 'maybeMoved' : 'moved';
  }
  if (mayBeUninitialized) return mayHaveValue ? 'maybeUninitialized' : 'uninitialized';
  if (moves.length > 0) return 'partlyMoved';
  return mayHaveValue ? 'live' : null;
}
