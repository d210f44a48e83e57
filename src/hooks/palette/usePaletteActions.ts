import { useState } from 'react';

import type { PaletteItem } from '@/lib/palette/paletteRows';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { useScreenScope } from '../commands/useScreenScope';
import { useProjectDirectory } from '../files/useProjectDirectory';
import { showTab } from '../navigation';
import { useApp } from '../useApp';

export interface PaletteActions {
  activateItem: (item: PaletteItem) => void;
  dismissPalette: () => void;
}

/** Both actions close the palette, and reopen the code's soft keyboard if it was open. */
export function usePaletteActions(): PaletteActions {
  const { softKeyboard, stores } = useApp();
  const { closePalette, addRecentCommand } = stores.palette.getState();
  const { runCommand } = stores.commands.getState();
  const { openFile, openLocation } = stores.openFiles.getState();
  const projectDirectory = useProjectDirectory();
  const scope = useScreenScope();
  const [wasTyping] = useState(() => scope === 'editor' && softKeyboard.isOpen());

  async function openItem(item: Exclude<PaletteItem, { type: 'command' }>): Promise<string | null> {
    if (projectDirectory === undefined) return null;
    if (item.type === 'symbol') return openLocation(item.symbol.location);
    const path =
      item.type === 'file'
        ? `${projectDirectory}/${item.path}`
        : selectActiveFile(stores.openFiles.getState())?.path;
    if (path === undefined) return null;
    return item.position ? openLocation({ path, ...item.position }) : openFile(path);
  }

  async function performItem(item: PaletteItem): Promise<void> {
    if (item.type === 'command') {
      addRecentCommand(item.command.id);
      runCommand(item.command.id);
    } else if ((await openItem(item)) !== null) {
      stores.fileTree.getState().closeDrawer();
      showTab('/editor');
    }
  }

  function closeWithItem(item?: PaletteItem): void {
    closePalette();
    // Android hides the keyboard when the focused field unmounts, so this runs after the unmount.
    requestAnimationFrame(() => {
      if (wasTyping) runCommand('focusCode');
      if (item !== undefined) void performItem(item);
    });
  }

  return { activateItem: closeWithItem, dismissPalette: () => closeWithItem() };
}
