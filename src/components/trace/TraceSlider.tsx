import arrowLeftSLine from '@iconify-icons/ri/arrow-left-s-line';
import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function TraceSlider({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  const { selectStep } = useApp().stores.trace.getState();
  const { colors } = useTheme();
  // A constant width keeps the slider from moving under the thumb.
  const stepNumber = String(stepIndex + 1).padStart(String(stepCount).length, '\u00a0');

  function handleValueChange(value: number): void {
    if (Math.round(value) === stepIndex) return;
    playHaptic('selection');
    selectStep(Math.round(value));
  }

  return (
    <View className="flex-row items-center border-t border-border bg-surface pl-3">
      <Text
        variant="mono"
        tone="mutedForeground"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        className="mr-2 text-xs"
      >
        {`${stepNumber}/${stepCount}`}
      </Text>
      <Slider
        accessibilityLabel="Step"
        // `style` applies to a wrapper view, which must be a row to stretch Android's 18 dp bar.
        style={{ flex: 1, flexDirection: 'row', height: 44 }}
        value={stepIndex}
        step={1}
        minimumValue={0}
        maximumValue={Math.max(stepCount - 1, 1)}
        disabled={stepCount === 1}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        onValueChange={handleValueChange}
      />
      <IconButton
        icon={arrowLeftSLine}
        label="Previous step"
        tone="accent"
        haptic="selection"
        isRepeatable
        isDisabled={stepIndex === 0}
        onPress={() => selectStep(stepIndex - 1)}
      />
      <IconButton
        icon={arrowRightSLine}
        label="Next step"
        tone="accent"
        haptic="selection"
        isRepeatable
        isDisabled={stepIndex === stepCount - 1}
        onPress={() => selectStep(stepIndex + 1)}
      />
    </View>
  );
}
