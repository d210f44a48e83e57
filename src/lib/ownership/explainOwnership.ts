import { groupBy, isEqual, range as listIntegers, sortBy, uniqBy } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import { measureBorrow } from './BorrowExtent';
import { describeAccess, getAccessRange } from './describeAccess';
import { type CompilerError, type Conflict, findConflicts } from './findConflicts';
import { findNodesAtOffset } from './findNodesAtOffset';
import { findVariable } from './findVariable';
import type { FlowGraph } from './FlowGraph';
import type { LineState, OwnershipEvent, OwnershipReport } from './OwnershipReport';
import { describeDeclaration, describeScopeEnd, listScopeEnds } from './scopeEvents';
import { findEnclosingBlock, getLineNumber, isWithinRange } from './SourceCode';
import {
  type Facts,
  getValueState,
  mergeFacts,
  traceVariable,
  type VariableAccess,
  type VariableTrace,
} from './VariableTrace';

function isOverlapping(facts: Facts, { access, blockingBorrow }: Conflict): boolean {
  if (blockingBorrow === undefined || !facts.borrows.includes(blockingBorrow)) return false;
  if (access === undefined) return !facts.mayHaveValue;
  return access !== blockingBorrow && [...facts.borrows, ...facts.moves].includes(access);
}

/**
 * A block that only panics or continues has no statement of its own. Right after an `if` that neither
 * moves nor assigns it, the variable's state is unchanged, except that a borrow may have ended.
 */
function inheritLineState(
  trace: VariableTrace,
  conflicts: readonly Conflict[],
  offset: number,
): LineState | null {
  const { source } = trace.graph;
  const line = source.content.lineAt(findEnclosingBlock(source, offset).from);
  const isChanged = trace.accesses.some(
    ({ kind, node: { range } }) =>
      (kind === 'move' || kind === 'assign') && range !== null && isWithinRange(range, line),
  );
  if (isChanged || !/^\s*if (?!let )/.test(line.text)) return null;
  const state = getLineState(trace, conflicts, line.number);
  return state === 'borrowed' || state === 'mutablyBorrowed' || state === 'conflict' ? null : state;
}

function getLineState(
  trace: VariableTrace,
  conflicts: readonly Conflict[],
  lineNumber: number,
): LineState | null {
  const { graph, variable, accesses, getFacts } = trace;
  const offset = graph.source.content.line(lineNumber).from;
  const closureNodes = graph.closureNodes.filter(
    ({ closureRange }) => closureRange && closureRange.from < offset && offset < closureRange.to,
  );
  const isCaptured = closureNodes.some((closureNode) =>
    accesses.some(({ kind, node }) => kind !== 'assign' && node === closureNode),
  );
  if (isCaptured) return 'captured';

  const nodes = closureNodes.length > 0 ? closureNodes : findNodesAtOffset(graph, offset);
  if (nodes.length === 0) return inheritLineState(trace, conflicts, offset);
  const facts = mergeFacts(nodes.map(getFacts));
  if (conflicts.some((conflict) => isOverlapping(facts, conflict))) return 'conflict';
  const state = getValueState(facts, variable);
  if (state !== 'live' || facts.borrows.length === 0) return state;
  return facts.borrows.every(({ kind }) => kind === 'borrow') ? 'borrowed' : 'mutablyBorrowed';
}

function describeBorrowEnd(trace: VariableTrace, borrow: VariableAccess): OwnershipEvent[] {
  const { holder, endRange, endCause, outlivesBody } = measureBorrow(trace, borrow);
  if (endRange === null || outlivesBody) return [];
  const startRange = getAccessRange(trace, borrow);
  const lineNumber = getLineNumber(trace.graph.source, startRange.from);
  const reasons = {
    holderUse: `, with the last use of \`${holder?.name ?? ''}\``,
    holderDrop: `, where \`${holder?.name ?? ''}\` is dropped`,
    loopEnd: ', after the last round of the loop',
  };
  const sentence = `The borrow from line ${lineNumber} ends here${endCause ? reasons[endCause] : ''}.`;
  return [{ kind: 'borrowEnd', range: endRange, sentence, relatedRanges: [startRange] }];
}

