import { clsx } from 'clsx';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import { highlightCode } from '@/lib/editor/syntax/highlightCode';
import { rustLanguage } from '@/lib/editor/syntax/rust';

import { HighlightedLine } from '../editor/HighlightedCode';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const LINE_HEIGHT = 20;
const PADDING_AND_BORDER_HEIGHT = 6;

/** After word wrap at 360 dp and the default font size, lines average more characters than this. */
const MIN_LINE_LENGTH = 24;

function getLineHeight(fontScale: number): number {
  return Math.ceil(LINE_HEIGHT * fontScale);
}

export function getTypeLineHeights(typeText: string, fontScale: number): CardHeights {
  const lineCount = Math.ceil((typeText.length * fontScale) / MIN_LINE_LENGTH);
  return {
    minHeight: getLineHeight(fontScale) + PADDING_AND_BORDER_HEIGHT,
    preferredHeight: lineCount * getLineHeight(fontScale) + PADDING_AND_BORDER_HEIGHT,
  };
}

interface TypeLineProps {
  typeText: string;
  maxHeight: number;
  className: string;
}

/**
 * The type at the cursor. It is an overlay because it can appear during a touch, when a new row
 * would resize the view and scroll the code. Touches pass through it.
 */
export function TypeLine({ typeText, maxHeight, className }: TypeLineProps): ReactNode {
  const lineHeight = getLineHeight(useWindowDimensions().fontScale);
  const spans = useMemo(() => highlightCode(typeText, rustLanguage).flat(), [typeText]);
  return (
    <Card
      role="status"
      pointerEvents="none"
      className={clsx('mx-2 rounded-lg px-3 py-0.5 shadow-lg', className)}
    >
      <Text
        variant="mono"
        numberOfLines={Math.floor((maxHeight - PADDING_AND_BORDER_HEIGHT) / lineHeight)}
        className="text-[13px] leading-5"
      >
        <HighlightedLine spans={spans} />
      </Text>
    </Card>
  );
}
