import { clsx } from 'clsx';
import { pick, range } from 'es-toolkit';
import { memo, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useScrollRequest } from '@/hooks/useScrollRequest';

import { Pressable } from '../ui/Pressable';
import { SymbolLabel } from './SymbolLabel';

export const COMPLETION_ROW_HEIGHT = 44;

/** The rows that are mounted beyond each end of a scrolled list, so that a fling shows no gap. */
const BUFFER_ROW_COUNT = 10;

/** Subscribes to the displayed fields only, since each server response creates new objects. */
const CompletionRow = memo(function CompletionRow({ index }: { index: number }): ReactNode {
  const store = useApp().stores.completion;
  const isSelected = useAppStore('completion', (state) => state.selectedIndex === index);
  const content = useAppStore(
    'completion',
    useShallow(({ completions }) => {
      const completion = completions[index];
      return completion && pick(completion, ['label', 'kind', 'typeText', 'importPath']);
    }),
  );
  if (content === undefined) return null;

  function acceptCompletion(): void {
    const completion = store.getState().completions[index];
    if (completion === undefined) return;
    playHaptic('selection');
    void store.getState().acceptCompletion(completion);
  }

  const { label, kind, typeText, importPath } = content;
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
      style={{ height: COMPLETION_ROW_HEIGHT }}
      onLongPress={() => store.getState().selectCompletion(index)}
      onPress={acceptCompletion}
    >
      <SymbolLabel kind={kind} name={label} detail={importPath ? `use ${importPath}` : typeText} />
    </Pressable>
  );
});

interface CompletionListProps {
  /** How many rows can be in view at once, whole or in part. */
  visibleRowCount: number;
}

function CompletionRows({
  visibleRowCount,
  scrollRowIndex,
}: CompletionListProps & { scrollRowIndex: number }): ReactNode {
  const rowCount = useAppStore('completion', ({ completions }) => completions.length);
  const bufferCount = scrollRowIndex === 0 ? 0 : BUFFER_ROW_COUNT;
  const startIndex = Math.max(scrollRowIndex - bufferCount, 0);
  const endIndex = scrollRowIndex + visibleRowCount + bufferCount;
  return (
    <View
      style={{
        height: rowCount * COMPLETION_ROW_HEIGHT,
        paddingTop: Math.min(startIndex, rowCount) * COMPLETION_ROW_HEIGHT,
      }}
    >
      {range(startIndex, endIndex).map((index) => (
        <CompletionRow key={index} index={index} />
      ))}
    </View>
  );
}

/**
 * The list opens with nearly every name that is typed. It is not a FlashList, which takes several
 * commits to mount because it measures its rows.
 */
export const CompletionList = memo(function CompletionList({
  visibleRowCount,
}: CompletionListProps): ReactNode {
  const store = useApp().stores.completion;
  const [scrollRowIndex, setScrollRowIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollRequest = useScrollRequest(
    useCallback((y) => scrollViewRef.current?.scrollTo({ y, animated: false }), []),
  );

  useEffect(() => {
    function revealSelection(): void {
      const rowIndex = Math.max(store.getState().selectedIndex - 1, 0);
      const offset = rowIndex * COMPLETION_ROW_HEIGHT;
      setScrollRowIndex(rowIndex);
      scrollRequest.cancelScroll();
      if (offset !== scrollRequest.getScrollOffset()) scrollRequest.scrollTo(offset);
    }
    revealSelection();
    return store.subscribe(({ completions, selectedIndex }, previous) => {
      if (completions !== previous.completions || selectedIndex !== previous.selectedIndex) {
        revealSelection();
      }
    });
  }, [store, scrollRequest]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScrollBeginDrag={scrollRequest.cancelScroll}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrollRequest.recordScrollOffset(contentOffset.y);
        setScrollRowIndex(Math.max(Math.ceil(contentOffset.y / COMPLETION_ROW_HEIGHT), 0));
      }}
    >
      <CompletionRows visibleRowCount={visibleRowCount} scrollRowIndex={scrollRowIndex} />
    </ScrollView>
  );
});
