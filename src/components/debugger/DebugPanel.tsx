import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CallStack } from './CallStack';
import { DebugBar, type DebugView } from './DebugBar';
import { VariableList } from './VariableList';

function OutdatedNotice({ runId }: { runId: string }): ReactNode {
  const { findCommand, startCommand } = useApp().stores.runTargets.getState();
  const project = useActiveProject();
  const command = findCommand(runId);
  return (
    <Notice variant="banner" tone="warning" message="Outdated: the code has changed.">
      {project && command && (
        <Button
          label="Restart"
          accessibilityLabel="Restart debugging"
          variant="ghost"
          size="medium"
          onPress={() => void startCommand(project, command)}
        />
      )}
    </Notice>
  );
}

/** Adds the debugger's views and controls to `children`, the output, while `runId` is debugged. */
export function DebugPanel({ runId, children }: { runId: string; children: ReactNode }): ReactNode {
  const { active, pause, isOutdated } = useAppStore('debugger', (state) => state);
  const hasProgram = useAppStore('builds', (state) => runId in state.programs);
  const [selectedView, setSelectedView] = useState<DebugView>('values');
  if (active?.runId !== runId || !hasProgram) return children;

  const view = pause === null ? 'output' : selectedView;
  return (
    <View className="flex-1">
      <View className="flex-1 overflow-hidden">
        {isOutdated && <OutdatedNotice runId={runId} />}
        {view === 'output' && children}
        {view === 'values' && pause && <VariableList pause={pause} inspector={active.inspector} />}
        {view === 'stack' && pause && (
          <CallStack pause={pause} session={active.session} inspector={active.inspector} />
        )}
      </View>
      <DebugBar isPaused={pause !== null} shownView={view} onViewChange={setSelectedView} />
    </View>
  );
}
