import { createDocument } from '@/lib/documents/textFormat';

import { parseCompilerDiagnostic } from './compilerDiagnostics';
import { attachFixes } from './compilerFixes';

async function listFixes(textOnDisk: string) {
  const span = { file_name: 'src/main.rs', line_start: 1, text: [{ text: 'let a = 1;' }] };
  const children = [{ message: 'try this', spans: [{ ...span, suggested_replacement: '_' }] }];
  const message = { level: 'warning', message: 'unused', spans: [span], children };
  const line = JSON.stringify({ reason: 'compiler-message', message });
  const readSource = () => Promise.resolve(createDocument(textOnDisk));
  return (await attachFixes(parseCompilerDiagnostic(line, '/demo')!, readSource)).fixes;
}

test('a fix carries the text that the compiler read', async () => {
  expect(await listFixes('let a = 1;')).toMatchObject([
    { operations: [{ path: '/demo/src/main.rs', expectedContent: createDocument('let a = 1;') }] },
  ]);
});

test('a file that changed during the check gets no fix', async () => {
  expect(await listFixes('\nlet a = 1;')).toEqual([]);
});
