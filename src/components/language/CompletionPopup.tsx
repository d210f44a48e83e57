import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import type { Completion } from '@/lib/language/completion';
import { getSummaryTokens } from '@/lib/language/rustdocMarkdown';

import { MarkdownInline } from '../markdown/MarkdownInline';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SymbolLabel } from './SymbolLabel';

const ROW_HEIGHT = 44;

/** The half row shows that the list scrolls. */
const MAX_COMPLETION_LIST_HEIGHT = 4.5 * ROW_HEIGHT;
const BORDER_HEIGHT = 2;

/** The summary takes whatever room is left, or else one row of the list. */
export const COMPLETION_HEIGHTS: CardHeights = {
  minHeight: ROW_HEIGHT + BORDER_HEIGHT,
  preferredHeight: MAX_COMPLETION_LIST_HEIGHT + BORDER_HEIGHT,
};

function CompletionRow({
  completion,
  index,
}: {
  completion: Completion;
  index: number;
}): ReactNode {
  const { label, kind, typeText, importPath } = completion;
  const { acceptCompletion, selectCompletion } = useApp().stores.completion.getState();
  const isSelected = useAppStore('completion', (state) => state.selectedIndex === index);
  return (
    <Pressable
      role="menuitem"
      aria-label={importPath ?? label}
      aria-selected={isSelected}
      accessibilityHint={kind}
      className={clsx(
        'flex-row items-center gap-2 px-3 active:bg-muted',
        isSelected && 'bg-selection',
      )}
      style={{ height: ROW_HEIGHT }}
      onLongPress={() => selectCompletion(index)}
      onPress={() => {
        playHaptic('selection');
        void acceptCompletion(completion);
      }}
    >
      <SymbolLabel kind={kind} name={label} detail={importPath ? `use ${importPath}` : typeText} />
    </Pressable>
  );
}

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
  style: ViewStyle;
}

/** The summary is on the side away from the cursor, so that no row moves when it arrives. */
export function CompletionPopup({
  isAboveCursor,
  hasSummary,
  style,
}: CompletionPopupProps): ReactNode {
  const completions = useAppStore('completion', (state) => state.completions);
  const selectedIndex = useAppStore('completion', (state) => state.selectedIndex);
  const closeCompletions = useAppStore('completion', (state) => state.closeCompletions);
  const listRef = useRef<FlashListRef<Completion>>(null);
  useBackHandler(true, closeCompletions);

  useEffect(() => {
    const offset = Math.max(selectedIndex - 1, 0) * ROW_HEIGHT;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [completions, selectedIndex]);

  return (
    <Card className={clsx('shrink shadow-lg', isAboveCursor && 'flex-col-reverse')} style={style}>
      <View
        role="menu"
        aria-label="Completions"
        className="min-h-11 shrink"
        style={{ height: Math.min(completions.length * ROW_HEIGHT, MAX_COMPLETION_LIST_HEIGHT) }}
      >
        <FlashList
          ref={listRef}
          data={completions}
          drawDistance={ROW_HEIGHT}
          keyboardShouldPersistTaps="always"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => <CompletionRow completion={item} index={index} />}
        />
      </View>
      {hasSummary && <DocumentationSummary isAboveList={isAboveCursor} />}
    </Card>
  );
}
