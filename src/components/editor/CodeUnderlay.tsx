import { isEqual } from 'es-toolkit';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { SelectionHighlight } from '@/components/grid/SelectionHighlight';
import { useEditorContext } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useSelectionPositions } from '@/hooks/editor/useSelectionPositions';
import { isOffsetHidden } from '@/lib/editor/folding/folds';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { findBracketPairAtCursor } from '@/lib/editor/syntax/brackets';
import { getCellRectangle, type GridPosition } from '@/lib/grid/geometry';

function CurrentRowHighlight(): ReactNode {
  const { metrics, wrapOptions } = useEditorContext().geometry;
  const row = useEditorState((state) => {
    const { head, assoc } = state.selection.main;
    return getDisplayMap(state, wrapOptions).getCursorPosition(head, assoc).row;
  });
  const { top, height } = getCellRectangle({ row, column: 0 }, metrics);
  return <View className="absolute inset-x-0 bg-current-line" style={{ top, height }} />;
}

function BracketHighlight(): ReactNode {
  const { metrics, wrapOptions } = useEditorContext().geometry;
  const positions = useEditorState<GridPosition[]>(
    useCallback(
      (state) =>
        findBracketPairAtCursor(state)
          .filter((offset) => !isOffsetHidden(state, offset))
          .map((from) => ({ from, to: from + 1 }))
          .map((range) => getDisplayMap(state, wrapOptions).getRangePositions(range).start),
      [wrapOptions],
    ),
    isEqual,
  );
  return positions.map((position, index) => (
    <View
      key={index}
      testID="matching-bracket"
      className="absolute rounded-xs border border-border bg-selection"
      style={getCellRectangle(position, metrics)}
    />
  ));
}

/** The fills behind the code. They are not part of a row, so moving the cursor renders no row. */
export function CodeUnderlay(): ReactNode {
  const { metrics, gutterWidth, wrapOptions } = useEditorContext().geometry;
  const selection = useSelectionPositions();
  return (
    <>
      {selection === null && <CurrentRowHighlight />}
      <View className="absolute inset-y-0 right-0" style={{ left: gutterWidth }}>
        {selection === null ? (
          <BracketHighlight />
        ) : (
          <SelectionHighlight
            {...selection}
            columnCount={wrapOptions.columnCount}
            metrics={metrics}
          />
        )}
      </View>
    </>
  );
}
