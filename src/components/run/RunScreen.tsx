import equalizerLine from '@iconify-icons/ri/equalizer-line';
import playLine from '@iconify-icons/ri/play-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useShownRun } from '@/hooks/useRunPanel';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';

import { NoProjectState } from '../layout/NoProjectState';
import { StackScreen } from '../layout/StackScreen';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { RerunButton } from './RerunButton';
import { RunContent } from './RunContent';
import { RunKey } from './RunKey';
import { RunMenu } from './RunMenu';
import { RunStatusRows } from './RunStatusRows';
import { RunSummary } from './RunSummary';
import { StopButton } from './StopButton';

const TITLE = 'Run Output';

function SummaryBar({ project, run }: { project: Project; run: BuildRun }): ReactNode {
  return (
    <View className="flex-row items-center border-b border-border bg-surface py-2 pr-1 pl-4">
      <View className="flex-1">
        <RunSummary run={run} />
      </View>
      {!isRunActive(run) && <RerunButton project={project} runId={run.id} />}
      <IconButton
        icon={equalizerLine}
        label="Run target"
        onPress={() => router.navigate('/run-target')}
      />
    </View>
  );
}

function ProjectRunScreen({ project }: { project: Project }): ReactNode {
  // In landscape with the keyboard open, the summary would leave no height for the output.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const run = useShownRun();
  const actions = (
    <>
      {run && isRunActive(run) && <StopButton key={run.id} runId={run.id} variant="icon" />}
      <RunKey projectId={project.id} />
      <RunMenu project={project} runId={run?.id} />
    </>
  );

  return (
    <StackScreen title={TITLE} actions={actions}>
      {run && !isKeyboardOpen && <SummaryBar project={project} run={run} />}
      {run ? (
        <RunContent runId={run.id} />
      ) : (
        <EmptyState
          icon={playLine}
          title="Nothing has run yet"
          message={`Tap Run to build ${project.name} and see its output here.`}
        />
      )}
      <RunStatusRows shownRunId={run?.id} />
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
