import { noop } from 'es-toolkit';

import { createKeyboardHeightTracker } from './KeyboardHeightTracker';

const NAVIGATION_BAR_HEIGHT = 24;
const DOCKED_KEYBOARD = { height: 320, includesNavigationBar: true };

test.each([
  { height: 320, includesNavigationBar: true, expectedHeight: 320 },
  { height: 296, includesNavigationBar: false, expectedHeight: 320 },
  { height: 0, includesNavigationBar: true, expectedHeight: 0 },
  { height: -24, includesNavigationBar: false, expectedHeight: 0 },
])(
  'converts a report to a height from the bottom of the window: %j',
  ({ expectedHeight, ...report }) => {
    const { service, recordShow } = createKeyboardHeightTracker();

    recordShow(report);

    expect(service.getHeight(NAVIGATION_BAR_HEIGHT)).toBe(expectedHeight);
  },
);

test('a keyboard without a height is open', () => {
  const { service, recordShow } = createKeyboardHeightTracker();

  recordShow({ height: 0, includesNavigationBar: true });

  expect(service.isOpen()).toBe(true);
});

test('has no height after the keyboard closes', () => {
  const { service, recordShow, recordHide } = createKeyboardHeightTracker();
  recordShow(DOCKED_KEYBOARD);

  recordHide();

  expect(service.getHeight(NAVIGATION_BAR_HEIGHT)).toBe(0);
});

test('closes when the last listener unsubscribes', () => {
  const { service, recordShow } = createKeyboardHeightTracker();
  const unsubscribe = service.onChange(noop);
  recordShow(DOCKED_KEYBOARD);

  unsubscribe();

  expect(service.isOpen()).toBe(false);
});

test('stays open while a listener remains', () => {
  const { service, recordShow } = createKeyboardHeightTracker();
  service.onChange(jest.fn());
  const unsubscribe = service.onChange(jest.fn());
  recordShow(DOCKED_KEYBOARD);

  unsubscribe();

  expect(service.isOpen()).toBe(true);
});
