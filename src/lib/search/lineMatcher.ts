import { codePointSize } from '@codemirror/state';
import { escapeRegExp, range } from 'es-toolkit';
import { RE2JS } from 're2js';

import { UserError } from '@/lib/errors';

import { INVALID_REGEX_MESSAGE, type SearchQuery } from './SearchQuery';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}_]/u;

const ESCAPED_CHARACTERS: Record<string, string> = {
  $$: '$',
  '\\n': '\n',
  '\\t': '\t',
  '\\\\': '\\',
};

export interface TextMatch {
  from: number;
  to: number;
  /** The whole match and then each capture group. Null for a query that is not a regex. */
  groups: readonly string[] | null;
}

type LineMatcher = (lineText: string) => TextMatch[];

function hasAdjacentWordCharacter(lineText: string, from: number, to: number): boolean {
  return WORD_CHARACTER_PATTERN.test(lineText.charAt(from - 1) + lineText.charAt(to));
}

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
    const pattern = RE2JS.compile(text, flags);
    if (!isWholeWord) return pattern;
    // RE2 has no lookahead, so the pattern consumes the next character, and group 1 is the word.
    const wholeWordSource = String.raw`(?<![\pL\pN_])(${text})(?:[^\pL\pN_]|$)`;
    return RE2JS.compile(wholeWordSource, flags | RE2JS.LOOKBEHINDS);
  } catch {
    throw new UserError(INVALID_REGEX_MESSAGE);
  }
}

function createRegexMatcher(query: SearchQuery): LineMatcher {
  const pattern = compileRegex(query);
  const matchGroupIndex = query.isWholeWord ? 1 : 0;
  const groupIndexes = range(matchGroupIndex, pattern.groupCount() + 1);
  return (lineText) => {
    const matches: TextMatch[] = [];
    const matcher = pattern.matcher(lineText);
    let offset = 0;
    while (offset <= lineText.length && matcher.find(offset)) {
      const from = matcher.start(matchGroupIndex);
      const to = matcher.end(matchGroupIndex);
      const groups = groupIndexes.map((groupIndex) => matcher.group(groupIndex) ?? '');
      matches.push({ from, to, groups });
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

/** For a regex match, expands `$0` to `$9`, `$$`, `\n`, `\t` and `\\` in `template`. */
export function expandReplacement(template: string, { groups }: TextMatch): string {
  if (groups === null) return template;
  return template.replace(
    /\$[\d$]|\\[nt\\]/g,
    (sequence) => ESCAPED_CHARACTERS[sequence] ?? groups[Number(sequence[1])] ?? sequence,
  );
}
