import { createEmitter } from '@/lib/emitter';
import { registerCleanup } from '@tests/support/cleanup';

import { type MemoryModule, subscribeToLowMemory } from './lowMemory';

jest.useFakeTimers();

function createSubscription(pollResults: boolean[] = []) {
  const trimMemory = createEmitter<{ level: number }>();
  const native: MemoryModule = {
    isMemoryLow: () => Promise.resolve(pollResults.shift() ?? false),
    addListener: (_eventName, onEvent) => ({ remove: trimMemory.subscribe(onEvent) }),
  };
  const listener = jest.fn();
  const unsubscribe = subscribeToLowMemory(native, listener);
  registerCleanup(unsubscribe);
  return { listener, unsubscribe, emitTrimMemory: trimMemory.emitEvent };
}

test.each([
  { name: 'RUNNING_LOW', level: 10, warningCount: 1 },
  { name: 'COMPLETE', level: 80, warningCount: 1 },
  { name: 'UI_HIDDEN', level: 20, warningCount: 0 },
  { name: 'BACKGROUND', level: 40, warningCount: 0 },
])('warns $warningCount times for TRIM_MEMORY_$name', ({ level, warningCount }) => {
  const { listener, emitTrimMemory } = createSubscription();

  emitTrimMemory({ level });

  expect(listener).toHaveBeenCalledTimes(warningCount);
});

test('warns once for each period in which the polled flag is set', async () => {
  const { listener } = createSubscription([true, true, false, true]);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('stops polling when unsubscribed', () => {
  createSubscription().unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
