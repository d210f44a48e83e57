import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocAddress } from '@/lib/learn/DocAddress';

/** Bounds the history's memory, since a tab can stay open for weeks. */
const MAX_HISTORY_LENGTH = 100;

interface DocHistoryState {
  /** The source address of each followed link, oldest first. A viewer is a tab or a screen. */
  addressesByViewerId: Record<string, readonly DocAddress[]>;
  pushAddress: (viewerId: string, address: DocAddress) => void;
  popAddress: (viewerId: string) => DocAddress | undefined;
  clearHistory: (viewerId: string) => void;
}

export type DocHistoryStore = StoreApi<DocHistoryState>;

/** Outlives a tab's content, which is unmounted while another tab is active. */
export function createDocHistoryStore(): DocHistoryStore {
  return createStore<DocHistoryState>()((set, get) => {
    function setHistory(viewerId: string, addresses: readonly DocAddress[]): void {
      set({ addressesByViewerId: { ...get().addressesByViewerId, [viewerId]: addresses } });
    }

    return {
      addressesByViewerId: {},
      pushAddress(viewerId, address) {
        const addresses = get().addressesByViewerId[viewerId] ?? [];
        setHistory(viewerId, [...addresses, address].slice(-MAX_HISTORY_LENGTH));
      },
      popAddress(viewerId) {
        const addresses = get().addressesByViewerId[viewerId] ?? [];
        setHistory(viewerId, addresses.slice(0, -1));
        return addresses.at(-1);
      },
      clearHistory: (viewerId) =>
        set({ addressesByViewerId: omit(get().addressesByViewerId, [viewerId]) }),
    };
  });
}
