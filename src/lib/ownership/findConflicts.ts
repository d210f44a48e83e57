import { escapeRegExp, upperFirst } from 'es-toolkit';

import { getOffsetRange, type OffsetRange } from '@/lib/documents/positions';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { describeHolder, measureBorrow } from './BorrowExtent';
import { describeSubject, getAccessRange } from './describeAccess';
import { type AccessKind, doPlacesOverlap } from './mir';
import type { OwnershipEvent } from './OwnershipReport';
import { listScopeEnds } from './scopeEvents';
import { getLineNumber } from './SourceCode';
import { isWholeAccess, type VariableAccess, type VariableTrace } from './VariableTrace';

const UNINITIALIZED_CODE = 'E0381';
const MOVED_CODE = 'E0382';
/** The error codes for an access that conflicts with a live borrow. */
const BORROWED_CODES = ['E0499', 'E0500', 'E0501', 'E0502', 'E0503', 'E0505', 'E0506', 'E0524'];
/** The error codes for a borrow that outlives its variable. */
const DANGLING_CODES = ['E0373', 'E0515', 'E0597'];
/**
 * The error codes for a mutation of an immutable place, or a move out of a place that forbids it.
 */
const FORBIDDEN_ACCESS_CODES = ['E0384', 'E0507', 'E0594', 'E0596'];

const PARTICIPLES: Partial<Record<AccessKind, string>> = {
  assign: 'changed',
  borrow: 'borrowed',
  move: 'moved',
  mutableBorrow: 'borrowed mutably',
};

export type CompilerError = Pick<Diagnostic, 'code' | 'message' | 'range'>;

type Explanation = Pick<OwnershipEvent, 'sentence' | 'relatedRanges'>;

/** A compiler error, with the facts that cause it. */
export interface Conflict extends Explanation {
  range: OffsetRange;
  /** The rejected access. There is none when the variable goes out of scope. */
  access?: VariableAccess;
  blockingBorrow?: VariableAccess;
}

function explainBorrow(trace: VariableTrace, clause: string, borrow: VariableAccess): Explanation {
  const { source } = trace.graph;
  const extent = measureBorrow(trace, borrow);
  const { endRange, outlivesBody } = extent;
  const holder = describeHolder(extent);
  const startRange = getAccessRange(trace, borrow);
  const adverb = borrow.kind === 'mutableBorrow' ? ' mutably' : '';
  const cause = holder === undefined ? 'it is still borrowed' : `${holder} still borrows it`;
  const start = `${clause} ${cause}${adverb}. That borrow begins on line ${getLineNumber(source, startRange.from)}`;
  if (outlivesBody) {
    return { sentence: `${start} and has to outlive the function.`, relatedRanges: [startRange] };
  }
  if (endRange === null) return { sentence: `${start}.`, relatedRanges: [startRange] };
  return {
    sentence: `${start} and is needed until line ${getLineNumber(source, endRange.from)}.`,
    relatedRanges: [startRange, endRange],
  };
}

function explainBlockedAccess(trace: VariableTrace, access: VariableAccess): Conflict[] {
  const isRead = ['borrow', 'copy', 'read'].includes(access.kind);
  const subject = upperFirst(describeSubject(trace, access));
  const clause = `${subject} can't be ${PARTICIPLES[access.kind] ?? 'read'} here, because`;
  return trace
    .getFacts(access.node)
    .borrows.filter(({ kind }) => kind === 'mutableBorrow' || !isRead)
    .filter(({ mirPlace }) => doPlacesOverlap(mirPlace, access.mirPlace))
    .map((blockingBorrow) => ({
      ...explainBorrow(trace, clause, blockingBorrow),
      range: getAccessRange(trace, access),
      access,
      blockingBorrow,
    }));
}

function explainUseAfterMove(trace: VariableTrace, access: VariableAccess): Conflict[] {
  const { graph, variable } = trace;
  const { moves, mayHaveValue } = trace.getFacts(access.node);
  const range = getAccessRange(trace, access);
  const clause = `${upperFirst(describeSubject(trace, access))} can't be used here, because`;
  return moves
    .filter(({ mirPlace }) => doPlacesOverlap(mirPlace, access.mirPlace))
    .map((move) => {
      const moveRange = getAccessRange(trace, move);
      const isWhole = isWholeAccess(move, variable);
      const isInLoop = moveRange.from >= range.from && move.node.depth >= access.node.depth;
      const words = [
        clause,
        isWhole ? 'its value' : describeSubject(trace, move),
        isWhole && mayHaveValue && !isInLoop ? 'may have moved' : 'moved',
        `on line ${getLineNumber(graph.source, moveRange.from)}`,
      ];
      const sentence = `${words.join(' ')}${isInLoop ? ', in an earlier round of the loop' : ''}.`;
      return { sentence, range, access, relatedRanges: [moveRange] };
    });
}

function explainDanglingBorrow(trace: VariableTrace): Conflict[] {
  const clause = `\`${trace.variable.name}\` goes out of scope here, but`;
  return listScopeEnds(trace).flatMap(({ range, facts }) =>
    facts.borrows
      .filter(({ mirPlace }) => !mirPlace.isIndirect)
      .map((blockingBorrow) => ({
        ...explainBorrow(trace, clause, blockingBorrow),
        range,
        blockingBorrow,
      })),
  );
}

/** Returns the possible explanations of `error`, the best first. */
function explainError(
  trace: VariableTrace,
  uses: readonly VariableAccess[],
  error: CompilerError,
): Conflict[] {
  const { code = '' } = error;
  if (DANGLING_CODES.includes(code)) return explainDanglingBorrow(trace);

  const { from, to } = getOffsetRange(trace.graph.source.content, error.range);
  const accesses = uses.filter(
    ({ node: { range } }) => range && range.from < to && range.to > from,
  );
  const [title = ''] = error.message.split('\n');
  const sentence =
    code === UNINITIALIZED_CODE
      ? `\`${trace.variable.name}\` can't be used here, because it may have no value yet.`
      : `The compiler rejects this: ${title}.`;
  const plainConflicts = accesses.map((access) => ({
    sentence,
    access,
    range: getAccessRange(trace, access),
    relatedRanges: [],
  }));

  if (code === MOVED_CODE) {
    return [...accesses.flatMap((access) => explainUseAfterMove(trace, access)), ...plainConflicts];
  }
  if (BORROWED_CODES.includes(code)) {
    return [
      ...accesses.flatMap((access) => explainBlockedAccess(trace, access)),
      ...plainConflicts,
    ];
  }
  return code === UNINITIALIZED_CODE || FORBIDDEN_ACCESS_CODES.includes(code) ? plainConflicts : [];
}

/** Reports only the compiler's errors. The facts of `trace` supply the cause of each. */
export function findConflicts(
  trace: VariableTrace,
  uses: readonly VariableAccess[],
  errors: readonly CompilerError[],
): Conflict[] {
  const namePattern = new RegExp(`\`[*(]*(r#)?${escapeRegExp(trace.variable.name)}[\`.[)]`);
  return errors
    .filter(({ message }) => namePattern.test(message))
    .flatMap((error) => explainError(trace, uses, error).slice(0, 1));
}
