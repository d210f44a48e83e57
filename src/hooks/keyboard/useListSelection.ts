import { useState } from 'react';

import { useApp } from '../useApp';
import { type KeyHandlers, useKeyLayer } from './useKeyLayer';

export interface ListSelectionOptions<Item> {
  onActivateItem: (item: Item) => void;
  /** The arrow keys skip the other items, such as headings. */
  isItemSelectable?: (item: Item) => boolean;
  /** The initial selection. With -1, Enter is not handled until an arrow key has been pressed. */
  initialIndex?: number;
  /** The selection resets when this changes. */
  resetKey?: unknown;
  areKeysEnabled?: boolean;
}

/** Moves a selection with Up and Down, and activates it with Enter. Returns its index, or -1. */
export function useListSelection<Item>(
  items: readonly Item[],
  {
    onActivateItem,
    isItemSelectable = () => true,
    initialIndex = 0,
    resetKey,
    areKeysEnabled = true,
  }: ListSelectionOptions<Item>,
): number {
  const [hasHardwareKeyboard] = useState(useApp().hardwareKeyboard.isConnected);
  const [selection, setSelection] = useState<{ index: number; resetKey: unknown }>();
  const selectableIndexes = items.flatMap((item, index) => (isItemSelectable(item) ? [index] : []));

  function getSelectedIndex(): number {
    const isCurrent = selection !== undefined && selection.resetKey === resetKey;
    if (isCurrent && selectableIndexes.includes(selection.index)) return selection.index;
    if (!hasHardwareKeyboard || initialIndex === -1) return -1;
    return selectableIndexes.find((index) => index >= initialIndex) ?? -1;
  }

  const selectedIndex = areKeysEnabled ? getSelectedIndex() : -1;
  const selectedItem = items[selectedIndex];
  const selectIndex = (index = -1): void => setSelection({ index, resetKey });
  const handlers: KeyHandlers = {
    ArrowDown: () =>
      selectIndex(selectableIndexes.find((index) => index > selectedIndex) ?? selectableIndexes[0]),
    ArrowUp: () =>
      selectIndex(
        selectableIndexes.findLast((index) => index < selectedIndex) ?? selectableIndexes.at(-1),
      ),
  };
  if (selectedItem !== undefined) handlers.Enter = () => onActivateItem(selectedItem);
  useKeyLayer(handlers, { isEnabled: areKeysEnabled });
  return selectedIndex;
}
