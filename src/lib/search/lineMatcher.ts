import { codePointSize } from '@codemirror/state';
import { escapeRegExp, range } from 'es-toolkit';
import { RE2JS } from 're2js';

import type { OffsetRange } from '@/lib/documents/positions';
import { UserError } from '@/lib/errors';

import { expandUnicodeClasses, hasWordBoundary } from './regexSource';
import { IDENTITY_ENCODING, type SearchEncoding, WORD_BOUNDARY_ENCODING } from './SearchEncoding';
import { INVALID_REGEX_MESSAGE, type SearchQuery } from './SearchQuery';
import { hasAdjacentWordCharacter, WORD_CATEGORIES } from './wordCharacters';

export interface TextMatch {
  from: number;
  to: number;
  /** The text of each capture group by number and by name. Null for a query that is not a regex. */
  groups: ReadonlyMap<string, string> | null;
}

type LineMatcher = (lineText: string) => TextMatch[];

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

function createLiteralMatcher({ text, isCaseSensitive, isWholeWord }: SearchQuery): LineMatcher {
  const pattern = new RegExp(escapeRegExp(text), isCaseSensitive ? 'gu' : 'giu');
  return (lineText) => {
    const matches: TextMatch[] = [];
    for (let match = pattern.exec(lineText); match !== null; match = pattern.exec(lineText)) {
      if (isWholeWord && hasAdjacentWordCharacter(lineText, match.index, pattern.lastIndex)) {
        // A whole-word match can start inside the rejected one.
        pattern.lastIndex = match.index + codePointSize(lineText.codePointAt(match.index) ?? 0);
      } else {
        matches.push({ from: match.index, to: pattern.lastIndex, groups: null });
      }
    }
    return matches;
  };
}

/** RE2 runs in linear time. With the built-in engine, `(\w+\s*)+;` would freeze the app. */
function compileRegex(
  { text, isCaseSensitive, isWholeWord }: SearchQuery,
  encoding: SearchEncoding,
): RE2JS {
  const flags = isCaseSensitive ? 0 : RE2JS.CASE_INSENSITIVE;
  try {
    // This also rejects `a)(b`, which the parentheses below would make valid.
    RE2JS.compile(text, flags);
    const source = encoding.encodeRegex(expandUnicodeClasses(text));
    if (!isWholeWord) return RE2JS.compile(source, flags);
    // RE2 has no lookahead, so the pattern consumes the next character, and group 1 is the word.
    const wholeWordSource = `(?<![${WORD_CATEGORIES}])(${source})(?:[^${WORD_CATEGORIES}]|$)`;
    return RE2JS.compile(wholeWordSource, flags | RE2JS.LOOKBEHINDS);
  } catch {
    throw new UserError(INVALID_REGEX_MESSAGE);
  }
}

function createEncodedMatcher(query: SearchQuery, encoding: SearchEncoding): LineMatcher {
  const pattern = compileRegex(query, encoding);
  const matchGroupIndex = query.isWholeWord ? 1 : 0;
  const groupIndexesByName = new Map(Object.entries(pattern.namedGroups()));
  for (const groupIndex of range(matchGroupIndex, pattern.groupCount() + 1)) {
    groupIndexesByName.set(String(groupIndex - matchGroupIndex), groupIndex);
  }
  return (lineText) => {
    const { text, decodeOffset } = encoding.encodeLine(lineText);
    const matcher = pattern.matcher(text);

    /** Returns null for a group that did not match, and inside an encoded character. */
    function getGroupRange(groupIndex: number): OffsetRange | null {
      if (matcher.start(groupIndex) < 0) return null;
      const from = decodeOffset(matcher.start(groupIndex));
      const to = decodeOffset(matcher.end(groupIndex));
      return from === undefined || to === undefined ? null : { from, to };
    }

    function readGroups(): Map<string, string> {
      const groups = new Map<string, string>();
      for (const [name, groupIndex] of groupIndexesByName) {
        const groupRange = getGroupRange(groupIndex);
        groups.set(name, groupRange === null ? '' : lineText.slice(groupRange.from, groupRange.to));
      }
      return groups;
    }

    const matches: TextMatch[] = [];
    let offset = 0;
    while (offset <= text.length && matcher.find(offset)) {
      const matchRange = getGroupRange(matchGroupIndex);
      // As in ripgrep, an empty match at the end of the previous match does not count.
      if (matchRange !== null && matchRange.to !== matches.at(-1)?.to) {
        matches.push({ ...matchRange, groups: readGroups() });
      }
      offset = matcher.end(matchGroupIndex);
      const isEmpty = offset === matcher.start(matchGroupIndex);
      if (isEmpty) offset += codePointSize(text.codePointAt(offset) ?? 0);
    }
    return matches;
  };
}

function createRegexMatcher(query: SearchQuery): LineMatcher {
  const matchPlainLine = createEncodedMatcher(query, IDENTITY_ENCODING);
  if (!hasWordBoundary(query.text)) return matchPlainLine;
  const matchUnicodeLine = createEncodedMatcher(query, WORD_BOUNDARY_ENCODING);
  return (lineText) =>
    NON_ASCII_PATTERN.test(lineText) ? matchUnicodeLine(lineText) : matchPlainLine(lineText);
}

/** Throws a `UserError` for an invalid regex. As in ripgrep, no match spans two lines. */
export function createLineMatcher(query: SearchQuery): LineMatcher {
  if (query.text === '') return () => [];
  return query.isRegex ? createRegexMatcher(query) : createLiteralMatcher(query);
}
