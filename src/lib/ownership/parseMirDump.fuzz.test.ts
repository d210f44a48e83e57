import { Text } from '@codemirror/state';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';

import { RECORDED_FUNCTION, RECORDED_MIR_DUMP } from '@dev/fake/programs/cargo/replayMirDump';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { explainOwnership } from './explainOwnership';
import { createFlowGraph } from './FlowGraph';
import { MirFormatError } from './mir';
import { parseAccesses } from './parseAccesses';
import { parseMirDump } from './parseMirDump';
import { createSourceCode, findNameAt } from './SourceCode';

const MIR_FRAGMENTS = [
  '_1',
  '_9',
  'move ',
  '&mut ',
  '(',
  '(*',
  ')',
  '[',
  ']',
  'bb1',
  ' -> ',
  '; // scope 0 at ',
  '0',
  '7',
  ':',
  "'",
  '}',
];

test('a corrupted dump is rejected, or gives events inside the source', () => {
  const content = Text.of(RECORDED_FUNCTION.split('\n'));
  const source = createSourceCode('/demo', '/demo/src/main.rs', content);
  const nameRange = findNameAt(content, RECORDED_FUNCTION.indexOf('name'))!;
  const insertionArbitrary = createTextArbitrary([...MIR_FRAGMENTS, '"', '\n'], 3);
  fc.assert(
    fc.property(
      fc.nat(RECORDED_MIR_DUMP.length),
      fc.nat(8),
      insertionArbitrary,
      (offset, deletedLength, insertion) => {
        const dump =
          RECORDED_MIR_DUMP.slice(0, offset) +
          insertion +
          RECORDED_MIR_DUMP.slice(offset + deletedLength);

        const [error, report] = attempt(() =>
          explainOwnership([createFlowGraph(parseMirDump(dump), source)], nameRange, []),
        );

        expect(error === null || error instanceof MirFormatError).toBe(true);
        const ranges = report?.events.map(({ range }) => range) ?? [];
        expect(
          ranges.filter(({ from, to }) => from < 0 || from > to || to > content.length),
        ).toEqual([]);
      },
    ),
    { numRuns: 1_000 },
  );
});

test('a truncated dump is rejected', () => {
  fc.assert(
    fc.property(fc.nat(RECORDED_MIR_DUMP.length - 1), (length) => {
      expect(() => parseMirDump(RECORDED_MIR_DUMP.slice(0, length))).toThrow(MirFormatError);
    }),
  );
});

test('the content of a string literal changes nothing', () => {
  const parseWithLiteral = (text: string) =>
    parseMirDump(RECORDED_MIR_DUMP.replace('String::new()', `f(const ${JSON.stringify(text)})`));
  fc.assert(
    fc.property(createTextArbitrary([...MIR_FRAGMENTS, '"', '\\', '🦀'], 8), (text) => {
      expect(parseWithLiteral(text)).toEqual(parseWithLiteral(''));
    }),
  );
});

test('parses any chain of projections', () => {
  const projectionArbitrary = fc.constantFrom(
    { projection: '*', format: '(*BASE)' },
    { projection: '.0', format: '(BASE.0: (u8, fn(&str) -> ()))' },
    { projection: '.12', format: '(BASE.12: {closure@src/main.rs:1:2: 3:4})' },
    { projection: 'as Some', format: '(BASE as Some)' },
    { projection: '[]', format: 'BASE[_2]' },
    { projection: '[0 of 2]', format: 'BASE[0 of 2]' },
  );
  fc.assert(
    fc.property(
      fc.array(projectionArbitrary),
      fc.constantFrom('drop(', 'f(move '),
      (steps, prefix) => {
        const mirPlaceText = steps.reduce((base, { format }) => format.replace('BASE', base), '_1');

        const accesses = parseAccesses(`${prefix}${mirPlaceText})`, new Map([[1, 'T']]));

        expect(accesses.map(({ mirPlace }) => mirPlace.projections)).toEqual([
          steps.map(({ projection }) => projection),
        ]);
      },
    ),
  );
});
