import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The keys of a menu, a list or a sheet, which come before those of the code and the commands. */
interface KeyLayer {
  shortcuts: readonly string[];
  /** Keeps all other keys from the layers below it, the code and the commands. */
  isModal: boolean;
  handleShortcut: (shortcut: string) => void;
}

interface KeyLayersState {
  /** From the bottom layer to the top one. */
  layersById: Record<string, KeyLayer>;
  /** A new layer goes on top, and an existing one keeps its position. */
  setLayer: (layerId: string, layer: KeyLayer) => void;
  removeLayer: (layerId: string) => void;
  /** Returns whether a layer has consumed `shortcut`. */
  dispatchShortcut: (shortcut: string) => boolean;
}

export type KeyLayersStore = StoreApi<KeyLayersState>;

export function selectHasModalLayer({ layersById }: KeyLayersState): boolean {
  return Object.values(layersById).some((layer) => layer.isModal);
}

/** Returns the layers that no modal layer covers. */
export function selectActiveLayers({ layersById }: KeyLayersState): KeyLayer[] {
  const layers = Object.values(layersById);
  const modalIndex = layers.findLastIndex((layer) => layer.isModal);
  return layers.slice(Math.max(0, modalIndex));
}

export function createKeyLayersStore(): KeyLayersStore {
  return createStore<KeyLayersState>((setState, getState) => ({
    layersById: {},
    setLayer: (layerId, layer) =>
      setState({ layersById: { ...getState().layersById, [layerId]: layer } }),
    removeLayer: (layerId) => setState({ layersById: omit(getState().layersById, [layerId]) }),
    dispatchShortcut(shortcut) {
      const state = getState();
      const layer = selectActiveLayers(state).findLast(({ shortcuts }) =>
        shortcuts.includes(shortcut),
      );
      layer?.handleShortcut(shortcut);
      return layer !== undefined || selectHasModalLayer(state);
    },
  }));
}
