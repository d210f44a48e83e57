import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer, useDrawerProgress } from 'react-native-drawer-layout';
import type { PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useApp, useAppStore } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { selectIsSidebarVisible } from '@/stores/fileTree/fileTreeStore';

import { Pressable } from '../ui/Pressable';

export const SIDEBAR_WIDTH = 264;

/** In dp. The library's 5 would turn an imprecise tap or scroll in the list into a drag. */
const DRAG_THRESHOLD = 16;

const styles = StyleSheet.create({ hidden: { display: 'none' } });

function setDragThreshold(gesture: PanGesture): PanGesture {
  return gesture
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

/** Replaces the library's overlay, whose taps `TapGuard` does not see. */
function Scrim({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }): ReactNode {
  const progress = useDrawerProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  return (
    <Animated.View
      aria-hidden={!isOpen}
      pointerEvents={isOpen ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Pressable
        role="button"
        aria-label="Close file tree"
        className="flex-1 bg-black/40"
        onPress={onPress}
      />
    </Animated.View>
  );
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
      overlayStyle={styles.hidden}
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
      {isOpenOrClosing && !isSidebar && <Scrim isOpen={isOpen} onPress={closeDrawer} />}
    </Drawer>
  );
}
