import type { ReactNode } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import type { Project } from '@/lib/model/project';

import { NoProjectState } from '../layout/NoProjectState';
import { StackScreen } from '../layout/StackScreen';
import { RunTargetForm } from './RunTargetForm';
import { WorkspaceLoader } from './WorkspaceLoader';

function ProjectRunTarget({ project }: { project: Project }): ReactNode {
  const { runProject } = useApp().stores.runTargets.getState();

  async function runTarget(): Promise<void> {
    if ((await runProject(project)) !== null) navigateBack();
  }

  return (
    <WorkspaceLoader projectId={project.id}>
      {(workspace) => <RunTargetForm project={project} workspace={workspace} onRun={runTarget} />}
    </WorkspaceLoader>
  );
}

export function RunTargetScreen(): ReactNode {
  const project = useActiveProject();
  return (
    <StackScreen title="Run target">
      {project ? (
        <ProjectRunTarget project={project} />
      ) : (
        <NoProjectState message="Open a project to choose what it runs." />
      )}
    </StackScreen>
  );
}
