import fc from 'fast-check';

import { createDocument } from '@/lib/documents/textFormat';
import { createDamagedJsonArbitrary } from '@tests/support/damagedJson';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { convertCargoReports } from './cargoReports';
import { parseCompilerDiagnostic } from './compilerDiagnostics';

const SPAN = { file_name: 'src/main.rs', line_start: 5, column_start: 2, is_primary: true };
const MESSAGE = {
  level: 'error',
  message: 'mismatched types',
  code: { code: 'E0308' },
  spans: [SPAN],
  children: [{ message: 'try this', spans: [{ ...SPAN, suggested_replacement: '1' }] }],
};

test('no corrupted compiler message throws', () => {
  const lines = createDamagedJsonArbitrary({ reason: 'compiler-message', message: MESSAGE });
  fc.assert(
    fc.property(lines, (line) => {
      expect(() => parseCompilerDiagnostic(line, '/demo')).not.toThrow();
    }),
    { numRuns: 500 },
  );
});

test('any failure text of cargo becomes a diagnostic in a manifest', async () => {
  const fragments = [
    ...['\nerror: ', '\n --> ', 'é/', '../', 'Cargo.toml:3:1\n', 'Cargo.toml', ':', '\n'],
    ...['failed to get `', '`', '(', '[', '\\', '\nCaused by:\n  '],
  ];
  const readSource = () => Promise.resolve(createDocument('[dependencies]\na = "1"'));
  await fc.assert(
    fc.asyncProperty(createTextArbitrary(fragments, 12), async (text) => {
      const [diagnostic] = await convertCargoReports(`error: ${text}`, '/demo', readSource);
      expect(diagnostic?.fileUri).toMatch(/^file:\/\/\/.*Cargo\.toml$/);
    }),
  );
});
