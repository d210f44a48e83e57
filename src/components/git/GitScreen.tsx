import gitRepositoryLine from '@iconify-icons/ri/git-repository-line';
import shieldLine from '@iconify-icons/ri/shield-line';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';

import { NoProjectState } from '../layout/NoProjectState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { RepositoryView } from './RepositoryView';

export function GitScreen(): ReactNode {
  const { projects, git, gitActions } = useApp().stores;
  const project = useActiveProject();
  const state = useAppStore('git', ({ repositoryState }) => repositoryState);
  const pathname = usePathname();

  // The tab stays mounted, and would otherwise run git and render after every save in the editor.
  if (pathname !== '/git' && pathname !== '/diff') return null;
  if (project === undefined) {
    return <NoProjectState message="Open a project to review and commit its changes." />;
  }
  if (!project.isTrusted) {
    return (
      <EmptyState
        icon={shieldLine}
        title="Git is off for this project"
        message="Git can run programs that came with a project, so it waits until you trust this one."
      >
        <Button
          label="Trust project"
          onPress={() => void projects.getState().requestTrust(project.id)}
        />
      </EmptyState>
    );
  }

  switch (state.kind) {
    case 'unknown':
      return <LoadingState message="Reading the repository" />;
    case 'failed':
      return (
        <ErrorState
          title="Cannot read the repository"
          message={describeError(state.error)}
          onRetry={() => void git.getState().refreshStatus()}
        />
      );
    case 'uninitialized':
      return (
        <EmptyState
          icon={gitRepositoryLine}
          title="No Git repository"
          message="Create one to track changes and keep a history of this project."
        >
          <Button
            label="Create repository"
            onPress={() => void gitActions.getState().initializeRepository()}
          />
        </EmptyState>
      );
    case 'ready':
      return (
        <RepositoryView
          projectId={project.id}
          repository={state.repository}
          status={state.status}
        />
      );
  }
}
