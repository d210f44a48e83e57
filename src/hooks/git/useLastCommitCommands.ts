import arrowGoBackLine from '@iconify-icons/ri/arrow-go-back-line';
import editLine from '@iconify-icons/ri/edit-line';

import type { Command } from '@/lib/commands/Command';

import { useApp, useAppStore } from '../useApp';

/** Empty unless the last commit can be rewritten: it is unpushed, and no merge is in progress. */
export function useLastCommitCommands(): Command[] {
  const { startAmendment, undoCommit } = useApp().stores.gitActions.getState();
  const commit = useAppStore('git', ({ repositoryState, details }) => {
    if (repositoryState.kind !== 'ready' || repositoryState.operation !== null) return undefined;
    return details !== null && details.unpushedCommitCount > 0 ? details.commits[0] : undefined;
  });
  if (commit === undefined) return [];

  const amendCommand = {
    id: 'amendCommit',
    label: 'Amend last commit',
    icon: editLine,
    runCommand: () => startAmendment(commit),
  };
  const undoCommand = {
    id: 'undoCommit',
    label: 'Undo last commit',
    icon: arrowGoBackLine,
    runCommand: () => undoCommit(commit),
  };
  return commit.isMerge ? [amendCommand] : [amendCommand, undoCommand];
}
