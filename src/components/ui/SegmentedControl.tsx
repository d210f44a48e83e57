import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-[10px] border border-border bg-surface p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-lg px-2',
              isSelected ? 'bg-accent' : 'active:bg-muted',
            )}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            <Text variant="label" tone={isSelected ? 'accentForeground' : 'foreground'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
