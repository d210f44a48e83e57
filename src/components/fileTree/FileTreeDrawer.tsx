import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import type { PanGesture } from 'react-native-gesture-handler';

import { useApp, useAppStore } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { selectIsSidebarVisible } from '@/stores/fileTree/fileTreeStore';

export const SIDEBAR_WIDTH = 264;

/** In dp. The library's 5 would turn an imprecise tap or scroll in the list into a drag. */
const DRAG_THRESHOLD = 16;

const SCRIM_STYLE = { backgroundColor: 'rgba(0, 0, 0, 0.4)' };

function setDragThreshold(gesture: PanGesture): PanGesture {
  return gesture
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

interface FileTreeDrawerProps {
  /** Mounted only while it is visible, so that a closed tree costs no renders. */
  content: ReactNode;
  children: ReactNode;
}

/** Shows `content` as a sidebar beside `children`, or as a drawer over them. */
export function FileTreeDrawer({ content, children }: FileTreeDrawerProps): ReactNode {
  const { colors } = useTheme();
  const { openDrawer, closeDrawer } = useApp().stores.fileTree.getState();
  const isOpen = useAppStore('fileTree', (state) => state.isDrawerOpen);
  const isSidebar = useAppStore('fileTree', selectIsSidebarVisible);
  const [isOpenOrClosing, setIsOpenOrClosing] = useState(isOpen);
  if (isOpen && !isOpenOrClosing) setIsOpenOrClosing(true);
  const isInteractive = isOpen || isSidebar;

  return (
    <Drawer
      open={isOpen}
      drawerType={isSidebar ? 'permanent' : 'front'}
      drawerStyle={[{ backgroundColor: colors.surface }, isSidebar && { width: SIDEBAR_WIDTH }]}
      overlayStyle={SCRIM_STYLE}
      overlayAccessibilityLabel="Close file tree"
      // A swipe from the edge is Android's Back gesture, so a swipe only closes the drawer.
      swipeEnabled={isOpen}
      configureGestureHandler={setDragThreshold}
      // The default would blur the search or palette field that takes the focus as it closes.
      keyboardDismissMode="none"
      // The library also reports the opening that `open` caused, which must not reload the tree.
      onOpen={() => {
        if (!isOpen) openDrawer();
      }}
      onClose={closeDrawer}
      onTransitionEnd={(isClosing) => setIsOpenOrClosing(!isClosing)}
      renderDrawerContent={() => (
        <View
          aria-hidden={!isInteractive}
          pointerEvents={isInteractive ? 'auto' : 'none'}
          className="flex-1 border-r border-border"
        >
          {(isSidebar || isOpenOrClosing) && content}
        </View>
      )}
    >
      {children}
    </Drawer>
  );
}
