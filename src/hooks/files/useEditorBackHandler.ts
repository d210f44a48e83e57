import { useApp, useAppStore } from '../useApp';
import { useBackHandler } from '../useBackHandler';

/** Back closes the drawer, then the find bar, then returns to where each jump began. */
export function useEditorBackHandler(isFocused: boolean): void {
  const { fileTree, find, openFiles } = useApp().stores;
  const isDrawerOpen = useAppStore('fileTree', (state) => state.isDrawerOpen);
  const isFindOpen = useAppStore('find', (state) => state.isOpen);
  const canJumpBack = useAppStore('openFiles', (state) => state.jumpHistory.length > 0);

  useBackHandler(isFocused && (isDrawerOpen || isFindOpen || canJumpBack), () => {
    if (isDrawerOpen) fileTree.getState().closeDrawer();
    else if (isFindOpen) find.getState().closeFind();
    else void openFiles.getState().jumpBack();
  });
}
