import { Redirect } from 'expo-router';
import { basename } from 'pathe';
import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { StackScreen } from '../layout/StackScreen';
import { DiffActions } from './DiffActions';
import { DiffView } from './DiffView';

export function DiffScreen(): ReactNode {
  const target = useAppStore('gitActions', (state) => state.diffTarget);
  const state = useAppStore('git', ({ repositoryState }) => repositoryState);
  if (target === null || state.kind !== 'ready') return <Redirect href="/git" />;

  return (
    <StackScreen title={basename(target.change.path)}>
      <DiffView repository={state.repository} target={target} />
      {target.commitHash === null && (
        <DiffActions repositoryDirectory={state.repository.directory} change={target.change} />
      )}
    </StackScreen>
  );
}
