import { partition, uniq } from 'es-toolkit';
import { useCallback } from 'react';

import { listProjectPaths } from '@/api/ripgrep/listProjectPaths';
import type { PaletteSources } from '@/lib/palette/paletteRows';
import { getRelativePath, isInsideDirectory } from '@/lib/paths';
import { createPathRanker } from '@/lib/search/pathRanker';
import { selectFocusedPath } from '@/stores/openFiles/selectors';

import { useProjectDirectory } from '../files/useProjectDirectory';
import { useApp } from '../useApp';
import { useAsyncValue } from '../useAsyncValue';

type ProjectPaths = Pick<PaletteSources, 'rankPaths' | 'recentPaths'>;

export const NO_PATHS: ProjectPaths = { rankPaths: () => [], recentPaths: [] };

/** Lists the project's files once. Open files count as recent, also after a restart. */
export function useProjectPaths(): ReturnType<typeof useAsyncValue<ProjectPaths>> {
  const { stores, system } = useApp();
  const projectDirectory = useProjectDirectory();
  const loadPaths = useCallback(async () => {
    if (projectDirectory === undefined) return NO_PATHS;
    const paths = await listProjectPaths(system, projectDirectory);
    const openFiles = stores.openFiles.getState();
    const openPaths = Object.values(openFiles.files).map((file) => file.path);
    // The visible file goes last, so that Enter alone switches to the previous one.
    const [visiblePaths, otherPaths] = partition(
      uniq([...stores.palette.getState().recentPaths, ...openPaths]),
      (path) => path === selectFocusedPath(openFiles),
    );
    const recentPaths = [...otherPaths, ...visiblePaths]
      .filter((path) => isInsideDirectory(path, projectDirectory))
      .map((path) => getRelativePath(projectDirectory, path))
      .filter((path) => paths.includes(path));
    return { rankPaths: createPathRanker(paths), recentPaths };
  }, [stores, system, projectDirectory]);
  return useAsyncValue(loadPaths);
}
