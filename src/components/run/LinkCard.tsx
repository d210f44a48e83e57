import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useOpenLocation } from '@/hooks/useOpenLocation';
import { joinSpans, type StyledSpan } from '@/lib/output/ansiLines';
import { formatLocation } from '@/lib/output/fileLinks';
import { linkSpans } from '@/lib/output/linkSpans';
import type { SourceLocation } from '@/lib/output/outputEvent';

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
  /** Null when the tool named no line. The header is then not a link. */
  location: SourceLocation | null;
  children: ReactNode;
}

/** Prose wraps. An excerpt scrolls sideways, because wrapping would move carets off their code. */
export function LinkCardLines({ lines }: { lines: readonly (readonly StyledSpan[])[] }): ReactNode {
  const proseStyle = { width: useContainerWidth() - HORIZONTAL_INSET };
  if (lines.length === 0) return null;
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
export function LinkCard({ title, location, children }: LinkCardProps): ReactNode {
  const openLocation = useOpenLocation();
  return (
    <Card className="my-1.5">
      {location === null ? (
        <View className="px-3 py-2">{title}</View>
      ) : (
        <Pressable
          role="link"
          className="min-h-11 flex-row items-center gap-2 px-3 py-2 active:bg-muted"
          onPress={() => void openLocation(location)}
        >
          <View className="min-w-0 flex-1">
            {title}
            <Text variant="mono" tone="accent">
              {formatLocation(location)}
            </Text>
          </View>
          <Icon icon={arrowRightSLine} />
        </Pressable>
      )}
      {children}
    </Card>
  );
}
