import { screen, within } from '@testing-library/react-native';

import { longPressCode, tapCode } from '@tests/support/codeEditor';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';

const SOURCE = 'fn main() {\nlet name = String::new();\ndrop(name);\ndrop(name);\n}\n';

async function showMoveError() {
  const app = await renderAnalyzedProject({ 'src/main.rs': SOURCE });
  await screen.findByLabelText('Error on line 4');
  tapCode(app, 3, 0);
  await screen.findByText('value moved here');
  return app;
}

test("draws the numbers of the message's labels in the code", async () => {
  await showMoveError();

  const markers = screen.getAllByTestId('label-marker');

  expect(markers.flatMap((marker) => within(marker).getByText(/\d/).children)).toEqual([
    '1',
    '2',
    '3',
  ]);
});

test('removes the numbers while a menu replaces the message', async () => {
  const app = await showMoveError();

  longPressCode(app, 3, 6);

  expect(screen.queryAllByTestId('label-marker', { includeHiddenElements: true })).toHaveLength(0);
});
