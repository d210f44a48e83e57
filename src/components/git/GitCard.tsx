import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextWithActions } from '../ui/TextWithActions';

interface GitCardProps {
  title: string;
  subtitle: string;
  /** A button at the end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function GitCard({ title, subtitle, action, children }: GitCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row py-3 pr-1 pl-3">
        <TextWithActions actions={action}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          <Text variant="caption" tone="mutedForeground">
            {subtitle}
          </Text>
        </TextWithActions>
      </View>
      {children}
    </Card>
  );
}
