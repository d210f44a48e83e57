import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import { getSummaryTokens } from '@/lib/language/rustdocMarkdown';

import { MarkdownInline } from '../markdown/MarkdownInline';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { COMPLETION_ROW_HEIGHT, CompletionList } from './CompletionList';

/** The half row shows that the list scrolls. */
const MAX_COMPLETION_LIST_HEIGHT = 4.5 * COMPLETION_ROW_HEIGHT;
const BORDER_HEIGHT = 2;

/** The summary gets the remaining height, or replaces one row of the list if there is none. */
export const COMPLETION_HEIGHTS: CardHeights = {
  minHeight: COMPLETION_ROW_HEIGHT + BORDER_HEIGHT,
  preferredHeight: MAX_COMPLETION_LIST_HEIGHT + BORDER_HEIGHT,
};

function DocumentationSummary({ isAboveList }: { isAboveList: boolean }): ReactNode {
  const markdown = useAppStore('completion', (state) => state.documentation);
  const showPanel = useAppStore('languageTools', (state) => state.showPanel);
  if (markdown === '') return null;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the documentation"
      className={clsx(
        'min-h-11 flex-row items-center border-border bg-background py-1 pr-2 pl-3 active:bg-muted',
        isAboveList ? 'border-b' : 'border-t',
      )}
      onPress={() => showPanel({ type: 'documentation', title: 'Documentation', markdown })}
    >
      <Text variant="caption" tone="mutedForeground" numberOfLines={2} className="flex-1 text-xs">
        <MarkdownInline tokens={getSummaryTokens(markdown)} />
      </Text>
      <Icon icon={arrowRightSLine} size={18} />
    </Pressable>
  );
}

interface CompletionPopupProps {
  isAboveCursor: boolean;
  hasSummary: boolean;
  maxHeight: number;
  style: ViewStyle;
}

/** The summary is on the side away from the cursor, so that no row moves when it arrives. */
export function CompletionPopup({
  isAboveCursor,
  hasSummary,
  maxHeight,
  style,
}: CompletionPopupProps): ReactNode {
  const listHeight = useAppStore('completion', ({ completions }) =>
    Math.min(completions.length * COMPLETION_ROW_HEIGHT, MAX_COMPLETION_LIST_HEIGHT),
  );
  const closeCompletions = useAppStore('completion', (state) => state.closeCompletions);
  useBackHandler(true, closeCompletions);
  const visibleRowCount = Math.ceil(
    Math.min(maxHeight, MAX_COMPLETION_LIST_HEIGHT) / COMPLETION_ROW_HEIGHT,
  );

  return (
    <Card className={clsx('shrink shadow-lg', isAboveCursor && 'flex-col-reverse')} style={style}>
      <View
        role="menu"
        aria-label="Completions"
        className="min-h-11 shrink"
        style={{ height: listHeight }}
      >
        <CompletionList visibleRowCount={visibleRowCount} />
      </View>
      {hasSummary && <DocumentationSummary isAboveList={isAboveCursor} />}
    </Card>
  );
}
