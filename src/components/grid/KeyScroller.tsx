import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** Draws a persistent scroll indicator, because Android's fades out or overlaps the keys. */
export function KeyScroller({ children }: { children: ReactNode }): ReactNode {
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollLeft, setScrollLeft] = useState(0);
  const visibleFraction = width / contentWidth;
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setScrollLeft(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {Math.round(contentWidth) > Math.round(width) && (
        <View pointerEvents="none" className="absolute inset-x-0 bottom-0 h-0.5 bg-border">
          <View
            className="h-full rounded-full bg-accent"
            style={{ width: width * visibleFraction, left: scrollLeft * visibleFraction }}
          />
        </View>
      )}
    </View>
  );
}
