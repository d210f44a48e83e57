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
    function stopBlinking(): void {
      clearInterval(interval);
      opacity.set(1);
    }
    function restartBlinking(): void {
      stopBlinking();
      let tickCount = 0;
      interval = setInterval(() => opacity.set(tickCount++ % 2), BLINK_INTERVAL_MS);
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
