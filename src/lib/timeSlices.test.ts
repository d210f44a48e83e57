import { decodeUtf8InSlices, forEachInSlices, TIME_SLICE_MS } from './timeSlices';
import { encodeUtf8 } from './utf8';

afterEach(() => jest.useRealTimers());

test('lets a pending timer run once a slice has passed', async () => {
  jest.useFakeTimers();
  const events: string[] = [];
  setTimeout(() => events.push('timer'));

  const loop = forEachInSlices(['first', 'second'], (item) => {
    events.push(item);
    jest.setSystemTime(Date.now() + TIME_SLICE_MS + 1);
  });
  await Promise.all([loop, jest.runAllTimersAsync()]);

  expect(events).toEqual(['first', 'timer', 'second']);
});

test('decodes characters that span two chunks', async () => {
  const text = 'a🦀'.repeat(20_000);

  expect(await decodeUtf8InSlices(encodeUtf8(text))).toBe(text);
});
