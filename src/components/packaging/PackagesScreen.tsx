import box3Line from '@iconify-icons/ri/box-3-line';
import stopLine from '@iconify-icons/ri/stop-line';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { type PackageRun, usePackageRun, useProjectArtifacts } from '@/hooks/usePackaging';
import { isRunActive } from '@/lib/model/buildRun';

import { StackScreen } from '../layout/StackScreen';
import { RunLog } from '../run/RunLog';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ArtifactCard } from './ArtifactCard';
import { GuiProjectGuard } from './GuiProjectGuard';
import { PackageSteps } from './PackageSteps';

const TITLE = 'Packages';

const VIEW_OPTIONS = [
  { value: 'packages', label: 'Packages' },
  { value: 'log', label: 'Log' },
] as const;

function ArtifactList({ projectId }: { projectId: string }): ReactNode {
  const artifacts = useProjectArtifacts(projectId);
  if (artifacts.length === 0) {
    return (
      <EmptyState
        icon={box3Line}
        title="No packages yet"
        message="The apps that you build appear here."
      >
        <Button label="Build a package" onPress={() => router.dismissTo('/package')} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={artifacts}
      keyExtractor={(artifact) => artifact.id}
      renderItem={({ item }) => <ArtifactCard artifact={item} />}
      contentContainerClassName="gap-3 p-3"
    />
  );
}

/** Opens on the packages after a success, and on the log otherwise. */
function EndedRunViews({ run }: Pick<PackageRun, 'run'>): ReactNode {
  const [view, setView] = useState(run.state === 'succeeded' ? 'packages' : 'log');
  return (
    <>
      <View className="px-3">
        <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'log' ? <RunLog runId={run.id} /> : <ArtifactList projectId={run.projectId} />}
    </>
  );
}

function ProjectPackages({ projectId }: { projectId: string }): ReactNode {
  const packageRun = usePackageRun(projectId);
  const stopRun = useAppStore('builds', (state) => state.stopRun);
  if (packageRun === undefined) {
    return (
      <StackScreen title={TITLE}>
        <ArtifactList projectId={projectId} />
      </StackScreen>
    );
  }

  const { run } = packageRun;
  const stopButton = (
    <Button
      label="Stop"
      icon={stopLine}
      variant="outline"
      size="medium"
      className="mr-2"
      onPress={() => void stopRun(run.id)}
    />
  );
  return (
    <StackScreen title={TITLE} actions={isRunActive(run) && stopButton}>
      <PackageSteps {...packageRun} />
      {isRunActive(run) ? <RunLog runId={run.id} /> : <EndedRunViews run={run} />}
    </StackScreen>
  );
}

export function PackagesScreen(): ReactNode {
  return (
    <GuiProjectGuard title={TITLE}>
      {(project) => <ProjectPackages projectId={project.id} />}
    </GuiProjectGuard>
  );
}
