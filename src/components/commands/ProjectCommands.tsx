import arrowLeftSLine from '@iconify-icons/ri/arrow-left-s-line';
import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import closeLine from '@iconify-icons/ri/close-line';
import findReplaceLine from '@iconify-icons/ri/find-replace-line';
import searchEyeLine from '@iconify-icons/ri/search-eye-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';
import { listTabs } from '@/lib/tabs/TabLayout';
import { selectFocusedTab, selectTabLayout } from '@/stores/openFiles/selectors';

/** Registers the commands for the open project's tabs and files. */
export function ProjectCommands(): ReactNode {
  const { openFiles, projectSearch } = useApp().stores;
  const { activateTab, closeTab } = openFiles.getState();
  const tabId = useAppStore('openFiles', (state) => selectFocusedTab(state)?.id);

  function activateAdjacentTab(step: 1 | -1): void {
    const tabs = listTabs(selectTabLayout(openFiles.getState()));
    const tab = tabs.at((tabs.findIndex(({ id }) => id === tabId) + step) % tabs.length);
    if (tab !== undefined) activateTab(tab.id);
    showTab('/editor');
  }

  useCommands([
    {
      id: 'searchProject',
      label: 'Search project',
      icon: searchEyeLine,
      shortcuts: ['Ctrl+Shift+F'],
      placement: 'menu',
      order: 14,
      runCommand: () => router.navigate('/search'),
    },
    {
      id: 'replaceInProject',
      label: 'Replace in project',
      icon: findReplaceLine,
      shortcuts: ['Ctrl+Shift+H'],
      runCommand() {
        projectSearch.getState().setReplaceVisibility(true);
        router.navigate('/search');
      },
    },
    {
      id: 'nextTab',
      label: 'Next tab',
      icon: arrowRightSLine,
      shortcuts: ['Ctrl+Tab', 'Ctrl+PageDown'],
      isEnabled: tabId !== undefined,
      runCommand: () => activateAdjacentTab(1),
    },
    {
      id: 'previousTab',
      label: 'Previous tab',
      icon: arrowLeftSLine,
      shortcuts: ['Ctrl+Shift+Tab', 'Ctrl+PageUp'],
      isEnabled: tabId !== undefined,
      runCommand: () => activateAdjacentTab(-1),
    },
    {
      id: 'closeTab',
      label: 'Close tab',
      icon: closeLine,
      shortcuts: ['Ctrl+W'],
      scope: 'editor',
      isEnabled: tabId !== undefined,
      runCommand: () => tabId !== undefined && closeTab(tabId),
    },
  ]);
  return null;
}
