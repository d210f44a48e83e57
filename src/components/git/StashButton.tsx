import inboxArchiveLine from '@iconify-icons/ri/inbox-archive-line';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useAppStore } from '@/hooks/useApp';
import type { FileChange } from '@/lib/git/status';

import { CardButton } from './CardButton';

export function StashButton({ changes }: { changes: readonly FileChange[] }): ReactNode {
  const stashChanges = useAppStore('stashes', (state) => state.stashChanges);
  const canStash = useAppStore(
    'git',
    ({ repositoryState: state }) =>
      state.kind === 'ready' && state.status.headHash !== null && state.operation === null,
  );
  const command = {
    id: 'stashChanges',
    label: 'Stash changes',
    icon: inboxArchiveLine,
    isEnabled: useIsFocused() && canStash,
    runCommand: () => void stashChanges(changes),
  };
  useCommands([command]);

  return (
    canStash && (
      <CardButton label={command.label} icon={command.icon} onPress={command.runCommand} />
    )
  );
}
