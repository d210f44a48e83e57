import { getOffsetRange } from '@/lib/documents/positions';
import { convertUriToPath } from '@/lib/language/fileUri';
import { getRelativePath } from '@/lib/paths';
import type { SystemServices } from '@/services/Services';
import type { LanguageServerState } from '@/stores/language/LanguageServerState';
import type { LanguagePanel } from '@/stores/language/LanguageToolsState';
import { selectActiveFile, selectFileByPath } from '@/stores/openFiles/selectors';

import { detachCleanups } from './cleanup';
import { formatMarkedText, parseMarkedText } from './markedText';
import { createTestProject, startTestApp } from './testApp';
import { createTestHostServices } from './testServices';
import { waitUntil } from './waitUntil';

/** Opens `src/main.rs` of a new project "demo" with auto-save off, and starts no server yet. */
export async function createLanguageSession(
  services: SystemServices,
  files: Record<string, string> = {},
) {
  const app = await startTestApp(services);
  const { settings, openFiles, languageServer, diagnostics, completion, languageTools } =
    app.stores;
  await settings.getState().updateSettings({ autoSaveDelaySec: 0, backgroundBuild: false });
  const fixture = await createTestProject(app, 'demo', files);
  const { openFile, dispatchTransaction } = openFiles.getState();
  const getActiveFile = () => selectActiveFile(openFiles.getState())!;
  const getFile = (path: string) =>
    selectFileByPath(openFiles.getState(), `${fixture.directory}/${path}`)!;
  const listDiagnostics = () => [...diagnostics.getState().diagnosticsByPath.values()].flat();
  const waitForStatus = (status: LanguageServerState['status']) =>
    waitUntil(() => languageServer.getState().status === status, 600_000);
  const showEditor = () => app.stores.session.getState().reportScreenChange({ isEditor: true });
  await openFile(`${fixture.directory}/src/main.rs`);

  return {
    ...app,
    ...fixture,
    tools: languageTools.getState(),
    getActiveFile,
    getFile,
    listDiagnostics,
    waitForStatus,
    showEditor,
    getToast: () => app.stores.feedback.getState().toast?.message,
    openFile: (path: string) => openFile(`${fixture.directory}/${path}`),
    waitForCheck: () => waitUntil(() => !diagnostics.getState().isChecking, 600_000),

    startServer: async () => {
      showEditor();
      await waitForStatus('ready');
    },

    /** Replaces the text of a buffer without saving it, and activates its tab. */
    setText: async (markedText: string, path = 'src/main.rs') => {
      await openFile(`${fixture.directory}/${path}`);
      const { doc, selection } = parseMarkedText(markedText);
      const { id, content } = getActiveFile();
      dispatchTransaction(id, { changes: { from: 0, to: content.length, insert: doc }, selection });
    },

    getMarkedText: () => formatMarkedText(getActiveFile().editorState),

    typeText: (text: string) => {
      for (const character of text) {
        const { id, editorState } = getActiveFile();
        const insertion = editorState.replaceSelection(character);
        dispatchTransaction(id, { ...insertion, userEvent: 'input.type' });
      }
    },

    /** Returns `<path> <code> <underlined text>` for each error. Its file must be open. */
    describeErrors: () =>
      listDiagnostics()
        .filter(({ severity }) => severity === 'error')
        .map(({ fileUri, code = 'error', range }) => {
          const path = getRelativePath(fixture.directory, convertUriToPath(fileUri));
          const { from, to } = getOffsetRange(getFile(path).content, range);
          return `${path} ${code} ${getFile(path).content.sliceString(from, to)}`;
        }),

    waitForCompletion: async (filterText: string) => {
      const findCompletion = () =>
        completion.getState().completions.find((item) => item.filterText === filterText);
      await waitUntil(() => findCompletion() !== undefined);
      return findCompletion()!;
    },

    getPanel: <Type extends LanguagePanel['type']>(type: Type) => {
      const { panel } = languageTools.getState();
      if (panel?.type !== type) throw new Error(`Panel is not open: type=${type}`);
      return panel as Extract<LanguagePanel, { type: Type }>;
    },
  };
}

export type LanguageSession = Awaited<ReturnType<typeof createLanguageSession>>;

export type SharedLanguageSession = LanguageSession & { endSession: () => Promise<void> };

/** Starts one real server for a whole test file. Call `endSession` in `afterAll`. */
export async function startSharedSession(
  files: Record<string, string> = {},
): Promise<SharedLanguageSession> {
  const session = await createLanguageSession(await createTestHostServices(), files);
  await session.startServer();
  return { ...session, endSession: detachCleanups() };
}
