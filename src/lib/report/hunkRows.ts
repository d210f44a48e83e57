import { diffArrays, diffWordsWithSpace } from 'diff';
import { zip } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';
import type { ReportHunk } from '@/lib/model/compilerReport';

/** Two lines that differ in more words than this have too little in common to compare. */
const MAX_CHANGED_WORD_COUNT = 40;

export interface HunkRow {
  kind: 'context' | 'removed' | 'added';
  /** In the new text for an added row, and in the old text otherwise. */
  line: number;
  text: string;
  /** The words by which a replaced line differs. */
  changedRanges: OffsetRange[];
}

/** Otherwise the diff would match the `)` of an added call with the old one that ends the line. */
function trimCommonPunctuation(oldText: string, newText: string): [string, string] {
  let addLengthPrefix = 0;
  while (
    addLengthPrefix < oldText.length &&
    oldText[addLengthPrefix] === newText[addLengthPrefix]
  ) {
    addLengthPrefix++;
  }
  const punctuation = /[)\]};,]*$/.exec(oldText.slice(addLengthPrefix))?.[0] ?? '';
  if (punctuation === '' || !newText.endsWith(punctuation)) return [oldText, newText];
  return [oldText.slice(0, -punctuation.length), newText.slice(0, -punctuation.length)];
}

function markChangedWords(removedRow: HunkRow, addedRow: HunkRow): void {
  const options = { maxEditLength: MAX_CHANGED_WORD_COUNT };
  const [oldText, newText] = trimCommonPunctuation(removedRow.text, addedRow.text);
  let oldOffset = 0;
  let newOffset = 0;
  for (const change of diffWordsWithSpace(oldText, newText, options) ?? []) {
    const { length } = change.value;
    if (change.removed) removedRow.changedRanges.push({ from: oldOffset, to: oldOffset + length });
    if (change.added) addedRow.changedRanges.push({ from: newOffset, to: newOffset + length });
    if (!change.added) oldOffset += length;
    if (!change.removed) newOffset += length;
  }
}

/** Returns the rows of a diff, without blank lines or the indentation that all lines share. */
export function getHunkRows({ line, oldText, newText }: ReportHunk): HunkRow[] {
  const oldLines = oldText.split('\n');
  const newLines = newText.split('\n');
  const indentLengths = [...oldLines, ...newLines].map((text) => text.search(/\S/));
  const indentLength = Math.min(...indentLengths.filter((length) => length >= 0));

  const rows: HunkRow[] = [];
  let oldLine = line;
  let newLine = line;
  for (const { added, removed, value } of diffArrays(oldLines, newLines)) {
    for (const text of value) {
      const fields = { text: text.slice(indentLength), changedRanges: [] };
      if (added) rows.push({ ...fields, kind: 'added', line: newLine });
      else rows.push({ ...fields, kind: removed ? 'removed' : 'context', line: oldLine });
      if (!added) oldLine++;
      if (!removed) newLine++;
    }
  }

  const visibleRows = rows.filter(({ text }) => text.trim() !== '');
  const removedRows = visibleRows.filter(({ kind }) => kind === 'removed');
  const addedRows = visibleRows.filter(({ kind }) => kind === 'added');
  if (removedRows.length === addedRows.length) {
    for (const pair of zip(removedRows, addedRows)) markChangedWords(...pair);
  }
  return visibleRows;
}
