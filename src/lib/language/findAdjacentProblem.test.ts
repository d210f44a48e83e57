import type { Diagnostic, Severity } from '@/lib/model/diagnostic';

import { findAdjacentProblem } from './findAdjacentProblem';

function createProblem(path: string, line: number, severity: Severity): Diagnostic {
  const range = { startLine: line, startCol: 0, endLine: line, endCol: 1 };
  return { fileUri: `file://${path}`, range, severity, message: 'problem' };
}

const WARNING = createProblem('/a.rs', 4, 'warning');
const PROBLEMS = [
  createProblem('/b.rs', 1, 'error'),
  createProblem('/a.rs', 7, 'error'),
  WARNING,
  createProblem('/a.rs', 2, 'error'),
];

test.each([
  ['passes over a warning between two errors', '/a.rs', 2, 1, '/a.rs', 7],
  ['continues in the next file', '/a.rs', 7, 1, '/b.rs', 1],
  ['wraps after the last error', '/b.rs', 1, 1, '/a.rs', 2],
  ['goes backward into the previous file', '/b.rs', 1, -1, '/a.rs', 7],
  ['wraps before the first error', '/a.rs', 2, -1, '/b.rs', 1],
] as const)('%s', (_description, path, line, step, expectedPath, expectedLine) => {
  expect(findAdjacentProblem(PROBLEMS, { path, line, column: 0 }, step)).toEqual({
    path: expectedPath,
    line: expectedLine,
    column: 0,
  });
});

test('finds a warning once no error is left', () => {
  expect(findAdjacentProblem([WARNING], undefined, 1)?.line).toBe(4);
});
