import { type ReactNode, use, useEffect, useMemo, useState } from 'react';

import { type BookPage, readFigure } from '@/api/learn/readBooks';
import { useApp } from '@/hooks/useApp';
import { type ContentsEntry, formatEntryTitle } from '@/lib/learn/books';

import { MarkdownContext, type MarkdownOptions } from '../markdown/MarkdownContext';
import { MarkdownReader } from '../markdown/MarkdownReader';
import { PageTurnButtons, usePageTurns } from './PageTurnButtons';

interface BookReaderProps {
  bookPage: BookPage;
  position: string;
  /** Must be memoized. */
  onPositionChange: (position: string) => void;
  onTurnPage: (entry: ContentsEntry) => void;
}

function useFigureOptions(): MarkdownOptions {
  const { system } = useApp();
  const options = use(MarkdownContext);
  return useMemo(
    () => ({ ...options, canLoadImage: () => true, loadImage: (href) => readFigure(system, href) }),
    [options, system],
  );
}

/** One page, which records how far it is read. Mount a new reader for each page. */
export function BookReader({
  bookPage,
  position,
  onPositionChange,
  onTurnPage,
}: BookReaderProps): ReactNode {
  const { recordVisit } = useApp().stores.reading.getState();
  const { bookId, entry, page } = bookPage;
  const pageTitle = formatEntryTitle(entry);
  const [isFinished, setIsFinished] = useState(false);
  const pageTurns = usePageTurns(bookPage, onTurnPage);

  useEffect(() => {
    void recordVisit({ bookId, path: entry.path, position, pageTitle, isFinished });
  }, [bookId, entry.path, isFinished, pageTitle, position, recordVisit]);

  return (
    <MarkdownContext value={useFigureOptions()}>
      <MarkdownReader
        page={page}
        label={pageTitle}
        address={position}
        onAddressChange={onPositionChange}
        footer={<PageTurnButtons pageTurns={pageTurns} />}
        onEndReached={() => setIsFinished(true)}
      />
    </MarkdownContext>
  );
}
