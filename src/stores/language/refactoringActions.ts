import { partition, uniqBy } from 'es-toolkit';

import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { requestCodeActions, type ServerCodeAction } from '@/api/lsp/requests/codeActions';
import { requestLocations } from '@/api/lsp/requests/navigation';
import { requestRename, requestRenameRange } from '@/api/lsp/requests/rename';
import { StaleTextError } from '@/lib/documents/FileOperation';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetRange, getTextRange } from '@/lib/documents/positions';
import { UserError } from '@/lib/errors';
import {
  locateNewName,
  locateTabStops,
  type RefactoringOperation,
} from '@/lib/language/refactoring';
import { getSymbolLocation } from '@/lib/language/sourceFile';
import { enterTabStops } from '@/lib/language/tabStops';
import type { DiagnosticFix } from '@/lib/model/diagnostic';
import { isInsideDirectory } from '@/lib/paths';

import { selectActiveFile } from '../openFiles/selectors';
import { selectLineDiagnostics } from './DiagnosticsState';
import type { LanguageToolsContext } from './LanguageToolsContext';
import type { CodeAction, LanguageToolsState, RenamePanel } from './LanguageToolsState';
import { retryAfterServerLoss, runOnServer } from './serverRequests';

type RefactoringActions = Pick<
  LanguageToolsState,
  'showCodeActions' | 'applyCodeAction' | 'applyCompilerFix' | 'showRenamePrompt' | 'renameSymbol'
>;

