import { Text } from '@codemirror/state';
import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useApp } from '../useApp';

const SETTLE_DELAY_MS = 300;

/** Returns the file's text as it was at the last pause in typing, so that a key renders nothing. */
export function useSettledContent(fileId: string): Text {
  const { openFiles } = useApp().stores;
  const [content, setContent] = useState(openFiles.getState().files[fileId]?.content);

  useEffect(() => {
    const scheduleUpdate = debounce(
      () => setContent(openFiles.getState().files[fileId]?.content),
      SETTLE_DELAY_MS,
    );
    const unsubscribe = openFiles.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [openFiles, fileId]);
  return content ?? Text.empty;
}
