import downloadLine from '@iconify-icons/ri/download-2-line';
import shareLine from '@iconify-icons/ri/share-line';
import uploadLine from '@iconify-icons/ri/upload-2-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getRefLabel } from '@/api/git/branches';
import { useCommands } from '@/hooks/commands/useCommands';
import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { GitCard } from './GitCard';

/** Shows the current branch's upstream. A repository without a remote has no card. */
export function RemoteCard(): ReactNode {
  const { stores } = useApp();
  const remote = useAppStore('git', ({ details }) => details?.remote ?? null);
  const hasUnpushedCommits = useAppStore('git', ({ details }) =>
    Boolean(details?.unpushedCommitCount),
  );

  async function pushInTerminal(): Promise<void> {
    if (await stores.remote.getState().pushInTerminal()) showTab('/terminal');
  }

  const buttonCommands = [
    {
      id: 'updateBranch',
      label: 'Update',
      icon: downloadLine,
      runCommand: stores.merges.getState().updateBranch,
    },
    {
      id: 'pushInTerminal',
      label: 'Push in terminal',
      icon: uploadLine,
      runCommand: pushInTerminal,
    },
  ];
  useCommands([
    ...buttonCommands.map((command) => ({ ...command, isEnabled: remote !== null })),
    {
      id: 'shareBundle',
      label: 'Share as bundle',
      icon: shareLine,
      isEnabled: hasUnpushedCommits,
      runCommand: stores.remote.getState().shareBundle,
    },
  ]);
  if (remote === null) return null;

  const { name, upstream } = remote;
  return (
    <GitCard
      title={upstream ? getRefLabel(upstream.ref) : name}
      subtitle={
        upstream
          ? `${upstream.aheadCount} ahead, ${upstream.behindCount} behind at the last update`
          : 'This branch is not on the server'
      }
    >
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        {buttonCommands.map(({ id, label, icon, runCommand }) => (
          <Button
            key={id}
            label={label}
            icon={icon}
            variant="outline"
            size="medium"
            className="grow"
            onPress={() => void runCommand()}
          />
        ))}
      </View>
    </GitCard>
  );
}
