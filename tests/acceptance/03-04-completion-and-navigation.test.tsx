import { screen, waitFor } from '@testing-library/react-native';

import { longPressCode, tapCode } from '@tests/support/codeEditor';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressControl } from '@tests/support/renderApp';
import { pressKey, typeText } from '@tests/support/TestKeyboardInput';

const FILES = {
  'src/main.rs': `fn main() {
    let s = Stats { count: hello::add(1, 2), total: 0 };

}
struct Stats { count: i32, total: i32 }
`,
  'src/lib.rs':
    '/// Adds two numbers.\npub fn add(left: i32, right: i32) -> i32 { left + right }\n',
};

async function typeOnEmptyLine(text: string) {
  const app = await renderAnalyzedProject(FILES);
  tapCode(app, 2, 0);
  typeText(text);
  return app;
}

async function chooseForCall(menuItemName: string) {
  const app = await renderAnalyzedProject(FILES);
  longPressCode(app, 1, 35);
  await pressControl(menuItemName, 'menuitem');
  return app;
}

test('check 3: "s.co" offers the field "count", and selecting it inserts the text', async () => {
  const app = await typeOnEmptyLine('s.co');

  await pressControl('count', 'menuitem');

  expect(app.getMarkedText()).toContain('\n    s.count$0\n');
});

test('the arrow keys and Tab choose a completion', async () => {
  const app = await typeOnEmptyLine('s.');
  await screen.findByRole('menuitem', { name: 'count', selected: true });

  pressKey('ArrowDown');
  pressKey('Tab');

  expect(app.getMarkedText()).toContain('\n    s.total$0\n');
});

test('Enter starts a new line after a name that is typed in full, even for a snippet', async () => {
  const app = await typeOnEmptyLine('s.into');
  await screen.findByRole('menuitem', { name: 'into()', selected: true });

  pressKey('Enter');

  expect(app.getMarkedText()).toContain('\n    s.into\n    $0');
});

test('"(" shows the signature', async () => {
  await typeOnEmptyLine('hello::add(');

  expect(await screen.findByText('fn add(left: i32, right: i32) -> i32')).toBeOnTheScreen();
});

test('check 4: Go to Definition opens lib.rs with the cursor at the definition', async () => {
  const app = await chooseForCall('Go to Definition');

  await screen.findByRole('tab', { name: 'lib.rs', selected: true });

  await waitFor(() => expect(app.getMarkedText()).toContain('pub fn $0add('));
});

test('Find references lists each line, and a row jumps to it', async () => {
  const app = await chooseForCall('Find references');

  await pressControl(/^pub fn add/);

  await waitFor(() => expect(app.getMarkedText()).toContain('pub fn $0add('));
});

test('Documentation shows the doc comment', async () => {
  await chooseForCall('Documentation');

  expect(await screen.findByText('Adds two numbers.')).toBeOnTheScreen();
});
