import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { findMarks } from '@/lib/editor/decorations';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { RECORDED_FUNCTION } from '@dev/fake/programs/cargo/replayMirDump';
import { registerCleanup } from '@tests/support/cleanup';
import { longPressCode } from '@tests/support/codeEditor';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressControl } from '@tests/support/renderApp';

const FIRST_SENTENCE = 'name gets its value here, and owns it.';

function listBarSegments() {
  return screen.queryAllByTestId(/^ownership-/).map(({ props }) => props.testID as string);
}

async function showOwnership() {
  const app = await renderAnalyzedProject({ 'src/main.rs': `${RECORDED_FUNCTION}\n` });
  const getFile = () => selectActiveFile(app.stores.openFiles.getState())!;
  longPressCode(app, 1, 9);
  await pressControl('Show ownership', 'menuitem');
  await screen.findByText(FIRST_SENTENCE);
  return {
    listHighlightedCode: () => {
      const { content, editorState } = getFile();
      return findMarks(editorState, { from: 0, to: content.length })
        .filter(({ style }) => style.background === 'activeMatch')
        .map(({ from, to }) => `${content.lineAt(from).number} ${content.sliceString(from, to)}`);
    },
    appendLine: () => {
      const { id, content } = getFile();
      const changes = { from: content.length, insert: '\n' };
      act(() => app.stores.openFiles.getState().dispatchTransaction(id, { changes }));
    },
  };
}

test('draws the states of the pressed variable', async () => {
  await showOwnership();

  expect(listBarSegments()).toEqual([
    'ownership-live',
    'ownership-borrowed',
    'ownership-live',
    'ownership-moved',
  ]);
});

test('steps to the next event and highlights its code', async () => {
  const { listHighlightedCode } = await showOwnership();

  await pressControl('Next ownership step');

  expect(screen.getByText(/^view borrows name until line 4\./)).toBeVisible();
  expect(listHighlightedCode()).toEqual(['3 name']);
});

test('an edit removes the bar and the highlight', async () => {
  const { appendLine, listHighlightedCode } = await showOwnership();

  appendLine();

  expect(listBarSegments()).toEqual([]);
  expect(listHighlightedCode()).toEqual([]);
});

test('Run closes the card in a narrow window', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 360 } });
  registerCleanup(() => Dimensions.set({ window }));
  await showOwnership();

  await pressControl('Run');

  await screen.findByRole('button', { name: 'Hide output panel' });
  expect(screen.queryByRole('button', { name: 'Close ownership' })).toBeNull();
});

test('Update explains the edited text', async () => {
  const { appendLine } = await showOwnership();
  appendLine();

  await pressControl('Update');

  expect(await screen.findByText(FIRST_SENTENCE)).toBeVisible();
});

test('Close removes the card and the bar', async () => {
  await showOwnership();

  await pressControl('Close ownership');

  expect(screen.queryByText(FIRST_SENTENCE)).toBeNull();
  expect(listBarSegments()).toEqual([]);
});
