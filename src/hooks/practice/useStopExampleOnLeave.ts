import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { DocAddress } from '@/lib/learn/DocAddress';

import { useApp } from '../useApp';

/** Stops the running example when `page` is left, since its Stop button is then unreachable. */
export function useStopExampleOnLeave(page: DocAddress | null): void {
  const { stopExample } = useApp().stores.examples.getState();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? () => void stopExample() : undefined),
    [isFocused, page?.source, page?.path, stopExample],
  );
}
