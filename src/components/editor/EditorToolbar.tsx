import lineHeight from '@iconify-icons/ri/line-height';
import more2Line from '@iconify-icons/ri/more-2-line';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ExtraKeyRow } from '@/components/grid/ExtraKeyRow';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, useMenu } from '@/components/ui/Menu';
import { type CommandItem, useCommandItems } from '@/hooks/commands/useCommands';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useCursorDrag } from '@/hooks/editor/useCursorDrag';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { ClipboardButtons } from './ClipboardButtons';
import { SymbolRow, type SymbolRowLayout } from './SymbolRow';

interface EditorToolbarProps {
  hasSymbolRow?: boolean;
  /** Buttons for the right end. */
  children?: ReactNode;
}

type ToolbarItem = CommandItem & { caption?: string; isSelected?: boolean };

const BUTTON_WIDTH = 44;

/** The width in dp of three pinned keys and six scrolling keys, of which three are symbols. */
const MIN_KEY_ROW_WIDTH = 400;

/** From this width in dp, the key row goes beside the buttons and leaves more code visible. */
const MIN_SINGLE_ROW_WIDTH = 640;

/** From this width in dp, four pinned arrows still leave that row room for symbols. */
const MIN_WIDE_ROW_WIDTH = 900;

function chooseSymbolRowLayout(width: number, isShortWindow: boolean): SymbolRowLayout {
  if (width >= MIN_WIDE_ROW_WIDTH) return 'wideRow';
  return width >= MIN_SINGLE_ROW_WIDTH || isShortWindow ? 'narrowRow' : 'twoRows';
}

/** The command buttons, along which a drag moves the cursor, and the symbol row or line tools. */
export function EditorToolbar({ hasSymbolRow = false, children }: EditorToolbarProps): ReactNode {
  const { viewStore } = useEditorContext();
  const commandItems = useCommandItems('toolbar');
  const menuItems = useCommandItems('menu');
  const clipboardItems = useCommandItems('clipboard');
  const lineItems = useCommandItems('line');
  const isReadOnly = useEditorState((state) => state.readOnly);
  const areLineToolsVisible = useEditorView((state) => state.areLineToolsVisible) && !isReadOnly;
  const cursorDrag = useCursorDrag();
  const { anchor, openMenu, closeMenu } = useMenu();
  const width = useContainerWidth();
  const symbolRowLayout = chooseSymbolRowLayout(width, useIsShortWindow());
  const [childrenWidth, setChildrenWidth] = useState(0);
  const hasKeyRow = hasSymbolRow || areLineToolsVisible;
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH && hasKeyRow;

  const toolbarItems: ToolbarItem[] = [
    ...commandItems,
    {
      id: 'lineTools',
      label: 'Line tools',
      caption: 'Lines',
      icon: lineHeight,
      isDisabled: isReadOnly,
      isSelected: areLineToolsVisible,
      onSelect: () => viewStore.setState({ areLineToolsVisible: !areLineToolsVisible }),
    },
  ];
  // The items that do not fit go to the top of the menu. The More button is first, so its position
  // is fixed.
  const buttonsWidth = width - childrenWidth - (isSingleRow ? MIN_KEY_ROW_WIDTH : 0);
  const buttonCount = Math.max(0, Math.floor(buttonsWidth / BUTTON_WIDTH) - 1);
  const lineKeys = lineItems.map(({ label, icon, onSelect }) => ({
    label,
    icon,
    onPress: onSelect,
  }));

  return (
    <View className={clsx('border-t border-border bg-surface', isSingleRow && 'flex-row-reverse')}>
      <GestureDetector gesture={cursorDrag}>
        <View role="toolbar" collapsable={false} className="flex-row items-center">
          <IconButton icon={more2Line} label="More commands" caption="More" onPress={openMenu} />
          {/* Until the new width of `children` is measured, it clips this and not the Run button. */}
          <View className="shrink grow flex-row overflow-hidden">
            {toolbarItems.slice(0, buttonCount).map((item) => (
              <IconButton
                key={item.id}
                icon={item.icon}
                label={item.label}
                caption={item.caption ?? item.label}
                isDisabled={item.isDisabled}
                isSelected={item.isSelected}
                isRepeatable={item.isRepeatable}
                onPress={item.onSelect}
              />
            ))}
          </View>
          <View
            className="flex-row items-center"
            onLayout={({ nativeEvent }) => setChildrenWidth(nativeEvent.layout.width)}
          >
            {children}
          </View>
        </View>
      </GestureDetector>
      {hasKeyRow && (
        <View className={clsx(isSingleRow && 'flex-1')}>
          {areLineToolsVisible ? (
            <ExtraKeyRow keys={lineKeys} />
          ) : (
            <SymbolRow layout={symbolRowLayout} />
          )}
        </View>
      )}
      <Menu
        anchor={anchor}
        items={[...toolbarItems.slice(buttonCount), ...menuItems, ...lineItems]}
        header={<ClipboardButtons items={clipboardItems} hasRule onPress={closeMenu} />}
        onClose={closeMenu}
      />
    </View>
  );
}
