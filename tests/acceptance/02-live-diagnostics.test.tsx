import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tapCode } from '@tests/support/codeEditor';
import { renderAnalyzedProject } from '@tests/support/renderAnalyzedProject';
import { pressControl } from '@tests/support/renderApp';
import { typeText } from '@tests/support/TestKeyboardInput';

test('check 2: a typed error gets a marker on its line, and Problems lists it', async () => {
  const app = await renderAnalyzedProject({ 'src/main.rs': 'fn main() {\n\n}\n' });

  tapCode(app, 1, 0);
  typeText('let y: i32 = "a";');

  expect(await screen.findByLabelText('Error on line 2')).toBeOnTheScreen();
  await pressControl('Problems');
  const problem = await screen.findByRole('button', { name: 'src/main.rs:2' });
  expect(problem).toHaveTextContent(/expected i32, found &/);
  fireEvent.press(problem, { nativeEvent: {} });
  await waitFor(() => expect(app.getMarkedText()).toContain('let y: i32 = $0"a";'));
});

test('the message for the line of the cursor links to the explanation of the error', async () => {
  const app = await renderAnalyzedProject({ 'src/main.rs': 'fn main() {\nlet y: i32 = "a";\n}\n' });

  tapCode(app, 1, 0);
  await pressControl(/^mismatched types/);
  await pressControl('Explain E0308');

  expect(await screen.findByText(/^Expected type did not match/)).toBeOnTheScreen();
});
