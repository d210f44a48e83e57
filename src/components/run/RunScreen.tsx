import equalizerLine from '@iconify-icons/ri/equalizer-line';
import playFill from '@iconify-icons/ri/play-fill';
import playLine from '@iconify-icons/ri/play-line';
import restartLine from '@iconify-icons/ri/restart-line';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useIsRestart, useProjectRuns, useRunEndHaptic } from '@/hooks/useRuns';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';

import { DependenciesSheet } from '../dependencies/DependenciesSheet';
import { NoProjectState } from '../layout/NoProjectState';
import { StackScreen } from '../layout/StackScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { RunHistorySheet } from './RunHistorySheet';
import { RunLog } from './RunLog';
import { RunMenu, type RunSheetName } from './RunMenu';
import { RunStatusRows } from './RunStatusRows';
import { RunSummary } from './RunSummary';
import { StdinBar } from './StdinBar';
import { StopButton } from './StopButton';

const TITLE = 'Run Output';

function RunActions({ project, run }: { project: Project; run?: BuildRun }): ReactNode {
  const { runProject } = useApp().stores.runTargets.getState();
  const isRestart = useIsRestart(project.id);
  const startRun = (): void => void runProject(project);
  if (run && isRunActive(run)) {
    return (
      <>
        {isRestart && <IconButton icon={restartLine} label="Restart" onPress={startRun} />}
        <StopButton key={run.id} runId={run.id} variant="outline" />
      </>
    );
  }
  return (
    <Button
      label={isRestart ? 'Restart' : 'Run'}
      icon={isRestart ? restartLine : playFill}
      size="medium"
      haptic="medium"
      onPress={startRun}
    />
  );
}

function RunView({ run }: { run: BuildRun }): ReactNode {
  const input = useAppStore('builds', (state) => state.programs[run.id]?.input);
  // In landscape, the summary would take all the room that the keyboard leaves for the output.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <>
      {!isKeyboardOpen && (
        <View className="flex-row items-center border-b border-border bg-surface py-2 pr-1 pl-4">
          <View className="flex-1">
            <RunSummary run={run} />
          </View>
          <IconButton
            icon={equalizerLine}
            label="Run target"
            onPress={() => router.navigate('/run-target')}
          />
        </View>
      )}
      <RunLog runId={run.id} />
      {input && <StdinBar input={input} />}
    </>
  );
}

function ProjectRunScreen({ project }: { project: Project }): ReactNode {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const runs = useProjectRuns(project.id);
  const [openSheet, setOpenSheet] = useState<RunSheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useRunEndHaptic();

  // The choice of an earlier run lasts until the next run starts.
  const [latestRun] = runs;
  const { runId: linkedRunId } = useLocalSearchParams<{ runId?: string }>();
  const [selection, setSelection] = useState({ runId: linkedRunId, latestRunId: latestRun?.id });
  const selectRun = (runId: string): void => setSelection({ runId, latestRunId: latestRun?.id });
  const selectedRunId = selection.latestRunId === latestRun?.id ? selection.runId : undefined;
  const run = runs.find(({ id }) => id === selectedRunId) ?? latestRun;

  const actions = (
    <>
      <RunActions project={project} run={run} />
      <RunMenu project={project} runId={run?.id} onOpenSheet={setOpenSheet} />
    </>
  );

  return (
    <StackScreen title={TITLE} actions={actions}>
      {run ? (
        <RunView key={run.id} run={run} />
      ) : (
        <EmptyState
          icon={playLine}
          title="Nothing has run yet"
          message={`Tap Run to build ${project.name} and see its output here.`}
        />
      )}
      {!isKeyboardOpen && <RunStatusRows shownRunId={run?.id} onShowRun={selectRun} />}
      <DependenciesSheet
        project={project}
        isOpen={openSheet === 'dependencies'}
        onClose={closeSheet}
      />
      <RunHistorySheet
        isOpen={openSheet === 'history'}
        runs={runs}
        selectedRunId={run?.id}
        onSelect={selectRun}
        onClose={closeSheet}
      />
    </StackScreen>
  );
}

export function RunScreen(): ReactNode {
  const project = useActiveProject();
  if (project) return <ProjectRunScreen project={project} />;
  return (
    <StackScreen title={TITLE}>
      <NoProjectState message="Open a project to build and run it." />
    </StackScreen>
  );
}
