import { screen, waitFor } from '@testing-library/react-native';

import { selectActiveFile } from '@/stores/openFiles/selectors';

import { formatMarkedText } from './markedText';
import { pressControl, renderApp } from './renderApp';
import { createTestProject } from './testApp';

/** A real server on a loaded machine needs far longer than the default. */
const INDEXING_TIMEOUT_MS = 120_000;

/** Shows `src/main.rs` of the project "hello" with auto-save off, once indexing has ended. */
export async function renderAnalyzedProject(files: Record<string, string> = {}) {
  const app = await renderApp({
    async prepareApp(runtime) {
      const { updateSettings } = runtime.stores.settings.getState();
      await updateSettings({ autoSaveDelaySec: 0, backgroundBuild: false });
      return createTestProject(runtime, 'hello', files);
    },
  });
  await pressControl('Editor', 'tab');
  await screen.findByRole('tab', { name: 'main.rs' });
  await waitFor(() => expect(app.stores.languageServer.getState().status).toBe('ready'), {
    timeout: INDEXING_TIMEOUT_MS,
  });
  return {
    ...app,
    getMarkedText: () =>
      formatMarkedText(selectActiveFile(app.stores.openFiles.getState())!.editorState),
  };
}
