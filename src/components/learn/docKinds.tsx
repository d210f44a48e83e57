import type { ReactNode } from 'react';

import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { BOOKS } from '@/lib/learn/books';
import type { DocAddress } from '@/lib/learn/DocAddress';

import { BookPageView } from './BookPageView';
import { ContentsButton } from './ContentsButton';
import { MissingPageState } from './MissingPageState';

/** What a tab or a screen shows for an address. */
interface DocKind {
  title: string;
  renderPage: (navigation: DocNavigation) => ReactNode;
  /** Icon buttons in the screen's bar, or at the end of the tab row. */
  renderActions?: (navigation: DocNavigation) => ReactNode;
}

export function getDocKind(address: DocAddress | null): DocKind {
  if (address === null || address.source === 'api') {
    return { title: 'Learn', renderPage: () => <MissingPageState /> };
  }
  const { source: bookId, path, position } = address;
  return {
    title: BOOKS[bookId].title,
    renderPage: (navigation) => (
      <BookPageView bookId={bookId} path={path} position={position} navigation={navigation} />
    ),
    renderActions: (navigation) => (
      <ContentsButton bookId={bookId} path={path} navigation={navigation} />
    ),
  };
}
