import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { showRunOutput } from '@/hooks/useRuns';
import type { Project } from '@/lib/model/project';

import { Sheet } from '../ui/Sheet';
import { RunTargetForm } from './RunTargetForm';
import { WorkspaceLoader } from './WorkspaceLoader';

interface RunTargetSheetProps {
  project: Project;
  isOpen: boolean;
  onClose: () => void;
}

export function RunTargetSheet({ project, isOpen, onClose }: RunTargetSheetProps): ReactNode {
  const { runProject } = useApp().stores.runTargets.getState();

  function runTarget(): void {
    onClose();
    void runProject(project).then(showRunOutput);
  }

  return (
    <Sheet isOpen={isOpen} isTall title="Run target" onClose={onClose}>
      <WorkspaceLoader projectId={project.id}>
        {(workspace) => <RunTargetForm project={project} workspace={workspace} onRun={runTarget} />}
      </WorkspaceLoader>
    </Sheet>
  );
}
