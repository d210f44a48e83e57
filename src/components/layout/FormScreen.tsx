import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-xl grow gap-6 self-center p-6"
      >
        <Text tone="mutedForeground">{subtitle}</Text>
        {children}
        <View className="mt-auto gap-3">{footer}</View>
      </ScrollView>
    </StackScreen>
  );
}
