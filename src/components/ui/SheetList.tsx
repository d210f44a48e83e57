import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';

import { SelectableList, type SelectableListProps } from './SelectableList';

/** Three lines of text. */
const ARROW_SCROLL_DISTANCE = 72;

type SheetListProps<Item> = Omit<SelectableListProps<Item>, 'onActivateItem'> & {
  /** Without it the items are text, which the arrow keys scroll. */
  onActivateItem?: (item: Item) => void;
};

function TextList<Item>(props: FlashListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);

  function scrollBy(distance: number): void {
    const list = listRef.current;
    list?.scrollToOffset({ offset: Math.max(0, list.getAbsoluteLastScrollOffset() + distance) });
  }

  useKeyLayer({
    ArrowUp: () => scrollBy(-ARROW_SCROLL_DISTANCE),
    ArrowDown: () => scrollBy(ARROW_SCROLL_DISTANCE),
  });
  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/** A FlashList whose scrolling cooperates with the drag gesture of its `Sheet`. */
export function SheetList<Item>({ onActivateItem, ...props }: SheetListProps<Item>): ReactNode {
  const listProps = {
    renderScrollComponent: useBottomSheetScrollableCreator(),
    // A sheet has no height until it is measured, and a list without a bound mounts every row.
    style: { maxHeight: useWindowDimensions().height },
    ...props,
  };
  if (onActivateItem === undefined) return <TextList {...listProps} />;
  return <SelectableList {...listProps} onActivateItem={onActivateItem} />;
}
