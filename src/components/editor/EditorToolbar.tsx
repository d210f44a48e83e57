import listSettingsLine from '@iconify-icons/ri/list-settings-line';
import more2Line from '@iconify-icons/ri/more-2-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ExtraKeyRow } from '@/components/grid/ExtraKeyRow';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, useMenu } from '@/components/ui/Menu';
import { useCommandItems } from '@/hooks/commands/useCommands';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useCursorDrag } from '@/hooks/editor/useCursorDrag';
import { useEditorState } from '@/hooks/editor/useEditorState';

import { ClipboardButtons } from './ClipboardButtons';
import { SymbolRow } from './SymbolRow';

interface EditorToolbarProps {
  hasSymbolRow?: boolean;
  /** Buttons for the right end. */
  children?: ReactNode;
}

/** From this window width in dp, the key row goes beside the buttons and leaves more code visible. */
const MIN_SINGLE_ROW_WIDTH = 640;

/** The command buttons, along which a drag moves the cursor, and the symbol row or line tools. */
export function EditorToolbar({ hasSymbolRow = false, children }: EditorToolbarProps): ReactNode {
  const { viewStore } = useEditorContext();
  const toolbarItems = useCommandItems('toolbar');
  const menuItems = useCommandItems('menu');
  const clipboardItems = useCommandItems('clipboard');
  const lineItems = useCommandItems('line');
  const isReadOnly = useEditorState((state) => state.readOnly);
  const areLineToolsVisible = useEditorView((state) => state.areLineToolsVisible) && !isReadOnly;
  const cursorDrag = useCursorDrag();
  const { anchor, openMenu, closeMenu } = useMenu();
  const hasKeyRow = hasSymbolRow || areLineToolsVisible;
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH && hasKeyRow;
  const lineKeys = lineItems.map(({ label, icon, onSelect }) => ({
    label,
    icon,
    onPress: onSelect,
  }));

  return (
    <View className={clsx('border-t border-border bg-surface', isSingleRow && 'flex-row-reverse')}>
      <GestureDetector gesture={cursorDrag}>
        <View role="toolbar" collapsable={false} className="flex-row items-center">
          {toolbarItems.map(({ id, label, icon, isDisabled, isRepeatable, onSelect }) => (
            <IconButton
              key={id}
              icon={icon}
              label={label}
              isDisabled={isDisabled}
              isRepeatable={isRepeatable}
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
      {hasKeyRow && (
        <View className={clsx(isSingleRow && 'flex-1')}>
          {areLineToolsVisible ? <ExtraKeyRow keys={lineKeys} /> : <SymbolRow />}
        </View>
      )}
      <Menu
        anchor={anchor}
        items={[...menuItems, ...lineItems]}
        header={<ClipboardButtons items={clipboardItems} hasRule onPress={closeMenu} />}
        onClose={closeMenu}
      />
    </View>
  );
}
