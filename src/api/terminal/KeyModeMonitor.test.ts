import { createKeyModeMonitor } from './KeyModeMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startMonitor() {
  const checkKeyMode = jest.fn().mockResolvedValue(false);
  const onKeyMode = jest.fn();
  const monitor = createKeyModeMonitor(checkKeyMode, onKeyMode);
  monitor.reportInput();
  return { monitor, checkKeyMode, onKeyMode };
}

test('stops checking an idle program', async () => {
  startMonitor();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(jest.getTimerCount()).toBe(0);
});

test('checks a program that prints continuously about every 5 s', async () => {
  const { monitor, checkKeyMode } = startMonitor();
  await jest.advanceTimersByTimeAsync(10_000);
  checkKeyMode.mockClear();
  setInterval(monitor.reportOutput, 100);

  await jest.advanceTimersByTimeAsync(50_000);

  expect(checkKeyMode).toHaveBeenCalledTimes(10);
});

test('notices a silent change of mode, once, when the user types', async () => {
  const { monitor, checkKeyMode, onKeyMode } = startMonitor();
  await jest.advanceTimersByTimeAsync(10_000);
  checkKeyMode.mockResolvedValue(true);

  monitor.reportInput();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onKeyMode).toHaveBeenCalledTimes(1);
});
