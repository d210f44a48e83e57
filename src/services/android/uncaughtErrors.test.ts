import { interceptUncaughtErrors } from './uncaughtErrors';

const ERROR = new Error('planted');

function createFixture() {
  let throwError!: (error: unknown) => void;
  let rejectPromise!: (id: number, error: unknown) => void;
  const subscribe = interceptUncaughtErrors({
    ErrorUtils: { setGlobalHandler: (handler) => (throwError = handler) },
    HermesInternal: {
      enablePromiseRejectionTracker: ({ onUnhandled }) => (rejectPromise = onUnhandled),
    },
  });
  return { subscribe, throwError, rejectPromise, listener: jest.fn() };
}

test('reports an uncaught exception', () => {
  const { subscribe, throwError, listener } = createFixture();
  subscribe(listener);

  throwError(ERROR);

  expect(listener.mock.calls).toEqual([[ERROR]]);
});

test('reports an unhandled rejection', () => {
  const { subscribe, rejectPromise, listener } = createFixture();
  subscribe(listener);

  rejectPromise(1, ERROR);

  expect(listener.mock.calls).toEqual([[ERROR]]);
});

test('keeps an error from start-up for the first listener', () => {
  const { subscribe, throwError, listener } = createFixture();
  throwError(ERROR);

  subscribe(listener);

  expect(listener.mock.calls).toEqual([[ERROR]]);
});
