import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import { useRevealOutput } from '@/hooks/useRunPanel';
import type { RunFailure } from '@/lib/output/outputEvent';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function FailureNotice({
  runId,
  failure,
}: {
  runId: string;
  failure: RunFailure;
}): ReactNode {
  const { system, stores } = useApp();
  const { findJob, startBuild } = stores.builds.getState();
  const project = useActiveProject();
  const revealOutput = useRevealOutput();
  const job = failure.canRetryWithOneJob ? findJob(runId) : undefined;

  function showRetry(newRunId: string | null): void {
    if (newRunId === null) return;
    stores.runPanel.getState().showRun(newRunId);
    revealOutput();
  }

  return (
    <View className="gap-2 px-3 pt-3 pb-1">
      <Notice tone="error" message={failure.message} />
      {project && job && (
        <Button
          label="Retry with one job"
          onPress={() => {
            system.cargoScheduler.limitToOneJob(project.id);
            void startBuild(project, job).then(showRetry);
          }}
        />
      )}
    </View>
  );
}
