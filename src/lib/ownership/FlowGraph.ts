import { escapeRegExp, memoize, sortBy, uniq } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import { isWithinPlace, type MirBody, type MirPlace, type MirSpan, type Statement } from './mir';
import {
  convertSpan,
  getLineNumber,
  isWithinRange,
  listOccurrences,
  type SourceCode,
} from './SourceCode';

/** These have the span of a whole construct, or of the end of a scope that a jump leaves. */
const UNORDERED_STATEMENT_PATTERN =
  /^(StorageDead|FakeRead|AscribeUserType|BackwardIncompatibleDropHint|drop|goto|falseEdge|nop|return|unreachable)\b/;

const CLOSURE_PATTERN = /^[^=]+ = \{(closure|coroutine|coroutine-closure)@/;

export interface FlowNode extends Statement {
  index: number;
  /** Null for code that is written elsewhere, as in the definition of a macro. */
  range: OffsetRange | null;
  /** The source offset that execution has reached at this statement, if its span determines one. */
  position: number | null;
  /** The closure or async block that the statement creates, or captures a variable for. */
  closureRange: OffsetRange | null;
  successors: FlowNode[];
  /** The predecessor on a shortest path from the entry, and the length of that path. */
  parent: FlowNode | null;
  depth: number;
  /** The greatest `position` on that path, the node's own included. */
  maxPathPosition: number;
}

/** A variable that the user has written, unlike those of macros, `for`, `?` and `.await`. */
export interface Variable {
  name: string;
  mirPlace: MirPlace;
  /** The name in the declaration. */
  range: OffsetRange;
}

/** A body's control flow graph, mapped to the source text. */
export interface FlowGraph {
  body: MirBody;
  source: SourceCode;
  range: OffsetRange;
  /** The statements that run without a panic, in the order of the dump. The first is the entry. */
  nodes: FlowNode[];
  /** The nodes that access each local. This and the next two spare a search of all nodes. */
  nodesByLocalIndex: Map<number, FlowNode[]>;
  /** The nodes that have a `position`, sorted by it. */
  positionedNodes: FlowNode[];
  /** The nodes that have a `closureRange`. */
  closureNodes: FlowNode[];
  /**
   * When several variables share a declaration, the first holds the value. A match guard has a
   * reference to its binding, and an async function moves each parameter out of its captures.
   */
  variables: Variable[];
}

function listVariables(body: MirBody, source: SourceCode): Variable[] {
  const variables = sortBy(body.variables, [({ mirPlace }) => mirPlace.projections.length]);
  return variables.flatMap(({ name, mirPlace, span }) => {
    const patternRange = convertSpan(source, span);
    if (patternRange === null) return [];
    const { from, to } = patternRange;
    const bindingPattern = `^(&\\s*('\\w+\\s+)?)?(ref\\s+)?(mut\\s+)?(r#)?${escapeRegExp(name)}(\\s*@|$)`;
    const isBinding = new RegExp(bindingPattern).test(source.maskedText.slice(from, to));
    // The hidden variable of a `for` loop is named `iter`, and has the span of what follows `in`.
    const isIterator = name === 'iter' && /\bin\s+$/.test(source.maskedText.slice(0, from));
    const [range] = listOccurrences(source, name, patternRange);
    return isBinding && !isIterator && range !== undefined ? [{ name, mirPlace, range }] : [];
  });
}

/** `resume` has the span of the whole function. One that cannot panic has only `return`, at its end. */
function getBodyRange({ statements }: MirBody, source: SourceCode): OffsetRange {
  const findRange = (code: string): OffsetRange | null =>
    convertSpan(source, statements.find((statement) => statement.code === code)?.span ?? null);
  return findRange('resume') ?? { from: 0, to: findRange('return')?.to ?? source.content.length };
}

function createNodes(body: MirBody, source: SourceCode, bodyRange: OffsetRange): FlowNode[] {
  const closureSpans = new Set(
    body.statements.filter(({ code }) => CLOSURE_PATTERN.test(code)).map(({ span }) => span),
  );
  const getRange = memoize((span: MirSpan | null) => {
    const range = convertSpan(source, span);
    return range !== null && isWithinRange(range, bodyRange) ? range : null;
  });
  return body.statements.map(({ code, span, accesses, successorIndexes }, index) => {
    const range = getRange(span);
    const closureRange = closureSpans.has(span) ? range : null;
    return {
      code,
      span,
      accesses,
      successorIndexes,
      index,
      // A capture is located at the start of its closure.
      range: closureRange === null ? range : getFirstLineRange(source, closureRange),
      closureRange,
      position: null,
      successors: [],
      parent: null,
      depth: 0,
      maxPathPosition: 0,
    };
  });
}

export function getFirstLineRange(source: SourceCode, { from, to }: OffsetRange): OffsetRange {
  return { from, to: Math.min(to, source.content.lineAt(from).to) };
}

/** Sets the edges by a breadth-first search, and returns the nodes that it reaches, parents first. */
function linkNodes(nodes: FlowNode[]): Set<FlowNode> {
  const reachedNodes = new Set(nodes.slice(0, 1));
  for (const node of reachedNodes) {
    for (const index of node.successorIndexes) {
      const successor = nodes[index];
      if (successor === undefined) continue;
      node.successors.push(successor);
      if (reachedNodes.has(successor)) continue;
      successor.parent = node;
      successor.depth = node.depth + 1;
      reachedNodes.add(successor);
    }
  }
  return reachedNodes;
}

function groupByLocalIndex(nodes: readonly FlowNode[]): Map<number, FlowNode[]> {
  const nodesByLocalIndex = new Map<number, FlowNode[]>();
  for (const node of nodes) {
    for (const { mirPlace } of node.accesses) {
      const group = nodesByLocalIndex.get(mirPlace.localIndex);
      if (group === undefined) nodesByLocalIndex.set(mirPlace.localIndex, [node]);
      else if (group.at(-1) !== node) group.push(node);
    }
  }
  return nodesByLocalIndex;
}

/** Returns the nodes that access the local of `mirPlace`, in the order of the dump. */
export function listLocalNodes(graph: FlowGraph, mirPlace: MirPlace): FlowNode[] {
  return graph.nodesByLocalIndex.get(mirPlace.localIndex) ?? [];
}

export function isLoopEntry({ code }: Statement): boolean {
  return code.startsWith('falseUnwind');
}

function hasAncestor(node: FlowNode, ancestor: FlowNode): boolean {
  let current: FlowNode | null = node;
  while (current !== null && current.depth > ancestor.depth) current = current.parent;
  return current === ancestor;
}

/**
 * Redirects each loop's back edges past its no-op entry node, which then holds the state before the
 * loop.
 */
function bypassLoopEntries(nodes: FlowNode[]): void {
  for (const node of nodes.filter(({ successors }) => successors.some(isLoopEntry))) {
    node.successors = node.successors.flatMap((successor) =>
      isLoopEntry(successor) && hasAncestor(node, successor) ? successor.successors : successor,
    );
  }
}

/** Returns `node` or its nearest ancestor that is in the source. */
export function findLocatedNode(node: FlowNode): FlowNode | null {
  let ancestor: FlowNode | null = node;
  while (ancestor?.range === null) ancestor = ancestor.parent;
  return ancestor;
}

/**
 * `assert_eq!(a, b)` borrows `a` with a span in the macro's definition, and the dump has no call
 * site. Such a use gets the next occurrence of the name that no other statement accounts for.
 */
function locateMacroUses(graph: FlowGraph, name: string): void {
  const { body, source } = graph;
  const sameNameVariables = graph.variables.filter((variable) => variable.name === name);
  const nodes = uniq(sameNameVariables.flatMap(({ mirPlace }) => listLocalNodes(graph, mirPlace)));
  const uses = sortBy(nodes, ['index']).filter(({ accesses, code }) =>
    accesses.some(
      ({ kind, mirPlace }) =>
        kind !== 'assign' &&
        kind !== 'storageLive' &&
        sameNameVariables.some((variable) => isWithinPlace(mirPlace, variable.mirPlace)) &&
        !UNORDERED_STATEMENT_PATTERN.test(code),
    ),
  );
  const macroUses = uses.filter(({ range }) => range === null);
  if (macroUses.length === 0) return;

  const knownRanges = [
    ...sameNameVariables.map(({ range }) => range),
    ...uses.flatMap(({ closureRange, range }) => closureRange ?? range ?? []),
  ];
  let occurrences = listOccurrences(source, name, graph.range)
    .filter((occurrence) => !knownRanges.some((range) => isWithinRange(occurrence, range)))
    // The target of an assignment, or the label of a field.
    .filter(({ to }) => !/^([\w.]*\s*=[^=>]|\s*:)/.test(source.maskedText.slice(to)));
  const rangesByExpansionId = new Map<string | undefined, OffsetRange | null>();

  for (const node of macroUses) {
    const previousNode = findLocatedNode(node);
    const expansionId = body.expansionIdsByStatementIndex.get(node.index);
    // `dbg!(a)` and `matches!(a, …)` match on their argument, which has its own span.
    const isMatched = previousNode?.code.startsWith('PlaceMention') && uses.includes(previousNode);
    const range =
      (isMatched ? previousNode?.range : rangesByExpansionId.get(expansionId)) ??
      occurrences.find(({ from }) => from >= (previousNode?.range?.from ?? 0));
    if (range === undefined) continue;
    node.range = range;
    if (expansionId !== undefined) rangesByExpansionId.set(expansionId, range);
    const lineNumber = getLineNumber(source, range.from);
    occurrences = occurrences.filter(({ from }) => getLineNumber(source, from) !== lineNumber);
  }
}

/** Storage and loops begin before their expression is evaluated, and a result exists after that. */
function getPosition(node: FlowNode): number | null {
  const { code, range } = node;
  if (range === null || UNORDERED_STATEMENT_PATTERN.test(code)) return null;
  return code.startsWith('StorageLive') || isLoopEntry(node) ? range.from + 1 : range.to;
}

export function createFlowGraph(body: MirBody, source: SourceCode): FlowGraph {
  const range = getBodyRange(body, source);
  const allNodes = createNodes(body, source, range);
  const reachedNodes = linkNodes(allNodes);
  const nodes = allNodes.filter((node) => reachedNodes.has(node));
  bypassLoopEntries(nodes);
  const graph: FlowGraph = {
    body,
    source,
    range,
    nodes,
    nodesByLocalIndex: groupByLocalIndex(nodes),
    positionedNodes: [],
    closureNodes: nodes.filter(({ closureRange }) => closureRange !== null),
    variables: listVariables(body, source),
  };
  for (const name of new Set(graph.variables.map((variable) => variable.name))) {
    locateMacroUses(graph, name);
  }
  for (const node of reachedNodes) {
    node.position = getPosition(node);
    node.maxPathPosition = Math.max(node.position ?? 0, node.parent?.maxPathPosition ?? 0);
  }
  graph.positionedNodes = nodes
    .filter(({ position }) => position !== null)
    .sort((first, second) => (first.position ?? 0) - (second.position ?? 0));
  return graph;
}

/** Returns the variable that `mirPlace` is, or is a part of. */
export function findOwner({ variables }: FlowGraph, mirPlace: MirPlace): Variable | undefined {
  return variables.find((variable) => isWithinPlace(mirPlace, variable.mirPlace));
}

export function getDestination({ accesses }: Statement): MirPlace | undefined {
  return accesses.find(({ kind }) => kind === 'assign')?.mirPlace;
}
