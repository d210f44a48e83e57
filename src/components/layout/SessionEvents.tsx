import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/hooks/useApp';

/** Tells the project's session which screen is visible, and when the app leaves the foreground. */
export function SessionEvents(): ReactNode {
  const { reportScreenChange, reportForegroundChange } = useApp().stores.session.getState();
  const pathname = usePathname();

  useEffect(() => {
    reportScreenChange({ isEditor: pathname === '/editor' });
  }, [pathname, reportScreenChange]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      reportForegroundChange(appState === 'active');
    });
    return () => subscription.remove();
  }, [reportForegroundChange]);

  return null;
}
