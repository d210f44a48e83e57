import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '../useApp';
import { useInterval } from '../useInterval';

/** A terminal command can change the visible file long after the user has left the terminal. */
const POLL_INTERVAL_MS = 2_000;

/** Looks for outside changes while the editor is shown, and backs up tabs when the app is left. */
export function useDiskSync(isFocused: boolean): void {
  const { checkActiveFile, checkDiskChanges, flushSession } = useApp().stores.openFiles.getState();

  useEffect(() => {
    // Android stops timers in the background, and can end the app there without notice.
    const subscription = AppState.addEventListener('change', (appState) => {
      void (appState === 'active' ? checkDiskChanges() : flushSession());
    });
    return () => subscription.remove();
  }, [checkDiskChanges, flushSession]);

  useEffect(() => {
    if (isFocused) void checkDiskChanges();
  }, [isFocused, checkDiskChanges]);

  useInterval(isFocused, POLL_INTERVAL_MS, () => void checkActiveFile());
}
