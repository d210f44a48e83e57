import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LanguagePanel } from '@/stores/language/LanguageToolsState';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressControl } from '@tests/support/renderApp';

async function renderPanel(panel: LanguagePanel) {
  const { stores } = await renderAnalyzedProject();
  act(() => stores.languageTools.getState().showPanel(panel));
}

function renderDocumentation(markdown: string) {
  return renderPanel({ type: 'documentation', title: 'Documentation', markdown });
}

test('documentation shows a table as cells with formatted text', async () => {
  await renderDocumentation('|Mode|Effect|\n|-|-|\n|`r`|Opens for **reading**|');

  expect(await screen.findByRole('cell', { name: 'Opens for reading' })).toBeOnTheScreen();
});

test('documentation shows a superscript as a power', async () => {
  await renderDocumentation('At most 2<sup>32</sup> &minus; 1.');

  expect(await screen.findByText('At most 2^(32) − 1.')).toBeOnTheScreen();
});

test('the rename dialog rejects a blank name', async () => {
  const { stores } = await renderAnalyzedProject();
  const file = selectActiveFile(stores.openFiles.getState())!;
  act(() => stores.languageTools.getState().showPanel({ type: 'rename', name: 'main', file }));

  fireEvent.changeText(await screen.findByLabelText('New name'), ' ');
  await pressControl('Rename');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});
