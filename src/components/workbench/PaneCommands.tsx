import arrowLeftRightLine from '@iconify-icons/ri/arrow-left-right-line';
import layoutColumnLine from '@iconify-icons/ri/layout-column-line';
import layoutLeftLine from '@iconify-icons/ri/layout-left-line';
import layoutRightLine from '@iconify-icons/ri/layout-right-line';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp } from '@/hooks/useApp';
import type { Command } from '@/lib/commands/Command';
import { getFocusedTab, listTabs, type TabLayout } from '@/lib/tabs/TabLayout';

/** Registers the commands of a window that has room for two panes. */
export function PaneCommands({ layout }: { layout: TabLayout }): ReactNode {
  const { activateTab, moveTab, splitTab } = useApp().stores.openFiles.getState();
  const focusedTabId = getFocusedTab(layout)?.id ?? '';
  const focusCommands = layout.panes.map(({ activeTabId }, paneIndex): Command => ({
    id: `focusPane${paneIndex + 1}`,
    label: paneIndex === 0 ? 'Go to left side' : 'Go to right side',
    icon: paneIndex === 0 ? layoutLeftLine : layoutRightLine,
    shortcuts: [`Ctrl+${paneIndex + 1}`],
    scope: 'editor',
    isEnabled: paneIndex !== layout.focusedPaneIndex,
    runCommand: () => activateTab(activeTabId),
  }));

  useCommands([
    {
      id: 'splitEditor',
      label: 'Split editor',
      icon: layoutColumnLine,
      shortcuts: ['Ctrl+\\'],
      scope: 'editor',
      runCommand: () => splitTab(focusedTabId),
    },
    {
      id: 'moveTab',
      label: 'Move tab to other side',
      icon: arrowLeftRightLine,
      scope: 'editor',
      isEnabled: listTabs(layout).length > 1,
      runCommand: () => moveTab(focusedTabId),
    },
    ...focusCommands,
  ]);
  return null;
}
