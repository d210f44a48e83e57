import { uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectFocusedPath } from '../openFiles/selectors';

/** About one screen of recent paths, and one of recent commands. */
const MAX_RECENT_PATH_COUNT = 10;
const MAX_RECENT_COMMAND_COUNT = 5;

interface PaletteState {
  /** Null while the palette is closed. */
  text: string | null;
  /** Absolute paths, the latest first. */
  recentPaths: readonly string[];
  /** The commands that were run from the palette, the latest first. */
  recentCommandIds: readonly string[];
  setText: (text: string) => void;
  closePalette: () => void;
  addRecentCommand: (commandId: string) => void;
  dispose: () => void;
}

export type PaletteStore = StoreApi<PaletteState>;

export function createPaletteStore({ openFiles }: { openFiles: OpenFilesStore }): PaletteStore {
  return createStore<PaletteState>()((set, get) => ({
    text: null,
    recentPaths: [],
    recentCommandIds: [],
    setText: (text) => set({ text }),
    closePalette: () => set({ text: null }),
    addRecentCommand(commandId) {
      const commandIds = uniq([commandId, ...get().recentCommandIds]);
      set({ recentCommandIds: commandIds.slice(0, MAX_RECENT_COMMAND_COUNT) });
    },
    dispose: openFiles.subscribe((state) => {
      const path = selectFocusedPath(state);
      const { recentPaths } = get();
      if (!path || path === recentPaths[0]) return;
      set({ recentPaths: uniq([path, ...recentPaths]).slice(0, MAX_RECENT_PATH_COUNT) });
    }),
  }));
}
