import fc from 'fast-check';

import { createDamagedJsonArbitrary } from '@tests/support/damagedJson';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseCargoFailure, parseCompilerDiagnostic } from './compilerDiagnostics';

const SPAN = { file_name: 'src/main.rs', line_start: 5, column_start: 2, is_primary: true };
const MESSAGE = {
  level: 'error',
  message: 'mismatched types',
  code: { code: 'E0308' },
  spans: [SPAN],
  children: [{ message: 'try this', spans: [{ ...SPAN, suggested_replacement: '1' }] }],
};

test('no damaged compiler message throws', () => {
  const lines = createDamagedJsonArbitrary({ reason: 'compiler-message', message: MESSAGE });
  fc.assert(
    fc.property(lines, (line) => {
      expect(() => parseCompilerDiagnostic(line, '/demo')).not.toThrow();
    }),
    { numRuns: 500 },
  );
});

test('any failure text of cargo becomes a diagnostic in a manifest', () => {
  const fragments = [
    'error: ',
    '\n --> ',
    'é/',
    '../',
    'Cargo.toml:3:1\n',
    'Cargo.toml',
    ':',
    '\n',
  ];
  fc.assert(
    fc.property(createTextArbitrary(fragments, 12), (stderr) => {
      expect(parseCargoFailure(stderr, '/demo').fileUri).toMatch(/^file:\/\/\/.*Cargo\.toml$/);
    }),
  );
});
