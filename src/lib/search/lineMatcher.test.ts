import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { createLineMatcher } from './lineMatcher';
import { INVALID_REGEX_MESSAGE, type SearchQuery } from './SearchQuery';

const WHOLE_WORD_REGEX = { isCaseSensitive: true, isWholeWord: true, isRegex: true };

function findRanges(lineText: string, text: string, options: Partial<SearchQuery> = {}) {
  const matchLine = createLineMatcher({ ...WHOLE_WORD_REGEX, ...options, text });
  return matchLine(lineText).map(({ from, to }) => [from, to]);
}

test('finds the alternative that is a whole word', () => {
  expect(findRanges('foobar', 'foo|foobar')).toEqual([[0, 6]]);
});

test('finds whole-word text that overlaps a rejected match', () => {
  expect(findRanges('ba a a', 'a a', { isRegex: false })).toEqual([[3, 6]]);
});

test('numbers the groups of a whole-word regex as they were written', () => {
  const matchLine = createLineMatcher({ ...WHOLE_WORD_REGEX, text: '(a)(b)' });

  expect(Object.fromEntries(matchLine('ab;')[0]!.groups!)).toEqual({ 0: 'ab', 1: 'a', 2: 'b' });
});

test('rejects a whole-word regex with unbalanced parentheses', () => {
  expect(() => findRanges('ab', 'a)(b')).toThrow(INVALID_REGEX_MESSAGE);
});

test('finds no empty match inside a surrogate pair', () => {
  const offsets = findRanges('🦀', 'x*', { isWholeWord: false }).map(([from]) => from);

  expect(offsets).toEqual([0, 2]);
});

test.each([
  [String.raw`\\w`, 'é\\w', [1, 3]],
  [String.raw`\Q\w\E`, 'é\\w', [1, 3]],
  [String.raw`[]\w]+`, 'é] ', [0, 2]],
  [String.raw`[[:space:]\w]+`, 'é ]', [0, 2]],
])('reads the word class of %s in its context', (text, lineText, expectedRange) => {
  expect(findRanges(lineText, text, { isWholeWord: false })).toEqual([expectedRange]);
});

test.each([
  [String.raw`\bfoo\b`, 'fooé foo', [5, 8]],
  [String.raw`\bé\b`, 'aé é', [3, 4]],
  [String.raw`o\B`, 'o oé', [2, 3]],
  [String.raw`\d`, 'a٣', [1, 2]],
  [String.raw`\s`, 'a\u00A0', [1, 2]],
])('gives %s its Unicode meaning in %j', (text, lineText, expectedRange) => {
  expect(findRanges(lineText, text, { isWholeWord: false })).toEqual([expectedRange]);
});

test('a word boundary treats é as it treats an ASCII letter', () => {
  const lines = createTextArbitrary(['a', 'b', 'w', 'x', ' ', '-', '{', '\\'], 10);
  const tokens = String.raw`\b \b \B a w . .*? [^a]+ (a|\W)? (?P<n>b{1,2}) \Qa\\E (?i:A) \x61 { ^ $ |`;
  const patterns = fc.uniqueArray(fc.constantFrom(...tokens.split(' ')), { maxLength: 4 });
  fc.assert(
    fc.property(lines, patterns, fc.boolean(), (lineText, parts, isWholeWord) => {
      const text = `${parts.join('')}\\b`;
      const matchLine = createLineMatcher({ ...WHOLE_WORD_REGEX, isWholeWord, text });
      const formatMatches = (line: string) =>
        JSON.stringify(matchLine(line).map(({ from, groups }) => [from, ...groups!]));

      expect(formatMatches(lineText.replaceAll('x', 'é'))).toBe(
        formatMatches(lineText).replaceAll('x', 'é'),
      );
    }),
    { numRuns: 500 },
  );
});

test('a whole-word regex agrees with the lookarounds of the built-in engine', () => {
  const lines = createTextArbitrary(['a', 'b', 'é', '_', ' ', '-'], 12);
  const patterns = fc.constantFrom('a|ab', 'a+?', 'a*', '-', '^a', 'b$', 'a.', '.b|b');
  fc.assert(
    fc.property(lines, patterns, (lineText, text) => {
      const reference = new RegExp(`(?<![abé_])(?:${text})(?![abé_])`, 'g');
      const expectedRanges = Array.from(lineText.matchAll(reference), (match) => [
        match.index,
        match.index + match[0].length,
      ]);

      expect(findRanges(lineText, text)).toEqual(expectedRanges);
    }),
    { numRuns: 500 },
  );
});
