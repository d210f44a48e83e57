import { parseLineReference } from './parseLineReference';

test.each([
  ['1', { line: 0, column: 0 }],
  [' 20 ', { line: 19, column: 0 }],
  ['12:5', { line: 11, column: 4 }],
])('parses %j', (text, expectedPosition) => {
  expect(parseLineReference(text, 20)).toEqual(expectedPosition);
});

test.each(['', '0', '21', '-3', '1.5', 'ten'])('refuses %j and names the valid range', (text) => {
  expect(() => parseLineReference(text, 20)).toThrow('Enter a line number from 1 to 20.');
});
