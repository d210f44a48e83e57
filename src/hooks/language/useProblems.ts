import { useMemo } from 'react';

import { type Diagnostic, sortBySeverity } from '@/lib/model/diagnostic';

import { useAppStore } from '../useApp';

/** Returns the project's diagnostics in the order of severity, path and position. */
export function useProblems(): readonly Diagnostic[] {
  const diagnosticsByPath = useAppStore('diagnostics', (state) => state.diagnosticsByPath);
  return useMemo(() => {
    const paths = [...diagnosticsByPath.keys()].sort();
    return sortBySeverity(paths.flatMap((path) => diagnosticsByPath.get(path) ?? []));
  }, [diagnosticsByPath]);
}
