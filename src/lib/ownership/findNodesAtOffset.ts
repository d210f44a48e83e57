import { minBy, partition } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import type { FlowGraph, FlowNode } from './FlowGraph';
import { findEnclosingBlock, isWithinRange, type SourceCode } from './SourceCode';

function isInBlock({ range }: FlowNode, block: OffsetRange): boolean {
  // An `if` without `else` has a statement with an empty span just after its block.
  return range !== null && isWithinRange(range, block) && range.from < block.to;
}

/** The first statement in the text need not run first: `a = b` evaluates `b` before `a`. */
function findFirstExecutedNode(nodes: FlowNode[]): FlowNode | undefined {
  const candidates = new Set(nodes);
  let firstNode = minBy(nodes, ({ position }) => position ?? 0);
  for (let node = firstNode?.parent; node; node = node.parent) {
    if (candidates.has(node)) firstNode = node;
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
export function findNodesAtOffset({ nodes, source }: FlowGraph, offset: number): FlowNode[] {
  const block = findEnclosingBlock(source, offset);
  const [subsequentNodes, precedingNodes] = partition(
    nodes.filter((node) => node.position !== null && isInBlock(node, block)),
    ({ position }) => (position ?? 0) > offset,
  );
  const nextNode = findFirstExecutedNode(subsequentNodes);
  if (nextNode !== undefined) return [nextNode];

  const exits = precedingNodes
    .map((node) => ({ node, exitNodes: findExitNodes(node, block, offset) }))
    .filter(({ exitNodes }) => exitNodes.length > 0);
  const fallthroughs = exits.filter(({ node }) => !isBeforeJump(source, node, block));
  return (fallthroughs.length > 0 ? fallthroughs : exits).flatMap(({ exitNodes }) => exitNodes);
}
