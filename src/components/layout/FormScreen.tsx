import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormScrollView } from '../ui/FormScrollView';
import { Text } from '../ui/Text';
import { StackScreen } from './StackScreen';

interface FormScreenProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  /** The submit button. It sits at the bottom of the screen, or after the fields if they overflow. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  actions,
  footer,
  children,
}: FormScreenProps): ReactNode {
  return (
    <StackScreen title={title} actions={actions}>
      <FormScrollView>
        <Text tone="mutedForeground">{subtitle}</Text>
        {children}
        <View className="mt-auto gap-3">{footer}</View>
      </FormScrollView>
    </StackScreen>
  );
}
