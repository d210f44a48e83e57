import type { OffsetRange } from '@/lib/documents/positions';
import { findPartitionIndex } from '@/lib/findPartitionIndex';

import type { FlowGraph, FlowNode } from './FlowGraph';
import { findEnclosingBlock, isWithinRange, type SourceCode } from './SourceCode';

function isInBlock({ range }: FlowNode, block: OffsetRange): boolean {
  // An `if` without `else` has a statement with an empty span just after its block.
  return range !== null && isWithinRange(range, block) && range.from < block.to;
}

/** Returns the index in `positionedNodes` of the first node that is past `offset`. */
function findIndexAfter({ positionedNodes }: FlowGraph, offset: number): number {
  return findPartitionIndex(positionedNodes, ({ position }) => (position ?? 0) > offset);
}

/** Returns the node of `block` that is the first in the text after `offset`. */
function findNextNode(graph: FlowGraph, block: OffsetRange, offset: number): FlowNode | undefined {
  const endIndex = findIndexAfter(graph, block.to);
  for (let index = findIndexAfter(graph, offset); index < endIndex; index++) {
    const node = graph.positionedNodes[index];
    if (node !== undefined && isInBlock(node, block)) return node;
  }
  return undefined;
}

/** The first statement in the text need not run first: `a = b` evaluates `b` before `a`. */
function findFirstExecutedNode(nextNode: FlowNode, block: OffsetRange, offset: number): FlowNode {
  let firstNode = nextNode;
  for (let node = nextNode.parent; node && node.maxPathPosition > offset; node = node.parent) {
    if ((node.position ?? 0) > offset && isInBlock(node, block)) firstNode = node;
  }
  return firstNode;
}

/**
 * True when `node` is the last before a jump out of `block`. This is read from the source text,
 * since rustc has merged the jump with the statements that end the scopes.
 */
function isBeforeJump(source: SourceCode, node: FlowNode, block: OffsetRange): boolean {
  if (node.code.includes('::from_residual(')) return true;
  const { maskedText } = source;
  const from = node.range?.from ?? block.from;
  const statementStart = Math.max(
    ...[';', '{', '}', '=>'].map((delimiter) => maskedText.lastIndexOf(delimiter, from - 1)),
  );
  const [, keyword] =
    /\b(return|break)\b/.exec(maskedText.slice(statementStart, from)) ??
    /^(return|break|continue)\b/.exec(maskedText.slice(from, block.to)) ??
    /^[\s;)]*(return|break|continue)\b/.exec(maskedText.slice(node.position ?? from, block.to)) ??
    [];
  if (keyword === undefined) return false;
  return keyword === 'return' || !/\b(for|loop|while)\b/.test(maskedText.slice(block.from, from));
}

/** Follows `node` through macro code and temporaries, to the first statements past `offset`. */
function findExitNodes(node: FlowNode, block: OffsetRange, offset: number): FlowNode[] {
  const exitNodes: FlowNode[] = [];
  const visitedNodes = new Set(node.successors);
  for (const next of visitedNodes) {
    if (next.range !== null && (!isInBlock(next, block) || next.range.to > offset)) {
      exitNodes.push(next);
    } else if (next.position === null) {
      for (const successor of next.successors) visitedNodes.add(successor);
    }
  }
  return exitNodes;
}

/**
 * Returns the statements that would run next after code inserted at `offset`. The result is empty
 * where the dump does not determine them, as in a block that only panics.
 */
export function findNodesAtOffset(graph: FlowGraph, offset: number): FlowNode[] {
  const { positionedNodes, source } = graph;
  const block = findEnclosingBlock(source, offset);
  const nextNode = findNextNode(graph, block, offset);
  if (nextNode !== undefined) return [findFirstExecutedNode(nextNode, block, offset)];

  const exits = positionedNodes
    .slice(findIndexAfter(graph, block.from - 1), findIndexAfter(graph, offset))
    .filter((node) => isInBlock(node, block))
    .map((node) => ({ node, exitNodes: findExitNodes(node, block, offset) }))
    .filter(({ exitNodes }) => exitNodes.length > 0);
  const fallthroughs = exits.filter(({ node }) => !isBeforeJump(source, node, block));
  return (fallthroughs.length > 0 ? fallthroughs : exits).flatMap(({ exitNodes }) => exitNodes);
}
