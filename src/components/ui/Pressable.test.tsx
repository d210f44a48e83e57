import { fireEvent, screen } from '@testing-library/react-native';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import { doubleTapControl, fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { ECHO_SOURCE } from '@tests/support/runs';
import { createTestProject } from '@tests/support/testApp';
import { pressKey, typeText } from '@tests/support/TestKeyboardInput';

async function renderEditor(source: string) {
  const app = await renderApp({
    async prepareApp(runtime) {
      await runtime.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
      return createTestProject(runtime, 'hello', { 'src/main.rs': source });
    },
  });
  await pressControl('Editor', 'tab');
  await screen.findByRole('tab', { name: 'main.rs', selected: true });
  return {
    ...app,
    getText: () => selectActiveFile(app.stores.openFiles.getState())!.content.toString(),
    listRunStates: () => Object.values(app.stores.builds.getState().runs).map(({ state }) => state),
  };
}

describe('a double tap', () => {
  test('on Discard discards one file of those that Close all tabs asks about', async () => {
    const { fixture, stores } = await renderEditor('');
    const { openFile, dispatchTransaction } = stores.openFiles.getState();
    for (const path of ['src/main.rs', 'Cargo.toml']) {
      const fileId = await openFile(`${fixture.directory}/${path}`);
      dispatchTransaction(fileId!, { changes: { from: 0, insert: '\n' } });
    }
    fireEvent(screen.getByRole('tab', { name: 'main.rs' }), 'longPress', { nativeEvent: {} });
    await pressControl('Close all tabs', 'menuitem');

    await doubleTapControl('Discard');

    expect(await screen.findByText('Save changes to Cargo.toml?')).toBeOnTheScreen();
  });

  test('on Replace all replaces once', async () => {
    const { getText } = await renderEditor('total');
    pressKey('h', { isCtrlPressed: true });
    await fillField('Find', 'total');
    await fillField('Replace with', 'subtotal');

    await doubleTapControl('Replace all');

    expect(getText()).toBe('subtotal');
  });

  test('on Run does not reach the Stop that replaces it', async () => {
    const { listRunStates } = await renderEditor(ECHO_SOURCE);

    await doubleTapControl('Run', 'Stop');

    await screen.findByText('Please input your guess.');
    expect(listRunStates()).toEqual(['running']);
  });

  test('on Stop does not reach the Run that replaces it', async () => {
    const { stores } = await renderEditor(ECHO_SOURCE);
    const runProject = jest.spyOn(stores.runTargets.getState(), 'runProject');
    await pressControl('Run');
    await screen.findByText('Please input your guess.');
    runProject.mockClear();

    await doubleTapControl('Stop', 'Run');

    expect(runProject).not.toHaveBeenCalled();
  });

  test('on a symbol key types it twice', async () => {
    const app = await renderEditor('');
    app.setKeyboardHeight(320);

    await doubleTapControl(';');

    expect(app.getText()).toBe(';;');
  });

  test('on Undo undoes two edits', async () => {
    const { getText } = await renderEditor('');
    typeText('a');
    pressKey('Home');
    typeText('b');

    await doubleTapControl('Undo');

    expect(getText()).toBe('');
  });
});
