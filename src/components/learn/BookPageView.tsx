import { type ReactNode, useCallback } from 'react';

import { readBookPage } from '@/api/learn/readBooks';
import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { useApp } from '@/hooks/useApp';
import type { BookId } from '@/lib/learn/books';

import { AsyncContent } from '../ui/AsyncContent';
import { BookReader } from './BookReader';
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
    <AsyncContent subject="the page" loadValue={loadPage}>
      {(bookPage) =>
        bookPage === null ? (
          <MissingPageState />
        ) : (
          <DocContent source={bookId} path={bookPage.entry.path} navigation={navigation}>
            <BookReader
              bookPage={bookPage}
              position={position}
              onPositionChange={reportPosition}
              onTurnPage={(entry) =>
                navigation.replaceAddress({ source: bookId, path: entry.path, position: '' })
              }
            />
          </DocContent>
        )
      }
    </AsyncContent>
  );
}
