import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MessageText } from '../language/MessageText';
import { Text } from '../ui/Text';
import { MARK_CLASSES, type MarkTone } from './markTone';

interface MarkLabelProps {
  number: number;
  text: string;
  tone: MarkTone;
  numberOfLines?: number;
}

/** The compiler's label for one span, after the number that also marks the span in the code. */
export function MarkLabel({ number, text, tone, numberOfLines }: MarkLabelProps): ReactNode {
  return (
    <View className="flex-row items-start gap-2">
      <View className={clsx('min-w-5 items-center rounded-full px-1', MARK_CLASSES[tone].fill)}>
        <Text variant="header" className="text-xs leading-5 text-background">
          {number}
        </Text>
      </View>
      <MessageText
        message={text}
        variant={tone === 'info' ? 'caption' : 'label'}
        numberOfLines={numberOfLines}
        className="min-w-0 flex-1"
      />
    </View>
  );
}
