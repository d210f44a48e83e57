import type { Transaction } from '@codemirror/state';

/** Matches `std::arch`, `core::simd` and `std::{arch, ...}` on several lines. `grep -E` reads it too. */
export const SIMD_PATH_PATTERN = /\b(std|core)::(\{[^;]*)?\b(arch|simd)\b/;

/** Longer than a `use` declaration, and short enough to search at each keystroke. */
const CONTEXT_LENGTH = 1_000;

/** True when the text around a change names a module that the reduced standard library lacks. */
export function hasSimdReferenceNearChange({ changes, newDoc }: Transaction): boolean {
  const excerpts: string[] = [];
  changes.iterChangedRanges((_oldFrom, _oldTo, from, to) => {
    excerpts.push(newDoc.sliceString(Math.max(0, from - CONTEXT_LENGTH), to + CONTEXT_LENGTH));
  });
  return excerpts.some((excerpt) => SIMD_PATH_PATTERN.test(excerpt));
}
