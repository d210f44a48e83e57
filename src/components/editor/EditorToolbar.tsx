import listSettingsLine from '@iconify-icons/ri/list-settings-line';
import more2Line from '@iconify-icons/ri/more-2-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ExtraKeyRow } from '@/components/grid/ExtraKeyRow';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, useMenu } from '@/components/ui/Menu';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useCommandItems } from '@/hooks/editor/useCommands';
import { useCursorDrag } from '@/hooks/editor/useCursorDrag';
import { useEditorState } from '@/hooks/editor/useEditorState';

/** Shows the command table, and moves the cursor when dragged. `children` go at the right end. */
export function EditorToolbar({ children }: { children?: ReactNode }): ReactNode {
  const { viewStore } = useEditorContext();
  const toolbarItems = useCommandItems('toolbar');
  const menuItems = useCommandItems('menu');
  const lineItems = useCommandItems('line');
  const isReadOnly = useEditorState((state) => state.readOnly);
  const areLineToolsVisible = useEditorView((state) => state.areLineToolsVisible) && !isReadOnly;
  const cursorDrag = useCursorDrag();
  const { anchor, openMenu, closeMenu } = useMenu();

  return (
    <>
      <GestureDetector gesture={cursorDrag}>
        <View
          role="toolbar"
          collapsable={false}
          className="flex-row items-center border-t border-border bg-surface"
        >
          {toolbarItems.map(({ id, label, icon, isDisabled, onSelect }) => (
            <IconButton
              key={id}
              icon={icon}
              label={label}
              isDisabled={isDisabled}
              onPress={onSelect}
            />
          ))}
          <IconButton
            icon={listSettingsLine}
            label="Line tools"
            isDisabled={isReadOnly}
            isSelected={areLineToolsVisible}
            onPress={() => viewStore.setState({ areLineToolsVisible: !areLineToolsVisible })}
          />
          <IconButton icon={more2Line} label="More commands" onPress={openMenu} />
          <View className="flex-1" />
          {children}
        </View>
      </GestureDetector>
      {areLineToolsVisible && (
        <ExtraKeyRow
          keys={lineItems.map(({ label, icon, onSelect }) => ({ label, icon, onPress: onSelect }))}
        />
      )}
      <Menu anchor={anchor} items={[...menuItems, ...lineItems]} onClose={closeMenu} />
    </>
  );
}
