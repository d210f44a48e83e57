import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { navigateBack, showTab } from '@/hooks/navigation';

import { MAIN_TABS } from '../layout/mainTabTable';

/** Registers the commands that move between screens. */
export function NavigationCommands(): ReactNode {
  const pathname = usePathname();
  useCommands([
    ...MAIN_TABS.map(({ path, label, icon, shortcut }) => ({
      id: `show${label}`,
      label: `Show ${label}`,
      icon,
      shortcuts: [shortcut],
      // As in VS Code, the terminal's shortcut also returns to the Editor.
      isEnabled: path !== pathname || path === '/terminal',
      runCommand: () => showTab(path === pathname ? '/editor' : path),
    })),
    {
      id: 'closeScreen',
      label: 'Close this screen',
      icon: arrowLeftLine,
      shortcuts: ['Escape'],
      isEnabled: MAIN_TABS.every(({ path }) => path !== pathname),
      runCommand: navigateBack,
    },
  ]);
  return null;
}
