import { createBatchTimer } from './BatchTimer';

jest.useFakeTimers();

function createRunningTimer() {
  const onTimeout = jest.fn();
  const timer = createBatchTimer(100, onTimeout);
  timer.startTimer();
  return { timer, onTimeout };
}

test('fires once, at the delay after the first start', () => {
  const { timer, onTimeout } = createRunningTimer();

  jest.advanceTimersByTime(60);
  timer.startTimer();
  jest.advanceTimersByTime(40);

  expect(onTimeout).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('can start again after it has fired', () => {
  const { timer, onTimeout } = createRunningTimer();

  jest.runAllTimers();
  timer.startTimer();
  jest.runAllTimers();

  expect(onTimeout).toHaveBeenCalledTimes(2);
});

test('does not fire after it is cancelled', () => {
  const { timer, onTimeout } = createRunningTimer();

  timer.cancelTimer();
  jest.runAllTimers();

  expect(onTimeout).not.toHaveBeenCalled();
});
