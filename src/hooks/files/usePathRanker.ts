import { useCallback } from 'react';

import { listProjectPaths } from '@/api/ripgrep/listProjectPaths';
import { getRelativePath, isInsideDirectory } from '@/lib/paths';
import { createPathRanker, type PathRanker } from '@/lib/search/pathRanker';

import { useApp } from '../useApp';
import { useAsyncValue } from '../useAsyncValue';

/** Lists the project's files once, with the open ones first. */
export function usePathRanker(
  projectDirectory: string,
): ReturnType<typeof useAsyncValue<PathRanker>> {
  const { stores, system } = useApp();
  const loadRanker = useCallback(async () => {
    const paths = await listProjectPaths(system, projectDirectory);
    const openPaths = Object.values(stores.openFiles.getState().files)
      .filter((file) => isInsideDirectory(file.path, projectDirectory))
      .map((file) => getRelativePath(projectDirectory, file.path));
    return createPathRanker(paths, openPaths);
  }, [stores, system, projectDirectory]);
  return useAsyncValue(loadRanker);
}
