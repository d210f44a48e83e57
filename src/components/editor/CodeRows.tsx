import { type ReactNode, type Ref, useEffect, useState } from 'react';

import { GridList, type GridListHandle } from '@/components/grid/GridList';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { BOTTOM_PADDING } from '@/lib/editor/layout/editorGeometry';
import { viewportLinesField } from '@/lib/editor/viewportLines';

import { CodeOverlay } from './CodeOverlay';
import { CodeRow } from './CodeRow';
import { CodeUnderlay } from './CodeUnderlay';

interface CodeRowsProps {
  ref: Ref<GridListHandle>;
  onScroll: (top: number) => void;
}

/**
 * The offscreen rows that stay mounted during typing. Each mounted row adds to keystroke latency,
 * and typing scrolls one row at a time. A drag restores the default draw distance.
 */
const TYPING_BUFFER_ROW_COUNT = 2;

/** A new row count costs FlashList two commits, so while typing it grows in steps of blank rows. */
const TYPING_ROW_COUNT_STEP = 64;

const UNDERLAY = <CodeUnderlay />;
const OVERLAY = <CodeOverlay />;

function renderRow(rowIndex: number): ReactNode {
  return <CodeRow rowIndex={rowIndex} />;
}

/** The list of rows. It renders when their number changes, and not when their text does. */
export function CodeRows({ ref, onScroll }: CodeRowsProps): ReactNode {
  const { editor, geometry } = useEditorContext();
  const { metrics, wrapOptions } = geometry;
  const extraPadding = useEditorView((state) => state.extraPadding);
  const [isTyping, setIsTyping] = useState(false);
  const step = isTyping ? TYPING_ROW_COUNT_STEP : 1;
  const rowCount = useEditorState(
    (state) => Math.ceil(getDisplayMap(state, wrapOptions).rowCount / step) * step,
  );

  useEffect(
    () =>
      editor.onTransaction(({ state, docChanged }) => {
        const { isScrolling } = state.field(viewportLinesField);
        if (isTyping && isScrolling) setIsTyping(false);
        if (!isTyping && !isScrolling && docChanged) setIsTyping(true);
      }),
    [editor, isTyping],
  );

  return (
    <GridList
      ref={ref}
      rowCount={rowCount}
      metrics={metrics}
      renderRow={renderRow}
      underlay={UNDERLAY}
      overlay={OVERLAY}
      paddingBottom={BOTTOM_PADDING + extraPadding}
      drawDistance={isTyping ? TYPING_BUFFER_ROW_COUNT * metrics.rowHeight : undefined}
      onScroll={onScroll}
      onScrollBeginDrag={() => setIsTyping(false)}
    />
  );
}
