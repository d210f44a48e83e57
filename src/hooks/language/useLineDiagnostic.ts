import { useMemo } from 'react';

import type { OpenFile } from '@/lib/documents/OpenFile';
import { getSelectionStart } from '@/lib/language/sourceFile';
import { type Diagnostic, getDiagnosticKey, sortBySeverity } from '@/lib/model/diagnostic';
import { type DiagnosticsData, selectLineDiagnostics } from '@/stores/language/DiagnosticsState';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { useAppStore } from '../useApp';

/** Prefers the diagnostic that starts at the cursor, so Next problem can visit each on a line. */
function findCursorDiagnostic(
  diagnosticsByPath: DiagnosticsData['diagnosticsByPath'],
  file: OpenFile,
): Diagnostic | undefined {
  const diagnostics = sortBySeverity(selectLineDiagnostics({ diagnosticsByPath }, file));
  const { line, column } = getSelectionStart(file);
  return (
    diagnostics.find(({ range }) => range.startLine === line && range.startCol === column) ??
    diagnostics[0]
  );
}

/** Returns the problem whose message the editor shows. It shows none while the user is typing. */
export function useLineDiagnostic(): Diagnostic | undefined {
  const diagnosticsByPath = useAppStore('diagnostics', (state) => state.diagnosticsByPath);
  const isTyping = useAppStore('diagnostics', (state) => state.isTyping);
  const isDismissed = useAppStore('problems', (state) => state.isMessageDismissed);
  const selectedKey = useAppStore('problems', (state) => state.selectedKey);
  const ownershipFileId = useAppStore('ownership', ({ view }) =>
    view?.result.status === 'ready' ? view.fileId : null,
  );
  const selectedDiagnostic = useMemo(() => {
    const diagnostics = selectedKey === null ? [] : [...diagnosticsByPath.values()].flat();
    return diagnostics.find((diagnostic) => getDiagnosticKey(diagnostic) === selectedKey);
  }, [diagnosticsByPath, selectedKey]);

  return useAppStore('openFiles', (state) => {
    const file = selectActiveFile(state);
    if (isTyping || isDismissed || file === undefined) return undefined;
    // The message would cover the code that the ownership card explains.
    if (file.id === ownershipFileId) return undefined;
    return selectedDiagnostic ?? findCursorDiagnostic(diagnosticsByPath, file);
  });
}
