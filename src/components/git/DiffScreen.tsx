import arrowDownLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-s-line';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useAppStore } from '@/hooks/useApp';
import { getBaseName, getParentDirectory } from '@/lib/paths';

import { StackScreen } from '../layout/StackScreen';
import { IconButton } from '../ui/IconButton';
import { DiffView } from './DiffView';

const FILE_STEPS = [
  { label: 'Previous file', icon: arrowUpLine, offset: -1 },
  { label: 'Next file', icon: arrowDownLine, offset: 1 },
];

export function DiffScreen(): ReactNode {
  const { target, changes, selectDiff } = useAppStore('diff', (state) => state);
  const state = useAppStore('git', ({ repositoryState }) => repositoryState);
  const project = useActiveProject();
  if (target === null || state.kind !== 'ready' || project === undefined) {
    return <Redirect href="/git" />;
  }

  const { path } = target.change;
  const stepButtons = FILE_STEPS.map(({ label, icon, offset }) => {
    const change = changes[changes.indexOf(target.change) + offset];
    return (
      <IconButton
        key={label}
        label={label}
        icon={icon}
        isRepeatable
        isDisabled={change === undefined}
        onPress={() => change && selectDiff({ ...target, change }, changes)}
      />
    );
  });

  return (
    <StackScreen
      title={getBaseName(path)}
      subtitle={getParentDirectory(path) === '.' ? undefined : getParentDirectory(path)}
      actions={changes.length > 1 && stepButtons}
    >
      <DiffView projectId={project.id} repository={state.repository} target={target} />
    </StackScreen>
  );
}
