import { maxBy } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import { findOwner, type FlowNode, getDestination, isLoopEntry, type Variable } from './FlowGraph';
import { getLineNumber } from './SourceCode';
import type { VariableAccess, VariableTrace } from './VariableTrace';

export interface BorrowExtent {
  /** The variable that the reference is stored in. */
  holder: Variable | undefined;
  /** The last use of the reference. Null when that is in the borrow's own statement. */
  endRange: OffsetRange | null;
  /** What happens at `endRange`, if that is known. */
  endCause?: 'holderUse' | 'holderDrop' | 'loopEnd';
  /** True when the reference is needed after the function has returned. */
  outlivesBody: boolean;
}

/** Follows the region of the loan at `node` to the variable that the same statement assigns. */
export function findHolder({ graph }: VariableTrace, node: FlowNode): Variable | undefined {
  const { body, source } = graph;
  const loan = body.loansByStatementIndex.get(node.index);
  if (loan === undefined || node.range === null) return undefined;
  const lineNumber = getLineNumber(source, node.range.from);

  const regions = new Set([loan.region]);
  for (const region of regions) {
    for (const { shorterRegion, assignmentIndex } of body.edgesByRegion.get(region) ?? []) {
      const assignment = assignmentIndex === null ? undefined : body.statements[assignmentIndex];
      if (assignment === undefined) {
        regions.add(shorterRegion);
        continue;
      }
      const { startLine = 0, endLine = 0 } = assignment.span ?? {};
      const destination = getDestination(assignment);
      const holder = destination && findOwner(graph, destination);
      if (holder !== undefined && startLine <= lineNumber && lineNumber <= endLine) return holder;
    }
  }
  return undefined;
}

/** A holder with a destructor needs its reference until it is dropped. */
function getUseOffset({ position, code, range }: FlowNode): number {
  return position ?? (code.startsWith('drop(') ? (range?.to ?? 0) : 0);
}

export function measureBorrow(trace: VariableTrace, borrow: VariableAccess): BorrowExtent {
  const { graph } = trace;
  const { source } = graph;
  const liveNodes = trace.listLiveNodes(borrow);
  const holder = findHolder(trace, borrow.node);
  const outlivesBody = liveNodes.some(({ code }) => code === 'return');

  const startOffset = (borrow.node.closureRange ?? borrow.node.range)?.to ?? Infinity;
  const lastNode = maxBy(liveNodes, getUseOffset);
  const endOffset = lastNode === undefined ? 0 : getUseOffset(lastNode);
  const isPastStatement =
    endOffset > startOffset && /[;{]/.test(source.maskedText.slice(startOffset, endOffset - 1));
  if (!isPastStatement) return { holder, outlivesBody, endRange: null };

  const endLine = source.content.lineAt(endOffset);
  const lineRange = { from: endLine.from + endLine.text.search(/\S|$/), to: endLine.to };
  const extent = { holder, outlivesBody, endRange: lineRange };
  const isLoopEnd = liveNodes.some(
    ({ parent }) => parent !== null && isLoopEntry(parent) && parent.range?.to === endOffset,
  );
  // An `.await` is a loop too, but has no closing brace.
  if (isLoopEnd && source.maskedText[endOffset - 1] === '}')
    return { ...extent, endCause: 'loopEnd' };

  const holderUse = liveNodes.find(
    (node) =>
      holder !== undefined &&
      getUseOffset(node) > endLine.from &&
      node.accesses.some(({ mirPlace }) => findOwner(graph, mirPlace) === holder),
  );
  if (!holderUse?.range) return extent;
  const endCause = holderUse.position === null ? 'holderDrop' : 'holderUse';
  return { ...extent, endRange: holderUse.range, endCause };
}

export function describeHolder({ holder, endCause }: BorrowExtent): string | undefined {
  if (holder !== undefined) return `\`${holder.name}\``;
  return endCause === 'loopEnd' ? 'the loop' : undefined;
}
