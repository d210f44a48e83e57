import { useEffect, useMemo, useState } from 'react';

import type { BuildRun } from '@/lib/model/buildRun';
import type { RunOutput } from '@/lib/output/OutputBuffer';
import { listProjectRuns, listRestartablePrograms } from '@/stores/builds/BuildsState';

import { playHaptic } from './haptics';
import { useApp, useAppStore } from './useApp';

/** The latest run comes first. */
export function useProjectRuns(projectId: string): BuildRun[] {
  const runs = useAppStore('builds', (state) => state.runs);
  return useMemo(() => listProjectRuns({ runs }, projectId), [runs, projectId]);
}

/** True while Run would replace the project's running program. */
export function useIsRestart(projectId: string): boolean {
  return useAppStore('builds', (state) => listRestartablePrograms(state, projectId).length > 0);
}

/** Returns null while a stored log loads. */
export function useRunOutput(runId: string): RunOutput | null {
  const { builds } = useApp().stores;
  const [latest, setLatest] = useState<{ runId: string; output: RunOutput }>();
  useEffect(
    () => builds.getState().watchOutput(runId, (output) => setLatest({ runId, output })),
    [builds, runId],
  );
  return latest?.runId === runId ? latest.output : null;
}

export function useRunEndHaptic(): void {
  const { builds } = useApp().stores;
  useEffect(
    () =>
      builds.getState().onRunEnd(({ state }) => {
        if (state !== 'cancelled') playHaptic(state === 'succeeded' ? 'success' : 'error');
      }),
    [builds],
  );
}
