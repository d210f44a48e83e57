import {
  type FileSelection,
  getSelection,
  removeStaleIds,
  toggleHunk,
} from '@/lib/git/fileSelection';
import type { Hunk } from '@/lib/git/hunks';
import type { FileChange } from '@/lib/git/status';
import { selectSelections } from '@/stores/git/commitDraftsStore';

import { navigateBack, showTab } from '../navigation';
import { useApp, useAppStore } from '../useApp';

interface ShownChange {
  projectId: string;
  repositoryDirectory: string;
  change: FileChange;
  hunks: readonly Hunk[];
  reloadDiff: () => void;
}

export interface ChangeActions {
  /** True during a merge or other pending operation, when only `openFile` may be used. */
  isReadOnly: boolean;
  selection: FileSelection;
  toggleHunk: (hunkId: string) => void;
  /** Drops the selected hunks that the file no longer has. */
  confirmSelection: () => void;
  revertHunk: (hunkId: string) => Promise<void>;
  /** At the first hunk by default. */
  openFile: (hunk?: Hunk) => Promise<void>;
  discardChange: () => Promise<void>;
  ignoreFile: () => Promise<void>;
}

/** The diff screen's actions for an uncommitted change. */
export function useChangeActions({
  projectId,
  repositoryDirectory,
  change,
  hunks,
  reloadDiff,
}: ShownChange): ChangeActions {
  const { commitDrafts, gitActions, openFiles } = useApp().stores;
  const selection = useAppStore('commitDrafts', (state) =>
    getSelection(selectSelections(state, projectId), change.path),
  );
  const isReadOnly = useAppStore(
    'git',
    ({ repositoryState: state }) => state.kind === 'ready' && state.operation !== null,
  );
  const setSelection = (newSelection: FileSelection): void =>
    commitDrafts.getState().setSelection(projectId, [change.path], newSelection);

  return {
    isReadOnly,
    selection,
    toggleHunk: (hunkId) => setSelection(toggleHunk(selection, hunks, hunkId)),
    confirmSelection: () => setSelection(removeStaleIds(selection, hunks)),
    async revertHunk(hunkId) {
      const isReverted = await gitActions.getState().revertHunk(change, hunkId);
      if (isReverted && hunks.length === 1) navigateBack();
      else reloadDiff();
    },
    async openFile(hunk = hunks[0]) {
      const path = `${repositoryDirectory}/${change.path}`;
      const location = { path, line: hunk?.newIndex ?? 0, column: 0 };
      if ((await openFiles.getState().openLocation(location)) !== null) showTab('/editor');
    },
    async discardChange() {
      if (await gitActions.getState().discardChange(change)) navigateBack();
    },
    async ignoreFile() {
      if (await gitActions.getState().ignoreFile(change.path)) navigateBack();
    },
  };
}
