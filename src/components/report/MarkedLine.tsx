import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { OffsetRange } from '@/lib/documents/positions';
import { splitMarkedLine } from '@/lib/report/splitMarkedLine';

import { getTokenColor } from '../editor/tokenColor';
import { Text } from '../ui/Text';
import { MARK_CLASSES, type MarkTone } from './markTone';

const NO_BREAK_SPACE = '\u00a0';

interface LineMark extends OffsetRange {
  tone: MarkTone;
  /** Shown before the marked code. */
  number?: number;
}

interface MarkedLineProps {
  gutterText: string;
  text: string;
  marks: readonly LineMark[];
}

/** A line of Rust that wraps. Its marks are part of the text, so they wrap with it. */
export function MarkedLine({ gutterText, text, marks }: MarkedLineProps): ReactNode {
  const { syntax } = useTheme();
  return (
    <View className="flex-row gap-2">
      <Text variant="mono" tone="mutedForeground" className="min-w-5 text-center text-xs leading-5">
        {gutterText}
      </Text>
      <Text variant="mono" className="min-w-0 flex-1 text-[13px] leading-5">
        {splitMarkedLine(text, marks).map((segment, index) => (
          <Fragment key={index}>
            {segment.startingMarks.map(
              ({ number, tone }) =>
                number !== undefined && (
                  <NativeText
                    key={number}
                    className={clsx('font-sans-semibold text-background', MARK_CLASSES[tone].fill)}
                  >
                    {`${NO_BREAK_SPACE}${number}${NO_BREAK_SPACE}`}
                  </NativeText>
                ),
            )}
            {segment.mark === undefined ? (
              <NativeText style={{ color: getTokenColor(segment.kind, syntax) }}>
                {segment.text}
              </NativeText>
            ) : (
              <NativeText
                className={clsx(
                  'font-mono-semibold text-foreground',
                  MARK_CLASSES[segment.mark.tone].tint,
                )}
              >
                {segment.text}
              </NativeText>
            )}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}
