import { router } from 'expo-router';
import { useCallback } from 'react';

import { type DocAddress, formatDocAddress, parseDocAddress } from '@/lib/learn/DocAddress';
import type { PageTab } from '@/lib/tabs/Tab';
import { findPaneIndex, listTabs } from '@/lib/tabs/TabLayout';
import { selectTabLayout } from '@/stores/openFiles/selectors';

import { showTab } from '../navigation';
import { useApp } from '../useApp';
import { useWindowLayout } from '../useWindowLayout';

/**
 * Returns the function that opens a book or API page from outside a viewer: as a screen with no
 * project open, and otherwise in the docs tab, which is beside the code where there is room.
 */
export function useOpenDoc(): (address: DocAddress) => void {
  const { docHistory, openFiles, projects, runPanel } = useApp().stores;
  const windowLayout = useWindowLayout();
  return useCallback(
    (docAddress) => {
      const address = formatDocAddress(docAddress);
      if (projects.getState().activeProjectId === null) {
        router.push({ pathname: '/docs', params: { address } });
        return;
      }
      const layout = selectTabLayout(openFiles.getState());
      const tab = listTabs(layout).find((other): other is PageTab => other.kind === 'docs');
      const oldAddress = parseDocAddress(tab?.address ?? '');
      if (tab && oldAddress) docHistory.getState().pushAddress(tab.id, oldAddress);
      const isInFocusedPane = tab && findPaneIndex(layout, tab.id) === layout.focusedPaneIndex;
      const isSplit = windowLayout !== 'narrow' && layout.panes.length > 0 && !isInFocusedPane;
      // Only a wide window has room for both a page and the output panel.
      if (windowLayout !== 'wide') runPanel.getState().setOpen(false);
      void openFiles.getState().openPage({ kind: 'docs', address, isSplit });
      showTab('/editor');
    },
    [docHistory, openFiles, projects, runPanel, windowLayout],
  );
}
