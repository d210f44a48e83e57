import { decodeUtf8 } from '../../utf8';
import type { MiRecord, MiTuple, MiValue } from './MiRecord';

/** gdb nests a few levels deep. The limit keeps a malformed line from overflowing the stack. */
const MAX_DEPTH = 64;

const HEADER_PATTERN = /^(\d*)([\^*=+])([\w-]+)/;
const ESCAPE_PATTERN = /(?:\\[0-7]{3})+|\\(.)/g;
const ESCAPED_CHARACTERS: Record<string, string> = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
};

interface Cursor {
  line: string;
  offset: number;
}

function createSyntaxError({ offset }: Cursor): SyntaxError {
  return new SyntaxError(`Invalid MI record: offset=${offset}`);
}

function skipCharacter(cursor: Cursor, character: string): boolean {
  const isPresent = cursor.line[cursor.offset] === character;
  if (isPresent) cursor.offset++;
  return isPresent;
}

/** gdb writes each byte of a non-ASCII character as an octal escape. */
function decodeEscape(escape: string, character: string | undefined): string {
  if (character !== undefined) return ESCAPED_CHARACTERS[character] ?? character;
  const octalNumbers = escape.split('\\').slice(1);
  return decodeUtf8(Uint8Array.from(octalNumbers, (digits) => parseInt(digits, 8)));
}

function readString(cursor: Cursor): string {
  if (!skipCharacter(cursor, '"')) throw createSyntaxError(cursor);
  const { line, offset: startOffset } = cursor;
  let endOffset = startOffset;
  while (line[endOffset] !== '"') {
    if (endOffset >= line.length) throw createSyntaxError(cursor);
    endOffset += line[endOffset] === '\\' ? 2 : 1;
  }
  cursor.offset = endOffset + 1;
  return line.slice(startOffset, endOffset).replace(ESCAPE_PATTERN, decodeEscape);
}

/** Returns '' before a value that has no name. */
function readName(cursor: Cursor): string {
  const pattern = /([\w-]+)=/y;
  pattern.lastIndex = cursor.offset;
  const [text = '', name = ''] = pattern.exec(cursor.line) ?? [];
  cursor.offset += text.length;
  return name;
}

function readEntries(cursor: Cursor, depth: number): [string, MiValue][] {
  if (depth > MAX_DEPTH) throw createSyntaxError(cursor);
  const entries: [string, MiValue][] = [];
  do entries.push([readName(cursor), readValue(cursor, depth)]);
  while (skipCharacter(cursor, ','));
  return entries;
}

function readEnclosedEntries(cursor: Cursor, bracket: string, depth: number): [string, MiValue][] {
  if (skipCharacter(cursor, bracket)) return [];
  const entries = readEntries(cursor, depth + 1);
  if (!skipCharacter(cursor, bracket)) throw createSyntaxError(cursor);
  return entries;
}

function readValue(cursor: Cursor, depth: number): MiValue {
  if (skipCharacter(cursor, '{')) {
    return Object.fromEntries(readEnclosedEntries(cursor, '}', depth));
  }
  if (skipCharacter(cursor, '[')) {
    return readEnclosedEntries(cursor, ']', depth).map(([, value]) => value);
  }
  return readString(cursor);
}

function readRecord(cursor: Cursor): MiRecord {
  if (skipCharacter(cursor, '~')) return { type: 'console', text: readString(cursor) };
  if (skipCharacter(cursor, '&')) return { type: 'log', text: readString(cursor) };

  const [header, token, prefix, className] = HEADER_PATTERN.exec(cursor.line) ?? [];
  if (header === undefined || className === undefined) throw createSyntaxError(cursor);
  cursor.offset = header.length;
  const entries = skipCharacter(cursor, ',') ? readEntries(cursor, 0) : [];
  const results: MiTuple = Object.fromEntries(entries);
  return prefix === '^'
    ? { type: 'result', token: token ? Number(token) : null, className, results }
    : { type: 'async', className, results };
}

/** Returns null for a line that is not a record, such as the `(gdb)` prompt. */
export function parseMiRecord(line: string): MiRecord | null {
  const cursor = { line, offset: 0 };
  try {
    const record = readRecord(cursor);
    return cursor.offset === line.length ? record : null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
