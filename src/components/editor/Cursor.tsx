import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useEditorContext } from '@/hooks/editor/editorContext';
import { useEditor, useIsEditorFocused } from '@/hooks/editor/useEditor';
import { useCursorPosition } from '@/hooks/editor/useSelectionPositions';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useTheme } from '@/hooks/useTheme';
import { getCellRectangle } from '@/lib/grid/geometry';

const BLINK_INTERVAL_MS = 500;

/** Blinks by timer while the keyboard is open: an animation would wake the UI thread every frame. */
function BlinkingBar(): ReactNode {
  const editor = useEditor();
  const { colors } = useTheme();
  const isFocused = useIsEditorFocused();
  const isBlinking = useIsKeyboardOpen() && isFocused;
  const opacity = useSharedValue(1);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isBlinking) return undefined;
    let interval: ReturnType<typeof setInterval> | undefined;
    let isVisible = true;
    function toggleVisibility(): void {
      isVisible = !isVisible;
      opacity.set(isVisible ? 1 : 0);
    }
    // Each write to a shared value serializes a worklet, so steady typing makes none.
    function stopBlinking(): void {
      clearInterval(interval);
      if (!isVisible) toggleVisibility();
    }
    function restartBlinking(): void {
      stopBlinking();
      interval = setInterval(toggleVisibility, BLINK_INTERVAL_MS);
    }
    restartBlinking();
    const unsubscribe = editor.onTransaction(restartBlinking);
    return () => {
      unsubscribe();
      stopBlinking();
    };
  }, [editor, isBlinking, opacity]);

  const backgroundColor = isFocused ? colors.accent : colors.border;
  return <Animated.View style={[{ flex: 1, backgroundColor }, blinkStyle]} />;
}

const BLINKING_BAR = <BlinkingBar />;

export function Cursor(): ReactNode {
  const { metrics } = useEditorContext().geometry;
  const { left, top, height } = getCellRectangle(useCursorPosition(), metrics);
  return (
    <View
      testID="cursor"
      pointerEvents="none"
      className="absolute -ml-px w-0.5"
      style={{ left, top, height }}
    >
      {BLINKING_BAR}
    </View>
  );
}
