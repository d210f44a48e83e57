import { formatDocAddress } from '@/lib/learn/DocAddress';
import { getFocusedTab } from '@/lib/tabs/TabLayout';
import { selectTabLayout } from '@/stores/openFiles/selectors';

import { useHasDocHistory } from '../learn/useDocNavigation';
import { useApp, useAppStore } from '../useApp';
import { useBackHandler } from '../useBackHandler';

/** Back closes the drawer, the find bar and the panel, then pops the link and jump history. */
export function useEditorBackHandler(isFocused: boolean): void {
  const { docHistory, fileTree, find, openFiles, runPanel } = useApp().stores;
  const isDrawerOpen = useAppStore('fileTree', (state) => state.isDrawerOpen);
  const isFindOpen = useAppStore('find', (state) => state.isOpen);
  const isPanelOpen = useAppStore('runPanel', (state) => state.isOpen);
  const canJumpBack = useAppStore('openFiles', (state) => state.jumpHistory.length > 0);
  const tabId = useAppStore(
    'openFiles',
    (state) => getFocusedTab(selectTabLayout(state))?.id ?? '',
  );
  const hasDocHistory = useHasDocHistory(tabId);

  function navigateBack(): void {
    const address = hasDocHistory ? docHistory.getState().popAddress(tabId) : undefined;
    if (address === undefined) void openFiles.getState().jumpBack();
    else openFiles.getState().setPageAddress(tabId, formatDocAddress(address));
  }

  const hasOverlay = isDrawerOpen || isFindOpen || isPanelOpen;
  useBackHandler(isFocused && (hasOverlay || hasDocHistory || canJumpBack), () => {
    if (isDrawerOpen) fileTree.getState().closeDrawer();
    else if (isFindOpen) find.getState().closeFind();
    else if (isPanelOpen) runPanel.getState().setOpen(false);
    else navigateBack();
  });
}
