import { useEffect } from 'react';

import { BOOKS } from '@/lib/learn/books';
import { selectLatestProgress } from '@/stores/learn/readingStore';

import { useApp, useAppStore } from '../useApp';
import { useOpenDoc } from './useOpenDoc';

interface LastPage {
  /** Names the page that was read last and its book. Undefined until a page has been read. */
  description: string | undefined;
  continueReading: () => void;
}

/** Scrolling within the page does not render the caller. */
export function useContinueReading(): LastPage {
  const { reading } = useApp().stores;
  const openDoc = useOpenDoc();
  useEffect(() => void reading.getState().loadProgress(), [reading]);
  const description = useAppStore('reading', (state) => {
    const progress = selectLatestProgress(state);
    return progress && `${progress.pageTitle} · ${BOOKS[progress.bookId].title}`;
  });

  function continueReading(): void {
    const progress = selectLatestProgress(reading.getState());
    if (progress === undefined) return;
    openDoc({ source: progress.bookId, path: progress.path, position: progress.position });
  }

  return { description, continueReading };
}
