import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** A FlashList whose scrolling cooperates with the drag gesture of its `Sheet`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  const SheetScrollable = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={SheetScrollable}
      {...props}
    />
  );
}
