import fc from 'fast-check';

import { encodeUtf8 } from '../../utf8';
import { formatMiCommand } from './formatMiCommand';
import type { MiValue } from './MiRecord';
import { parseMiRecord } from './parseMiRecord';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'"\\\n\r\t\0{}[],= 017'.split('')) }),
);
const { value: valueArbitrary } = fc.letrec<{ value: MiValue }>((getArbitrary) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    textArbitrary,
    fc.array(getArbitrary('value'), { maxLength: 3 }),
    fc.dictionary(fc.constantFrom('line', 'thread-id', 'func'), getArbitrary('value')),
  ),
}));

function formatByte(byte: number) {
  const character = String.fromCharCode(byte);
  if (/["\\]/.test(character)) return `\\${character}`;
  return /[ -~]/.test(character) ? character : `\\${byte.toString(8).padStart(3, '0')}`;
}

function formatValue(value: MiValue): string {
  if (typeof value === 'string') return `"${[...encodeUtf8(value)].map(formatByte).join('')}"`;
  if (Array.isArray(value)) return `[${value.map(formatValue).join()}]`;
  const entries = Object.entries(value).map(([name, field]) => `${name}=${formatValue(field!)}`);
  return `{${entries.join()}}`;
}

test('parses any value as gdb writes it', () => {
  fc.assert(
    fc.property(fc.nat(), valueArbitrary, (token, value) => {
      const record = parseMiRecord(`${token}^done,value=${formatValue(value)}`);

      expect(record).toEqual({ type: 'result', token, className: 'done', results: { value } });
    }),
  );
});

test('returns null for a truncated value', () => {
  fc.assert(
    fc.property(valueArbitrary.map(formatValue), fc.nat(), (text, length) => {
      expect(parseMiRecord(`*stopped,value=${text.slice(0, length % text.length)}`)).toBeNull();
    }),
  );
});

test('never throws for any line', () => {
  const unit = fc.constantFrom('^done,', '*stopped', 'name=', ...'~&"\\{}[],7é'.split(''));
  fc.assert(
    fc.property(fc.string({ unit }), (line) => {
      expect(() => parseMiRecord(line)).not.toThrow();
    }),
  );
});

test('returns null for nesting above the depth limit', () => {
  expect(parseMiRecord(`^done,value=${'['.repeat(100_000)}`)).toBeNull();
});

test('drops the names in a list', () => {
  expect(parseMiRecord('^done,stack=[frame={level="0"},frame={level="1"}]')).toMatchObject({
    results: { stack: [{ level: '0' }, { level: '1' }] },
  });
});

test('no argument can start a second command', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary), (args) => {
      expect(formatMiCommand(1, '-break-insert', args)).toMatch(/^[^\r\n\0]*\n$/);
    }),
  );
});
