import { decodeUtf8 } from '@/lib/utf8';

/** `-rw-r--r--  0 1000   1000   42 Jan  7 21:13 demo/Cargo.toml`. A device's size is `1,3`. */
const LISTING_LINE_PATTERN = /^(\S)(\S{9})\S? +\d+ +\S+ +\S+ +([\d,]+) +\S+ +\S+ +\S+ (.*)$/s;

const LINK_SEPARATORS: Readonly<Record<string, string>> = { l: ' -> ', h: ' link to ' };

const ENTRY_TYPES: Readonly<Record<string, ArchiveEntry['type']>> = {
  '-': 'file',
  d: 'directory',
  l: 'symlink',
  h: 'hardLink',
};

const CONTROL_CHARACTERS: Readonly<Record<string, string>> = {
  a: '\x07',
  b: '\b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
};

export interface ArchiveEntry {
  type: 'file' | 'directory' | 'symlink' | 'hardLink' | 'other';
  /** Has U+FFFD in place of bytes that are not UTF-8. */
  path: string;
  /** Empty unless the entry is a link. */
  linkTarget: string;
  sizeBytes: number;
  /** Such as `rw-r--r--`. */
  permissions: string;
}

/** bsdtar escapes a name as C does, with octal for the bytes that it cannot print. */
function unescapeName(name: string): string {
  return name.replace(/(?:\\[0-7]{3})+|\\(.)/g, (escapes, letter: string | undefined) => {
    if (letter !== undefined) return CONTROL_CHARACTERS[letter] ?? letter;
    const octalBytes = escapes.split('\\').slice(1);
    return decodeUtf8(Uint8Array.from(octalBytes, (digits) => parseInt(digits, 8)));
  });
}

/** Parses one line of `bsdtar --numeric-owner -tv`. */
export function parseArchiveEntry(line: string): ArchiveEntry {
  const [, typeLetter = '', permissions = '', size = '', text] =
    LISTING_LINE_PATTERN.exec(line) ?? [];
  if (text === undefined) {
    throw new Error(`Archive listing has an unknown format: line=${JSON.stringify(line)}`);
  }
  const separator = LINK_SEPARATORS[typeLetter];
  const names = separator ? text.split(separator) : [text];
  const [path = '', linkTarget = '', ...extraParts] = names.map(unescapeName);
  // A second separator makes the link's target ambiguous.
  const type = extraParts.length > 0 ? 'other' : (ENTRY_TYPES[typeLetter] ?? 'other');
  return { type, path, linkTarget, sizeBytes: parseInt(size, 10), permissions };
}
