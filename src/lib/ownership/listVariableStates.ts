import { uniqBy } from 'es-toolkit';

import { findNodesAtOffset } from './findNodesAtOffset';
import type { FlowGraph } from './FlowGraph';
import { getLineNumber } from './SourceCode';
import { getValueState, mergeFacts, traceVariable, type ValueState } from './VariableTrace';

interface VariableState {
  name: string;
  /** Tells a variable from the one that it shadows. */
  declarationLineNumber: number;
  state: ValueState;
}

/** Returns the variables that are in scope when execution reaches the start of a 1-based line. */
export function listVariableStates(graph: FlowGraph, lineNumber: number): VariableState[] {
  const { source } = graph;
  const nodes = findNodesAtOffset(graph, source.content.line(lineNumber).from);
  return uniqBy(graph.variables, ({ range }) => range.from).flatMap((variable) => {
    const { getFacts } = traceVariable(graph, variable);
    const state = getValueState(mergeFacts(nodes.map(getFacts)), variable);
    const declarationLineNumber = getLineNumber(source, variable.range.from);
    return state === null ? [] : [{ name: variable.name, declarationLineNumber, state }];
  });
}
