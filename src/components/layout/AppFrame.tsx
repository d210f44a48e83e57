import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { CancellableTaskDialog } from '../transfer/CancellableTaskDialog';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/**
 * Confines screens, sheets and menus to the area that the system bars and the keyboard leave free,
 * so that none of them handles an inset itself.
 */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <View
          className="flex-1 bg-background"
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: Math.max(insets.bottom, keyboardHeight),
          }}
        >
          <View className="flex-1 overflow-hidden">
            <PortalProvider>{children}</PortalProvider>
          </View>
        </View>
        <CancellableTaskDialog />
        <DialogHost />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
