import smartphoneLine from '@iconify-icons/ri/smartphone-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProject } from '@/hooks/useActiveProject';
import type { Project } from '@/lib/model/project';

import { NoProjectState } from '../layout/NoProjectState';
import { StackScreen } from '../layout/StackScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface GuiProjectGuardProps {
  title: string;
  children: (project: Project) => ReactNode;
}

/** Renders `children` for the open GUI project, or a screen that says why there is none. */
export function GuiProjectGuard({ title, children }: GuiProjectGuardProps): ReactNode {
  const project = useActiveProject();
  if (project?.kind === 'gui') return children(project);
  return (
    <StackScreen title={title}>
      {project === undefined ? (
        <NoProjectState message="Open a GUI project to package it." />
      ) : (
        <EmptyState
          icon={smartphoneLine}
          title="Only GUI projects can be packaged"
          message={`${project.name} has no window for Android to show.`}
        >
          <Button label="New Project" onPress={() => router.replace('/new-project')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
