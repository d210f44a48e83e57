import type { CodeToken } from '@/lib/markdown/tokens';

/** rustdoc takes a code block as Rust unless it names another language. */
const RUST_INFO_PATTERN =
  /^($|rust|ignore|no_run|should_panic|compile_fail|test_harness|edition|standalone|E\d)/;

const HIDDEN_LINE_PATTERN = /^(\s*)#(?: |$)/;

/** A shown line that starts with `#` may double it, and must if a space follows. */
const ESCAPED_LINE_PATTERN = /^(\s*)#(?=#)/;

/** rustdoc's attributes, then those of mdBook, then the Rust Book's own. */
const LISTING_MARKERS = [
  'ignore',
  'compile_fail',
  'should_panic',
  'no_run',
  'test_harness',
  'noplayground',
  'mdbook-runnable',
  'does_not_compile',
  'panics',
  'not_desired_behavior',
] as const;

export type ListingMarker = (typeof LISTING_MARKERS)[number];

export interface ListingLine {
  text: string;
  /** Compiled, but shown only on request. */
  isHidden: boolean;
}

/** A Rust code block of a book or of a doc comment. */
export interface Listing {
  lines: ListingLine[];
  markers: ListingMarker[];
  /** Such as `2024`. Null when the listing names none. */
  edition: string | null;
  /** The codes that a `compile_fail` listing is expected to give, such as `E0382`. */
  errorCodes: string[];
}

function parseLine(line: string): ListingLine {
  const isHidden = HIDDEN_LINE_PATTERN.test(line);
  return {
    text: line.replace(isHidden ? HIDDEN_LINE_PATTERN : ESCAPED_LINE_PATTERN, '$1'),
    isHidden,
  };
}

/** Reads a code block by rustdoc's rules. Returns null for a language other than Rust. */
export function parseListing({ text, lang = '' }: CodeToken): Listing | null {
  if (!RUST_INFO_PATTERN.test(lang)) return null;
  const attributes = lang.split(/[\s,]+/);
  return {
    lines: text.split('\n').map(parseLine),
    markers: LISTING_MARKERS.filter((marker) => attributes.includes(marker)),
    edition: /\bedition(\d{4})\b/.exec(lang)?.[1] ?? null,
    errorCodes: attributes.filter((attribute) => /^E\d{4}$/.test(attribute)),
  };
}

/** Returns the text of a code block that `parseListing` reads as `lines`. */
export function formatListingSource(lines: readonly ListingLine[]): string {
  const sourceLines = lines.map(({ text, isHidden }) =>
    isHidden ? `# ${text}` : text.replace(/^(\s*)#(?=[# ]|$)/, '$1##'),
  );
  return sourceLines.join('\n');
}

/** Returns what is compiled, which has no `fn main` unless the listing has one. */
export function getFullCode({ lines }: Listing): string {
  return lines.map(({ text }) => text).join('\n');
}

/** Returns the lines that are not hidden, without the indentation that they all have. */
export function getVisibleCode({ lines }: Listing): string {
  const texts = lines.flatMap(({ text, isHidden }) => (isHidden ? [] : text));
  const indentLengths = texts.map((text) => text.search(/\S/)).filter((index) => index >= 0);
  const indentLength = indentLengths.reduce((first, second) => Math.min(first, second), Infinity);
  return texts.map((text) => text.slice(indentLength)).join('\n');
}
