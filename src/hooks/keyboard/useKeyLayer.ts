import { useEffect, useEffectEvent, useId } from 'react';

import { useApp } from '../useApp';

export type KeyHandlers = Record<string, () => void>;

interface KeyLayerOptions {
  isEnabled?: boolean;
  isModal?: boolean;
}

/** Handles the shortcuts that `handlers` names. The layer that was enabled last comes first. */
export function useKeyLayer(
  handlers: KeyHandlers,
  { isEnabled = true, isModal = false }: KeyLayerOptions = {},
): void {
  const { setLayer, removeLayer } = useApp().stores.keyLayers.getState();
  const layerId = useId();
  const runHandler = useEffectEvent((shortcut: string) => handlers[shortcut]?.());
  const shortcutsJson = JSON.stringify(Object.keys(handlers));

  useEffect(() => {
    if (!isEnabled) return;
    const shortcuts = JSON.parse(shortcutsJson) as string[];
    setLayer(layerId, { shortcuts, isModal, handleShortcut: (shortcut) => runHandler(shortcut) });
  }, [setLayer, layerId, isEnabled, isModal, shortcutsJson]);

  // A separate effect, so that a change of the shortcuts does not move the layer to the top.
  useEffect(
    () => (isEnabled ? () => removeLayer(layerId) : undefined),
    [removeLayer, layerId, isEnabled],
  );
}
