import { act, screen } from '@testing-library/react-native';

import { RECORDED_FUNCTION } from '@dev/fake/programs/cargo/replayMirDump';
import { longPressCode, tapCode } from '@tests/support/codeEditor';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressControl } from '@tests/support/renderApp';

const TYPE_TEXT = 'name: String';

type App = Awaited<ReturnType<typeof renderAnalyzedProject>>;

/** The fake server infers no types. */
function receiveType({ stores }: App) {
  act(() => stores.cursorType.setState({ typeText: TYPE_TEXT }));
}

test("shows the type together with the message of the cursor's line", async () => {
  const app = await renderAnalyzedProject({ 'src/main.rs': 'fn main() {\nlet a: i32 = "a";\n}\n' });
  await screen.findByLabelText('Error on line 2');
  tapCode(app, 1, 4);

  receiveType(app);

  expect(screen.getByText(TYPE_TEXT)).toBeVisible();
  expect(screen.getByLabelText('Dismiss message')).toBeVisible();
});

test('is hidden while the ownership card is shown', async () => {
  const app = await renderAnalyzedProject({ 'src/main.rs': `${RECORDED_FUNCTION}\n` });
  longPressCode(app, 1, 9);
  await pressControl('Show ownership', 'menuitem');
  await screen.findByLabelText('Next ownership step');

  receiveType(app);

  expect(screen.queryByText(TYPE_TEXT)).toBeNull();
});
