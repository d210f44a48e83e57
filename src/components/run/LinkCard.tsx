import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { joinSpans, type StyledSpan } from '@/lib/output/ansiLines';
import { linkSpans } from '@/lib/output/linkSpans';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { StyledText } from './StyledText';

/** A line of a code excerpt: `12 | code`, `   | ^^^`, or `12 + code` in a suggested change. */
const EXCERPT_LINE_PATTERN = /^ *(\d+ [|+~-]|\|)/;

/** The list's padding, and the card's border and padding, on both sides. */
const HORIZONTAL_INSET = 2 * (12 + 1 + 12);

interface LinkCardProps {
  title: ReactNode;
  linkLabel: string;
  onPress: () => void;
  lines: readonly (readonly StyledSpan[])[];
}

/** Prose wraps. An excerpt scrolls sideways, because wrapping would move carets off their code. */
function CardBody({ lines }: Pick<LinkCardProps, 'lines'>): ReactNode {
  const proseStyle = { width: useWindowDimensions().width - HORIZONTAL_INSET };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" horizontal className="border-t border-border">
      <View className="px-3 py-2">
        {lines.map((spans, index) => (
          <View key={index} style={!EXCERPT_LINE_PATTERN.test(joinSpans(spans)) && proseStyle}>
            <StyledText spans={linkSpans(spans)} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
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
      {lines.length > 0 && <CardBody lines={lines} />}
    </Card>
  );
}
