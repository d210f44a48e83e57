import { setImmediate as flushPromises } from 'node:timers/promises';

import type { KeyboardInputEvent } from '../KeyboardInput';
import { createKeyboardInputController } from './KeyboardInputController';

function createFixture() {
  const view = {
    showKeyboard: jest.fn().mockResolvedValue(undefined),
    hideKeyboard: jest.fn().mockResolvedValue(undefined),
    setContext: jest.fn().mockResolvedValue(undefined),
  };
  return { view, controller: createKeyboardInputController(() => view) };
}

function createContext(sequenceNumber: number) {
  return { textBefore: 'a', selectedText: 'b', textAfter: 'c', sequenceNumber };
}

function createEvent(sequenceNumber: number): KeyboardInputEvent {
  return { type: 'action', action: 'copy', sequenceNumber };
}

test('repeats a context that was sent before the view was mounted', () => {
  const { view, controller } = createFixture();
  view.setContext.mockRejectedValueOnce(new Error('no view'));
  controller.handle.setContext(createContext(0));

  controller.handleAttach(0);

  expect(view.setContext).toHaveBeenNthCalledWith(2, 'a', 'b', 'c', 0);
});

test('repeats a request for the keyboard that was sent before the view was mounted', async () => {
  const { view, controller } = createFixture();
  view.showKeyboard.mockRejectedValueOnce(new Error('no view'));
  controller.handle.showKeyboard();
  await flushPromises();

  controller.handleAttach(0);

  expect(view.showKeyboard).toHaveBeenCalledTimes(2);
});

test('does not reopen the keyboard when a tab is shown again', async () => {
  const { view, controller } = createFixture();
  controller.handle.showKeyboard();
  await flushPromises();

  controller.handleAttach(0);

  expect(view.showKeyboard).toHaveBeenCalledTimes(1);
});

test('continues the sequence when a new view starts at 1', () => {
  const { controller } = createFixture();
  controller.renumberEvent(createEvent(7));

  controller.handleAttach(0);

  expect(controller.renumberEvent(createEvent(1)).sequenceNumber).toBe(8);
});

test("gives a new view the latest context in that view's numbering", () => {
  const { view, controller } = createFixture();
  controller.renumberEvent(createEvent(7));
  controller.handle.setContext(createContext(7));

  controller.handleAttach(0);

  expect(view.setContext).toHaveBeenLastCalledWith('a', 'b', 'c', 0);
});
