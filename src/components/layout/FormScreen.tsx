import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { Button, type ButtonProps } from '../ui/Button';
import { FormScrollView } from '../ui/FormScrollView';
import { Text } from '../ui/Text';
import { StackScreen } from './StackScreen';

/** The height in dp of the bars, the subtitle, two fields and the submit button. */
const MIN_FULL_LAYOUT_HEIGHT = 540;

const COMPACT_FORM_CLASSES = 'w-full max-w-xl grow gap-3 self-center px-6 py-3';

interface FormScreenProps {
  title: string;
  subtitle: string;
  /** After the fields, or in the bar while the keyboard leaves no room there. */
  submitButton: ButtonProps;
  /** Shown below the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  submitButton,
  footer,
  children,
}: FormScreenProps): ReactNode {
  const isCompact = useIsCompactLayout(MIN_FULL_LAYOUT_HEIGHT);
  // Only in a narrow window is the bottom edge within reach of a thumb.
  const isNarrow = useWindowLayout() === 'narrow';
  return (
    <StackScreen
      title={title}
      actions={isCompact && <Button {...submitButton} size="medium" className="mr-1" />}
    >
      <FormScrollView className={isCompact ? COMPACT_FORM_CLASSES : undefined}>
        {!isCompact && <Text tone="mutedForeground">{subtitle}</Text>}
        {children}
        <View className={clsx('gap-3', isNarrow && 'mt-auto')}>
          {!isCompact && <Button {...submitButton} />}
          {footer}
        </View>
      </FormScrollView>
    </StackScreen>
  );
}
