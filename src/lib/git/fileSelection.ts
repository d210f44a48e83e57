import { compact, intersection, xor } from 'es-toolkit';

import type { Hunk } from './hunks';

/**
 * The part of one file that the next commit includes. A list has the ids of the selected hunks, so
 * a hunk that appears or changes later is never selected.
 */
export type FileSelection = 'all' | 'none' | string[];

/** By path. A file without an entry is selected whole. */
export type FileSelections = ReadonlyMap<string, FileSelection>;

export function getSelection(selections: FileSelections, path: string): FileSelection {
  return selections.get(path) ?? 'all';
}

export function isHunkSelected(selection: FileSelection, hunkId: string): boolean {
  return Array.isArray(selection) ? selection.includes(hunkId) : selection === 'all';
}

function listHunkIds(hunks: readonly Hunk[]): string[] {
  return compact(hunks.map(({ id }) => id));
}

function listSelectedIds(selection: FileSelection, hunks: readonly Hunk[]): string[] {
  if (selection === 'none') return [];
  return selection === 'all' ? listHunkIds(hunks) : intersection(selection, listHunkIds(hunks));
}

/** Whether a selected hunk is not one of `hunks`. */
export function isSelectionStale(selection: FileSelection, hunks: readonly Hunk[]): boolean {
  return Array.isArray(selection) && listSelectedIds(selection, hunks).length < selection.length;
}

export function removeStaleIds(selection: FileSelection, hunks: readonly Hunk[]): FileSelection {
  if (!Array.isArray(selection)) return selection;
  const hunkIds = listSelectedIds(selection, hunks);
  return hunkIds.length === 0 ? 'none' : hunkIds;
}

export function toggleHunk(
  selection: FileSelection,
  hunks: readonly Hunk[],
  hunkId: string,
): FileSelection {
  const hunkIds = xor(listSelectedIds(selection, hunks), [hunkId]);
  if (hunkIds.length === 0) return 'none';
  return hunkIds.length === hunks.length ? 'all' : hunkIds;
}
