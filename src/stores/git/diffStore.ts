import { createStore, type StoreApi } from 'zustand/vanilla';

import { type DiffTarget, readDiff, readUnsavedDiff } from '@/api/git/diff';
import type { Repository } from '@/api/git/Repository';
import { serializeText } from '@/lib/documents/textFormat';
import type { FileDiff } from '@/lib/git/hunks';
import type { FileChange } from '@/lib/git/status';

import type { GitContext } from './GitContext';

interface DiffState {
  /** What the diff screen shows. A route parameter would let a link pass arguments to git. */
  target: DiffTarget | null;
  /** The list that `target` was opened from, for Previous file and Next file. */
  changes: readonly FileChange[];
  selectDiff: (target: DiffTarget, changes: readonly FileChange[]) => void;
  /** An uncommitted change includes its unsaved edits, because Commit saves them first. */
  readDiff: (repository: Repository, target: DiffTarget) => Promise<FileDiff>;
}

export type DiffStore = StoreApi<DiffState>;

export function createDiffStore({ openFiles }: GitContext): DiffStore {
  return createStore<DiffState>()((set) => ({
    target: null,
    changes: [],
    selectDiff: (target, changes) => set({ target, changes }),

    readDiff(repository, target) {
      const path = `${repository.directory}/${target.change.path}`;
      const file = Object.values(openFiles.getState().files).find((open) => open.path === path);
      return target.commitHash === null && file?.isDirty
        ? readUnsavedDiff(repository, target.change, serializeText(file))
        : readDiff(repository, target);
    },
  }));
}
