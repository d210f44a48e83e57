import { openURL } from 'expo-linking';
import { useCallback } from 'react';

import { useApp } from './useApp';

/** Returns a function that opens a web address in the browser, or shows why it cannot. */
export function useOpenUrl(): (url: string) => void {
  const { reportError } = useApp().stores.feedback.getState();
  return useCallback(
    (url) => {
      openURL(url).catch((error: unknown) => reportError('Cannot open the link', error));
    },
    [reportError],
  );
}
