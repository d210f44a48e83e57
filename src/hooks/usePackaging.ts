import { useShallow } from 'zustand/react/shallow';

import type { PackageStep } from '@/api/packaging/packageJob';
import type { BuildRun } from '@/lib/model/buildRun';
import type { PackageArtifact } from '@/lib/model/packageArtifact';
import { listProjectRuns } from '@/stores/builds/BuildsState';

import { useAppStore } from './useApp';

export interface PackageRun {
  run: BuildRun;
  /** The step that is running, or in which the run ended. */
  currentStep: PackageStep;
}

/** The project's latest Build & Package run since the app started. */
export function usePackageRun(projectId: string): PackageRun | undefined {
  const latestJob = useAppStore('packaging', (state) => state.latestJobs[projectId]);
  const run = useAppStore('builds', (state) =>
    listProjectRuns(state, projectId).find(({ id }) => state.findJob(id) === latestJob?.job),
  );
  return latestJob && run && { run, currentStep: latestJob.step };
}

export function useProjectArtifacts(projectId: string): PackageArtifact[] {
  return useAppStore(
    'packaging',
    useShallow((state) => state.artifacts.filter((artifact) => artifact.projectId === projectId)),
  );
}
