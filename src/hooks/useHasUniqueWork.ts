import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { hasUniqueWork } from '@/api/workspace/hasUniqueWork';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import type { Project } from '@/lib/model/project';

import { useApp } from './useApp';

/** Delays the scan past start-up, and debounces the list updates that follow a focus event. */
const SCAN_DELAY_MS = 500;

/**
 * Returns the latest result of `hasUniqueWork` for a project, or an estimate until the first scan
 * ends. Scans one project at a time, while the screen is focused.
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
