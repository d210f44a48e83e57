import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readCrateIndexes } from '@/api/apiDocs/readCrateDocs';
import { readMainIndex } from '@/api/apiDocs/readStdDocs';
import { createRecordCollection } from '@/api/records/RecordCollection';
import type { System } from '@/api/System';
import { getProjectCacheDirectory } from '@/lib/appDirectories';
import type { SearchEntry, SearchIndex } from '@/lib/docSearch/SearchIndex';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { ProjectsStore } from '../projects/ProjectsState';

/** About as many entries as fit on one screen. */
const MAX_RECENT_COUNT = 12;

const recentEntriesSchema = z.array(
  z.object({ address: z.string(), title: z.string(), context: z.string(), kind: z.string() }),
);

interface DocSearchState {
  /** The results that were opened, the latest first. Empty until `loadMainIndex` resolves. */
  recentEntries: SearchEntry[];
  /** Reads the index of std and the books. It takes megabytes, so only the screen holds it. */
  loadMainIndex: () => Promise<SearchIndex>;
  /** Reads the indexes of the open project's documented crates. A failure shows a toast. */
  loadCrateIndexes: () => Promise<SearchIndex[]>;
  /** Resolves when the entry is stored. A failure shows a toast. */
  addRecentEntry: (entry: SearchEntry) => Promise<void>;
}

export type DocSearchStore = StoreApi<DocSearchState>;

export function createDocSearchStore({
  system,
  feedback,
  projects,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
}): DocSearchStore {
  const records = createRecordCollection(system.keyValue, 'recentDocs', recentEntriesSchema);
  const { reportBackgroundError, reportError } = feedback.getState();

  return createStore<DocSearchState>()((set, get) => ({
    recentEntries: [],

    async loadMainIndex() {
      set({ recentEntries: (await records.readRecord('user')) ?? [] });
      return readMainIndex(system);
    },

    async loadCrateIndexes() {
      const { activeProjectId } = projects.getState();
      if (activeProjectId === null) return [];
      const cacheDirectory = getProjectCacheDirectory(system.directories, activeProjectId);
      return readCrateIndexes(system, cacheDirectory).catch((error: unknown) => {
        reportError('Cannot search the project’s crates', error);
        return [];
      });
    },

    async addRecentEntry(entry) {
      const entries = uniqBy([entry, ...get().recentEntries], ({ address }) => address);
      const recentEntries = entries.slice(0, MAX_RECENT_COUNT);
      set({ recentEntries });
      await records
        .writeRecord('user', recentEntries)
        .catch((error: unknown) => reportBackgroundError('Cannot save the recent pages', error));
    },
  }));
}
