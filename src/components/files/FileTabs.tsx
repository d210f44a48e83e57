import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import closeLine from '@iconify-icons/ri/close-line';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useEditor } from '@/hooks/editor/useEditor';
import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import { getTabTitles } from '@/lib/documents/getTabTitles';
import { selectProjectFiles } from '@/stores/openFiles/selectors';

import { HideKeyboardButton } from '../ui/HideKeyboardButton';
import { Menu, useMenu } from '../ui/Menu';
import { FileTab } from './FileTab';

/** Leaves most of the previous tab visible beside the active one. */
const REVEAL_MARGIN = 96;

export function FileTabs({ projectId }: { projectId: string }): ReactNode {
  const { closeFile } = useApp().stores.openFiles.getState();
  const editor = useEditor();
  const activeFileId = useAppStore('openFiles', (state) => state.activeFileId);
  const pathsByFileId = useAppStore(
    'openFiles',
    useShallow((state) =>
      Object.fromEntries(selectProjectFiles(state, projectId).map(({ id, path }) => [id, path])),
    ),
  );
  const fileIds = Object.keys(pathsByFileId);
  const titles = getTabTitles(Object.values(pathsByFileId));

  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByFileId = useRef(new Map<string | null, number>());
  const revealActiveTab = useCallback(() => {
    const offset = offsetsByFileId.current.get(activeFileId);
    if (offset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(offset - REVEAL_MARGIN, 0) });
  }, [activeFileId]);
  useEffect(revealActiveTab, [revealActiveTab]);

  const { anchor, openMenu, closeMenu } = useMenu();
  const [menuFileId, setMenuFileId] = useState<string>();
  const otherFileIds = fileIds.filter((fileId) => fileId !== menuFileId);

  /** Stops at the first tab that the user keeps open. */
  async function closeFiles(closingFileIds: readonly string[]): Promise<void> {
    for (const fileId of closingFileIds) {
      if (!(await closeFile(fileId))) return;
    }
  }

  /** Either the code or the find bar has the focus. */
  function hideKeyboard(): void {
    editor.hideKeyboard();
    Keyboard.dismiss();
  }

  return (
    <View className="flex-row items-center border-b border-border bg-surface">
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        accessibilityLabel="Open files"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        onLayout={revealActiveTab}
        onContentSizeChange={revealActiveTab}
      >
        {fileIds.map((fileId, index) => (
          <FileTab
            key={fileId}
            fileId={fileId}
            title={titles[index] ?? ''}
            isActive={fileId === activeFileId}
            onLayout={({ nativeEvent }) => {
              offsetsByFileId.current.set(fileId, nativeEvent.layout.x);
              if (fileId === activeFileId) revealActiveTab();
            }}
            onLongPress={(event) => {
              playHaptic('medium');
              setMenuFileId(fileId);
              openMenu(event);
            }}
          />
        ))}
      </ScrollView>
      <HideKeyboardButton onPress={hideKeyboard} />
      <Menu
        anchor={anchor}
        onClose={closeMenu}
        items={[
          {
            label: 'Close other tabs',
            icon: closeLine,
            isDisabled: otherFileIds.length === 0,
            onSelect: () => void closeFiles(otherFileIds),
          },
          {
            label: 'Close all tabs',
            icon: closeCircleLine,
            onSelect: () => void closeFiles(fileIds),
          },
        ]}
      />
    </View>
  );
}
