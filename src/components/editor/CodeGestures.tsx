import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePinchZoom } from '@/hooks/editor/usePinchZoom';
import { useTapGestures } from '@/hooks/editor/useTapGestures';

interface CodeGesturesProps {
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

const styles = StyleSheet.create({ zoomed: { flex: 1, transformOrigin: 'left top' } });

/** Recognizes taps, long presses and pinches on the code. */
export function CodeGestures({ onLayout, children }: CodeGesturesProps): ReactNode {
  const tapGestures = useTapGestures();
  const { pinch, zoomStyle } = usePinchZoom();
  return (
    <GestureDetector gesture={Gesture.Race(pinch, tapGestures)}>
      <View
        role="group"
        aria-label="Code editor"
        collapsable={false}
        className="flex-1"
        onLayout={onLayout}
      >
        <Animated.View style={[styles.zoomed, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
