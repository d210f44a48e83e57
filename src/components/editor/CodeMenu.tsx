import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Menu } from '@/components/ui/Menu';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useCommandItems } from '@/hooks/editor/useCommands';

import { ClipboardButtons } from './ClipboardButtons';

/** The long-press menu: clipboard actions above the actions for the selected symbol. */
export function CodeMenu(): ReactNode {
  const { viewStore } = useEditorContext();
  const anchor = useEditorView((state) => state.menuAnchor);
  const clipboardItems = useCommandItems('clipboard');
  const items = useCommandItems('symbol').map((item) => ({
    ...item,
    onSelect() {
      // The selection bar would otherwise replace the menu, and cover code beside the result.
      viewStore.setState({ areHandlesVisible: false });
      item.onSelect();
    },
  }));
  const closeMenu = (): void => viewStore.setState({ menuAnchor: null });
  return (
    <Menu
      anchor={anchor}
      items={items}
      onClose={closeMenu}
      header={
        <View className={clsx(items.length > 0 && 'border-b border-border')}>
          <ClipboardButtons items={clipboardItems} onPress={closeMenu} />
        </View>
      }
    />
  );
}
