import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** A FlashList whose scrolling cooperates with the drag gesture of its `Sheet`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  const SheetScrollable = useBottomSheetScrollableCreator();
  const windowHeight = useWindowDimensions().height;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={SheetScrollable}
      // A sheet has no height until it is measured, and a list without a bound mounts every row.
      style={{ maxHeight: windowHeight }}
      {...props}
    />
  );
}
