import { range } from 'es-toolkit';

import type { RawContainer, RawKey, RawValue } from './RawValue';

/** Nine significant digits identify any `f32`. */
const MAX_F32_DIGITS = 9;
const SPECIAL_FLOATS: Record<string, string> = {
  nan: 'NaN',
  inf: 'inf',
  '-inf': '-inf',
  '0.0': '0.0',
  '-0.0': '-0.0',
};
const ESCAPES: Record<string, string> = {
  '\0': '\\0',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
  '\\': '\\\\',
};
/** Control characters, combining accents and invisible characters, as inclusive ranges. */
const ESCAPED_RANGES = [
  [0, 0x1f],
  [0x7f, 0xa0],
  [0x300, 0x36f],
  [0x2000, 0x200f],
  [0x2028, 0x202f],
  [0xfe00, 0xfe0f],
  [0xfeff, 0xfeff],
] as const;

function quoteText(text: string, quote: string): string {
  const characters = Array.from(text, (character) => {
    if (character === quote) return `\\${quote}`;
    const code = character.codePointAt(0) ?? 0;
    const isEscaped = ESCAPED_RANGES.some(([first, last]) => first <= code && code <= last);
    return ESCAPES[character] ?? (isEscaped ? `\\u{${code.toString(16)}}` : character);
  });
  return `${quote}${characters.join('')}${quote}`;
}

/** Returns the number with the fewest digits that rounds to the same `f32`. */
function shortenF32(value: number): number {
  const candidates = range(1, MAX_F32_DIGITS + 1).map((digits) =>
    Number(value.toPrecision(digits)),
  );
  return candidates.find((candidate) => Math.fround(candidate) === value) ?? value;
}

function formatFloat(text: string, byteCount: number): string {
  const specialText = SPECIAL_FLOATS[text];
  if (specialText !== undefined) return specialText;
  const value = byteCount === 4 ? shortenF32(Number(text)) : Number(text);
  const magnitude = Math.abs(value);
  if (magnitude < 1e-4 || magnitude >= 1e16) return value.toExponential().replace('+', '');
  return Number.isInteger(value) ? `${value}.0` : `${value}`;
}

/** Removes module paths, lifetimes, and the default allocator and hasher. */
export function formatType(type: string): string {
  return type
    .replace(/, (alloc::alloc::Global|std::hash::random::RandomState)/g, '')
    .replace(/(\w+::|\{[\w#]+\}::)+/g, '')
    .replace(/<'[?\w]+>|'[?\w]+,? /g, '');
}

/** Returns `Some` for `core::option::Option<i32>::Some`, and nothing for a tuple type. */
function getConstructorName(type: string): string {
  if (type.startsWith('(')) return '';
  const path = type.endsWith('>') ? type.slice(0, type.indexOf('<')) : type;
  return (path.split('::').at(-1) ?? '').replace(/^\{(\w+)_env#\d+\}$/, '$1');
}

export function formatKey(key: RawKey): string {
  return typeof key === 'string' ? key : formatValue(key);
}

function formatContainer({ kind, name, count, items }: RawContainer): string {
  const hasKeys = kind === 'map' || kind === 'struct';
  const rangeMatch = /^core::ops::range::Range(Inclusive)?</.exec(name);
  if (rangeMatch !== null && items.length >= 2) {
    const bounds = items.slice(0, 2).map(([, value]) => formatValue(value));
    return bounds.join(rangeMatch[1] === undefined ? '..' : '..=');
  }
  const parts = items.map(
    ([key, value]) => `${hasKeys ? `${formatKey(key)}: ` : ''}${formatValue(value)}`,
  );
  const body = [...parts, ...(items.length < count ? ['…'] : [])].join(', ');
  const constructorName = getConstructorName(name);
  switch (kind) {
    case 'list':
      return `[${body}]`;
    case 'set':
    case 'map':
      return `{${body}}`;
    case 'struct':
      return `${constructorName} { ${body} }`;
    case 'tuple':
      if (constructorName === '') return count === 1 ? `(${body},)` : `(${body})`;
      return count === 0 ? constructorName : `${constructorName}(${body})`;
  }
}

/** Writes `value` as a derived `Debug` does. */
export function formatValue(value: RawValue): string {
  switch (value.kind) {
    case 'literal':
      return value.text;
    case 'char':
      return quoteText(value.text, "'");
    case 'float':
      return formatFloat(value.text, value.byteCount);
    case 'string':
      // The truncation may split a character.
      return value.isTruncated
        ? `${quoteText(value.text.replace(/\ufffd$/, ''), '"')}…`
        : quoteText(value.text, '"');
    case 'opaque':
      return `<${formatType(value.type)}>`;
    case 'cycle':
      return '<cycle>';
    case 'unreadable':
      return '<unreadable>';
    case 'optimizedOut':
      return '<optimized out>';
    case 'list':
    case 'set':
    case 'map':
    case 'tuple':
    case 'struct':
      return formatContainer(value);
  }
}
