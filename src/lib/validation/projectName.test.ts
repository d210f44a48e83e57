import fc from 'fast-check';

import { createProjectNameSchema } from './projectName';

const schema = createProjectNameSchema(['taken']);

test('accepts every name of 1 to 64 allowed characters that starts with a letter', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z][a-z0-9_-]{0,63}$/, { size: 'max' }), (name) => {
      expect(schema.parse(name)).toBe(name);
    }),
  );
});

test('drops the space that a keyboard adds after a word', () => {
  expect(schema.parse('hello ')).toBe('hello');
});

test.each([
  ['', 'Enter a name'],
  ['a'.repeat(65), 'at most 64'],
  ['Hello', 'Start with a lowercase letter'],
  ['../up', 'Start with a lowercase letter'],
  ['my app', 'Use only lowercase letters'],
  ['taken', 'already exists'],
])('rejects %j', (name, expectedMessage) => {
  expect(schema.safeParse(name).error?.issues[0]?.message).toContain(expectedMessage);
});
