import { memo, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { GridList, type GridListHandle } from '@/components/grid/GridList';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useViewportController } from '@/hooks/editor/useViewportController';
import { useScrollRequest } from '@/hooks/useScrollRequest';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { BOTTOM_PADDING, getContentWidth } from '@/lib/editor/layout/editorGeometry';

import { CodeGestures } from './CodeGestures';
import { CodeOverlay } from './CodeOverlay';
import { CodeRow } from './CodeRow';
import { CodeUnderlay } from './CodeUnderlay';
import { ScrollTrack } from './ScrollTrack';

const UNDERLAY = <CodeUnderlay />;
const OVERLAY = <CodeOverlay />;

function renderRow(rowIndex: number): ReactNode {
  return <CodeRow rowIndex={rowIndex} />;
}

/** The scrolling part of the editor. It renders only when the size of the content changes. */
export const CodeViewport = memo(function CodeViewport(): ReactNode {
  const { geometry } = useEditorContext();
  const viewportWidth = useEditorView(({ viewport }) => viewport.width);
  const extraPadding = useEditorView((state) => state.extraPadding);
  const rowCount = useEditorState((state) => getDisplayMap(state, geometry.wrapOptions).rowCount);
  const contentWidth = useEditorState((state) => getContentWidth(state, geometry, viewportWidth));

  const listRef = useRef<GridListHandle>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const horizontalScroll = useScrollRequest(
    useCallback((x) => scrollViewRef.current?.scrollTo({ x, animated: false }), []),
  );
  const controller = useViewportController(
    useCallback(
      ({ x, y }) => {
        horizontalScroll.scrollTo(x);
        listRef.current?.scrollTo(y);
      },
      [horizontalScroll],
    ),
  );

  return (
    <>
      <CodeGestures
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is hidden behind another can have no size.
          if (layout.width > 0) controller.handleResize(layout.width, layout.height);
        }}
      >
        <ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEnabled={!geometry.isWrapped}
          keyboardShouldPersistTaps="always"
          scrollEventThrottle={16}
          onScrollBeginDrag={horizontalScroll.cancelScroll}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            horizontalScroll.recordScrollOffset(contentOffset.x);
            controller.handleScroll({ left: contentOffset.x });
          }}
        >
          <View style={{ width: contentWidth }}>
            <GridList
              ref={listRef}
              rowCount={rowCount}
              metrics={geometry.metrics}
              renderRow={renderRow}
              underlay={UNDERLAY}
              overlay={OVERLAY}
              paddingBottom={BOTTOM_PADDING + extraPadding}
              onScroll={(top) => controller.handleScroll({ top })}
            />
          </View>
        </ScrollView>
      </CodeGestures>
      <ScrollTrack onDrag={controller.dragTo} />
    </>
  );
});
