import { createDocument } from '@/lib/documents/textFormat';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { summarizeConflicts } from './conflictDiagnostics';

const CONTENT = createDocument('top\n<<<<<<< HEAD\na\n=======\nb\n>>>>>>> other\nbottom');

function createSyntaxError(line: number): Diagnostic {
  const range = { startLine: line, startCol: 0, endLine: line, endCol: 1 };
  return { fileUri: 'file:///a.rs', range, severity: 'error', message: 'expected an item' };
}

test('the syntax errors that a conflict causes become one error on its first line', () => {
  expect(summarizeConflicts(CONTENT, [1, 3, 5, 6].map(createSyntaxError))).toMatchObject([
    { message: expect.stringContaining('Merge conflict'), range: { startLine: 1, endLine: 1 } },
  ]);
});

test('markers that cause no error hide no other error', () => {
  const errors = [createSyntaxError(6)];

  expect(summarizeConflicts(CONTENT, errors)).toEqual(errors);
});
