import folderOpenLine from '@iconify-icons/ri/folder-open-line';
import sideBarLine from '@iconify-icons/ri/side-bar-line';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { selectIsSidebarVisible } from '@/stores/fileTree/fileTreeStore';

import { useCommands } from '../commands/useCommands';
import { useKeyLayer } from '../keyboard/useKeyLayer';
import { showTab } from '../navigation';
import { useApp, useAppStore } from '../useApp';

/**
 * An open drawer always gets key events. The sidebar gets them from the Browse files command until
 * the next file event.
 */
export function useFileTreeKeys(): { hasKeys: boolean; releaseKeys: () => void } {
  const { fileTree, openFiles } = useApp().stores;
  const { openDrawer, closeDrawer, toggleDrawer } = fileTree.getState();
  const isDrawerOpen = useAppStore('fileTree', (state) => state.isDrawerOpen);
  const isSidebarVisible = useAppStore('fileTree', selectIsSidebarVisible);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const hasKeys = useIsFocused() && (isDrawerOpen || (isSidebarVisible && isBrowsing));

  function releaseKeys(): void {
    setIsBrowsing(false);
    closeDrawer();
  }

  useEffect(
    () => (isBrowsing ? openFiles.getState().onFileEvent(() => setIsBrowsing(false)) : undefined),
    [openFiles, isBrowsing],
  );
  useKeyLayer(
    { Escape: releaseKeys, 'Ctrl+B': toggleDrawer },
    { isEnabled: hasKeys, isModal: isDrawerOpen },
  );
  useCommands([
    {
      id: 'toggleFileTree',
      label: 'Show or hide Files',
      icon: sideBarLine,
      shortcuts: ['Ctrl+B'],
      scope: 'editor',
      runCommand: toggleDrawer,
    },
    {
      id: 'browseFiles',
      label: 'Browse files',
      icon: folderOpenLine,
      shortcuts: ['Ctrl+Shift+E'],
      runCommand() {
        showTab('/editor');
        openDrawer();
        setIsBrowsing(true);
      },
    },
  ]);
  return { hasKeys, releaseKeys };
}
