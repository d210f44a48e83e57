import { Portal } from '@gorhom/portal';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/hooks/haptics';
import { useInterval } from '@/hooks/useInterval';
import type { Point } from '@/lib/grid/geometry';

import { Text } from './Text';

/** How long Material Design keeps a tooltip after the touch has ended. */
const HIDE_DELAY_MS = 1_500;

/** From the touch to the tooltip, which keeps that clear of the finger. */
const TOUCH_DISTANCE = 36;

/** One line at twice the font size. */
const MAX_HEIGHT = 52;

function Tooltip({ label, touch }: { label: string; touch: Point }): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const y = touch.y - useSafeAreaInsets().top;
  const bounds =
    y >= TOUCH_DISTANCE + MAX_HEIGHT
      ? ({ top: 0, height: y - TOUCH_DISTANCE, alignItems: 'flex-end' } as const)
      : { top: y + TOUCH_DISTANCE };
  // The spacers split the free width in the ratio of the touch position, keeping the label on
  // screen.
  return (
    <Portal>
      <View pointerEvents="none" className="absolute inset-x-2 flex-row" style={bounds}>
        <View style={{ flexGrow: touch.x }} />
        <View role="tooltip" className="shrink rounded-md bg-foreground px-2 py-1">
          <Text variant="label" className="text-background">
            {label}
          </Text>
        </View>
        <View style={{ flexGrow: windowWidth - touch.x }} />
      </View>
    </Portal>
  );
}

interface TooltipState {
  tooltip: ReactNode;
  pressHandlers: {
    onLongPress: (event: GestureResponderEvent) => void;
    onPressOut: () => void;
  };
}

/** Shows `label` at a long press. Spread `pressHandlers` on the control, and render `tooltip`. */
export function useTooltip(label: string): TooltipState {
  const [touch, setTouch] = useState<Point | null>(null);
  const [isHeld, setIsHeld] = useState(false);
  useInterval(touch !== null && !isHeld, HIDE_DELAY_MS, () => setTouch(null));
  return {
    tooltip: touch !== null && <Tooltip label={label} touch={touch} />,
    pressHandlers: {
      onLongPress({ nativeEvent }) {
        playHaptic('medium');
        setTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
        setIsHeld(true);
      },
      onPressOut: () => setIsHeld(false),
    },
  };
}
