import { clsx } from 'clsx';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import type { BuildRun, BuildRunState } from '@/lib/model/buildRun';
import { selectPhaseLabel } from '@/stores/builds/BuildsState';

import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const STATE_STYLES: Record<BuildRunState, { label: string; dotClassName: string }> = {
  queued: { label: 'Queued', dotClassName: 'bg-muted-foreground' },
  running: { label: 'Running', dotClassName: 'bg-warning' },
  succeeded: { label: 'Success', dotClassName: 'bg-success' },
  failed: { label: 'Failed', dotClassName: 'bg-error' },
  cancelled: { label: 'Cancelled', dotClassName: 'bg-muted-foreground' },
};

function formatDuration(durationMs: number): string {
  const seconds = durationMs / 1000;
  if (seconds < 60) return `${seconds.toFixed(1)} s`;
  return `${Math.floor(seconds / 60)} min ${Math.floor(seconds % 60)} s`;
}

function describeRun({ state, exitCode, startedAt, endedAt }: BuildRun): string {
  return compact([
    state === 'failed' && exitCode !== undefined && `exit code ${exitCode}`,
    endedAt !== undefined && formatDuration(differenceInMilliseconds(endedAt, startedAt)),
    format(startedAt, isToday(startedAt) ? 'p' : 'MMM d, p'),
  ]).join(' · ');
}

/** A run's state or current step, as children of a flex row. */
export function RunState({ run }: { run: BuildRun }): ReactNode {
  const phaseLabel = useAppStore('builds', (state) => selectPhaseLabel(state, run.id));
  const { label, dotClassName } = STATE_STYLES[run.state];
  return (
    <>
      <View className={clsx('size-2 rounded-full', dotClassName)} />
      <Text aria-live="polite" variant="label" numberOfLines={1} className="shrink">
        {phaseLabel ?? label}
      </Text>
    </>
  );
}

/** Renders nothing unless the run is compiling. */
export function BuildProgressBar({
  runId,
  className,
}: {
  runId: string;
  className?: string;
}): ReactNode {
  const progress = useAppStore('builds', (state) => state.activities[runId]?.progress);
  if (!progress) return null;
  return (
    <View className={className}>
      <ProgressBar
        label="Build progress"
        fraction={progress.completedUnitCount / progress.totalUnitCount}
      />
    </View>
  );
}

/** A run's state or current step, over its command. */
export function RunSummary({ run }: { run: BuildRun }): ReactNode {
  const progress = useAppStore('builds', (state) => state.activities[run.id]?.progress);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <RunState run={run} />
        <Text variant="caption" tone="mutedForeground" numberOfLines={1} className="flex-1">
          {progress
            ? `${progress.completedUnitCount} of ${progress.totalUnitCount}`
            : describeRun(run)}
        </Text>
      </View>
      <Text variant="mono" tone="mutedForeground" numberOfLines={2}>
        {run.command}
      </Text>
      <BuildProgressBar runId={run.id} />
    </View>
  );
}
