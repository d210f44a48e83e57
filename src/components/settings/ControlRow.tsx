import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface ControlRowProps {
  title: string;
  valueText?: string;
  children: ReactNode;
}

/** A settings row whose control needs the full width, under the title. */
export function ControlRow({ title, valueText, children }: ControlRowProps): ReactNode {
  return (
    <View className="gap-2 border-b border-border px-4 py-3">
      <View className="flex-row justify-between">
        <Text className="shrink">{title}</Text>
        <Text tone="mutedForeground">{valueText}</Text>
      </View>
      {children}
    </View>
  );
}
