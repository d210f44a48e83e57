import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { StyledSpan } from '@/lib/output/ansiLines';
import { linkSpans } from '@/lib/output/linkSpans';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StyledText } from './StyledText';

interface LinkCardProps {
  title: ReactNode;
  linkLabel: string;
  onPress: () => void;
  /** They scroll sideways, because wrapping would move the compiler's carets off their code. */
  lines: readonly (readonly StyledSpan[])[];
}

/** A compiler message or test failure, whose header opens its line in the Editor. */
export function LinkCard({ title, linkLabel, onPress, lines }: LinkCardProps): ReactNode {
  return (
    <Card className="my-1.5">
      <Pressable
        role="link"
        className="min-h-11 flex-row items-center gap-2 px-3 py-2 active:bg-muted"
        onPress={onPress}
      >
        <View className="flex-1">
          {title}
          <Text variant="mono" tone="accent">
            {linkLabel}
          </Text>
        </View>
        <Icon icon={arrowRightSLine} />
      </Pressable>
      {lines.length > 0 && (
        <ScrollView horizontal className="border-t border-border">
          <View className="px-3 py-2">
            {lines.map((spans, index) => (
              <StyledText key={index} spans={linkSpans(spans)} />
            ))}
          </View>
        </ScrollView>
      )}
    </Card>
  );
}