/** Matches the path in the server's title for an import, and in the compiler's. */
const IMPORT_TITLE_PATTERN = /(?:^Import `|`use )([^`;]+);?`$/;

const APPLY_FAILURE_SUMMARY = 'Cannot apply the change';

function removeDuplicateImports(actions: CodeAction[]): CodeAction[] {
  return uniqBy(actions, (action) => IMPORT_TITLE_PATTERN.exec(action.title)?.[1] ?? action);
}

function convertCompilerFix({ title, operations }: DiagnosticFix): CodeAction {
  return { title, isQuickFix: true, resolveOperations: () => Promise.resolve(operations) };
}

/** A diagnostic stays listed through edits, whereas its fix is for the text of one check. */
function isFixCurrent({ operations }: DiagnosticFix, { path, content }: OpenFile): boolean {
  return operations.every(
    (operation) => operation.path !== path || operation.expectedContent.eq(content),
  );
}

export function createRefactoringActions(context: LanguageToolsContext): RefactoringActions {
  const { feedback, openFiles, languageServer, diagnostics, setState, runQuery } = context;
  const { applyWorkspaceEdit, checkDiskChanges, dispatchTransaction } = openFiles.getState();

  /** A position in `file` is invalid once its text changes, which a reload from disk can cause. */
  function assertTextUnchanged({ id, path, content }: OpenFile): void {
    if (openFiles.getState().files[id]?.content !== content) throw new StaleTextError(path);
  }

  function convertServerAction(action: ServerCodeAction, listedFile: OpenFile): CodeAction {
    return {
      title: action.title,
      isQuickFix: action.isQuickFix,
      resolveOperations: () =>
        runQuery(APPLY_FAILURE_SUMMARY, (client, _activeFile, signal) => {
          assertTextUnchanged(listedFile);
          return action.requestOperations(client, signal);
        }),
    };
  }

  /** Resolves to the applied operations. Stale ones are computed once more, for the text on disk. */
  async function applyRefactoring(
    label: string,
    resolveOperations: CodeAction['resolveOperations'],
    canRecompute = true,
  ): Promise<RefactoringOperation[]> {
    const operations = await resolveOperations();
    if (operations === undefined) return [];
    try {
      await applyWorkspaceEdit(label, operations);
    } catch (error) {
      if (!(error instanceof StaleTextError && canRecompute)) throw error;
      // This also starts a fresh check by the compiler.
      await checkDiskChanges();
      return applyRefactoring(label, resolveOperations, false);
    }
    const fileCount = new Set(operations.map(({ path }) => path)).size;
    if (fileCount > 1) feedback.getState().showToast(`Changed ${fileCount} files`);
    return operations;
  }

  async function runCodeAction({ title, resolveOperations }: CodeAction): Promise<void> {
    const oldFile = selectActiveFile(openFiles.getState());
    const operations = await applyRefactoring(title, resolveOperations);
    const file = selectActiveFile(openFiles.getState());
    if (oldFile === undefined || file?.id !== oldFile.id) return;

    const nameOffset = locateNewName(title, operations, oldFile);
    const tabStops = locateTabStops(operations, oldFile);
    if (nameOffset !== undefined) {
      dispatchTransaction(file.id, { selection: { anchor: nameOffset }, scrollIntoView: true });
      // The server cannot rename in code that `cfg` turns off, which leaves the cursor on the name.
      const panel = await runQuery('Cannot rename', prepareRename);
      if (panel) setState({ panel });
    } else if (tabStops.length > 0) {
      dispatchTransaction(file.id, enterTabStops(file.editorState, tabStops));
    }
  }

  async function applyCodeAction(action: CodeAction): Promise<void> {
    setState({ panel: null });
    try {
      await runCodeAction(action);
    } catch (error) {
      feedback.getState().reportError(APPLY_FAILURE_SUMMARY, error);
    }
  }

  async function prepareRename(
    client: LanguageClient,
    file: OpenFile,
    abortSignal: AbortSignal,
  ): Promise<RenamePanel | null> {
    const location = getSymbolLocation(file);
    // The server accepts a name from another crate here, and refuses it only in the rename request.
    const declarations = await requestLocations(client, 'declaration', location, abortSignal);
    const { project } = languageServer.getState();
    const isOwnName = declarations.some(
      ({ path }) => project !== null && isInsideDirectory(path, project.projectDirectory),
    );
    if (declarations.length > 0 && !isOwnName) {
      throw new UserError('This name is declared outside your project.');
    }

    const range = await requestRenameRange(client, location, abortSignal);
    if (range === null) return null;
    const { from, to } = getOffsetRange(file.content, range);
    return { type: 'rename', file, name: file.content.sliceString(from, to) };
  }

  return {
    applyCodeAction,
    applyCompilerFix: (fix) => applyCodeAction(convertCompilerFix(fix)),

    async showCodeActions() {
      const actions = await runQuery('Cannot list code actions', async (client, file, signal) => {
        const range = getTextRange(file.content, file.editorState.selection.main);
        const serverActions = await requestCodeActions(client, file.path, range, signal);
        const [quickFixes, refactorings] = partition(
          serverActions.map((action) => convertServerAction(action, file)),
          ({ isQuickFix }) => isQuickFix,
        );
        const compilerFixes = selectLineDiagnostics(diagnostics.getState(), file)
          .flatMap(({ fixes = [] }) => fixes)
          .filter((fix) => isFixCurrent(fix, file))
          .map(convertCompilerFix);
        return removeDuplicateImports([...quickFixes, ...compilerFixes, ...refactorings]);
      });
      if (actions?.length === 0) feedback.getState().showToast('No code actions here');
      else if (actions) setState({ panel: { type: 'codeActions', actions } });
    },

    async showRenamePrompt() {
      const panel = await runQuery('Cannot rename', prepareRename);
      if (panel === null) feedback.getState().showToast('Nothing to rename here');
      else if (panel) setState({ panel });
    },

    async renameSymbol(panel, typedName) {
      const newName = typedName.trim();
      if (newName === panel.name) return;
      await applyRefactoring(`Rename to ${newName}`, async () => {
        const operations = await retryAfterServerLoss(() =>
          runOnServer(context, (client) => {
            assertTextUnchanged(panel.file);
            return requestRename(client, getSymbolLocation(panel.file), newName);
          }),
        );
        // In a large project the request takes seconds, during which the user can cancel the
        // prompt.
        return context.getState().panel === panel ? operations : undefined;
      });
    },
  };
}
