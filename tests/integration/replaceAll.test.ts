import { isUtf8 } from 'node:buffer';
import { spawnSync } from 'node:child_process';

import { ChangeSet } from '@codemirror/state';
import fc from 'fast-check';

import { createDocument } from '@/lib/documents/textFormat';
import { expandReplacement } from '@/lib/search/expandReplacement';
import { findMatches } from '@/lib/search/findMatches';
import type { SearchQuery } from '@/lib/search/SearchQuery';
import { createTextArbitrary } from '@tests/support/textArbitraries';

const CHARACTERS = ['a', 'a', 'b', 'A', 'é', 'É', '𐐀', '1', '٣', '_', ' ', '\u00A0', '-', '.'];

/** ripgrep ends its output with a line break, so every text has one. */
const texts = createTextArbitrary([...CHARACTERS, '\n'], 12).map((text) => `${text}\n`);

const terms = fc
  .tuple(
    fc.constantFrom(
      ...String.raw`a b é . \w \W \d \D \s \S [^a] [\w.] [\s\d] [^\W1] \pL \x{e9} (?:a|ab)`.split(
        ' ',
      ),
    ),
    fc.constantFrom('', '', '*', '+', '?', '*?', '{2}'),
  )
  .map((parts) => parts.join(''));

/** Each has group 1, and group 2 under the name `tail`. */
const patterns = fc
  .tuple(
    fc.constantFrom('', '', '^'),
    terms,
    fc.oneof(terms, fc.constant('x?')),
    fc.constantFrom('', '', '$'),
  )
  .map(([start, head, tail, end]) => `${start}(${head})(?P<tail>${tail})${end}`);

const replacements = createTextArbitrary(
  ['<', '$0>', '$1,', '${2}x', '$tail ', '${tail}', '$$'],
  3,
);

async function replaceInEditor(text: string, query: SearchQuery, replacement: string) {
  const content = createDocument(text);
  const matches = await findMatches(content, query, new AbortController().signal);
  const changes = matches!.map((match) => ({
    ...match,
    insert: expandReplacement(replacement, match),
  }));
  return ChangeSet.of(changes, content.length).apply(content).toString();
}

function replaceWithRipgrep(text: string, query: SearchQuery, replacement: string) {
  const args = [
    '--no-config',
    '--passthru',
    query.isCaseSensitive ? '--case-sensitive' : '--ignore-case',
    ...(query.isWholeWord ? ['--word-regexp'] : []),
    ...(query.isRegex ? [] : ['--fixed-strings']),
    ...['--replace', replacement, '--', query.text, '-'],
  ];
  const { stdout, stderr } = spawnSync('rg', args, { input: text });
  expect(stderr.toString()).toBe('');
  // ripgrep finds empty matches between the bytes of one character, which the editor must not.
  fc.pre(isUtf8(stdout));
  return stdout.toString();
}

const regexQueries = fc.record<SearchQuery>({
  text: patterns,
  isCaseSensitive: fc.boolean(),
  isWholeWord: fc.constant(false),
  isRegex: fc.constant(true),
});

/** No match starts with a boundary at the end of another, which ripgrep 13 would miss. */
const boundaryQueries = fc.record<SearchQuery>({
  text: fc.constantFrom(...String.raw`\b(a)\b \b(é+)\b (\w)\b (a)\B (.)\b`.split(' ')),
  isCaseSensitive: fc.boolean(),
  isWholeWord: fc.constant(false),
  isRegex: fc.constant(true),
});

const wordQueries = fc.record<SearchQuery>({
  text: fc.constantFrom('a', 'aa', 'ab', 'é', '𐐨', '1', '_'),
  isCaseSensitive: fc.boolean(),
  isWholeWord: fc.boolean(),
  isRegex: fc.boolean(),
});

test.each([
  ['a regex', regexQueries, replacements],
  ['a regex with a word boundary', boundaryQueries, fc.constant<string>('<$1>')],
  ['a word', wordQueries, fc.constantFrom<string>('', 'a', 'xy')],
])('Replace all of %s equals rg --replace', async (_description, queries, templates) => {
  await fc.assert(
    fc.asyncProperty(texts, queries, templates, async (text, query, replacement) => {
      const expectedText = replaceWithRipgrep(text, query, replacement);

      expect(await replaceInEditor(text, query, replacement)).toBe(expectedText);
    }),
    { numRuns: 200 },
  );
});
