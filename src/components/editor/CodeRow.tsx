import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { GridRow } from '@/components/grid/GridRow';
import { useEditorContext } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useTheme } from '@/hooks/useTheme';
import { areCodeRowsEqual, getCodeRow } from '@/lib/editor/layout/codeRow';
import { splitSpans } from '@/lib/editor/syntax/highlightCode';
import { buildGridRuns } from '@/lib/grid/gridRun';

import { Gutter } from './Gutter';
import { RowMark } from './RowMark';
import { getTokenColor } from './tokenColor';

interface CodeRowProps {
  rowIndex: number;
  /** A sticky row is one button, so it has no fold arrow. */
  isSticky?: boolean;
}

/** Subscribes to its own row, so that it renders only when that row's content changes. */
export function CodeRow({ rowIndex, isSticky = false }: CodeRowProps): ReactNode {
  const { geometry } = useEditorContext();
  const { metrics, gutterWidth, wrapOptions } = geometry;
  const { syntax } = useTheme();
  const row = useEditorState(
    useCallback((state) => getCodeRow(state, rowIndex, wrapOptions), [rowIndex, wrapOptions]),
    areCodeRowsEqual,
  );
  if (row === null) return null;

  const spans = splitSpans(row.text, row.tokens).map(({ text, kind }) => ({
    text,
    style: { color: getTokenColor(kind, syntax) },
  }));
  const runs = buildGridRuns(spans, {
    tabWidth: wrapOptions.tabWidth,
    startColumn: row.startColumn,
  });
  return (
    <>
      <Gutter
        lineNumber={row.lineNumber}
        foldState={isSticky ? null : row.foldState}
        markers={row.gutterMarkers}
        geometry={geometry}
      />
      <View style={{ marginLeft: gutterWidth }}>
        {row.marks.map((mark, index) => (
          <RowMark key={index} mark={mark} row={row} geometry={geometry} />
        ))}
        <GridRow runs={runs} metrics={metrics} />
      </View>
    </>
  );
}
