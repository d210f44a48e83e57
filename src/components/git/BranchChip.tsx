import arrowDownLine from '@iconify-icons/ri/arrow-down-s-line';
import gitBranchLine from '@iconify-icons/ri/git-branch-line';
import { type ReactNode, useState } from 'react';

import type { Repository } from '@/api/git/Repository';
import { useCommands } from '@/hooks/commands/useCommands';
import { useAppStore } from '@/hooks/useApp';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { PromptDialog } from '../ui/PromptDialog';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BranchList } from './BranchList';

interface BranchChipProps {
  repository: Repository;
  branchName: string | null;
}

export function BranchChip({ repository, branchName }: BranchChipProps): ReactNode {
  const createBranch = useAppStore('branches', (state) => state.createBranch);
  const switchBranch = useAppStore('branches', (state) => state.switchBranch);
  const [overlay, setOverlay] = useState<'branches' | 'newBranch' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const label = branchName ?? 'No branch';
  useCommands([
    {
      id: 'showBranches',
      label: 'Switch, merge or delete a branch',
      icon: gitBranchLine,
      runCommand: () => setOverlay('branches'),
    },
  ]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Branch: ${label}`}
        className="min-h-11 shrink flex-row items-center gap-2 rounded-full border border-border bg-surface pr-3 pl-4 active:bg-muted"
        onPress={() => setOverlay('branches')}
      >
        <Icon icon={gitBranchLine} size={18} tone="accent" />
        <Text variant="header" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon icon={arrowDownLine} size={18} />
      </Pressable>
      <Sheet title="Branches" isOpen={overlay === 'branches'} onClose={closeOverlay}>
        <BranchList
          repository={repository}
          currentName={branchName}
          onCreate={() => setOverlay('newBranch')}
          onSelect={(name) => {
            closeOverlay();
            if (name !== branchName) void switchBranch(name);
          }}
          onClose={closeOverlay}
        />
      </Sheet>
      {overlay === 'newBranch' && (
        <PromptDialog
          title="New branch"
          label="Branch name"
          hint="It starts from where you are, and keeps your changes."
          confirmLabel="Create"
          onSubmit={createBranch}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
