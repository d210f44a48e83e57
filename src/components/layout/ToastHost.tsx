import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContainer } from 'react-native-root-toast';

import { useAppStore } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES } from '@/theme/fonts';

/** In dp, below the top bar. At the bottom, the keyboard and the key rows would cover a toast. */
const TOP_OFFSET = 60;
const MIN_DURATION_MS = 3_000;
const DURATION_PER_CHARACTER_MS = 60;

/** Shows the feedback store's latest toast, for a duration that depends on its length. */
export function ToastHost(): ReactNode {
  const toast = useAppStore('feedback', (state) => state.toast);
  const dismissToast = useAppStore('feedback', (state) => state.dismissToast);
  const { colors } = useTheme();

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (toast === null) return null;
  return (
    <ToastContainer
      visible
      duration={0}
      position={TOP_OFFSET}
      opacity={1}
      shadow={false}
      backgroundColor={colors.foreground}
      textColor={colors.background}
      textStyle={{ fontFamily: FONT_FAMILIES.sansMedium, fontSize: 14 }}
      containerStyle={{ borderRadius: 10, paddingHorizontal: 16, paddingVertical: 12 }}
      hideOnPress={false}
      onPress={dismissToast}
    >
      {toast.message}
    </ToastContainer>
  );
}
