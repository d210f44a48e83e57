import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { hasWorkspaceTable } from '@/api/workspace/detectProjectKind';
import { getProjectDirectory } from '@/lib/appDirectories';
import type { Project } from '@/lib/model/project';

import { useApp } from './useApp';
import { useAsyncValue } from './useAsyncValue';

/** Whether `project` is a cargo workspace. Its manifest is read each time the screen is shown. */
export function useIsWorkspace(project: Project): boolean {
  const { directories, fileSystem } = useApp().system;
  const directory = getProjectDirectory(directories, project);
  const isFocused = useIsFocused();
  const result = useAsyncValue(
    useCallback(
      async () => isFocused && hasWorkspaceTable(fileSystem, directory),
      [fileSystem, directory, isFocused],
    ),
  );
  return result.status === 'loaded' && result.value;
}
