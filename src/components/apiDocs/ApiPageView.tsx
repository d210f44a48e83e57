import { type ReactNode, useCallback } from 'react';

import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { useApp } from '@/hooks/useApp';
import type { LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { CRATE_LIST_ADDRESS, getCrateName, STD_CRATE_NAMES } from '@/lib/apiDocs/apiPaths';

import { MissingPageState } from '../learn/MissingPageState';
import { AsyncContent } from '../ui/AsyncContent';
import { ApiPageBody } from './ApiPageBody';
import { CrateContent } from './CrateContent';
import { CrateList, MissingCratePageState } from './CrateList';

interface ApiPageViewProps {
  path: string;
  position: string;
  navigation: DocNavigation;
}

/** Shows an `api` address: a page of std, a page of one of the open project's crates, or their list. */
export function ApiPageView({ path, position, navigation }: ApiPageViewProps): ReactNode {
  const { listCrates, readPage } = useApp().stores.apiDocs.getState();
  const loadPage = useCallback(() => readPage(path), [path, readPage]);

  function renderPage(loadedPage: LoadedApiPage): ReactNode {
    return (
      <ApiPageBody
        loadedPage={loadedPage}
        requestedPath={path}
        position={position}
        navigation={navigation}
      />
    );
  }

  if (path === CRATE_LIST_ADDRESS.path) {
    return (
      <CrateContent loadValue={listCrates}>
        {(crates) => <CrateList crates={crates} navigation={navigation} />}
      </CrateContent>
    );
  }
  if (STD_CRATE_NAMES.includes(getCrateName(path))) {
    return (
      <AsyncContent subject="the page" loadValue={loadPage}>
        {(loadedPage) => (loadedPage ? renderPage(loadedPage) : <MissingPageState />)}
      </AsyncContent>
    );
  }
  return (
    <CrateContent loadValue={loadPage}>
      {(loadedPage) =>
        loadedPage ? renderPage(loadedPage) : <MissingCratePageState navigation={navigation} />
      }
    </CrateContent>
  );
}
