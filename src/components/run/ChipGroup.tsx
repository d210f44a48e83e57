import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';

import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

interface ChipGroupProps {
  label: string;
  role: 'radio' | 'checkbox';
  chips: readonly { label: string; isChecked: boolean; onPress: () => void }[];
}

/** A field whose options are too many, or their names too long, for a segmented control. */
export function ChipGroup({ label, role, chips }: ChipGroupProps): ReactNode {
  return (
    <Field label={label}>
      <View className="flex-row flex-wrap gap-2">
        {chips.map((chip) => (
          <Pressable
            key={chip.label}
            role={role}
            aria-checked={chip.isChecked}
            className={clsx(
              'min-h-11 max-w-full min-w-11 items-center justify-center rounded-lg border px-3',
              chip.isChecked
                ? 'border-accent bg-accent active:opacity-80'
                : 'border-border active:bg-muted',
            )}
            onPress={() => {
              playHaptic('selection');
              chip.onPress();
            }}
          >
            <Text variant="mono" tone={chip.isChecked ? 'accentForeground' : 'foreground'}>
              {chip.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
