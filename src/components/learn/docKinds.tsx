import searchLine from '@iconify-icons/ri/search-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { getApiTitle } from '@/lib/apiDocs/apiPaths';
import { BOOKS } from '@/lib/learn/books';
import type { DocAddress } from '@/lib/learn/DocAddress';

import { ApiPageView } from '../apiDocs/ApiPageView';
import { IconButton } from '../ui/IconButton';
import { BookPageView } from './BookPageView';
import { ContentsButton } from './ContentsButton';
import { MissingPageState } from './MissingPageState';

/** The title, content and actions of a tab or screen for one type of `DocAddress`. */
interface DocKind {
  title: string;
  renderPage: (navigation: DocNavigation) => ReactNode;
  /** Icon buttons in the screen's bar, or at the end of the tab row. */
  renderActions?: (navigation: DocNavigation) => ReactNode;
}

export function getDocKind(address: DocAddress | null): DocKind {
  if (address === null) return { title: 'Learn', renderPage: () => <MissingPageState /> };
  const { path, position } = address;
  if (address.source === 'api') {
    return {
      title: getApiTitle(path, position),
      renderPage: (navigation) => (
        <ApiPageView path={path} position={position} navigation={navigation} />
      ),
      renderActions: () => (
        <IconButton
          icon={searchLine}
          label="Search docs"
          onPress={() => router.navigate('/search-docs')}
        />
      ),
    };
  }
  const bookId = address.source;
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
