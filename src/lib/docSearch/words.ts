/** Common words of a natural-language query that are not an identifier or keyword of std. */
const STOP_WORDS = new Set(['an', 'the', 'how', 'what', 'why', 'does']);

/** An identifier is one word. Letters of other scripts count, and General Punctuation does not. */
const WORD_PATTERN = /[\w\u00c0-\u1fff\u3040-\ud7ff]+/g;

const IDENTIFIER_PART_PATTERN = /[A-Z]+(?![a-z])\d*|[A-Z]?[^A-Z_]+/g;

/** Returns the words of a query or of indexed text, in their own case. */
export function splitCasedWords(text: string): string[] {
  const words = text.match(WORD_PATTERN) ?? [];
  // A stop word that is the only word is kept as a prefix, as `an` is of `any`.
  return words.length === 1 ? words : words.filter((word) => !STOP_WORDS.has(word.toLowerCase()));
}

export function splitWords(text: string): string[] {
  return splitCasedWords(text.toLowerCase());
}

/** Splits `HashMap` and `hash_map` into `hash` and `map`. */
export function splitIdentifier(identifier: string): string[] {
  return (identifier.match(IDENTIFIER_PART_PATTERN) ?? []).map((part) => part.toLowerCase());
}

/** Returns `word`, and its singular when it looks like a regular English plural. */
export function listWordForms(word: string): string[] {
  return /^[a-z]{2,}[^isu]s$/.test(word) ? [word, word.slice(0, -1)] : [word];
}

/**
 * Returns the term for a path's last two names. Its first character keeps plain words from matching
 * it, and the case of the last name distinguishes `slice::iter` from `slice::Iter`.
 */
export function createPathTerm(names: readonly string[]): string {
  return `:${names.at(-2)?.toLowerCase() ?? ''}:${names.at(-1) ?? ''}`;
}
