import { useMemo } from 'react';

import { countProblems, type ProblemCounts } from '@/lib/language/problemCounts';

import { useAppStore } from '../useApp';

/** Returns the counts of each file that has problems, by absolute path. */
export function useProblemCounts(): ReadonlyMap<string, ProblemCounts> {
  const diagnosticsByPath = useAppStore('diagnostics', (state) => state.diagnosticsByPath);
  return useMemo(
    () => new Map([...diagnosticsByPath].map(([path, list]) => [path, countProblems(list)])),
    [diagnosticsByPath],
  );
}
