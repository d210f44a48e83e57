import { type ControlTap, REPEATED_TAP_TIMEOUT_MS, TapGuard } from './TapGuard';

const FIRST_TAP: ControlTap = { x: 100, y: 100, timestamp: 0, controlId: 'a', isRepeatable: false };

/** Returns whether each tap is accepted. Taps are 150 ms apart unless they give a `timestamp`. */
function acceptTaps(...taps: Partial<ControlTap>[]) {
  const guard = new TapGuard();
  return taps.map((tap, index) =>
    guard.acceptTap({ ...FIRST_TAP, timestamp: index * 150, ...tap }),
  );
}

test('accepts only the first tap of a series that outlasts the timeout', () => {
  expect(acceptTaps({}, {}, {}, {}, {})).toEqual([true, false, false, false, false]);
});

test('rejects a second tap at the other end of a wide control', () => {
  expect(acceptTaps({}, { x: 300 })).toEqual([true, false]);
});

test('rejects a tap on the control that has replaced the first', () => {
  expect(acceptTaps({}, { controlId: 'b', x: 110 })).toEqual([true, false]);
});

test('accepts a tap on a neighboring control', () => {
  expect(acceptTaps({}, { controlId: 'b', y: 144 })).toEqual([true, true]);
});

test('accepts a tap after the timeout', () => {
  expect(acceptTaps({}, { timestamp: REPEATED_TAP_TIMEOUT_MS + 1 })).toEqual([true, true]);
});

test('accepts every tap on a repeatable control', () => {
  const tap = { isRepeatable: true };

  expect(acceptTaps(tap, tap, tap)).toEqual([true, true, true]);
});

test('accepts taps on both sides of the edge between two keys', () => {
  const tap = { isRepeatable: true };

  expect(acceptTaps(tap, { ...tap, controlId: 'b', x: 104 })).toEqual([true, true]);
});

test('rejects a tap on a key that was under a menu item', () => {
  expect(acceptTaps({}, { controlId: 'key', isRepeatable: true })).toEqual([true, false]);
});
