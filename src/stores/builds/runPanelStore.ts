import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BuildsStore } from './BuildsState';

interface RunPanelState {
  isOpen: boolean;
  /** An earlier run that the user chose. Null shows the project's latest. */
  selectedRunId: string | null;
  /** True while the keyboard types into the program instead of the code. */
  hasFocus: boolean;
  showRun: (runId: string) => void;
  setOpen: (isOpen: boolean) => void;
  setFocus: (hasFocus: boolean) => void;
}

export type RunPanelStore = StoreApi<RunPanelState>;

/** What Run Output shows, in the Editor's panel and on its own screen. */
export function createRunPanelStore({ builds }: { builds: BuildsStore }): RunPanelStore {
  const store = createStore<RunPanelState>()((set) => ({
    isOpen: false,
    selectedRunId: null,
    hasFocus: false,
    showRun: (selectedRunId) => set({ isOpen: true, selectedRunId }),
    setOpen: (isOpen) => set({ isOpen }),
    setFocus: (hasFocus) => set({ hasFocus }),
  }));

  builds.subscribe(({ runs }, previousState) => {
    const hasNewRun = Object.keys(runs).some((runId) => !(runId in previousState.runs));
    if (hasNewRun) store.setState({ selectedRunId: null });
  });
  return store;
}
