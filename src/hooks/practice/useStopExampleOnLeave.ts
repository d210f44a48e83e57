import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { DocAddress } from '@/lib/learn/DocAddress';

import { useApp } from '../useApp';

/** An example must not go on running where its Stop button is out of sight. */
export function useStopExampleOnLeave(page: DocAddress | null): void {
  const { stopExample } = useApp().stores.examples.getState();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? () => void stopExample() : undefined),
    [isFocused, page?.source, page?.path, stopExample],
  );
}
