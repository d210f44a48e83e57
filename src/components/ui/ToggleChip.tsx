import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface ToggleChipProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A small chip inside a 44 dp touch target, filled with the accent while it is checked. */
export function ToggleChip({ role, label, isChecked, onPress }: ToggleChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      className="min-h-11 min-w-11 justify-center py-1 active:opacity-60"
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <View
        className={clsx(
          'items-center rounded-lg border px-3 py-1',
          isChecked ? 'border-accent bg-accent' : 'border-border',
        )}
      >
        <Text variant="label" tone={isChecked ? 'accentForeground' : 'mutedForeground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
