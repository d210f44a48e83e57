import errorWarningLine from '@iconify-icons/ri/error-warning-line';
import skipDownLine from '@iconify-icons/ri/skip-down-line';
import skipUpLine from '@iconify-icons/ri/skip-up-line';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';
import { findAdjacentProblem } from '@/lib/language/findAdjacentProblem';
import { getSelectionStart } from '@/lib/language/sourceFile';
import { selectActiveFile } from '@/stores/openFiles/selectors';

/** Registers the commands that navigate to the project's problems. */
export function ProblemCommands(): ReactNode {
  const { commands, diagnostics, feedback, languageTools, openFiles } = useApp().stores;
  const hasActiveFile = useAppStore('openFiles', (state) => state.activeFileId !== null);

  async function goToAdjacentProblem(step: 1 | -1): Promise<void> {
    const problems = [...diagnostics.getState().diagnosticsByPath.values()].flat();
    const file = selectActiveFile(openFiles.getState());
    const location = findAdjacentProblem(problems, file && getSelectionStart(file), step);
    if (location === undefined) {
      feedback.getState().showToast('No problem to go to');
    } else if ((await openFiles.getState().openLocation(location)) !== null) {
      showTab('/editor');
      commands.getState().runCommand('focusCode');
    }
  }

  useCommands([
    {
      id: 'nextProblem',
      label: 'Next problem',
      icon: skipDownLine,
      shortcuts: ['F8'],
      runCommand: () => goToAdjacentProblem(1),
    },
    {
      id: 'previousProblem',
      label: 'Previous problem',
      icon: skipUpLine,
      shortcuts: ['Shift+F8'],
      runCommand: () => goToAdjacentProblem(-1),
    },
    {
      id: 'showProblems',
      label: 'Show Problems',
      icon: errorWarningLine,
      shortcuts: ['Ctrl+Shift+M'],
      isEnabled: hasActiveFile,
      runCommand() {
        showTab('/editor');
        languageTools.getState().showPanel({ type: 'problems' });
      },
    },
  ]);
  return null;
}
