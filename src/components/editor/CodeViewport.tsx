import { memo, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import type { GridListHandle } from '@/components/grid/GridList';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useViewportController } from '@/hooks/editor/useViewportController';
import { useScrollRequest } from '@/hooks/useScrollRequest';
import { getContentWidth } from '@/lib/editor/layout/editorGeometry';

import { CodeGestures } from './CodeGestures';
import { CodeRows } from './CodeRows';
import { ScrollTrack } from './ScrollTrack';

/** The scrolling part of the editor. It renders only when the width of the content changes. */
export const CodeViewport = memo(function CodeViewport(): ReactNode {
  const { geometry } = useEditorContext();
  const viewportWidth = useEditorView(({ viewport }) => viewport.width);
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
            <CodeRows ref={listRef} onScroll={(top) => controller.handleScroll({ top })} />
          </View>
        </ScrollView>
      </CodeGestures>
      <ScrollTrack onDrag={controller.dragTo} />
    </>
  );
});
