import book2Line from '@iconify-icons/ri/book-2-line';
import bookOpenLine from '@iconify-icons/ri/book-open-line';
import codeBoxLine from '@iconify-icons/ri/code-box-line';
import compass3Line from '@iconify-icons/ri/compass-3-line';
import errorWarningLine from '@iconify-icons/ri/error-warning-line';
import { intersection } from 'es-toolkit';
import { type ReactNode, useCallback } from 'react';

import { readContents } from '@/api/learn/readBooks';
import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useReadingProgress } from '@/hooks/learn/useReadingProgress';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { type BookId, BOOKS } from '@/lib/learn/books';

import type { IconData } from '../ui/Icon';
import { LearnCard } from './LearnCard';

const BOOK_ICONS: Record<BookId, IconData> = {
  book: bookOpenLine,
  'rust-by-example': codeBoxLine,
  reference: book2Line,
  error_codes: errorWarningLine,
  guide: compass3Line,
};

/** Opens the book at its last read position. A read error is shown only after it opens. */
export function BookCard({ bookId }: { bookId: BookId }): ReactNode {
  const { system } = useApp();
  const openDoc = useOpenDoc();
  const { path = '', position = '', finishedPaths = [] } = useReadingProgress(bookId) ?? {};
  const contents = useAsyncValue(useCallback(() => readContents(system, bookId), [bookId, system]));
  const pagePaths = contents.status === 'loaded' ? contents.value.map((entry) => entry.path) : [];
  // An update of Rust can remove the page.
  const isRemoved = contents.status === 'loaded' && !pagePaths.includes(path);
  const { title, description } = BOOKS[bookId];
  return (
    <LearnCard
      icon={BOOK_ICONS[bookId]}
      title={title}
      description={description}
      progress={{
        doneCount: intersection(pagePaths, finishedPaths).length,
        totalCount: pagePaths.length,
      }}
      onPress={() =>
        openDoc(
          isRemoved
            ? { source: bookId, path: '', position: '' }
            : { source: bookId, path, position },
        )
      }
    />
  );
}
