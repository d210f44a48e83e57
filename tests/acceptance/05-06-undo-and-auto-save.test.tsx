import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import type { AppRuntime } from '@/stores/startApp';
import { tapCode } from '@tests/support/codeEditor';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';
import { typeText } from '@tests/support/TestKeyboardInput';

const MAIN = 'src/main.rs';
const SOURCE = '// one\n// two\nfn main() {\n}\n';
const UNSAVED_DOT_LABEL = 'Unsaved changes in main.rs';

async function showEditor() {
  await pressControl('Editor', 'tab');
  await screen.findByRole('tab', { name: 'main.rs' });
}

async function renderEditor(autoSaveDelaySec = 0) {
  const app = await renderApp({
    async prepareApp(runtime) {
      await runtime.stores.settings
        .getState()
        .updateSettings({ autoSaveDelaySec, backgroundBuild: false });
      return createTestProject(runtime, 'hello', { [MAIN]: SOURCE });
    },
  });
  await showEditor();
  return app;
}

function getEditorText({ stores }: AppRuntime) {
  return selectActiveFile(stores.openFiles.getState())!.content.toString();
}

function typeAt(app: AppRuntime, line: number, column: number, text: string) {
  tapCode(app, line, column);
  typeText(text);
}

test('check 5: three edits, three Undos and one Redo leave the first edit', async () => {
  const app = await renderEditor();
  typeAt(app, 0, 6, '1');
  typeAt(app, 1, 6, '2');
  typeAt(app, 0, 2, '3');

  for (const label of ['Undo', 'Undo', 'Undo', 'Redo']) await pressControl(label);

  expect(getEditorText(app)).toBe(SOURCE.replace('one', 'one1'));
});

test('check 5: Undo is disabled after the file is closed and reopened', async () => {
  const app = await renderEditor();
  typeAt(app, 0, 6, '1');

  await pressControl('Close main.rs');
  await pressControl('Discard');
  for (const label of ['Browse files', 'src', 'main.rs']) await pressControl(label);

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('check 6: auto-save clears the dot and writes the text of the editor', async () => {
  const app = await renderEditor(3);

  typeAt(app, 0, 6, ' edited');

  await waitForElementToBeRemoved(() => screen.queryByLabelText(UNSAVED_DOT_LABEL));
  expect(await app.fixture.readText(MAIN)).toBe(SOURCE.replace('one', 'one edited'));
});

test('text typed just before the app is backgrounded is restored after it is killed', async () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const app = await renderEditor();
  typeAt(app, 0, 6, '1');
  const writeFile = jest.spyOn(app.services.fileSystem, 'writeFileAtomically');

  for (const [, listener] of addAppStateListener.mock.calls) listener('background');
  // This stops every timer, as Android does in the background. A started write still completes.
  await app.killApp();
  await waitFor(() =>
    expect(writeFile).toHaveBeenCalledWith(
      expect.stringContaining('/recovery/'),
      expect.anything(),
    ),
  );
  await Promise.allSettled(writeFile.mock.results.map(({ value }) => value as Promise<void>));
  const relaunchedApp = await renderApp({ services: app.services });
  await showEditor();

  expect(getEditorText(relaunchedApp)).toBe(SOURCE.replace('one', 'one1'));
  expect(screen.getByLabelText(UNSAVED_DOT_LABEL)).toBeOnTheScreen();
});

test('Format and Save write the formatted text', async () => {
  const app = await renderEditor();
  typeAt(app, 1, 0, '  ');
  typeAt(app, 2, 11, '\nreturn;');
  const expectedText = '// one\n// two\nfn main() {\n    return;\n}\n';

  await pressControl('Format');
  await waitFor(() => expect(getEditorText(app)).toBe(expectedText));
  await pressControl('Save');

  await waitFor(async () => expect(await app.fixture.readText(MAIN)).toBe(expectedText));
});

test('Format reports syntax errors', async () => {
  const app = await renderEditor();
  typeAt(app, 3, 1, ')');

  await pressControl('Format');

  expect(await screen.findByText('Cannot format: syntax errors')).toBeOnTheScreen();
});
