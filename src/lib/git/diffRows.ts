import { parsePatch, type StructuredPatch, type StructuredPatchHunk } from 'diff';

/** A row is one wrapping text view, which a minified file would make too tall to lay out. */
const MAX_ROW_LENGTH = 2_000;

interface DiffLine {
  kind: 'context' | 'added' | 'removed';
  /** 1-based; in the old file for a removed line, and in the new file otherwise. */
  lineNumber: number;
  text: string;
}

export type DiffRow = DiffLine | { kind: 'note'; text: string };

function getDisplayText(patchLine: string): string {
  const text = patchLine.slice(1).replace(/\r$/, '');
  return text.length > MAX_ROW_LENGTH ? `${text.slice(0, MAX_ROW_LENGTH)}…` : text;
}

function buildHunkRows(hunk: StructuredPatchHunk): DiffRow[] {
  let oldLineNumber = hunk.oldStart;
  let newLineNumber = hunk.newStart;
  const rows = hunk.lines.map((line): DiffRow => {
    const text = getDisplayText(line);
    if (line.startsWith('\\'))
      return { kind: 'note', text: 'No line break at the end of the file' };
    if (line.startsWith('-')) return { kind: 'removed', lineNumber: oldLineNumber++, text };
    if (line.startsWith('+')) return { kind: 'added', lineNumber: newLineNumber++, text };
    oldLineNumber++;
    return { kind: 'context', lineNumber: newLineNumber++, text };
  });
  return [{ kind: 'note', text: `From line ${hunk.newStart}` }, ...rows];
}

function buildFileRows({ isBinary, oldMode, newMode, hunks }: StructuredPatch): DiffRow[] {
  const notes: DiffRow[] = [];
  if (oldMode !== undefined && newMode !== undefined && oldMode !== newMode) {
    notes.push({ kind: 'note', text: `File mode changed from ${oldMode} to ${newMode}` });
  }
  if (isBinary) notes.push({ kind: 'note', text: 'This file is binary or larger than 5 MB' });
  return [...notes, ...hunks.flatMap(buildHunkRows)];
}

/** Converts the patch of one file to the rows of the diff screen. */
export function buildDiffRows(patch: string): DiffRow[] {
  return parsePatch(patch).flatMap(buildFileRows);
}
