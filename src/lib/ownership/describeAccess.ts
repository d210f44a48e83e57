import { isEqual, upperFirst } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import { describeHolder, findHolder, measureBorrow } from './BorrowExtent';
import {
  findLocatedNode,
  findOwner,
  type FlowGraph,
  type FlowNode,
  getDestination,
  getFirstLineRange,
  listLocalNodes,
} from './FlowGraph';
import { isWithinPlace } from './mir';
import type { OwnershipEvent } from './OwnershipReport';
import { getLineNumber, listOccurrences } from './SourceCode';
import { isWholeAccess, type VariableAccess, type VariableTrace } from './VariableTrace';

type Description = Pick<OwnershipEvent, 'kind' | 'sentence'> & { relatedRanges?: OffsetRange[] };

function isInitialization({ getFacts }: VariableTrace, { kind, node }: VariableAccess): boolean {
  const { mayHaveValue, moves } = getFacts(node);
  return kind === 'assign' && !mayHaveValue && moves.length === 0;
}

export function hasDestructor({ graph, variable }: VariableTrace): boolean {
  return graph.body.statements.some(({ accesses }) =>
    accesses.some((access) => access.kind === 'drop' && isWholeAccess(access, variable)),
  );
}

/** Returns the code to highlight for `access`, which is on one line. */
export function getAccessRange(trace: VariableTrace, access: VariableAccess): OffsetRange {
  const { graph, variable } = trace;
  const { source } = graph;
  const { range } = access.node;
  const isOnDeclarationLine =
    range === null ||
    getLineNumber(source, range.from) === getLineNumber(source, variable.range.from);
  if (isInitialization(trace, access) && isOnDeclarationLine) return variable.range;
  const lineRange = getFirstLineRange(
    source,
    findLocatedNode(access.node)?.range ?? variable.range,
  );
  return listOccurrences(source, variable.name, lineRange)[0] ?? lineRange;
}

/** Returns the variable's name, a path such as `user.name`, or "part of" the name. */
export function describeSubject(trace: VariableTrace, access: VariableAccess): string {
  const { graph, variable } = trace;
  const projections = access.mirPlace.projections
    .slice(variable.mirPlace.projections.length)
    .filter((projection) => projection !== '*');
  if (projections.length === 0) return `\`${variable.name}\``;

  // MIR numbers the fields, so their names come from the text.
  const { from } = getAccessRange(trace, access);
  const lineText = graph.source.maskedText.slice(from, graph.source.content.lineAt(from).to);
  const path = new RegExp(`^\\w+(\\.\\w+\\b(?!\\()){${projections.length}}`).exec(lineText)?.[0];
  return path?.startsWith(`${variable.name}.`) ? `\`${path}\`` : `part of \`${variable.name}\``;
}

function describeClosure({ source }: FlowGraph, range: OffsetRange): string {
  return source.maskedText.startsWith('async', range.from) ? 'the async block' : 'the closure';
}

