import layoutColumnLine from '@iconify-icons/ri/layout-column-line';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useEditor } from '@/hooks/editor/useEditor';
import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getTabTitles } from '@/lib/documents/getTabTitles';
import type { Tab } from '@/lib/tabs/Tab';
import { selectHasTwoPanes, selectTabFile } from '@/stores/openFiles/selectors';

import { HideKeyboardButton } from '../ui/HideKeyboardButton';
import { IconButton } from '../ui/IconButton';
import { useMenu } from '../ui/Menu';
import { getTabKind } from '../workbench/tabKinds';
import { FileTab } from './FileTab';
import { TabMenu } from './TabMenu';

/** Leaves most of the previous tab visible beside the active one. */
const REVEAL_MARGIN = 96;

interface FileTabsProps {
  tabs: readonly Tab[];
  activeTab: Tab;
  /** Whether the pane of `activeTab` has the focus. */
  isFocused: boolean;
}

export function FileTabs({ tabs, activeTab, isFocused }: FileTabsProps): ReactNode {
  const { splitTab } = useApp().stores.openFiles.getState();
  const editor = useEditor();
  const isNarrow = useWindowLayout() === 'narrow';
  const hasTwoPanes = useAppStore('openFiles', selectHasTwoPanes);
  const paths = useAppStore(
    'openFiles',
    useShallow((state) => tabs.map((tab) => selectTabFile(state, tab)?.path ?? '')),
  );
  const fileTitles = getTabTitles(paths);

  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidthRef = useRef(0);
  const boundsByTabId = useRef(new Map<string, { x: number; width: number }>());
  const revealActiveTab = useCallback(() => {
    const bounds = boundsByTabId.current.get(activeTab.id);
    if (bounds === undefined) return;
    const margin = Math.min(REVEAL_MARGIN, rowWidthRef.current - bounds.width);
    scrollViewRef.current?.scrollTo({ x: Math.max(bounds.x - Math.max(margin, 0), 0) });
  }, [activeTab.id]);
  useEffect(revealActiveTab, [revealActiveTab]);

  const { anchor, openMenu, closeMenu } = useMenu();
  const [menuTabId, setMenuTabId] = useState(activeTab.id);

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
        onLayout={({ nativeEvent }) => {
          rowWidthRef.current = nativeEvent.layout.width;
          revealActiveTab();
        }}
        onContentSizeChange={revealActiveTab}
      >
        {tabs.map((tab, index) => (
          <FileTab
            key={tab.id}
            tab={tab}
            title={getTabKind(tab).getTitle(fileTitles[index] ?? '', tab)}
            isActive={tab.id === activeTab.id}
            isPaneFocused={isFocused}
            onLayout={({ nativeEvent }) => {
              boundsByTabId.current.set(tab.id, nativeEvent.layout);
              if (tab.id === activeTab.id) revealActiveTab();
            }}
            onLongPress={(event) => {
              playHaptic('medium');
              setMenuTabId(tab.id);
              openMenu(event);
            }}
          />
        ))}
      </ScrollView>
      {(isFocused || activeTab.kind !== 'code') && getTabKind(activeTab).renderActions?.(activeTab)}
      {!isNarrow && !hasTwoPanes && (
        <IconButton
          icon={layoutColumnLine}
          label="Split editor"
          onPress={() => splitTab(activeTab.id)}
        />
      )}
      {isFocused && <HideKeyboardButton onPress={hideKeyboard} />}
      <TabMenu anchor={anchor} tabs={tabs} tabId={menuTabId} onClose={closeMenu} />
    </View>
  );
}
