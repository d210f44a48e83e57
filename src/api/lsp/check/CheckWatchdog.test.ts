import type { CheckProgress } from '@/lib/language/CheckOutputParser';

import { type CheckWatchdog, createCheckWatchdog } from './CheckWatchdog';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startCheck(watchdog: CheckWatchdog, overrides: Partial<CheckProgress> = {}) {
  const listener = { onOutdated: jest.fn(), onStallChange: jest.fn(), onTimeout: jest.fn() };
  const progress: CheckProgress = {
    getFinishedUnitCount: () => 0,
    listActiveUnits: () => ['demo(build)'],
    isCompilingDependency: () => false,
    isCompileTimeSource: (path) => path === '/demo/build.rs',
    ...overrides,
  };
  watchdog.beginCheck();
  return { ...listener, endCheck: watchdog.watchProgress(progress, listener) };
}

/** Returns the number of seconds for which a check continues after an edit of `path`. */
function measureOutdatedTimeout(watchdog: CheckWatchdog, path = '/demo/src/main.rs') {
  const { onOutdated, endCheck } = startCheck(watchdog);
  const startTimeMs = Date.now();
  watchdog.recordChange(path);
  while (onOutdated.mock.calls.length === 0) jest.advanceTimersToNextTimer();
  endCheck();
  return (Date.now() - startTimeMs) / 1_000;
}

test('doubles the timeout after each outdated check that it stops', () => {
  const watchdog = createCheckWatchdog();

  expect([1, 2, 3].map(() => measureOutdatedTimeout(watchdog))).toEqual([3, 6, 12]);
});

test('returns to the initial timeout once a check has ended by itself', () => {
  const watchdog = createCheckWatchdog();
  measureOutdatedTimeout(watchdog);

  startCheck(watchdog).endCheck();

  expect(measureOutdatedTimeout(watchdog)).toBe(3);
});

test('uses the initial timeout after an edit of a build script', () => {
  const watchdog = createCheckWatchdog();
  measureOutdatedTimeout(watchdog);

  expect(measureOutdatedTimeout(watchdog, '/demo/build.rs')).toBe(3);
});

test('neither stops nor reports a check that compiles a slow dependency', () => {
  const watchdog = createCheckWatchdog();
  const check = startCheck(watchdog, { isCompilingDependency: () => true });

  watchdog.recordChange('/demo/src/main.rs');
  jest.advanceTimersByTime(30 * MINUTE_MS);

  for (const listener of [check.onOutdated, check.onStallChange, check.onTimeout]) {
    expect(listener).not.toHaveBeenCalled();
  }
});

test('clears the stall report when the check makes progress again', () => {
  let finishedUnitCount = 0;
  const check = startCheck(createCheckWatchdog(), {
    getFinishedUnitCount: () => finishedUnitCount,
  });
  jest.advanceTimersByTime(2 * MINUTE_MS);

  finishedUnitCount++;
  jest.advanceTimersToNextTimer();

  expect(check.onStallChange.mock.calls).toEqual([[expect.any(Error)], [null]]);
});
