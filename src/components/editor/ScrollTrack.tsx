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

/** A shorter file is crossed with one fling. */
const MIN_PAGE_COUNT_FOR_HANDLE = 3;
/** Until this share of lines has come or gone, no mark would move by more than a few dp. */
const MARK_TOLERANCE_RATIO = 0.01;

/** An error's mark is the wider one, so that color alone does not tell them apart. */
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

/** It keeps an earlier state for as long as it can, so that a keystroke visits no problem. */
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

/** The right edge of the code: where the problems are, and a handle while the user scrolls. */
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
