import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/lib/model/settings';

import { useAppStore } from '../useApp';

/** Scales the view during a pinch, and sets the font size when it ends. */
export function usePinchZoom(): { pinch: PinchGesture; zoomStyle: AnimatedStyle<ViewStyle> } {
  const fontSize = useAppStore('settings', (settings) => settings.fontSize);
  const updateSettings = useAppStore('settings', (settings) => settings.updateSettings);
  const scale = useSharedValue(1);

  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .onTouchesDown(({ numberOfTouches }, stateManager) => {
          // Otherwise the scroll view would often activate first and cancel the pinch.
          if (numberOfTouches === 2) stateManager.activate();
        })
        .onUpdate((event) => {
          scale.set(clamp(event.scale, MIN_FONT_SIZE / fontSize, MAX_FONT_SIZE / fontSize));
        })
        .onEnd(() => {
          scheduleOnRN(updateSettings, { fontSize: Math.round(fontSize * scale.get()) });
          scale.set(1);
        }),
    [fontSize, scale, updateSettings],
  );
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return { pinch, zoomStyle };
}
