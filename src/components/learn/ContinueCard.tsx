import bookmarkLine from '@iconify-icons/ri/bookmark-line';
import type { ReactNode } from 'react';

import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useReadingProgress } from '@/hooks/learn/useReadingProgress';
import { BOOKS } from '@/lib/learn/books';

import { LearnCard } from './LearnCard';

/** Renders nothing until a page has been read. */
export function ContinueCard(): ReactNode {
  const openDoc = useOpenDoc();
  const progress = useReadingProgress();
  if (progress === undefined) return null;
  const { bookId, path, position, pageTitle } = progress;
  return (
    <LearnCard
      icon={bookmarkLine}
      title="Continue"
      description={`${pageTitle} · ${BOOKS[bookId].title}`}
      onPress={() => openDoc({ source: bookId, path, position })}
    />
  );
}
