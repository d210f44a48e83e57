import { escapeRegExp, range } from 'es-toolkit';
import { RE2JS } from 're2js';

import { UserError } from '@/lib/errors';

import { INVALID_REGEX_MESSAGE, type SearchQuery } from './SearchQuery';

const WORD_CHARACTER = /[\p{L}\p{N}_]/u;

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

function createLiteralMatcher({ text, isCaseSensitive }: SearchQuery): LineMatcher {
  const pattern = new RegExp(escapeRegExp(text), isCaseSensitive ? 'g' : 'gi');
  return (lineText) => {
    const matches: TextMatch[] = [];
    for (let match = pattern.exec(lineText); match !== null; match = pattern.exec(lineText)) {
      matches.push({ from: match.index, to: pattern.lastIndex, groups: null });
    }
    return matches;
  };
}

/** RE2 runs in linear time. With the built-in engine, `(\w+\s*)+;` would freeze the app. */
function compileRegex({ text, isCaseSensitive }: SearchQuery): RE2JS {
  try {
    return RE2JS.compile(text, isCaseSensitive ? 0 : RE2JS.CASE_INSENSITIVE);
  } catch {
    throw new UserError(INVALID_REGEX_MESSAGE);
  }
}

function createRegexMatcher(query: SearchQuery): LineMatcher {
  const pattern = compileRegex(query);
  const groupIndexes = range(pattern.groupCount() + 1);
  return (lineText) => {
    const matches: TextMatch[] = [];
    const matcher = pattern.matcher(lineText);
    while (matcher.find()) {
      const groups = groupIndexes.map((groupIndex) => matcher.group(groupIndex) ?? '');
      matches.push({ from: matcher.start(), to: matcher.end(), groups });
    }
    return matches;
  };
}

function isWholeWord(lineText: string, { from, to }: TextMatch): boolean {
  return !WORD_CHARACTER.test(lineText.charAt(from - 1) + lineText.charAt(to));
}

/** Throws a `UserError` for an invalid regex. As in ripgrep, no match spans two lines. */
export function createLineMatcher(query: SearchQuery): LineMatcher {
  if (query.text === '') return () => [];
  const matchLine = query.isRegex ? createRegexMatcher(query) : createLiteralMatcher(query);
  if (!query.isWholeWord) return matchLine;
  return (lineText) => matchLine(lineText).filter((match) => isWholeWord(lineText, match));
}

/** For a regex match, expands `$0` to `$9`, `$$`, `\n`, `\t` and `\\` in `template`. */
export function expandReplacement(template: string, { groups }: TextMatch): string {
  if (groups === null) return template;
  return template.replace(
    /\$[\d$]|\\[nt\\]/g,
    (sequence) => ESCAPED_CHARACTERS[sequence] ?? groups[Number(sequence[1])] ?? sequence,
  );
}
