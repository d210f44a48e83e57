import more2Line from '@iconify-icons/ri/more-2-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useCommandItems } from '@/hooks/commands/useCommands';
import { useEditorContext } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import { NO_TOUCH_CONTROLS } from '@/stores/editor/editorViewStore';

import { ClipboardButtons } from './ClipboardButtons';

/** The height in dp of a button plus the card's border. Only a large font scale needs more. */
const MIN_HEIGHT = 50;
const ICON_AND_BORDER_HEIGHT = 20;
const LABEL_HEIGHT = 16;

export function getClipboardBarHeights(fontScale: number): CardHeights {
  const height = Math.max(MIN_HEIGHT, ICON_AND_BORDER_HEIGHT + LABEL_HEIGHT * fontScale);
  return { minHeight: height, preferredHeight: height };
}

/**
 * Clipboard actions at the selection or the cursor. Unlike the menu, it does not block the handles.
 */
export function ClipboardBar(): ReactNode {
  const { viewStore } = useEditorContext();
  const hasSelection = useEditorState(({ selection }) => !selection.main.empty);
  const items = useCommandItems('clipboard').filter((item) => hasSelection || !item.readsSelection);
  useBackHandler(true, () => viewStore.setState(NO_TOUCH_CONTROLS));

  return (
    <Card
      role="menu"
      className={clsx(
        'flex-row items-center self-center shadow-lg',
        hasSelection ? 'w-68' : 'w-44',
      )}
    >
      <View className="flex-1">
        <ClipboardButtons items={items} />
      </View>
      <IconButton
        icon={more2Line}
        label="Selection actions"
        onPress={() => viewStore.setState({ touchControls: 'menu' })}
      />
    </Card>
  );
}
