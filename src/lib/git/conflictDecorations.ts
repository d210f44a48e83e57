import type { Text, TransactionSpec } from '@codemirror/state';
import { range } from 'es-toolkit';

import { type GutterMarker, type Mark, setGutterMarkers, setMarks } from '@/lib/editor/decorations';

import type { Conflict } from './conflictMarkers';
import { type Side, SIDES } from './unmergedFiles';

const DECORATION_SOURCE = 'conflicts';

const MARKER_LABELS = {
  myConflictSide: 'My side of a conflict',
  theirConflictSide: 'Their side of a conflict',
};

/** Tints the two sides of each conflict, and colors the lines around them as comments. */
export function decorateConflicts(
  content: Text,
  conflicts: readonly Conflict[],
  userSide: Side,
): TransactionSpec[] {
  const markers: GutterMarker[] = [];
  const marks: Mark[] = [];
  for (const { firstLineIndex, lastLineIndex, sides } of conflicts) {
    if (sides === null) continue;
    for (const lineIndex of range(firstLineIndex, lastLineIndex + 1)) {
      const { from, to } = content.line(lineIndex + 1);
      const isContent = SIDES.some((side) => sides[side].from <= from && from < sides[side].to);
      if (!isContent) marks.push({ from, to, style: { tokenKind: 'comment' } });
      if (sides.ours.to <= from && from < sides.theirs.from) continue;
      const side = from < sides.ours.to ? 'ours' : 'theirs';
      const kind = side === userSide ? 'myConflictSide' : 'theirConflictSide';
      markers.push({ offset: from, kind, label: MARKER_LABELS[kind] });
    }
  }
  return [setGutterMarkers(DECORATION_SOURCE, markers), setMarks(DECORATION_SOURCE, marks)];
}
