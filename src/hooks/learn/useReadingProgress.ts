import { useEffect } from 'react';

import type { BookId } from '@/lib/learn/books';
import type { ReadingProgress } from '@/lib/model/readingProgress';

import { useApp, useAppStore } from '../useApp';

export function useReadingProgress(bookId: BookId): ReadingProgress | undefined {
  const { loadProgress } = useApp().stores.reading.getState();
  useEffect(() => void loadProgress(), [loadProgress]);
  return useAppStore('reading', (state) => state.progressByBookId[bookId]);
}
