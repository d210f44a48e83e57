import { useEffect } from 'react';

import type { BookId } from '@/lib/learn/books';
import type { ReadingProgress } from '@/lib/model/readingProgress';
import { selectLatestProgress } from '@/stores/learn/readingStore';

import { useApp, useAppStore } from '../useApp';

/** Returns the progress in `bookId`, or without one in the book that was read last. */
export function useReadingProgress(bookId?: BookId): ReadingProgress | undefined {
  const { loadProgress } = useApp().stores.reading.getState();
  useEffect(() => void loadProgress(), [loadProgress]);
  return useAppStore('reading', (state) =>
    bookId === undefined ? selectLatestProgress(state) : state.progressByBookId[bookId],
  );
}
