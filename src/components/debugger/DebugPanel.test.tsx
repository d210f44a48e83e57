import { act, screen } from '@testing-library/react-native';

import { selectBreakpoints } from '@/stores/debugger/breakpointsStore';
import { AREA_SOURCE } from '@tests/support/debugFixture';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

async function openEditorAtLine3() {
  const app = await renderApp({
    hasHardwareKeyboard: true,
    async prepareApp(runtime) {
      const fixture = await createTestProject(runtime, 'hello', { 'src/main.rs': AREA_SOURCE });
      const path = `${fixture.directory}/src/main.rs`;
      await runtime.stores.openFiles.getState().openLocation({ path, line: 2, column: 0 });
      return fixture;
    },
  });
  await pressControl('Editor', 'tab');
  await screen.findByLabelText('Code editor');
  return app;
}

async function pauseAtLine3() {
  const app = await openEditorAtLine3();
  app.pressShortcut('F9');
  app.pressShortcut('F5');
  await screen.findByLabelText('width = 3');
  return app;
}

test('Step over shows the next variable', async () => {
  await pauseAtLine3();

  await pressControl('Step over');

  expect(await screen.findByLabelText('height = 4')).toBeOnTheScreen();
});

test("Run to cursor stops at the cursor's line", async () => {
  const { stores, fixture } = await pauseAtLine3();
  const path = `${fixture.directory}/src/main.rs`;
  await act(() => stores.openFiles.getState().openLocation({ path, line: 3, column: 0 }));

  await pressControl('Run to cursor');

  expect(await screen.findByLabelText('height = 4')).toBeOnTheScreen();
});

test("a stop shows the error of its breakpoint's condition", async () => {
  const { stores } = await pauseAtLine3();
  const { active, pause } = stores.debugger.getState();
  const stopEvent = { ...pause!.stopEvent, conditionError: 'Division by zero' };

  act(() => active!.inspector.setStop(stopEvent));

  expect(await screen.findByText('Division by zero')).toBeOnTheScreen();
});

test('F5 continues a paused program', async () => {
  const { pressShortcut } = await pauseAtLine3();

  pressShortcut('F5');

  expect(await screen.findByText('Success')).toBeOnTheScreen();
});

test('Stack names the function and its line', async () => {
  await pauseAtLine3();

  await pressControl('Stack');

  expect(await screen.findByRole('button', { name: 'main, main.rs:3' })).toBeSelected();
});

test('an added watch is listed with the variables', async () => {
  await pauseAtLine3();

  await pressControl('Add watch');
  await fillField('Expression', ' width ');
  await pressControl('Add');

  expect(await screen.findByRole('button', { name: 'Remove watch width' })).toBeOnTheScreen();
});

test('the breakpoint dialog refuses a hit count of 0', async () => {
  const { stores, fixture } = await openEditorAtLine3();
  act(() => stores.commands.getState().runCommand('editBreakpoint'));

  await fillField('From hit number', '0');
  await pressControl('Set');

  expect(await screen.findByText(/^Enter a whole number/)).toBeOnTheScreen();
  expect(selectBreakpoints(stores.breakpoints.getState(), fixture.project.id)).toEqual([]);
});
