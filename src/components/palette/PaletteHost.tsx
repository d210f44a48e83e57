import commandLine from '@iconify-icons/ri/command-line';
import fileSearchLine from '@iconify-icons/ri/file-search-line';
import hashtag from '@iconify-icons/ri/hashtag';
import listOrdered from '@iconify-icons/ri/list-ordered';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp, useAppStore } from '@/hooks/useApp';
import { PREFIXES_BY_MODE } from '@/lib/palette/paletteQuery';

import { Palette } from './Palette';

/** Registers the commands that open the palette, and shows it. */
export function PaletteHost(): ReactNode {
  const { setText } = useApp().stores.palette.getState();
  const isOpen = useAppStore('palette', (state) => state.text !== null);
  const hasActiveFile = useAppStore('openFiles', (state) => state.activeFileId !== null);
  const hasProject = useAppStore('projects', (state) => state.activeProjectId !== null);

  useCommands([
    {
      id: 'showCommands',
      label: 'All commands',
      icon: commandLine,
      shortcuts: ['Ctrl+Shift+P', 'F1'],
      placement: 'menu',
      order: 0,
      runCommand: () => setText(PREFIXES_BY_MODE.commands),
    },
    {
      id: 'goToFile',
      label: 'Go to file',
      icon: fileSearchLine,
      shortcuts: ['Ctrl+P'],
      isEnabled: hasProject,
      placement: 'menu',
      order: 12,
      runCommand: () => setText(PREFIXES_BY_MODE.all),
    },
    {
      id: 'goToSymbol',
      label: 'Go to symbol',
      icon: hashtag,
      shortcuts: ['Ctrl+T'],
      isEnabled: hasProject,
      runCommand: () => setText(PREFIXES_BY_MODE.symbols),
    },
    {
      id: 'goToLine',
      label: 'Go to line',
      icon: listOrdered,
      shortcuts: ['Ctrl+G'],
      isEnabled: hasActiveFile,
      placement: 'menu',
      order: 13,
      runCommand: () => setText(PREFIXES_BY_MODE.line),
    },
  ]);

  return isOpen && <Palette />;
}
