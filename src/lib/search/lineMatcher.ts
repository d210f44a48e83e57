import { codePointSize } from '@codemirror/state';
import { escapeRegExp, range } from 'es-toolkit';
import { RE2JS } from 're2js';

import { UserError } from '@/lib/errors';

import { INVALID_REGEX_MESSAGE, type SearchQuery } from './SearchQuery';
import { expandWordClasses, hasAdjacentWordCharacter, WORD_CATEGORIES } from './wordCharacters';

export interface TextMatch {
  from: number;
  to: number;
  /** The text of each capture group by number and by name. Null for a query that is not a regex. */
  groups: ReadonlyMap<string, string> | null;
}

type LineMatcher = (lineText: string) => TextMatch[];

function createLiteralMatcher({ text, isCaseSensitive, isWholeWord }: SearchQuery): LineMatcher {
  const pattern = new RegExp(escapeRegExp(text), isCaseSensitive ? 'g' : 'gi');
  return (lineText) => {
    const matches: TextMatch[] = [];
    for (let match = pattern.exec(lineText); match !== null; match = pattern.exec(lineText)) {
      if (isWholeWord && hasAdjacentWordCharacter(lineText, match.index, pattern.lastIndex)) {
        // A whole-word match can start inside the rejected one.
        pattern.lastIndex = match.index + 1;
      } else {
        matches.push({ from: match.index, to: pattern.lastIndex, groups: null });
      }
    }
    return matches;
  };
}

/** RE2 runs in linear time. With the built-in engine, `(\w+\s*)+;` would freeze the app. */
function compileRegex({ text, isCaseSensitive, isWholeWord }: SearchQuery): RE2JS {
  const flags = isCaseSensitive ? 0 : RE2JS.CASE_INSENSITIVE;
  try {
    // This also rejects `a)(b`, which the parentheses below would make valid.
    RE2JS.compile(text, flags);
    const source = expandWordClasses(text);
    if (!isWholeWord) return RE2JS.compile(source, flags);
    // RE2 has no lookahead, so the pattern consumes the next character, and group 1 is the word.
    const wholeWordSource = `(?<![${WORD_CATEGORIES}])(${source})(?:[^${WORD_CATEGORIES}]|$)`;
    return RE2JS.compile(wholeWordSource, flags | RE2JS.LOOKBEHINDS);
  } catch {
    throw new UserError(INVALID_REGEX_MESSAGE);
  }
}

function createRegexMatcher(query: SearchQuery): LineMatcher {
  const pattern = compileRegex(query);
  const matchGroupIndex = query.isWholeWord ? 1 : 0;
  const groupIndexesByName = new Map(Object.entries(pattern.namedGroups()));
  for (const groupIndex of range(matchGroupIndex, pattern.groupCount() + 1)) {
    groupIndexesByName.set(String(groupIndex - matchGroupIndex), groupIndex);
  }
  return (lineText) => {
    const matches: TextMatch[] = [];
    const matcher = pattern.matcher(lineText);
    let offset = 0;
    while (offset <= lineText.length && matcher.find(offset)) {
      const from = matcher.start(matchGroupIndex);
      const to = matcher.end(matchGroupIndex);
      const groups = new Map<string, string>();
      for (const [name, index] of groupIndexesByName) groups.set(name, matcher.group(index) ?? '');
      // As in ripgrep, an empty match at the end of the previous match does not count.
      if (to !== matches.at(-1)?.to) matches.push({ from, to, groups });
      offset = to > from ? to : to + codePointSize(lineText.codePointAt(to) ?? 0);
    }
    return matches;
  };
}

/** Throws a `UserError` for an invalid regex. As in ripgrep, no match spans two lines. */
export function createLineMatcher(query: SearchQuery): LineMatcher {
  if (query.text === '') return () => [];
  return query.isRegex ? createRegexMatcher(query) : createLiteralMatcher(query);
}
