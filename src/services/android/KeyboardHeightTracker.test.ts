import { noop } from 'es-toolkit';

import { createKeyboardHeightTracker } from './KeyboardHeightTracker';

test('notifies once when several events report the same height', () => {
  const { service, recordShow } = createKeyboardHeightTracker();
  const listener = jest.fn();
  service.onHeightChange(listener);

  recordShow(320);
  recordShow();
  recordShow(320);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('has no height after the keyboard closes', () => {
  const { service, recordShow, recordHide } = createKeyboardHeightTracker();
  recordShow(320);

  recordHide();

  expect(service.getHeight()).toBe(0);
});

test('restores the last height when the keyboard reopens without one', () => {
  const { service, recordShow, recordHide } = createKeyboardHeightTracker();
  recordShow(320);
  recordHide();

  recordShow();

  expect(service.getHeight()).toBe(320);
});

test('resets the height when the last listener unsubscribes', () => {
  const { service, recordShow } = createKeyboardHeightTracker();
  const unsubscribe = service.onHeightChange(noop);
  recordShow(320);

  unsubscribe();

  expect(service.getHeight()).toBe(0);
});

test('keeps the height while a listener remains', () => {
  const { service, recordShow } = createKeyboardHeightTracker();
  service.onHeightChange(jest.fn());
  const unsubscribe = service.onHeightChange(jest.fn());
  recordShow(320);

  unsubscribe();

  expect(service.getHeight()).toBe(320);
});
