import { useMemo } from 'react';

import { type Diagnostic, sortBySeverity } from '@/lib/model/diagnostic';
import { selectLineDiagnostics } from '@/stores/language/DiagnosticsState';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { useAppStore } from '../useApp';

/** Returns the most severe diagnostic on the cursor's line, except while the user is typing. */
export function useLineDiagnostic(): Diagnostic | undefined {
  const path = useAppStore('openFiles', (state) => selectActiveFile(state)?.path);
  const cursorLine = useAppStore('openFiles', (state) => selectActiveFile(state)?.cursorLine ?? 0);
  const diagnosticsByPath = useAppStore('diagnostics', (state) => state.diagnosticsByPath);
  const isTyping = useAppStore('diagnostics', (state) => state.isTyping);
  return useMemo(() => {
    if (isTyping || path === undefined) return undefined;
    return sortBySeverity(selectLineDiagnostics({ diagnosticsByPath }, { path, cursorLine }))[0];
  }, [isTyping, diagnosticsByPath, path, cursorLine]);
}
