import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp } from '@/hooks/useApp';
import { useRevealOutput } from '@/hooks/useRunPanel';
import type { Project } from '@/lib/model/project';
import { findFunctionAtCursor, type TracedFunction } from '@/lib/trace/listFunctions';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { RUN_COMMAND_ICONS } from '../run/runCommandIcons';

export function TraceCommands({ project }: { project: Project }): ReactNode {
  const { feedback, openFiles, runTargets } = useApp().stores;
  const revealOutput = useRevealOutput();

  async function startTrace(tracedFunction?: TracedFunction): Promise<void> {
    const runId = await runTargets
      .getState()
      .startCommand(project, { kind: 'trace', tracedFunction });
    if (runId !== null) revealOutput();
  }

  async function traceFunction(): Promise<void> {
    const file = selectActiveFile(openFiles.getState());
    const tracedFunction = file && findFunctionAtCursor(file);
    if (tracedFunction) await startTrace(tracedFunction);
    else feedback.getState().showToast('Put the cursor in a function first');
  }

  const icon = RUN_COMMAND_ICONS.trace;
  useCommands([
    { id: 'trace', label: 'Trace', icon, runCommand: () => startTrace() },
    { id: 'traceFunction', label: 'Trace this function', icon, runCommand: traceFunction },
  ]);
  return null;
}
