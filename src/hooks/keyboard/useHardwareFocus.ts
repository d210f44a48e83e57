import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect } from 'react';

import type { KeyboardInputHandle } from '@/services/KeyboardInput';
import { selectHasModalLayer } from '@/stores/commands/keyLayersStore';

import { useApp, useAppStore } from '../useApp';

/**
 * With a hardware keyboard, focuses the input whenever nothing covers its screen, and again when
 * `resetKey` changes. Returns whether nothing covers it.
 */
export function useHardwareFocus(
  keyboardRef: RefObject<KeyboardInputHandle | null>,
  resetKey?: unknown,
): boolean {
  const { hardwareKeyboard } = useApp();
  const hasModalLayer = useAppStore('keyLayers', selectHasModalLayer);
  const isTopLayer = useIsFocused() && !hasModalLayer;
  useEffect(() => {
    if (!hardwareKeyboard.isConnected()) return;
    if (isTopLayer) keyboardRef.current?.showKeyboard();
    else keyboardRef.current?.hideKeyboard();
  }, [hardwareKeyboard, keyboardRef, isTopLayer, resetKey]);
  return isTopLayer;
}
