import { isEqual, sortBy } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import type { FlowGraph, Variable } from './FlowGraph';
import { isWithinPlace } from './mir';
import { isWithinRange } from './SourceCode';

function isMentionedAt({ nodes }: FlowGraph, variable: Variable, nameRange: OffsetRange): boolean {
  return nodes.some(({ closureRange, range, position, accesses }) => {
    const mentionRange = closureRange ?? range;
    if (position === null || mentionRange === null) return false;
    return (
      isWithinRange(nameRange, mentionRange) &&
      accesses.some(
        ({ kind, mirPlace }) =>
          isWithinPlace(mirPlace, variable.mirPlace) &&
          // In `let a = a.len()`, the assignment to the new `a` has a span around the old one.
          (kind !== 'assign' ||
            mirPlace.projections.length > 0 ||
            mentionRange.from === nameRange.from),
      )
    );
  });
}

function findInGraph(graph: FlowGraph, nameRange: OffsetRange): Variable | undefined {
  const { content, maskedText } = graph.source;
  const isField = /^[^.]\.$/.test(maskedText.slice(nameRange.from - 2, nameRange.from));
  if (isField) return undefined;
  const name = content.sliceString(nameRange.from, nameRange.to);
  // What a closure captures by reference belongs to the enclosing body.
  const candidates = graph.variables.filter(
    (variable) => variable.name === name && variable.mirPlace.projections.at(-1) !== '*',
  );
  const match =
    candidates.find(
      ({ range, mirPlace }) => mirPlace.projections.length === 0 && isEqual(range, nameRange),
    ) ?? candidates.find((variable) => isMentionedAt(graph, variable, nameRange));
  return candidates.find(({ range }) => isEqual(range, match?.range));
}

/** Finds the variable that is declared or used at `nameRange`, in the innermost body that owns it. */
export function findVariable(
  graphs: readonly FlowGraph[],
  nameRange: OffsetRange,
): { graph: FlowGraph; variable: Variable } | undefined {
  for (const graph of sortBy(graphs, [({ body }) => -body.name.length])) {
    const variable = findInGraph(graph, nameRange);
    if (variable !== undefined) return { graph, variable };
  }
  return undefined;
}
