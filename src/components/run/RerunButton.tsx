import restartLine from '@iconify-icons/ri/restart-line';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import type { Project } from '@/lib/model/project';

import { IconButton } from '../ui/IconButton';

/** Repeats the command of one run. Renders nothing for a run from before the app started. */
export function RerunButton({ project, runId }: { project: Project; runId: string }): ReactNode {
  const { findCommand, startCommand } = useApp().stores.runTargets.getState();
  const command = findCommand(runId);
  if (command === undefined) return null;
  return (
    <IconButton
      icon={restartLine}
      label="Rerun"
      haptic="medium"
      onPress={() => void startCommand(project, command)}
    />
  );
}
