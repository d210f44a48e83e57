import addLine from '@iconify-icons/ri/add-line';
import subtractLine from '@iconify-icons/ri/subtract-line';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { IconButton } from '../ui/IconButton';
import { ControlRow } from './ControlRow';

interface SliderRowProps {
  title: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  children?: ReactNode;
}

/** An integer setting. The buttons set exact values, which is hard with the slider. */
export function SliderRow({
  title,
  value,
  valueText,
  minimum,
  maximum,
  onChange,
  children,
}: SliderRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ControlRow title={title} valueText={valueText}>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon={subtractLine}
          label={`Decrease ${title.toLowerCase()}`}
          isDisabled={value <= minimum}
          isRepeatable
          onPress={() => onChange(value - 1)}
        />
        <Slider
          accessibilityLabel={title}
          // `style` applies to a wrapper view, which must be a row to stretch Android's 18 dp bar.
          style={{ flex: 1, flexDirection: 'row', height: 44 }}
          value={value}
          step={1}
          minimumValue={minimum}
          maximumValue={maximum}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
        />
        <IconButton
          icon={addLine}
          label={`Increase ${title.toLowerCase()}`}
          isDisabled={value >= maximum}
          isRepeatable
          onPress={() => onChange(value + 1)}
        />
      </View>
      {children}
    </ControlRow>
  );
}
