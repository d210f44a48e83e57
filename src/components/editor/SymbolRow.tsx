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

/** Roughly by frequency in Rust code. Closers come last, because pairing types them. */
const SYMBOLS = '( { ; " = & :: ! _ -> < > [ | ? => # \' : * ) } ]'.split(' ');

/** Holding one of the first keys types a related symbol, which saves scrolling the row. */
const ALTERNATE_SYMBOLS: Record<string, string> = {
  '(': '<',
  '{': '[',
  ';': ':',
  '"': "'",
  '=': '=>',
  '&': '|',
  '::': '->',
  '!': '?',
  _: '#',
};

/** The keys for Rust that a phone keyboard hides on its other pages, or lacks. */
export const SymbolRow = memo(function SymbolRow(): ReactNode {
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

  const pinnedKeys = [
    createArrowKey('Left', arrowLeftLine),
    createArrowKey('Right', arrowRightLine),
  ];
  // The compact layout hides the file tabs, and their Hide keyboard button with them.
  if (isCompact) {
    pinnedKeys.push({
      label: 'Hide keyboard',
      icon: HIDE_KEYBOARD_ICON,
      onPress: editor.hideKeyboard,
    });
  }

  return (
    <ExtraKeyRow
      keys={[
        { label: 'Tab', onPress: () => actions.pressKey('Tab') },
        ...SYMBOLS.map(createSymbolKey),
        {
          label: 'Select',
          isLatched: isSelecting,
          onPress: () => viewStore.setState({ isSelecting: !isSelecting }),
        },
        createArrowKey('Up', arrowUpLine),
        createArrowKey('Down', arrowDownLine),
      ]}
      pinnedKeys={pinnedKeys}
    />
  );
});
