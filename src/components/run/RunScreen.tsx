import equalizerLine from '@iconify-icons/ri/equalizer-line';
import playFill from '@iconify-icons/ri/play-fill';
import playLine from '@iconify-icons/ri/play-line';
import stopLine from '@iconify-icons/ri/stop-line';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useProjectRuns, useRunEndHaptic } from '@/hooks/useRuns';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';

import { DependenciesSheet } from '../dependencies/DependenciesSheet';
import { NoProjectState } from '../layout/NoProjectState';
import { StackScreen } from '../layout/StackScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { RunHistorySheet } from './RunHistorySheet';
import { RunLog } from './RunLog';
import { RunMenu, type RunSheetName } from './RunMenu';
import { RunSummary } from './RunSummary';
import { StdinBar } from './StdinBar';

const TITLE = 'Run Output';

/** Stays busy while a program that ignores the interrupt waits to be killed. */
function StopButton({ runId }: { runId: string }): ReactNode {
  const { stopRun } = useApp().stores.builds.getState();
  const [isStopping, setIsStopping] = useState(false);
  return (
    <Button
      label="Stop"
      icon={stopLine}
      variant="outline"
      size="medium"
      isBusy={isStopping}
      onPress={() => {
        setIsStopping(true);
        void stopRun(runId);
      }}
    />
  );
}

function RunView({ run, runningRun }: { run: BuildRun; runningRun?: BuildRun }): ReactNode {
  const { stopRun } = useApp().stores.builds.getState();
  const input = useAppStore('builds', (state) => state.activities[run.id]?.input);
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
      {run.state === 'queued' && runningRun && (
        <Notice variant="banner" tone="info" message={`Waiting for ${runningRun.command} to end.`}>
          <Button
            label="Stop it"
            variant="ghost"
            size="medium"
            onPress={() => void stopRun(runningRun.id)}
          />
        </Notice>
      )}
      <RunLog runId={run.id} />
      {input && <StdinBar input={input} />}
    </>
  );
}

function ProjectRunScreen({ project }: { project: Project }): ReactNode {
  const { runProject } = useApp().stores.runTargets.getState();
  const runs = useProjectRuns(project.id);
  const [openSheet, setOpenSheet] = useState<RunSheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useRunEndHaptic();

  // The choice of an earlier run lasts until the next run starts.
  const [selection, setSelection] = useState<{ runId: string; latestRunId?: string }>();
  const [latestRun] = runs;
  const selectedRunId = selection?.latestRunId === latestRun?.id ? selection?.runId : undefined;
  const run = runs.find(({ id }) => id === selectedRunId) ?? latestRun;

  const actions = (
    <>
      {run && isRunActive(run) ? (
        <StopButton key={run.id} runId={run.id} />
      ) : (
        <Button
          label="Run"
          icon={playFill}
          size="medium"
          haptic="medium"
          onPress={() => void runProject(project)}
        />
      )}
      <RunMenu project={project} runId={run?.id} onOpenSheet={setOpenSheet} />
    </>
  );

  return (
    <StackScreen title={TITLE} actions={actions}>
      {run ? (
        <RunView
          key={run.id}
          run={run}
          runningRun={runs.find(({ state }) => state === 'running')}
        />
      ) : (
        <EmptyState
          icon={playLine}
          title="Nothing has run yet"
          message={`Tap Run to build ${project.name} and see its output here.`}
        />
      )}
      <DependenciesSheet
        project={project}
        isOpen={openSheet === 'dependencies'}
        onClose={closeSheet}
      />
      <RunHistorySheet
        isOpen={openSheet === 'history'}
        runs={runs}
        selectedRunId={run?.id}
        onSelect={(runId) => setSelection({ runId, latestRunId: latestRun?.id })}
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
