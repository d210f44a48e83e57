import { type ReactNode, useCallback } from 'react';

import { readBookPage } from '@/api/learn/readBooks';
import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { useApp } from '@/hooks/useApp';
import type { BookId } from '@/lib/learn/books';

import { MarkdownReader } from '../markdown/MarkdownReader';
import { AsyncContent } from '../ui/AsyncContent';
import { DocContent } from './DocContent';
import { MissingPageState } from './MissingPageState';

interface BookPageViewProps {
  bookId: BookId;
  path: string;
  position: string;
  navigation: DocNavigation;
}

export function BookPageView({ bookId, path, position, navigation }: BookPageViewProps): ReactNode {
  const { system } = useApp();
  const loadPage = useCallback(() => readBookPage(system, bookId, path), [bookId, path, system]);
  const reportPosition = useCallback(
    (newPosition: string) =>
      navigation.reportPosition({ source: bookId, path, position: newPosition }),
    [bookId, navigation, path],
  );
  return (
    <DocContent source={bookId} path={path} navigation={navigation}>
      <AsyncContent subject="the page" loadValue={loadPage}>
        {(bookPage) =>
          bookPage === null ? (
            <MissingPageState />
          ) : (
            <MarkdownReader
              page={bookPage.page}
              label={bookPage.entry.title}
              address={position}
              onAddressChange={reportPosition}
            />
          )
        }
      </AsyncContent>
    </DocContent>
  );
}
