import { uniqBy } from 'es-toolkit';

import { findEndedBorrows } from './findEndedBorrows';
import { findNodesAtOffset } from './findNodesAtOffset';
import { type FlowGraph, type FlowNode, isLoopEntry, type Variable } from './FlowGraph';
import { getLineNumber } from './SourceCode';
import {
  getValueState,
  mergeFacts,
  traceVariable,
  type ValueState,
  type VariableTrace,
} from './VariableTrace';

export interface AnalyzedVariable {
  name: string;
  /** Distinguishes a variable from the one that it shadows. */
  declarationLineNumber: number;
  /** As the dump writes it. */
  type: string;
  state: ValueState | 'borrowEnded';
}

interface Dataflow extends VariableTrace {
  endedBorrows: Set<FlowNode>;
}

/** Cached, because the debugger queries one line at a time and the dataflow is the same for all. */
const dataflows = new WeakMap<Variable, Dataflow>();

function getDataflow(graph: FlowGraph, variable: Variable): Dataflow {
  const cachedDataflow = dataflows.get(variable);
  if (cachedDataflow !== undefined) return cachedDataflow;
  const trace = traceVariable(graph, variable);
  const dataflow = { ...trace, endedBorrows: findEndedBorrows(trace) };
  dataflows.set(variable, dataflow);
  return dataflow;
}

function listNodesOnLine({ nodes, source }: FlowGraph, lineNumber: number): FlowNode[] {
  const { from, to } = source.content.line(lineNumber);
  return nodes.filter(({ range }) => range !== null && from <= range.from && range.from <= to);
}

/** True where execution comes back to a line: at a loop's head, or after operands on later lines. */
function isReentry(node: FlowNode, lineEnd: number): boolean {
  if (node.position === null) return false;
  let previousNode = node.parent;
  while (previousNode?.position === null) previousNode = previousNode.parent;
  return isLoopEntry(node) || (previousNode?.range?.from ?? 0) > lineEnd;
}

/**
 * Returns the variables that are in scope when execution reaches a 1-based line. With `isInsideLine`,
 * as in the frame of a caller, any part of the line may have run. Each variable takes a pass over the
 * graph, so `names` can limit the result.
 */
export function listVariableStates(
  graph: FlowGraph,
  lineNumber: number,
  isInsideLine = false,
  names?: readonly string[],
): AnalyzedVariable[] {
  const line = graph.source.content.line(lineNumber);
  const startNodes = findNodesAtOffset(graph, line.from);
  const lineNodes = listNodesOnLine(graph, lineNumber);
  // Every path out of a block, such as an early return, passes its closing brace.
  const isBlockEnd = /^\s*\};?\s*$/.test(line.text);
  const subsequentNodes = isInsideLine
    ? lineNodes
        .filter(({ position }) => position !== null)
        .flatMap((node) => [node, ...node.successors])
    : lineNodes.filter((node) => isBlockEnd || isReentry(node, line.to));

  const variables = graph.variables.filter(({ name }) => names?.includes(name) ?? true);
  return uniqBy(variables, ({ range }) => range.from).flatMap((variable) => {
    const { getFacts, accesses, endedBorrows } = getDataflow(graph, variable);
    const declarationLineNumber = getLineNumber(graph.source, variable.range.from);
    // A pattern such as that of a match arm binds its variables before the rest of its line runs.
    const isPatternBinding = declarationLineNumber === lineNumber && !/^\s*let\b/.test(line.text);
    const binding = isPatternBinding ? accesses.find(({ kind }) => kind === 'assign') : undefined;
    const nodes = binding?.node.successors ?? startNodes;

    let state: AnalyzedVariable['state'] | null = getValueState(
      mergeFacts(nodes.map(getFacts)),
      variable,
    );
    if (state === 'live' && subsequentNodes.some((node) => getFacts(node).moves.length > 0))
      state = 'maybeMoved';
    if (
      state === 'live' &&
      [...nodes, ...subsequentNodes].some(
        (node) => endedBorrows.has(node) && getFacts(node).mayHaveValue,
      )
    ) {
      state = 'borrowEnded';
    }
    return state === null
      ? []
      : [{ name: variable.name, declarationLineNumber, type: variable.mirPlace.type, state }];
  });
}
