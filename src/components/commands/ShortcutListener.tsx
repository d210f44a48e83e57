import { uniq } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useScreenScope } from '@/hooks/commands/useScreenScope';
import { useApp, useAppStore } from '@/hooks/useApp';
import { isCommandAvailable } from '@/lib/commands/Command';
import { selectCommands } from '@/stores/commands/CommandRegistry';
import { selectActiveLayers } from '@/stores/commands/keyLayersStore';

/** Passes the keys that are pressed outside the code and the terminal to layers and commands. */
export function ShortcutListener(): ReactNode {
  const { hardwareKeyboard, stores } = useApp();
  const scope = useScreenScope();
  const layerShortcuts = useAppStore(
    'keyLayers',
    useShallow((state) => selectActiveLayers(state).flatMap((layer) => layer.shortcuts)),
  );
  const commandShortcuts = useAppStore(
    'commands',
    useShallow((state) =>
      selectCommands(state)
        .filter((command) => isCommandAvailable(command, scope))
        .flatMap(({ shortcuts = [] }) => shortcuts)
        .sort(),
    ),
  );

  useEffect(() => {
    hardwareKeyboard.setCapturedShortcuts(uniq([...layerShortcuts, ...commandShortcuts]));
  }, [hardwareKeyboard, layerShortcuts, commandShortcuts]);

  useEffect(
    () =>
      hardwareKeyboard.onShortcut((shortcut) => {
        if (stores.keyLayers.getState().dispatchShortcut(shortcut)) return;
        stores.commands.getState().runShortcut(shortcut, scope);
      }),
    [hardwareKeyboard, stores, scope],
  );
  return null;
}
