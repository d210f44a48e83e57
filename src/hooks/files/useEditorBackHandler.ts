import { useApp, useAppStore } from '../useApp';
import { useBackHandler } from '../useBackHandler';

/** Back closes the drawer, the find bar and the panel, then returns to where each jump began. */
export function useEditorBackHandler(isFocused: boolean): void {
  const { fileTree, find, openFiles, runPanel } = useApp().stores;
  const isDrawerOpen = useAppStore('fileTree', (state) => state.isDrawerOpen);
  const isFindOpen = useAppStore('find', (state) => state.isOpen);
  const isPanelOpen = useAppStore('runPanel', (state) => state.isOpen);
  const canJumpBack = useAppStore('openFiles', (state) => state.jumpHistory.length > 0);

  useBackHandler(isFocused && (isDrawerOpen || isFindOpen || isPanelOpen || canJumpBack), () => {
    if (isDrawerOpen) fileTree.getState().closeDrawer();
    else if (isFindOpen) find.getState().closeFind();
    else if (isPanelOpen) runPanel.getState().setOpen(false);
    else void openFiles.getState().jumpBack();
  });
}
