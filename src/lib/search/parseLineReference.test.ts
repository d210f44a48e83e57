import { parseLineReference } from './parseLineReference';

test.each([
  ['12', { line: 11, column: 0 }],
  ['12:', { line: 11, column: 0 }],
  [' 3:5 ', { line: 2, column: 4 }],
])('parses %j', (text, expectedPosition) => {
  expect(parseLineReference(text)).toEqual(expectedPosition);
});

test.each(['', '0', '-1', '1.5', 'abc'])('rejects %j', (text) => {
  expect(parseLineReference(text)).toBeNull();
});
