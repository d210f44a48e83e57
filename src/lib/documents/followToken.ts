import type { OffsetRange } from './positions';

/** A name, keyword or number. Rust's punctuation is all ASCII. */
const WORD_PATTERN = /[\w\u0080-\uffff]+/g;

const WORD_OR_PUNCTUATION_PATTERN = /[\w\u0080-\uffff]+|\S/g;

/** The items that rustfmt reorders, at the start of a line or after another item. */
const REORDERED_ITEM_PATTERN =
  /\b(?<=(?:^|[;{}\]])[ \t]*)(?:pub(?:\([^)]*\))?\s+)?(?:use\s[^;]*|extern\s+crate\s[^;]*|mod\s+\w+\s*);/gm;

interface Match extends OffsetRange {
  text: string;
}

function findMatches(pattern: RegExp, { text, from }: Pick<Match, 'text' | 'from'>): Match[] {
  return Array.from(text.matchAll(pattern), ({ 0: matchedText, index }) => ({
    text: matchedText,
    from: from + index,
    to: from + index + matchedText.length,
  }));
}

/** Maps the match at `offset` to the new match with the same key and the same index among those. */
function pairMatchAt(
  offset: number,
  oldMatches: Match[],
  newMatches: Match[],
  getKey: (match: Match) => string = ({ text }) => text,
): [oldMatch: Match, newMatch: Match] | undefined {
  const oldMatch = oldMatches.find(({ from, to }) => from <= offset && offset <= to);
  if (oldMatch === undefined) return undefined;
  const key = getKey(oldMatch);
  const oldSameKeyMatches = oldMatches.filter((match) => getKey(match) === key);
  const newSameKeyMatches = newMatches.filter((match) => getKey(match) === key);
  const newMatch = newSameKeyMatches[oldSameKeyMatches.indexOf(oldMatch)];
  return newMatch && oldSameKeyMatches.length === newSameKeyMatches.length
    ? [oldMatch, newMatch]
    : undefined;
}

/** rustfmt also sorts the names inside an item. */
function getItemKey({ text }: Match): string {
  return [...(text.match(WORD_PATTERN) ?? [])].sort().join(' ');
}

/**
 * Returns the offset in `formattedText` of the token at `offset`, or undefined when it is
 * ambiguous. rustfmt keeps the order of all words outside the items that it reorders, whereas a
 * diff does not track moved text, and can match a short word with the wrong occurrence.
 */
export function followToken(
  text: string,
  formattedText: string,
  offset: number,
): number | undefined {
  const oldFile = { text, from: 0 };
  const newFile = { text: formattedText, from: 0 };
  const items = pairMatchAt(
    offset,
    findMatches(REORDERED_ITEM_PATTERN, oldFile),
    findMatches(REORDERED_ITEM_PATTERN, newFile),
    getItemKey,
  );
  const [oldScope, newScope] = items ?? [oldFile, newFile];

  // rustfmt adds and removes commas and braces, so their index is unreliable across a whole file.
  for (const pattern of items ? [WORD_PATTERN, WORD_OR_PUNCTUATION_PATTERN] : [WORD_PATTERN]) {
    const tokens = pairMatchAt(
      offset,
      findMatches(pattern, oldScope),
      findMatches(pattern, newScope),
    );
    if (tokens) return offset - tokens[0].from + tokens[1].from;
  }
  return items && Math.min(offset - items[0].from + items[1].from, items[1].to);
}
