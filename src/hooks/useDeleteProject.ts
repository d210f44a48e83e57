import { compact } from 'es-toolkit';

import type { Project } from '@/lib/model/project';
import { describeLocalWork } from '@/stores/git/describeLocalWork';
import { hasUnfinishedCommand } from '@/stores/terminal/terminalStore';

import { useApp } from './useApp';

const DELETE_MESSAGE =
  'Its files, build runs and packages are removed from this phone. Copies saved to storage stay.';

const TERMINAL_WARNING =
  'A command in one of its terminal sessions has not finished, and will be ended.';

/** Returns a function that deletes a project after the user confirms it. */
export function useDeleteProject(): (project: Project) => Promise<void> {
  const { system, stores } = useApp();
  const { requestConfirmation, reportError, showToast } = stores.feedback.getState();

  return async (project) => {
    try {
      const warning = await describeLocalWork(system, stores.openFiles, project);
      const endsCommand = stores.terminal
        .getState()
        .sessions.some(
          (session) => session.projectId === project.id && hasUnfinishedCommand(session),
        );
      const isConfirmed = await requestConfirmation({
        title: `Delete “${project.name}”?`,
        message: compact([warning, endsCommand && TERMINAL_WARNING, DELETE_MESSAGE]).join('\n\n'),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      showToast(`Deleting “${project.name}”…`);
      await stores.projects.getState().deleteProject(project.id);
    } catch (error) {
      reportError(`Cannot delete ${project.name}`, error);
    }
  };
}
