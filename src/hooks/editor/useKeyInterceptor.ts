import { without } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import type { KeyInterceptor } from '@/stores/editor/editorViewStore';

import { useEditorContext } from './editorContext';

/** Calls `onKey` for named keys and chords from every keyboard, before the command table. */
export function useKeyInterceptor(onKey: KeyInterceptor): void {
  const { viewStore } = useEditorContext();
  const handleKey = useEffectEvent(onKey);
  useEffect(() => {
    const interceptKey: KeyInterceptor = (shortcut) => handleKey(shortcut);
    viewStore.setState(({ keyInterceptors }) => ({
      keyInterceptors: [...keyInterceptors, interceptKey],
    }));
    return () =>
      viewStore.setState(({ keyInterceptors }) => ({
        keyInterceptors: without(keyInterceptors, interceptKey),
      }));
  }, [viewStore]);
}
