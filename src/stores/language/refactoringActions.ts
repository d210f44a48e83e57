import { partition, uniqBy } from 'es-toolkit';

import { type CodeAction, requestCodeActions } from '@/api/lsp/requests/codeActions';
import { requestRename, requestRenameRange } from '@/api/lsp/requests/rename';
import { getOffsetRange, getTextRange } from '@/lib/documents/positions';
import { UserError } from '@/lib/errors';
import { locateTabStops, type RefactoringOperation } from '@/lib/language/refactoring';
import { getSymbolLocation } from '@/lib/language/sourceFile';
import { enterTabStops } from '@/lib/language/tabStops';
import type { DiagnosticFix } from '@/lib/model/diagnostic';

import { selectActiveFile } from '../openFiles/selectors';
import { selectLineDiagnostics } from './DiagnosticsState';
import { getRunningClient } from './LanguageServerState';
import type { LanguageToolsContext } from './LanguageToolsContext';
import type { LanguageToolsState } from './LanguageToolsState';

type RefactoringActions = Pick<
  LanguageToolsState,
  'showCodeActions' | 'applyCodeAction' | 'applyCompilerFix' | 'showRenamePrompt' | 'renameSymbol'
>;

/** Matches the path in the server's title for an import, and in the compiler's. */
const IMPORT_TITLE_PATTERN = /(?:^Import `|`use )([^`;]+);?`$/;

function removeDuplicateImports(actions: CodeAction[]): CodeAction[] {
  return uniqBy(actions, (action) => IMPORT_TITLE_PATTERN.exec(action.title)?.[1] ?? action);
}

export function createRefactoringActions(context: LanguageToolsContext): RefactoringActions {
  const { feedback, openFiles, languageServer, diagnostics, setState, runQuery } = context;

  /** A fix holds positions in the text of one check, so it ends with the first change after that. */
  function isFixCurrent(fix: DiagnosticFix): boolean {
    const { isChecking, diagnosticsByPath } = diagnostics.getState();
    const allDiagnostics = [...diagnosticsByPath.values()].flat();
    return !isChecking && allDiagnostics.some(({ fixes }) => fixes?.includes(fix));
  }

  function convertFixToAction(fix: DiagnosticFix): CodeAction {
    return {
      title: fix.title,
      isQuickFix: true,
      resolveOperations: () => Promise.resolve(isFixCurrent(fix) ? fix.operations : null),
    };
  }

  async function applyOperations(operations: RefactoringOperation[] | null): Promise<void> {
    if (operations === null) throw new UserError('The code changed in the meantime. Try again.');
    const oldFile = selectActiveFile(openFiles.getState());
    await openFiles.getState().applyFileOperations(operations);
    const fileCount = new Set(operations.map(({ path }) => path)).size;
    if (fileCount > 1) feedback.getState().showToast(`Changed ${fileCount} files`);

    const file = oldFile && openFiles.getState().files[oldFile.id];
    const tabStops = oldFile ? locateTabStops(operations, oldFile) : [];
    if (file === undefined || tabStops.length === 0) return;
    openFiles.getState().dispatchTransaction(file.id, enterTabStops(file.editorState, tabStops));
  }

  async function applyCodeAction(action: CodeAction): Promise<void> {
    setState({ panel: null });
    try {
      await applyOperations(await action.resolveOperations());
    } catch (error) {
      feedback.getState().reportError('Cannot apply the change', error);
    }
  }

  return {
    applyCodeAction,
    applyCompilerFix: (fix) => applyCodeAction(convertFixToAction(fix)),

    async showCodeActions() {
      const actions = await runQuery('Cannot list code actions', async (client, file, signal) => {
        const range = getTextRange(file.content, file.editorState.selection.main);
        const serverActions = await requestCodeActions(client, file.path, range, signal);
        const [quickFixes, refactorings] = partition(serverActions, ({ isQuickFix }) => isQuickFix);
        const compilerFixes = selectLineDiagnostics(diagnostics.getState(), file)
          .flatMap(({ fixes = [] }) => fixes)
          .filter(isFixCurrent)
          .map(convertFixToAction);
        return removeDuplicateImports([...quickFixes, ...compilerFixes, ...refactorings]);
      });
      if (actions?.length === 0) feedback.getState().showToast('No code actions here');
      else if (actions) setState({ panel: { type: 'codeActions', actions } });
    },

    async showRenamePrompt() {
      const symbol = await runQuery('Cannot rename', async (client, file, signal) => {
        const location = getSymbolLocation(file);
        const range = await requestRenameRange(client, location, signal);
        if (range === null) throw new UserError('There is no name at the cursor.');
        const { from, to } = getOffsetRange(file.content, range);
        return { location, name: file.content.sliceString(from, to) };
      });
      if (symbol) setState({ panel: { type: 'rename', ...symbol } });
    },

    async renameSymbol(location, newName) {
      const client = getRunningClient(languageServer.getState());
      const { panel } = context.getState();
      const operations = await requestRename(client, location, newName.trim());
      // In a large project the user has seconds in which to cancel the prompt.
      if (context.getState().panel === panel) await applyOperations(operations);
    },
  };
}
