import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';
import { selectPhaseLabel } from '@/stores/builds/BuildsState';
import { findProject } from '@/stores/projects/ProjectsState';

import { Pressable } from '../ui/Pressable';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { StopButton } from './StopButton';

interface RunStatusRowProps {
  run: BuildRun;
  isOnlyActiveRun: boolean;
}

function RunStatusRow({ run, isOnlyActiveRun }: RunStatusRowProps): ReactNode {
  const { projects, runPanel } = useApp().stores;
  const label = useAppStore('builds', (state) => selectPhaseLabel(state, run.id)) ?? 'Running';
  const otherProject = useAppStore('projects', (state) =>
    run.projectId === state.activeProjectId ? undefined : findProject(state, run.projectId),
  );
  const subject = compact([otherProject?.name, run.command]).join(': ');

  function showRun(): void {
    if (otherProject) projects.getState().openProject(otherProject.id);
    runPanel.getState().showRun(run.id);
  }

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="link"
        aria-label={`${label} ${subject}`}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-4 active:opacity-60"
        onPress={showRun}
      >
        <Spinner size={14} />
        <Text variant="label" tone="accent" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Text variant="mono" tone="mutedForeground" numberOfLines={1} className="flex-1">
          {subject}
        </Text>
      </Pressable>
      <StopButton
        runId={run.id}
        variant="ghost"
        accessibilityLabel={isOnlyActiveRun ? undefined : `Stop ${subject}`}
      />
    </View>
  );
}

interface RunStatusRowsProps {
  /** A run that already has its Stop on screen. */
  shownRunId?: string;
}

/** One row with Stop for each program and build that is running, in any project. */
export function RunStatusRows({ shownRunId }: RunStatusRowsProps): ReactNode {
  const activeRuns = Object.values(useAppStore('builds', ({ runs }) => runs)).filter(isRunActive);
  const listedRuns = activeRuns.filter(({ id, state }) => state === 'running' && id !== shownRunId);
  if (listedRuns.length === 0) return null;
  return (
    <View className="max-h-28 border-t border-border bg-surface">
      <ScrollView keyboardShouldPersistTaps="handled">
        {listedRuns.map((run) => (
          <RunStatusRow key={run.id} run={run} isOnlyActiveRun={activeRuns.length === 1} />
        ))}
      </ScrollView>
    </View>
  );
}
