import terminalLine from '@iconify-icons/ri/terminal-box-line';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useProjectSession } from '@/hooks/terminal/useProjectSession';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useAppStore } from '@/hooks/useApp';
import { useProjectsRefresh } from '@/hooks/useProjectsRefresh';
import { selectActiveSession } from '@/stores/terminal/terminalStore';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { SessionView } from './SessionView';

export function TerminalScreen(): ReactNode {
  const project = useActiveProject();
  const session = useAppStore('terminal', selectActiveSession);
  const startSession = useAppStore('terminal', (state) => state.startSession);
  const isStarting = useProjectSession();
  const isFocused = useIsFocused();
  // A command can rename the open project.
  useProjectsRefresh();

  // Sessions keep running behind other tabs, but drawing their output there would slow the editor.
  if (!isFocused) return null;
  if (isStarting) return <LoadingState message="Starting a session…" />;
  if (session !== undefined) return <SessionView key={session.id} session={session} />;
  return (
    <EmptyState
      icon={terminalLine}
      title="No sessions"
      message={`Start a shell in ${project?.name ?? 'the workspace'} to use cargo, git and other tools.`}
    >
      <Button label="New session" onPress={() => void startSession(project)} />
    </EmptyState>
  );
}
