import { setImmediate } from 'node:timers/promises';

import { createDisposableStore } from './DisposableStore';

test('releases functions and objects, the newest first', () => {
  const calls: string[] = [];
  const store = createDisposableStore(() => calls.push('function'));
  store.add({ dispose: () => calls.push('object') });

  store.dispose();

  expect(calls).toEqual(['object', 'function']);
});

test('releases each disposable once', () => {
  const unsubscribe = jest.fn();
  const store = createDisposableStore(unsubscribe);

  store.dispose();
  store.dispose();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('releases a disposable that is added after disposal', () => {
  const unsubscribe = jest.fn();
  const store = createDisposableStore();
  store.dispose();

  store.add(unsubscribe);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('waits for an asynchronous release that an earlier call started', async () => {
  let hasExited = false;
  const store = createDisposableStore(() => setImmediate().then(() => (hasExited = true)));
  store.dispose();

  await store.disposeAsync();

  expect(hasExited).toBe(true);
});
