import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';
import { range } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';
import { getColumnAtOffset } from '@/lib/grid/cells';

import type { Direction } from '../boundaries';
import { getIndentation, getIndentUnit, removeIndentLevel } from '../indentation';
import { getEmptyLineIndentation } from './autoIndent';
import { replaceRange } from './editSpec';
import { stepOverCloser } from './pairing';

/** A selection that ends at the start of a line does not include that line. */
function getSelectedLineRange({ doc, selection }: EditorState): OffsetRange {
  const { from, to, empty } = selection.main;
  return { from: doc.lineAt(from).from, to: doc.lineAt(empty ? to : to - 1).to };
}

/** Leaves out blank lines, unless the selection has no others. */
export function getSelectedLines(state: EditorState): Line[] {
  const { doc } = state;
  const { from, to } = getSelectedLineRange(state);
  const lineNumbers = range(doc.lineAt(from).number, doc.lineAt(to).number + 1);
  const lines = lineNumbers.map((lineNumber) => doc.line(lineNumber));
  const textLines = lines.filter((line) => line.text.trim() !== '');
  return textLines.length > 0 ? textLines : lines;
}

/** Keeps the selection on the same text, and the cursor after anything inserted at it. */
export function editLines(state: EditorState, changeSpec: ChangeSpec): TransactionSpec {
  const changes = state.changes(changeSpec);
  const selection = state.selection.map(changes, 1);
  return { changes, selection, scrollIntoView: true, userEvent: 'input.command' };
}

function getSelectionIndentUnit({ doc, selection }: EditorState, tabWidth: number): string {
  return getIndentUnit(doc, doc.lineAt(selection.main.from), tabWidth);
}

export function indentLines(state: EditorState, tabWidth: number): TransactionSpec {
  const insert = getSelectionIndentUnit(state, tabWidth);
  return editLines(
    state,
    getSelectedLines(state).map(({ from }) => ({ from, insert })),
  );
}

export function outdentLines(state: EditorState, tabWidth: number): TransactionSpec {
  const indentUnit = getSelectionIndentUnit(state, tabWidth);
  const changes = getSelectedLines(state).map(({ from, text }) => {
    const indentation = getIndentation(text);
    const keptLength = removeIndentLevel(indentation, indentUnit).length;
    return { from: from + keptLength, to: from + indentation.length };
  });
  return editLines(state, changes);
}

/** Indents a selection, steps over a closer, or advances to the block's level or next tab stop. */
export function insertTab(state: EditorState, tabWidth: number): TransactionSpec {
  const { head, empty } = state.selection.main;
  if (!empty) return indentLines(state, tabWidth);
  const line = state.doc.lineAt(head);
  const isAfterIndentation = head - line.from > getIndentation(line.text).length;
  const step = isAfterIndentation ? stepOverCloser(state) : null;
  if (step !== null) return step;
  const column = getColumnAtOffset(line.text, head - line.from, { tabWidth });
  const indentUnit = getSelectionIndentUnit(state, tabWidth);
  const text =
    getEmptyLineIndentation(state, tabWidth) || indentUnit.slice(column % indentUnit.length);
  return replaceRange('input.type', state.selection.main, text);
}

export function moveLines(state: EditorState, direction: Direction): TransactionSpec {
  const { doc } = state;
  const { from, to } = getSelectedLineRange(state);
  if (direction < 0 ? from === 0 : to === doc.length) return {};
  const neighbor = doc.lineAt(direction < 0 ? from - 1 : to + 1);
  const changes =
    direction < 0
      ? [
          { from: neighbor.from, to: from },
          { from: to, insert: `\n${neighbor.text}` },
        ]
      : [
          { from, insert: `${neighbor.text}\n` },
          { from: to, to: neighbor.to },
        ];
  const shiftOffset = (offset: number): number =>
    Math.min(doc.length, offset + direction * (neighbor.length + 1));
  const { anchor, head } = state.selection.main;
  const selection = { anchor: shiftOffset(anchor), head: shiftOffset(head) };
  return { ...editLines(state, changes), selection };
}

/** The copy goes above, so the selection ends up in the lower of the two. */
export function duplicateLines(state: EditorState): TransactionSpec {
  const { from, to } = getSelectedLineRange(state);
  return editLines(state, { from, insert: `${state.sliceDoc(from, to)}\n` });
}

export function deleteLines(state: EditorState): TransactionSpec {
  const { from, to } = getSelectedLineRange(state);
  const isLastLine = to === state.doc.length;
  const deletedRange = isLastLine ? { from: Math.max(0, from - 1), to } : { from, to: to + 1 };
  return replaceRange('input.command', deletedRange);
}
