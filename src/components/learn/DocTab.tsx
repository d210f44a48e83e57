import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import { type ReactNode, useCallback } from 'react';

import {
  type DocNavigation,
  useDocNavigation,
  useHasDocHistory,
} from '@/hooks/learn/useDocNavigation';
import { useStopExampleOnLeave } from '@/hooks/practice/useStopExampleOnLeave';
import { useApp } from '@/hooks/useApp';
import { type DocAddress, formatDocAddress, parseDocAddress } from '@/lib/learn/DocAddress';
import type { PageTab } from '@/lib/tabs/Tab';

import { IconButton } from '../ui/IconButton';
import { getDocKind } from './docKinds';

function useTabNavigation({ id, address }: PageTab): DocNavigation {
  const { setPageAddress } = useApp().stores.openFiles.getState();
  const setAddress = useCallback(
    (newAddress: DocAddress) => setPageAddress(id, formatDocAddress(newAddress)),
    [id, setPageAddress],
  );
  return useDocNavigation(id, parseDocAddress(address), setAddress);
}

export function getDocTabTitle(tab: PageTab): string {
  return getDocKind(parseDocAddress(tab.address)).title;
}

export function DocTabContent({ tab }: { tab: PageTab }): ReactNode {
  const address = parseDocAddress(tab.address);
  useStopExampleOnLeave(address);
  return getDocKind(address).renderPage(useTabNavigation(tab));
}

export function DocTabActions({ tab }: { tab: PageTab }): ReactNode {
  const navigation = useTabNavigation(tab);
  const hasHistory = useHasDocHistory(tab.id);
  return (
    <>
      {hasHistory && (
        <IconButton icon={arrowLeftLine} label="Back" onPress={navigation.navigateBack} />
      )}
      {getDocKind(parseDocAddress(tab.address)).renderActions?.(navigation)}
    </>
  );
}
