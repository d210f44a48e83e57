import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import { showRunOutput } from '@/hooks/useRuns';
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
  const job = failure.canRetryWithOneJob ? findJob(runId) : undefined;

  return (
    <View className="gap-2 px-3 pt-3 pb-1">
      <Notice tone="error" message={failure.message} />
      {project && job && (
        <Button
          label="Retry with one job"
          onPress={() => {
            system.cargoScheduler.limitToOneJob(project.id);
            void startBuild(project, job).then(showRunOutput);
          }}
        />
      )}
    </View>
  );
}
