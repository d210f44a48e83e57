import { parsePatch, type StructuredPatch, type StructuredPatchHunk } from 'diff';

import { INITIAL_LINE_STATE, type Language, type LineState } from '@/lib/editor/syntax/Language';

/** A row is one wrapping text view, which a minified file would make too tall to lay out. */
const MAX_ROW_LENGTH = 2_000;

interface DiffLine {
  kind: 'context' | 'added' | 'removed';
  /** 1-based; in the old file for a removed line, and in the new file otherwise. */
  lineNumber: number;
  text: string;
  /** The syntax state at the start of the line, in the same file as `lineNumber`. */
  startState: LineState;
}

export type DiffRow = DiffLine | { kind: 'note'; text: string };

/** The position of the next line in the old or the new file. */
type FileCursor = Pick<DiffLine, 'lineNumber' | 'startState'>;

function createNote(text: string): DiffRow {
  return { kind: 'note', text };
}

function getDisplayText(line: string): string {
  const text = line.replace(/\r$/, '');
  return text.length > MAX_ROW_LENGTH ? `${text.slice(0, MAX_ROW_LENGTH)}…` : text;
}

/** Reads both files from the top, because a string or comment can open above a hunk. */
function buildLineRows(
  hunks: readonly StructuredPatchHunk[],
  oldLines: readonly string[],
  language: Language,
): DiffRow[] {
  let oldCursor: FileCursor = { lineNumber: 1, startState: INITIAL_LINE_STATE };
  let newCursor = oldCursor;

  function advanceCursor({ lineNumber, startState }: FileCursor, line: string): FileCursor {
    const { endState } = language.scanLiterals(line, startState);
    return { lineNumber: lineNumber + 1, startState: endState };
  }

  function readLine(kind: DiffLine['kind'], line: string): DiffLine {
    const cursor = kind === 'removed' ? oldCursor : newCursor;
    if (kind !== 'added') oldCursor = advanceCursor(oldCursor, line);
    if (kind !== 'removed') newCursor = advanceCursor(newCursor, line);
    return { kind, text: getDisplayText(line), ...cursor };
  }

  function readPatchLine(patchLine: string): DiffRow {
    if (patchLine.startsWith('\\')) return createNote('No line break at the end of the file');
    if (patchLine.startsWith('-')) return readLine('removed', patchLine.slice(1));
    return readLine(patchLine.startsWith('+') ? 'added' : 'context', patchLine.slice(1));
  }

  return hunks.flatMap((hunk) => {
    while (oldCursor.lineNumber < hunk.oldStart) {
      readLine('context', oldLines[oldCursor.lineNumber - 1] ?? '');
    }
    return [createNote(`From line ${hunk.newStart}`), ...hunk.lines.map(readPatchLine)];
  });
}

/** Returns the ending of the first line that has `sign` and a line break. */
function findLineEnding(patchLines: readonly string[], sign: '+' | '-'): 'CRLF' | 'LF' | null {
  const line = patchLines.find(
    (text, index) => text.startsWith(sign) && !patchLines[index + 1]?.startsWith('\\'),
  );
  if (line === undefined) return null;
  return line.endsWith('\r') ? 'CRLF' : 'LF';
}

/** Describes the changes that the lines do not show. */
function buildFileNotes({ isBinary, oldMode, newMode, hunks }: StructuredPatch): DiffRow[] {
  const notes = [];
  if (oldMode !== undefined && newMode !== undefined && oldMode !== newMode) {
    notes.push(`File mode changed from ${oldMode} to ${newMode}`);
  }
  const oldEnding = findLineEnding(hunks[0]?.lines ?? [], '-');
  const newEnding = findLineEnding(hunks[0]?.lines ?? [], '+');
  if (oldEnding !== null && newEnding !== null && oldEnding !== newEnding) {
    notes.push(`Line endings changed from ${oldEnding} to ${newEnding}`);
  }
  if (isBinary) notes.push('This file is binary or larger than 5 MB');
  return notes.map(createNote);
}

/** Converts the patch of one file to the rows of the diff screen. `oldText` affects only colors. */
export function buildDiffRows(patch: string, oldText: string, language: Language): DiffRow[] {
  return parsePatch(patch).flatMap((file) => [
    ...buildFileNotes(file),
    ...buildLineRows(file.hunks, oldText.split('\n'), language),
  ]);
}
