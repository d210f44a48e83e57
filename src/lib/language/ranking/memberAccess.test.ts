import fc from 'fast-check';

import { countAccesses, findReceiverName } from './memberAccess';

test('counts each member, alone and with the name before it', () => {
  const counts = countAccesses('self.items\n    .iter().len(); items.iter()');

  expect(Object.fromEntries(counts)).toEqual({
    items: 1,
    'self.items': 1,
    iter: 2,
    'items.iter': 2,
    len: 1,
    'iter.len': 1,
  });
});

test.each(['0..count', '1.5', 'pair.0', 'Sentence. Next'])('counts nothing in %j', (source) => {
  expect(countAccesses(source).size).toBe(0);
});

test('names a receiver as the finished call is counted', () => {
  const link = fc.constantFrom('.a', '.b()', '.c(1)?', '\n  .d(x.y())', '[0]');
  fc.assert(
    fc.property(fc.constantFrom('f(v', '"s"', 'g()'), fc.array(link), (start, links) => {
      const text = `${start}${links.join('')}.`;

      expect(countAccesses(`${text}last()`).get(`${findReceiverName(text)}.last`)).toBe(1);
    }),
  );
});