function isRead({ kind }: OwnershipEvent): boolean {
  return kind === 'read' || kind === 'copy';
}

/** The implicit read of `a` in `a += 1` and `match a` is not reported as a separate event. */
function isRedundant(event: OwnershipEvent, events: readonly OwnershipEvent[]): boolean {
  return events.some(
    (other) =>
      isEqual(other.range, event.range) &&
      ((other.kind === 'error' && event.kind !== 'error') || (isRead(event) && !isRead(other))),
  );
}

function listEvents(
  trace: VariableTrace,
  uses: readonly VariableAccess[],
  conflicts: readonly Conflict[],
): OwnershipEvent[] {
  const { content } = trace.graph.source;
  const useEvents = uses
    .map((access) => describeAccess(trace, access))
    // Each pattern of a `match` reads the variable again, without naming it.
    .filter(
      (event) =>
        !isRead(event) ||
        content.sliceString(event.range.from, event.range.to) === trace.variable.name,
    );
  const isInitialized = useEvents.some(({ range }) => isEqual(range, trace.variable.range));
  const events = [
    ...(isInitialized ? [] : [describeDeclaration(trace)]),
    ...useEvents,
    ...conflicts.map(({ range, sentence, relatedRanges, blockingBorrow }) => ({
      kind: 'error' as const,
      range,
      sentence,
      relatedRanges,
      isOverlap: blockingBorrow !== undefined,
    })),
    ...uses
      .filter(({ kind }) => kind === 'borrow' || kind === 'mutableBorrow')
      .flatMap((borrow) => describeBorrowEnd(trace, borrow)),
    ...listScopeEnds(trace).map((scopeEnd) => describeScopeEnd(trace, scopeEnd)),
  ];
  const eventsByOffset = groupBy(events, ({ range }) => range.from);
  const distinctEvents = uniqBy(events, ({ range, sentence }) => `${range.from} ${sentence}`);
  return sortBy(
    distinctEvents.filter((event) => !isRedundant(event, eventsByOffset[event.range.from] ?? [])),
    [({ range }) => getLineNumber(trace.graph.source, range.from)],
  );
}

function listLineNumbers({ graph: { source, range }, variable }: VariableTrace): number[] {
  const firstLineNumber = getLineNumber(source, Math.max(variable.range.from, range.from)) + 1;
  return listIntegers(firstLineNumber, getLineNumber(source, range.to) + 1);
}

/**
 * Explains the variable whose name is at `nameRange`, or returns null if `graphs` have none there.
 * `errors` are the compiler's for the same text.
 */
export function explainOwnership(
  graphs: readonly FlowGraph[],
  nameRange: OffsetRange,
  errors: readonly CompilerError[],
): OwnershipReport | null {
  const match = findVariable(graphs, nameRange);
  if (match === undefined) return null;
  const { name, mirPlace, range } = match.variable;
  const trace = traceVariable(match.graph, match.variable);
  const uses = sortBy(
    trace.accesses.filter(({ kind }) => !['drop', 'storageDead', 'storageLive'].includes(kind)),
    [({ node }) => node.depth],
  );
  const conflicts = findConflicts(trace, uses, errors);

  const statesByLineNumber = new Map<number, LineState>();
  for (const lineNumber of listLineNumbers(trace)) {
    const state = getLineState(trace, conflicts, lineNumber);
    if (state !== null) statesByLineNumber.set(lineNumber, state);
  }
  return {
    content: match.graph.source.content,
    name,
    declarationOffset: mirPlace.projections.length === 0 ? range.from : null,
    isReference: mirPlace.type.startsWith('&'),
    statesByLineNumber,
    events: listEvents(trace, uses, conflicts),
  };
}