/** Returns the last segment of the path that a call terminator calls. */
function getCalleeName({ code }: FlowNode): string | undefined {
  let call = /^[^=]+ = (.*) -> /.exec(code)?.[1]?.replaceAll('->', '') ?? '';
  while (/<[^<>]*>/.test(call)) call = call.replace(/(::)?<[^<>]*>/g, '');
  return /^[\w:]*?(\w+)\(/.exec(call)?.[1];
}

/**
 * Follows a moved value through temporaries, to the variable or call that receives it in the
 * source.
 */
function describeReceiver(graph: FlowGraph, node: FlowNode): string | undefined {
  if (node.closureRange !== null) return describeClosure(graph, node.closureRange);
  const destination = getDestination(node);
  if (destination === undefined || node.range === null) return undefined;
  const calleeName = getCalleeName(node);
  if (calleeName === 'into_iter' && isEqual(node.range, node.parent?.range)) return 'the loop';
  if (calleeName === 'call_once') return 'this call';
  if (calleeName !== undefined) return `\`${calleeName}\``;
  if (destination.localIndex === 0) return 'the return value';
  const owner = findOwner(graph, destination);
  if (owner !== undefined) return `\`${owner.name}\``;

  const consumer = listLocalNodes(graph, destination).find(
    ({ depth, accesses }) =>
      depth > node.depth &&
      accesses.some(({ kind, mirPlace }) => kind === 'move' && isEqual(mirPlace, destination)),
  );
  return consumer && describeReceiver(graph, consumer);
}

function describeMove(trace: VariableTrace, access: VariableAccess): Description {
  const receiver = describeReceiver(trace.graph, access.node);
  const direction = receiver === undefined ? 'away' : `into ${receiver}`;
  const subject = describeSubject(trace, access);
  const name = `\`${trace.variable.name}\``;
  const sentence =
    subject === name
      ? `The value moves ${direction}, so ${name} can't be used after this.`
      : `${upperFirst(subject)} moves ${direction}, so ${name} can't be used as a whole after this.`;
  return { kind: 'move', sentence };
}

function describeBorrow(trace: VariableTrace, access: VariableAccess): Description {
  const { graph } = trace;
  const { closureRange, index } = access.node;
  const subject = describeSubject(trace, access);
  if (!graph.body.loansByStatementIndex.has(index)) {
    return { kind: 'read', sentence: `${upperFirst(subject)} is read through the reference.` };
  }
  const extent = measureBorrow(trace, access);
  const { endRange, outlivesBody } = extent;
  const kind = access.kind === 'borrow' ? 'borrow' : 'mutableBorrow';
  const adverb = kind === 'borrow' ? '' : ' mutably';
  const borrower = closureRange ? describeClosure(graph, closureRange) : describeHolder(extent);
  const clause = upperFirst(
    borrower === undefined
      ? `${subject} is borrowed${adverb}`
      : `${borrower} borrows ${subject}${adverb}`,
  );
  if (outlivesBody) {
    return { kind, sentence: `${clause}, and the borrow goes on after the function returns.` };
  }
  if (endRange === null) return { kind, sentence: `${clause}, only for this statement.` };

  const rule =
    kind === 'borrow' ? 'it can be read, but not changed or moved' : 'nothing else can use it';
  const endLineNumber = getLineNumber(graph.source, endRange.from);
  const sentence = `${clause} until line ${endLineNumber}. Meanwhile ${rule}.`;
  return { kind, sentence, relatedRanges: [endRange] };
}

function describeInitialization(trace: VariableTrace, { node }: VariableAccess): string {
  const { graph, variable } = trace;
  const name = `\`${variable.name}\``;
  if (variable.mirPlace.type.startsWith('&')) {
    const borrowNode = graph.nodes.find(
      (other) =>
        other.span?.startLine === node.span?.startLine && findHolder(trace, other) === variable,
    );
    const borrowedMirPlace = borrowNode?.accesses[0]?.mirPlace;
    const lender = borrowedMirPlace && findOwner(graph, borrowedMirPlace);
    const origin = lender === undefined ? '' : ` that borrows from \`${lender.name}\``;
    return `${name} gets a reference${origin}. It doesn't own the value behind it.`;
  }
  const [operand] = node.accesses;
  const oldOwner = operand && findOwner(graph, operand.mirPlace);
  if (oldOwner === undefined || !/^_\d+ = (move|copy) _\d+$/.test(node.code)) {
    return `${name} gets its value here, and owns it.`;
  }
  return operand?.kind === 'move'
    ? `${name} takes the value from \`${oldOwner.name}\`, and owns it now.`
    : `${name} gets its own copy of the value of \`${oldOwner.name}\`.`;
}

function describeAssignment(trace: VariableTrace, access: VariableAccess): Description {
  if (isInitialization(trace, access)) {
    return { kind: 'own', sentence: describeInitialization(trace, access) };
  }
  const subject = describeSubject(trace, access);
  const { moves, mayBeUninitialized } = trace.getFacts(access.node);
  if (moves.some(({ mirPlace }) => isWithinPlace(mirPlace, access.mirPlace))) {
    const sentence = `${upperFirst(subject)} gets a new value, so it can be used again.`;
    return { kind: 'own', sentence };
  }
  if (!isWholeAccess(access, trace.variable)) {
    const isTarget = subject === `\`${trace.variable.name}\``;
    const sentence = `${isTarget ? `The value behind ${subject}` : upperFirst(subject)} is changed.`;
    return { kind: 'assign', sentence };
  }
  const oldValue = mayBeUninitialized ? 'any old one' : 'its old one';
  const dropClause = hasDestructor(trace) ? `, and ${oldValue} is dropped` : '';
  return { kind: 'assign', sentence: `${subject} gets a new value${dropClause}.` };
}

function describeUse(trace: VariableTrace, access: VariableAccess): Description {
  const subject = describeSubject(trace, access);
  if (access.kind === 'assign') return describeAssignment(trace, access);
  if (access.kind === 'move') return describeMove(trace, access);
  if (access.kind === 'borrow' || access.kind === 'mutableBorrow') {
    return describeBorrow(trace, access);
  }
  if (access.kind === 'copy' && isWholeAccess(access, trace.variable)) {
    const sentence = `${subject} is copied, not moved, because its type is \`Copy\`. It stays usable.`;
    return { kind: 'copy', sentence };
  }
  return { kind: 'read', sentence: `${upperFirst(subject)} is read.` };
}

/** Describes an access other than the start or the end of the variable's storage. */
export function describeAccess(trace: VariableTrace, access: VariableAccess): OwnershipEvent {
  return { range: getAccessRange(trace, access), relatedRanges: [], ...describeUse(trace, access) };
}
