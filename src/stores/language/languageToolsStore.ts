import { lowerCase } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { explainErrorCode } from '@/api/lsp/check/explainErrorCode';
import { requestMacroExpansion } from '@/api/lsp/requests/expandMacro';
import { requestLocations } from '@/api/lsp/requests/navigation';
import { requestEnclosingRanges, requestOutline } from '@/api/lsp/requests/structure';
import { requestSymbolDocumentation } from '@/api/lsp/requests/symbolDocumentation';
import { getOffsetRange } from '@/lib/documents/positions';
import { scanOutline } from '@/lib/language/scanOutline';
import { getSelectionStart, getSymbolLocation } from '@/lib/language/sourceFile';
import { findErrorChapter } from '@/lib/learn/errorChapters';

import { selectActiveFile } from '../openFiles/selectors';
import { createLanguageToolsContext, type LanguageToolsDependencies } from './LanguageToolsContext';
import type { LanguagePanel, LanguageToolsState, LanguageToolsStore } from './LanguageToolsState';
import { createRefactoringActions } from './refactoringActions';

/** The language features that the user asks for, and the panel that shows their result. */
export function createLanguageToolsStore(
  dependencies: LanguageToolsDependencies,
): LanguageToolsStore {
  const { system, feedback, openFiles, languageServer } = dependencies;
  const { showToast, reportError } = feedback.getState();

  return createStore<LanguageToolsState>()((set, get) => {
    const context = createLanguageToolsContext(dependencies, { getState: get, setState: set });
    const { runQuery, runSymbolQuery } = context;
    const showPanel = (panel: LanguagePanel): void => set({ panel });

    return {
      ...createRefactoringActions(context),
      panel: null,
      isWaiting: false,
      showPanel,

      closePanel() {
        const { panel } = get();
        set({ panel: panel?.type === 'documentation' ? (panel.previousPanel ?? null) : null });
      },
      closeAllPanels: () => set({ panel: null }),

      async jumpToLocation(location) {
        set({ panel: null });
        await openFiles.getState().openLocation(location);
      },

      async navigateToSymbol(kind) {
        const locations = await runSymbolQuery(
          `Cannot find the ${lowerCase(kind)}`,
          (client, file, signal) => requestLocations(client, kind, getSymbolLocation(file), signal),
        );
        if (locations === undefined) return;
        if (locations[0] === undefined) showToast(`No ${lowerCase(kind)} found`);
        else if (locations.length > 1 || kind === 'references') {
          showPanel({ type: 'locations', kind, locations });
        } else await get().jumpToLocation(locations[0]);
      },

      async showDocumentation() {
        const content = await runSymbolQuery('Cannot show documentation', (client, file, signal) =>
          requestSymbolDocumentation(client, file, system.directories.workspace, signal),
        );
        if (content === null) showToast('No documentation here');
        if (!content) return;
        const { pageAddress, ...text } = content;
        const link = pageAddress ? { label: 'Open its page', address: pageAddress } : undefined;
        showPanel({ type: 'documentation', title: 'Documentation', ...text, link });
      },

      async showMacroExpansion() {
        const macro = await runSymbolQuery('Cannot expand the macro', (client, file, signal) =>
          requestMacroExpansion(client, getSymbolLocation(file), signal),
        );
        if (macro === null) showToast('Nothing to expand here');
        else if (macro) showPanel({ type: 'macroExpansion', ...macro });
      },

      async showOutline() {
        const activeFile = selectActiveFile(openFiles.getState());
        // While it loads the project, the server returns an empty result for every request.
        if (activeFile !== undefined && languageServer.getState().status !== 'ready') {
          showPanel({ type: 'outline', entries: scanOutline(activeFile.path, activeFile.content) });
          return;
        }
        const entries = await runQuery('Cannot show the outline', (client, file, signal) =>
          requestOutline(client, file.path, signal),
        );
        if (entries) showPanel({ type: 'outline', entries });
      },

      async showExplanation(diagnostic) {
        const { code = '' } = diagnostic;
        const previousPanel: LanguagePanel = { type: 'problems', expandedDiagnostic: diagnostic };
        try {
          const markdown = await explainErrorCode(system, code);
          const address = findErrorChapter(code);
          const link = address && { label: 'Read the chapter in the Rust Book', address };
          showPanel({
            type: 'documentation',
            title: `Error ${code}`,
            markdown,
            link,
            previousPanel,
          });
        } catch (error) {
          reportError('Cannot explain the error', error);
        }
      },

      async expandSelection() {
        const range = await runQuery(
          'Cannot expand the selection',
          async (client, file, signal) => {
            const selection = file.editorState.selection.main;
            const ranges = await requestEnclosingRanges(client, getSelectionStart(file), signal);
            return ranges
              .map((textRange) => getOffsetRange(file.content, textRange))
              .filter(({ from, to }) => from <= selection.from && to >= selection.to)
              .find(({ from, to }) => to - from > selection.to - selection.from);
          },
        );
        const { activeFileId, dispatchTransaction } = openFiles.getState();
        if (range === undefined || activeFileId === null) return;
        const selection = { anchor: range.from, head: range.to };
        dispatchTransaction(activeFileId, { selection, userEvent: 'select' });
      },
    };
  });
}
