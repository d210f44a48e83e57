import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function AppIdentity({ subtitle }: { subtitle: string }): ReactNode {
  return (
    <View className="items-center gap-1">
      <Logo size={64} />
      <Text role="heading" variant="display" className="pt-3">
        Peacrab
      </Text>
      <Text tone="mutedForeground" className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}
