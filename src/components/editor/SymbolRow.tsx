import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import arrowRightLine from '@iconify-icons/ri/arrow-right-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-line';
import { memo, type ReactNode, useEffect } from 'react';

import { type ExtraKey, ExtraKeyRow } from '@/components/grid/ExtraKeyRow';
import { HIDE_KEYBOARD_ICON } from '@/components/ui/hideKeyboardIcon';
import type { IconData } from '@/components/ui/Icon';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';

/**
 * In pairs, by frequency in published crates. Closing brackets are last: auto-pairing inserts them.
 */
const SYMBOLS = '( { _ ; :: : < > = & " ! [ -> # * => \' | ? + $ ) } ]'.split(' ');

/** Holding one of the ten keys that fit in 360 dp types one of the next ten symbols. */
const ALTERNATE_SYMBOLS: Record<string, string> = {
  '(': '"',
  '{': '[',
  _: '!',
  ';': '?',
  '::': '#',
  ':': "'",
  '<': '|',
  '>': '->',
  '=': '=>',
  '&': '*',
};

export type SymbolRowLayout = 'twoRows' | 'narrowRow' | 'wideRow';

/** The keys for Rust that a phone keyboard hides on its other pages, or lacks. */
export const SymbolRow = memo(function SymbolRow({
  layout,
}: {
  layout: SymbolRowLayout;
}): ReactNode {
  const { editor, actions, viewStore } = useEditorContext();
  const isSelecting = useEditorView((state) => state.isSelecting);
  const isCompact = useIsEditorCompact();
  // Select must not stay on while its key is hidden.
  useEffect(() => () => viewStore.setState({ isSelecting: false }), [viewStore]);

  function createSymbolKey(symbol: string): ExtraKey {
    const text = ALTERNATE_SYMBOLS[symbol];
    return {
      label: symbol,
      onPress: () => actions.typeText(symbol),
      alternate: text === undefined ? undefined : { text, onPress: () => actions.typeText(text) },
    };
  }

  function createArrowKey(direction: string, icon: IconData): ExtraKey {
    const onPress = (): void => actions.pressArrowKey(`Arrow${direction}`);
    return { label: `${direction} arrow`, icon, isRepeating: true, onPress };
  }

  const symbols = SYMBOLS.map(createSymbolKey);
  const left = createArrowKey('Left', arrowLeftLine);
  const right = createArrowKey('Right', arrowRightLine);
  const up = createArrowKey('Up', arrowUpLine);
  const down = createArrowKey('Down', arrowDownLine);
  const tab: ExtraKey = { label: 'Tab', onPress: () => actions.pressKey('Tab') };
  const select: ExtraKey = {
    label: 'Select',
    text: 'Sel',
    isLatched: isSelecting,
    onPress: () => viewStore.setState({ isSelecting: !isSelecting }),
  };
  const hideKeyboard: ExtraKey = {
    label: 'Hide keyboard',
    icon: HIDE_KEYBOARD_ICON,
    onPress: editor.hideKeyboard,
  };
  // The compact layout hides the file tabs, and their Hide keyboard button with them.
  const cornerKey = isCompact ? hideKeyboard : select;
  const scrollingKeys = isCompact ? [...symbols, select] : symbols;

  switch (layout) {
    case 'twoRows':
      return (
        <ExtraKeyRow
          rowCount={2}
          keys={scrollingKeys}
          pinnedKeys={[tab, left, up, down, cornerKey, right]}
        />
      );
    case 'narrowRow':
      return (
        <ExtraKeyRow
          keys={[up, down, tab, ...scrollingKeys]}
          pinnedKeys={[left, right, cornerKey]}
        />
      );
    case 'wideRow':
      return (
        <ExtraKeyRow
          keys={[tab, ...scrollingKeys]}
          pinnedKeys={[left, up, down, right, cornerKey]}
        />
      );
  }
});
