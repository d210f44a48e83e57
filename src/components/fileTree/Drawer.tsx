import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Pressable } from '../ui/Pressable';

const MAX_WIDTH = 340;
/** Leaves a strip of scrim that a thumb can tap. */
const MIN_SCRIM_WIDTH = 56;
const SLIDE_DURATION_MS = 200;

/** A drag has to travel this far sideways, so that scrolling the list does not move the drawer. */
const DRAG_THRESHOLD = 16;
/** A release closes the drawer when its velocity, held this long, would hide half of it. */
const FLING_PROJECTION_SEC = 0.2;

interface DrawerProps {
  isOpen: boolean;
  onClose: () => void;
  /** Mounted only while the drawer is visible. */
  children: ReactNode;
}

/** Slides in from the left. It has no edge swipe, because that is Android's Back gesture. */
export function Drawer({ isOpen, onClose, children }: DrawerProps): ReactNode {
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - MIN_SCRIM_WIDTH);
  const openFraction = useSharedValue(0);
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) setIsVisible(true);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration: SLIDE_DURATION_MS }));
    if (isOpen || !isVisible) return undefined;
    const timer = setTimeout(() => setIsVisible(false), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isVisible, openFraction]);

  const dragGesture = Gesture.Pan()
    .activeOffsetX(-DRAG_THRESHOLD)
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => {
      openFraction.set(clamp(1 + translationX / width, 0, 1));
    })
    .onEnd(({ translationX, velocityX }) => {
      if (translationX + velocityX * FLING_PROJECTION_SEC < -width / 2) scheduleOnRN(onClose);
      else openFraction.set(withTiming(1, { duration: SLIDE_DURATION_MS }));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (openFraction.get() - 1) * width }],
  }));

  if (!isVisible) return null;
  return (
    <View
      aria-hidden={!isOpen}
      pointerEvents={isOpen ? 'auto' : 'none'}
      className="absolute inset-0"
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close file tree"
          className="flex-1 bg-black/40"
          onPress={onClose}
        />
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={[{ flex: 1, width }, panelStyle]}>
          <View className="flex-1 border-r border-border bg-surface">{children}</View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
