import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { hasUniqueWork } from '@/api/workspace/hasUniqueWork';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import type { Project } from '@/lib/model/project';

import { useApp } from './useApp';

/** Keeps the scan out of start-up, and merges the updates of the list that follow its focus. */
const SCAN_DELAY_MS = 500;

/**
 * Returns the latest result of `hasUniqueWork` for a project, or the likely one until there is a
 * result, so that rows seldom change. Scans one project at a time, while the screen is focused.
 */
export function useHasUniqueWork(projects: readonly Project[]): (project: Project) => boolean {
  const { system, stores } = useApp();
  const [flags, setFlags] = useState<Record<string, boolean>>({});

  useFocusEffect(
    useCallback(() => {
      const runner = createLatestTaskRunner();
      runner.scheduleTask(SCAN_DELAY_MS, async (abortSignal) => {
        const files = Object.values(stores.openFiles.getState().files);
        for (const project of projects) {
          const hasUnsavedText = files.some(
            (file) => file.projectId === project.id && file.isDirty,
          );
          const flag = hasUnsavedText || (await hasUniqueWork(system, project));
          if (abortSignal.aborted) return;
          setFlags((previousFlags) => ({ ...previousFlags, [project.id]: flag }));
        }
      });
      return runner.cancelTask;
    }, [system, stores, projects]),
  );

  return ({ id, copiedAt }) => flags[id] ?? copiedAt === undefined;
}
