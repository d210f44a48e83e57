import { RECORDED_MIR_DUMP } from '@dev/fake/programs/cargo/replayMirDump';

import { MirFormatError } from './mir';
import { parseMirDump } from './parseMirDump';

test('reads the variables with their types', () => {
  const { variables } = parseMirDump(RECORDED_MIR_DUMP);

  expect(variables.map(({ name, mirPlace }) => `${name}: ${mirPlace.type}`)).toEqual([
    'name: std::string::String',
    'view: &std::string::String',
  ]);
});

test.each([
  ['an unknown kind of operand', 'move _1', 'take _1'],
  ['no list of loans', /^\| bw.*\n/gm, ''],
  ['another notation for regions', / \| U0 \| /g, ' = '],
  ['a loan at another statement', /(issued at bb1)\[\d+\]/, '$1[0]'],
  ['an unknown terminator', 'return;', 'finish;'],
  ['a jump to a missing block', 'return: bb1', 'return: bb99'],
  ['statements without spans', /; \/\/ scope.*/g, ';'],
  ['another notation for spans', /:(\d+):\d+: /g, '#$1-'],
  ['another pass', '0 nll', '0 polonius'],
])('rejects a dump with %s', (_description, pattern, replacement) => {
  const dump = RECORDED_MIR_DUMP.replace(pattern, replacement);

  expect(() => parseMirDump(dump)).toThrow(MirFormatError);
});
