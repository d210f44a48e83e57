import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useIsLargeFont } from '@/hooks/useIsLargeFont';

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
  const isLargeFont = useIsLargeFont();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[10px] border border-border bg-surface p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className={clsx(
              'min-h-11 items-center justify-center rounded-lg px-2',
              isLargeFont ? 'min-w-11 grow' : 'flex-1',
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
