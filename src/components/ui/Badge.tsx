import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'mutedForeground' }: BadgeProps): ReactNode {
  return (
    <View className="rounded-md border border-border px-1.5 py-0.5">
      <Text variant="label" tone={tone} className="text-xs">
        {label}
      </Text>
    </View>
  );
}
