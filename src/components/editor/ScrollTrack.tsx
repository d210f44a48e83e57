import type { EditorState } from '@codemirror/state';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { getProblemRevision } from '@/lib/editor/decorations';
import { foldsField } from '@/lib/editor/folding/folds';
import { getContentHeight } from '@/lib/editor/layout/editorGeometry';
import { findProblemMarks } from '@/lib/editor/layout/scrollTrack';

import { ScrollHandle, type ScrollHandleProps } from './ScrollHandle';

/** A file with fewer screens than this gets no handle, since one fling scrolls through it. */
const MIN_PAGE_COUNT_FOR_HANDLE = 3;
/** Marks are not recomputed until the line count changes by this fraction, which is a few dp. */
const MARK_TOLERANCE_RATIO = 0.01;

/** An error's mark is wider than a warning's, so that color is not the only difference. */
const MARK_CLASSES = {
  error: 'absolute right-0 -mt-0.5 h-1 w-2.5 rounded-l-full bg-error',
  warning: 'absolute right-0 -mt-0.5 h-1 w-1.5 rounded-l-full bg-warning',
};

function haveSameMarks(first: EditorState, second: EditorState): boolean {
  return (
    getProblemRevision(first) === getProblemRevision(second) &&
    first.field(foldsField).revision === second.field(foldsField).revision &&
    Math.abs(first.doc.lines - second.doc.lines) <= first.doc.lines * MARK_TOLERANCE_RATIO
  );
}

/** Re-renders only when `haveSameMarks` is false, so a keystroke does not iterate the problems. */
const ProblemMarks = memo(function ProblemMarks(): ReactNode {
  const { geometry } = useEditorContext();
  const viewportHeight = useEditorView(({ viewport }) => viewport.height);
  const state = useEditorState((editorState) => editorState, haveSameMarks);
  return findProblemMarks(state, geometry, viewportHeight).map(({ top, severity }) => (
    <View
      key={top}
      testID={`${severity}-scroll-mark`}
      pointerEvents="none"
      className={MARK_CLASSES[severity]}
      style={{ top }}
    />
  ));
});

/** The right edge of the code: a mark per problem, and a handle while the user scrolls. */
export const ScrollTrack = memo(function ScrollTrack({ onDrag }: ScrollHandleProps): ReactNode {
  const { geometry } = useEditorContext();
  const viewportHeight = useEditorView(({ viewport }) => viewport.height);
  const hasScrolled = useEditorView((state) => state.hasUserScrolled);
  const pageCount = useEditorState((state) =>
    Math.floor(getContentHeight(state, geometry) / viewportHeight),
  );
  return (
    <>
      {pageCount > 0 && <ProblemMarks />}
      {hasScrolled && pageCount >= MIN_PAGE_COUNT_FOR_HANDLE && <ScrollHandle onDrag={onDrag} />}
    </>
  );
});
