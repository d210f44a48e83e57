import { screen, waitFor } from '@testing-library/react-native';

import { tapCode } from '@tests/support/codeEditor';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressControl } from '@tests/support/renderApp';

const SOURCE = 'fn main() {\nlet a: i32 = "a";\nlet b: i32 = "b";\nlet c: i32 = "c";\n}\n';

async function showFirstMessage() {
  const app = await renderAnalyzedProject({ 'src/main.rs': SOURCE });
  await screen.findByLabelText('Error on line 4');
  tapCode(app, 1, 0);
  return app;
}

test.each([
  ['Next message', '$0"b"'],
  ['Previous message', '$0"c"'],
])('%s moves the cursor to %s', async (label, expectedText) => {
  const app = await showFirstMessage();

  await pressControl(label);

  await waitFor(() => expect(app.getMarkedText()).toContain(expectedText));
});

test('a dismissed message stays hidden until the cursor moves to another line', async () => {
  const app = await showFirstMessage();

  await pressControl('Dismiss message');
  expect(screen.queryByLabelText('Dismiss message')).toBeNull();

  tapCode(app, 3, 0);
  expect(await screen.findByLabelText('Dismiss message')).toBeOnTheScreen();
});
