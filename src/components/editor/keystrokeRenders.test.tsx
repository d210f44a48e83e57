import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { tapCode } from '@tests/support/codeEditor';
import { recordRenders } from '@tests/support/recordRenders';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressKey, typeText } from '@tests/support/TestKeyboardInput';

/** Jest's list shows 30 rows, and mounts 22 more for a fling. */
const OFFSCREEN_TEXT = 'call43();';
const SOURCE = `fn main() {\n\n${range(70)
  .map((index) => `call${index}();\n`)
  .join('')}}\n`;

/** Returns the app's own components that rendered, for each commit. */
function recordCommits(runSteps: () => void) {
  return recordRenders(runSteps).map((names) =>
    names.filter((name) => !['', 'Component', 'Text', 'View'].includes(name)).sort(),
  );
}

/** Makes one edit first, because the first edit also renders the unsaved indicator. */
async function startTyping(text: string) {
  const app = await renderAnalyzedProject({ 'src/main.rs': SOURCE });
  await screen.findByText(OFFSCREEN_TEXT);
  app.setKeyboardHeight(320);
  tapCode(app, 1, 0);
  typeText(text);
  return app;
}

test('a character renders its row and the cursor, and nothing else in the app', async () => {
  await startTyping('1');

  expect(recordCommits(() => typeText('2'))).toEqual([['CodeRow', 'Cursor', 'GridRow', 'Gutter']]);
});

test('a line break takes one commit, and does not render the list', async () => {
  await startTyping('1');

  const commits = recordCommits(() => pressKey('Enter'));

  expect(commits).toEqual([expect.not.arrayContaining(['GridList'])]);
});

test('a character that filters the completions takes one commit', async () => {
  await startTyping('name.');
  await screen.findByLabelText('Completions');

  const commits = recordCommits(() => typeText('l'));

  expect(commits).toEqual([expect.arrayContaining(['CompletionRow'])]);
});

test('the completions open in one commit', async () => {
  const store = (await startTyping('name.')).stores.completion;
  await screen.findByLabelText('Completions');
  const { completions, closeCompletions } = store.getState();
  act(closeCompletions);

  const commits = recordCommits(() => act(() => store.setState({ completions })));

  expect(commits).toEqual([expect.arrayContaining(['CompletionRow'])]);
});

test('typing unmounts the offscreen rows', async () => {
  await startTyping('1');

  expect(screen.queryByText(OFFSCREEN_TEXT)).toBeNull();
});

test('a drag after typing mounts the offscreen rows again', async () => {
  await startTyping('1');

  fireEvent(screen.getByText('call0();'), 'scrollBeginDrag');

  expect(await screen.findByText(OFFSCREEN_TEXT)).toBeOnTheScreen();
});
