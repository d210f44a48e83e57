import { type FileSelections, getSelection } from '@/lib/git/fileSelection';
import type { GitStatus } from '@/lib/git/status';
import { selectMessages, selectSelections } from '@/stores/git/commitDraftsStore';

import { useAppStore } from '../useApp';

interface CommitDraft {
  /** The changed files that are selected, whole or in part. */
  paths: string[];
  selections: FileSelections;
  /** Undefined for a new commit. */
  amendedHash: string | undefined;
  message: string;
  setMessage: (message: string) => void;
  cancelAmendment: () => void;
}

/** The next commit, as the user has prepared it. An amendment has a message of its own. */
export function useCommitDraft(projectId: string, { changes, headHash }: GitStatus): CommitDraft {
  const updateMessages = useAppStore('commitDrafts', (state) => state.updateMessages);
  const messages = useAppStore('commitDrafts', (state) => selectMessages(state, projectId));
  const selections = useAppStore('commitDrafts', (state) => selectSelections(state, projectId));
  const amendment = messages.amendment?.hash === headHash ? messages.amendment : null;
  return {
    paths: changes
      .map(({ path }) => path)
      .filter((path) => getSelection(selections, path) !== 'none'),
    selections,
    amendedHash: amendment?.hash,
    message: (amendment ?? messages).message,
    setMessage: (message) =>
      updateMessages(projectId, amendment ? { amendment: { ...amendment, message } } : { message }),
    cancelAmendment: () => updateMessages(projectId, { amendment: null }),
  };
}
