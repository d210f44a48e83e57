import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseLog } from './log';

const fieldArbitrary = createTextArbitrary(['a', ' ', '\n', '\t', '%x00', '"', '🦀'], 8);

test('keeps any author, subject and body with its own commit', () => {
  const commitArbitrary = fc.record({
    authorName: fieldArbitrary,
    subject: fieldArbitrary,
    body: fieldArbitrary.map((text) => text.trim()),
  });
  fc.assert(
    fc.property(fc.array(commitArbitrary), (commits) => {
      const fields = commits.flatMap(({ authorName, subject, body }) => [
        'abcd',
        'ab',
        'cdef',
        authorName,
        '1',
        subject,
        body,
      ]);

      expect(parseLog(fields.map((field) => `${field}\0`).join(''))).toMatchObject(commits);
    }),
  );
});
