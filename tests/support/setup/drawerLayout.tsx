import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { Drawer as LibraryDrawer } from 'react-native-drawer-layout';
import { useSharedValue } from 'react-native-reanimated';

export const useDrawerProgress = () => useSharedValue(1);

/**
 * Replaces react-native-drawer-layout. That hides and shows its parts through Reanimated's animated
 * props, which never reach the test renderer. The bundle and browser tests run the real library.
 */
export const Drawer: typeof LibraryDrawer = ({
  open,
  onTransitionEnd,
  renderDrawerContent,
  children,
}) => {
  const endTransition = useEffectEvent((isClosing: boolean) => onTransitionEnd?.(isClosing));
  useEffect(() => endTransition(!open), [open]);

  return (
    <>
      <View aria-hidden={open}>{children}</View>
      {renderDrawerContent()}
    </>
  );
};
