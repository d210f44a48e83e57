import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { type ListSelectionOptions, useListSelection } from '@/hooks/keyboard/useListSelection';

export interface SelectableListProps<Item>
  extends Omit<FlashListProps<Item>, 'data'>, ListSelectionOptions<Item> {
  data: readonly Item[];
}

/** Marks the row that Enter acts on. It has no size in the layout. */
export function SelectionBar(): ReactNode {
  return <View pointerEvents="none" className="absolute inset-y-0 left-0 w-0.75 bg-accent" />;
}

/** A FlashList whose rows can also be chosen with the arrow keys and Enter. */
export function SelectableList<Item>({
  onActivateItem,
  isItemSelectable,
  initialIndex,
  resetKey,
  areKeysEnabled,
  renderItem,
  ...listProps
}: SelectableListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const selectedIndex = useListSelection(listProps.data, {
    onActivateItem,
    isItemSelectable,
    initialIndex,
    resetKey,
    areKeysEnabled,
  });

  useEffect(() => {
    if (resetKey !== undefined) listRef.current?.scrollToTop();
  }, [resetKey]);

  useEffect(() => {
    const list = listRef.current;
    const row = selectedIndex === -1 ? undefined : list?.getLayout(selectedIndex);
    if (list === null || row === undefined) return;
    const rowTop = list.getFirstItemOffset() + row.y;
    const minOffset = rowTop + row.height - list.getWindowSize().height;
    const offset = Math.min(rowTop, Math.max(minOffset, list.getAbsoluteLastScrollOffset()));
    list.scrollToOffset({ offset, animated: false });
  }, [selectedIndex]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      renderItem={(info) => (
        <View className={clsx(info.index === selectedIndex && 'bg-selection')}>
          {renderItem?.(info)}
          {info.index === selectedIndex && <SelectionBar />}
        </View>
      )}
    />
  );
}
