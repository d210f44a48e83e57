import type { ChangeSpec, EditorState, Text } from '@codemirror/state';
import { range } from 'es-toolkit';

import { findGutterMarkers, type GutterMarker, type MarkedChange } from '../editor/decorations';
import { getCodeRow } from '../editor/layout/codeRow';
import type { EditorGeometry } from '../editor/layout/editorGeometry';
import { getPositionAtPoint, type Point } from '../grid/geometry';
import { computeLineChanges, type LineChange } from './lineChanges';

const MARKER_LABELS = { added: 'Added line', modified: 'Changed line', deleted: 'Deleted lines' };

function getMarkerKind({ lineCount, oldLines }: LineChange): keyof typeof MARKER_LABELS {
  if (lineCount === 0) return 'deleted';
  return oldLines.length === 0 ? 'added' : 'modified';
}

function createRevertEdit(
  content: Text,
  { startIndex, lineCount, oldLines }: LineChange,
): ChangeSpec {
  const endIndex = startIndex + lineCount;
  if (endIndex < content.lines) {
    const insert = [...oldLines, ''].join('\n');
    return { from: content.line(startIndex + 1).from, to: content.line(endIndex + 1).from, insert };
  }
  if (startIndex === 0) return { from: 0, to: content.length, insert: oldLines.join('\n') };
  // The last line has no trailing line break, so the edit includes the preceding one.
  return {
    from: content.line(startIndex).to,
    to: content.length,
    insert: ['', ...oldLines].join('\n'),
  };
}

/** Marks each changed line of `content`. A deletion marks the line that follows it, or the last. */
export function createChangeMarkers(baseLines: string[], content: Text): GutterMarker[] {
  return computeLineChanges(baseLines, content.toJSON()).flatMap((lineChange) => {
    const { startIndex, lineCount, oldLines } = lineChange;
    const kind = getMarkerKind(lineChange);
    const change = { oldLines, content, revertEdit: createRevertEdit(content, lineChange) };
    return range(startIndex, startIndex + Math.max(1, lineCount)).map((lineIndex) => ({
      offset: content.line(Math.min(lineIndex + 1, content.lines)).from,
      kind,
      label: MARKER_LABELS[kind],
      change,
    }));
  });
}

export function findCursorChange(state: EditorState): MarkedChange | undefined {
  const line = state.doc.lineAt(state.selection.main.head);
  return findGutterMarkers(state, line).find(({ change }) => change !== undefined)?.change;
}

/**
 * Returns the change marker under a tap. `point` is relative to the first cell of the text. A fold
 * arrow in the same row takes the tap when it is closed, or when the line is new and has no old text.
 */
export function findChangeMarkerAtPoint(
  state: EditorState,
  point: Point,
  { metrics, wrapOptions }: EditorGeometry,
): GutterMarker | undefined {
  if (point.x >= 0) return undefined;
  const row = getCodeRow(state, getPositionAtPoint(point, metrics).row, wrapOptions);
  if (row === null || row.foldState === 'folded') return undefined;
  return row.gutterMarkers.find(
    ({ change, kind }) => change !== undefined && (kind !== 'added' || row.foldState === null),
  );
}
