import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { pick, range } from 'es-toolkit';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useShallow } from 'zustand/react/shallow';

import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useScrollRequest } from '@/hooks/useScrollRequest';

import { Pressable } from '../ui/Pressable';
import { SymbolLabel } from './SymbolLabel';

export const COMPLETION_ROW_HEIGHT = 44;

/** The half row shows that the list scrolls. */
export const VISIBLE_COMPLETION_COUNT = 4.5;

const FIRST_PAGE_COUNT = Math.ceil(VISIBLE_COMPLETION_COUNT);
const DISABLED = { disabled: true };

/** Subscribes to the displayed fields only, since each server response creates new objects. */
function CompletionRow({ index }: { index: number }): ReactNode {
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
}

function renderItem({ item }: ListRenderItemInfo<number>): ReactElement {
  return <CompletionRow index={item} />;
}

const FIRST_PAGE = (
  <>
    {range(FIRST_PAGE_COUNT).map((index) => (
      <CompletionRow key={index} index={index} />
    ))}
  </>
);

/**
 * FlashList takes several commits to mount or change its items. The first page is therefore its
 * header, and it gets the other rows when the user scrolls or moves the selection.
 */
export const CompletionList = memo(function CompletionList(): ReactNode {
  const store = useApp().stores.completion;
  const [hasScrolled, setHasScrolled] = useState(false);
  const rowCount = useAppStore('completion', ({ completions, selectedIndex }) =>
    hasScrolled || selectedIndex > 0
      ? Math.max(completions.length, FIRST_PAGE_COUNT)
      : FIRST_PAGE_COUNT,
  );
  const listRef = useRef<FlashListRef<number>>(null);
  const scrollRequest = useScrollRequest(
    useCallback((offset) => listRef.current?.scrollToOffset({ offset, animated: false }), []),
  );

  useEffect(() => {
    function revealSelection(): void {
      const offset = Math.max(store.getState().selectedIndex - 1, 0) * COMPLETION_ROW_HEIGHT;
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
    <FlashList
      ref={listRef}
      ListHeaderComponent={FIRST_PAGE}
      data={range(FIRST_PAGE_COUNT, rowCount)}
      renderItem={renderItem}
      drawDistance={COMPLETION_ROW_HEIGHT}
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={DISABLED}
      onScrollBeginDrag={() => {
        scrollRequest.cancelScroll();
        setHasScrolled(true);
      }}
      onScroll={({ nativeEvent }) => {
        scrollRequest.recordScrollOffset(nativeEvent.contentOffset.y);
        setHasScrolled(true);
      }}
    />
  );
});
