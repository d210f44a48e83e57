import fc from 'fast-check';

import { formatErrorChain } from './errorReport';

test('has the name, the message and the stack', () => {
  expect(formatErrorChain(new TypeError('no tab'))).toMatch(
    /^TypeError: no tab\n +at .*errorReport\.test/,
  );
});

test('has each cause', () => {
  const error = new Error('outer', { cause: new Error('inner', { cause: 'ENOENT' }) });

  expect(formatErrorChain(error)).toMatch(/outer.*Caused by Error: inner.*Caused by ENOENT$/s);
});

test('ends a cycle of causes', () => {
  const error = new Error('cycle');
  error.cause = error;

  expect(formatErrorChain(error).match(/Caused by/g)).toHaveLength(4);
});

test('shortens a message of a million characters', () => {
  expect(formatErrorChain(new Error('  at x\n'.repeat(150_000))).length).toBeLessThan(10_000);
});

test('omits the credentials of a URL, wherever the message is truncated', () => {
  fc.assert(
    fc.property(fc.nat(600), (addLengthPrefix) => {
      const message = `${'x'.repeat(addLengthPrefix)} https://user:QQQQ@Q@example.com/a.git`;

      expect(formatErrorChain({ message })).not.toContain('Q');
    }),
  );
});
