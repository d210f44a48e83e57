import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

/** A group of rows under an uppercase heading. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View className="pt-6">
      <Text role="heading" variant="overline" tone="mutedForeground" className="px-4 pb-1">
        {title}
      </Text>
      {children}
      {footer !== undefined && (
        <Text variant="caption" tone="mutedForeground" className="px-4 pt-2">
          {footer}
        </Text>
      )}
    </View>
  );
}
