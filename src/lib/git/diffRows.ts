import { INITIAL_LINE_STATE, type Language, type LineState } from '@/lib/editor/syntax/Language';

import { applyHunks, type FileDiff, type Hunk, splitLines } from './hunks';

/** A row is one wrapping text view, which a minified file would make too tall to lay out. */
const MAX_ROW_LENGTH = 2_000;

const CONTEXT_LINE_COUNT = 3;

/** The old or the new file. */
interface DiffSide {
  lines: readonly string[];
  /** Returns the syntax state at the start of a line. */
  getStartState: (lineIndex: number) => LineState;
}

export interface DiffLine {
  kind: 'context' | 'added' | 'removed';
  hunk: Hunk;
  /** The old file for a removed line, and the new file otherwise. */
  side: DiffSide;
  /** In `side`. */
  lineIndex: number;
  /** With its line break. */
  line: string;
}

export type DiffRow = DiffLine | { kind: 'hunk'; hunk: Hunk } | { kind: 'note'; text: string };

function createNote(text: string): DiffRow {
  return { kind: 'note', text };
}

/** Drops the line break, and replaces the lone surrogates that stand for bytes that are not UTF-8. */
export function getDisplayText(line: string): string {
  const text = line.length > MAX_ROW_LENGTH ? `${line.slice(0, MAX_ROW_LENGTH)}…` : line;
  return text.replace(/\r?\n$/, '').replace(/[\ud800-\udfff]/gu, '\uFFFD');
}

/** Returns text such as `lines 4–6`. A deletion is named by the line that follows it. */
export function describeHunkLines({ newIndex, addedLines }: Hunk): string {
  return addedLines.length > 1
    ? `lines ${newIndex + 1}–${newIndex + addedLines.length}`
    : `line ${newIndex + 1}`;
}

/** Scans from the top, because a string can open above a hunk, but only as far as rows are drawn. */
function createSide(lines: readonly string[], language: Language): DiffSide {
  const states = [INITIAL_LINE_STATE];
  return {
    lines,
    getStartState(lineIndex) {
      for (const line of lines.slice(states.length - 1, lineIndex)) {
        const startState = states.at(-1) ?? INITIAL_LINE_STATE;
        states.push(language.scanLiterals(line.trimEnd(), startState).endState);
      }
      return states[lineIndex] ?? INITIAL_LINE_STATE;
    },
  };
}

function buildLineRows({ hunks, oldFile }: FileDiff, language: Language): DiffRow[] {
  const oldSide = createSide(splitLines(oldFile?.text ?? ''), language);
  // Only a modified regular file has unchanged lines, and its hunks have ids.
  const keptLines = hunks[0]?.id === null ? [] : oldSide.lines;
  const newSide = createSide(applyHunks(keptLines, hunks), language);
  const rows: DiffRow[] = [];

  function addLines(
    kind: DiffLine['kind'],
    hunk: Hunk,
    startIndex: number,
    lines: readonly string[],
  ): void {
    const side = kind === 'removed' ? oldSide : newSide;
    lines.forEach((line, index) =>
      rows.push({ kind, hunk, side, lineIndex: startIndex + index, line }),
    );
    if (kind !== 'context' && lines.at(-1)?.endsWith('\n') === false) {
      rows.push(createNote('No line break at the end of the file'));
    }
  }

  let shownLineCount = 0;
  hunks.forEach((hunk, hunkIndex) => {
    const endIndex = hunk.newIndex + hunk.addedLines.length;
    // Two hunks that are close share the lines between them.
    const gapLineCount = (hunks[hunkIndex + 1]?.newIndex ?? Infinity) - endIndex;
    const startIndex = Math.max(shownLineCount, hunk.newIndex - CONTEXT_LINE_COUNT);
    shownLineCount = endIndex + Math.min(CONTEXT_LINE_COUNT, Math.floor(gapLineCount / 2));

    rows.push({ kind: 'hunk', hunk });
    addLines('context', hunk, startIndex, newSide.lines.slice(startIndex, hunk.newIndex));
    addLines('removed', hunk, hunk.oldIndex, hunk.removedLines);
    addLines('added', hunk, hunk.newIndex, hunk.addedLines);
    addLines('context', hunk, endIndex, newSide.lines.slice(endIndex, shownLineCount));
  });
  return rows;
}

function getLineEnding(line = ''): 'CRLF' | 'LF' | null {
  if (line.endsWith('\r\n')) return 'CRLF';
  return line.endsWith('\n') ? 'LF' : null;
}

/** Describes the changes that the lines do not show. */
function buildFileNotes({ isBinary, modeChange, hunks }: FileDiff): DiffRow[] {
  const notes = [];
  if (modeChange !== null) {
    notes.push(`File mode changed from ${modeChange.oldMode} to ${modeChange.newMode}`);
  }
  const oldEnding = getLineEnding(hunks[0]?.removedLines[0]);
  const newEnding = getLineEnding(hunks[0]?.addedLines[0]);
  if (oldEnding !== null && newEnding !== null && oldEnding !== newEnding) {
    notes.push(`Line endings changed from ${oldEnding} to ${newEnding}`);
  }
  if (isBinary) notes.push('This file is binary or larger than 5 MB');
  return notes.map(createNote);
}

export function buildDiffRows(diff: FileDiff, language: Language): DiffRow[] {
  return buildFileNotes(diff).concat(buildLineRows(diff, language));
}
