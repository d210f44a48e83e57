import type { ChangeDesc, RangeSet, RangeValue } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

/** A range set whose `revision` is unchanged when its ranges are only mapped through edits. */
export interface RevisedRanges<Value extends RangeValue> {
  ranges: RangeSet<Value>;
  revision: number;
}

/** Revisions are unique across views, because views share cached layouts. */
let lastRevision = 0;

export function reviseRanges<Value extends RangeValue>(
  ranges: RangeSet<Value>,
): RevisedRanges<Value> {
  return { ranges, revision: ++lastRevision };
}

export function mapRanges<Value extends RangeValue>(
  { ranges, revision }: RevisedRanges<Value>,
  changes: ChangeDesc,
): RevisedRanges<Value> {
  return { ranges: ranges.map(changes), revision };
}

/** Includes ranges that only touch an end of `range`. The order is not defined. */
export function listRanges<Value extends RangeValue>(
  ranges: RangeSet<Value>,
  range: OffsetRange,
): (OffsetRange & { value: Value })[] {
  const result: (OffsetRange & { value: Value })[] = [];
  ranges.between(range.from, range.to, (from, to, value) => {
    result.push({ from, to, value });
  });
  return result;
}

export function hasRanges(ranges: RangeSet<RangeValue>, { from, to }: OffsetRange): boolean {
  let isFound = false;
  ranges.between(from, to, () => {
    isFound = true;
    return false;
  });
  return isFound;
}

/** Removes the matching ranges that touch `range`. With no match, `current` is returned. */
export function removeRanges<Value extends RangeValue>(
  current: RevisedRanges<Value>,
  range: OffsetRange,
  isMatch: (range: OffsetRange) => boolean = () => true,
): RevisedRanges<Value> {
  if (!listRanges(current.ranges, range).some(isMatch)) return current;
  return reviseRanges(
    current.ranges.update({
      filterFrom: range.from,
      filterTo: range.to,
      filter: (from, to) => !isMatch({ from, to }),
    }),
  );
}
