import { getPlainText } from '@/lib/output/OutputBuffer';

import { createOutputPublisher } from './OutputPublisher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('publishes the program’s first output at once, and the rest in a batch', () => {
  const { showEvent, watchOutput } = createOutputPublisher();
  const texts: string[] = [];
  watchOutput((output) => texts.push(getPlainText(output)));

  showEvent({ type: 'start' });
  for (const text of ['a', 'b', 'c']) showEvent({ type: 'text', text });
  jest.runAllTimers();

  expect(texts).toEqual(['', 'a', 'abc']);
});
