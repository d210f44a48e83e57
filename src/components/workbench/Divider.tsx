import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How far a screen reader's adjustment moves the divider, in dp. */
const ADJUSTMENT_DISTANCE = 48;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DividerProps {
  label: string;
  /** True between two columns. */
  isVertical: boolean;
  /** In dp from the start of the container, like `range`. */
  position: number;
  range: { min: number; max: number };
  onMove: (position: number) => void;
}

const styles = StyleSheet.create({ divider: { zIndex: 1 } });

/** Follows a drag on the UI thread, and calls `onMove` on release: each new width rewraps the code. */
export function Divider({ label, isVertical, position, range, onMove }: DividerProps): ReactNode {
  const { min, max } = range;
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isVertical ? dragDistance.get() : 0 },
      { translateY: isVertical ? 0 : dragDistance.get() },
    ],
  }));

  function moveBy(distance: number): void {
    onMove(clamp(position + distance, min, max));
  }

  const dragGesture = Gesture.Pan()
    .minDistance(1)
    .onUpdate(({ translationX, translationY }) => {
      const distance = isVertical ? translationX : translationY;
      dragDistance.set(clamp(distance, min - position, max - position));
    })
    .onEnd(() => scheduleOnRN(moveBy, dragDistance.get()))
    .onFinalize(() => dragDistance.set(0));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.divider, dragStyle]}>
        <View
          className={clsx(
            'items-center justify-center border-border bg-surface',
            isVertical ? 'w-3.5 flex-1 border-x' : 'h-3.5 border-t',
          )}
        >
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={Math.round(min)}
            aria-valuemax={Math.round(max)}
            aria-valuenow={Math.round(position)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            // On Android, gestures pass through a view that has no background.
            className="size-11 items-center justify-center bg-transparent"
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              moveBy(actionName === 'increment' ? ADJUSTMENT_DISTANCE : -ADJUSTMENT_DISTANCE)
            }
          >
            <View
              className={clsx(
                'rounded-full bg-muted-foreground',
                isVertical ? 'h-10 w-1' : 'h-1 w-10',
              )}
            />
          </View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
