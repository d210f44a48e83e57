import { createPatch } from 'diff';
import fc from 'fast-check';

import { rustLanguage } from '@/lib/editor/syntax/rust';

import { buildDiffRows } from './diffRows';

const buildRows = (oldText: string, newText: string) =>
  buildDiffRows(createPatch('a.rs', oldText, newText), oldText, rustLanguage);

test('an empty patch has no rows', () => {
  expect(buildDiffRows('', '', rustLanguage)).toEqual([]);
});

test('hides the CR of a CRLF line', () => {
  expect(buildRows('', 'a\r\n').at(-1)?.text).toBe('a');
});

test('notes a change of line endings, which the lines do not show', () => {
  expect(buildRows('a\n', 'a\r\n')[0]?.text).toBe('Line endings changed from LF to CRLF');
});

test('a string that only the old file opens does not continue in the new one', () => {
  expect(buildRows('"\nold\n', 'new\n').slice(-2)).toMatchObject([
    { text: 'old', startState: '"' },
    { text: 'new', startState: '' },
  ]);
});

test('notes a missing final line break', () => {
  expect(buildRows('a\n', 'a').at(-1)?.text).toBe('No line break at the end of the file');
});

test('cuts a very long line', () => {
  expect(buildRows('', `${'x'.repeat(5_000)}\n`).at(-1)?.text).toBe(`${'x'.repeat(2_000)}…`);
});

test('each row has the text of the line that it numbers', () => {
  const files = fc.array(fc.constantFrom('a', '', '-- a/x', '++ b/x', '@@ -1 +1 @@', '\\'), {
    size: 'medium',
  });
  const joinLines = (lines: string[]) => lines.map((line) => `${line}\n`).join('');
  fc.assert(
    fc.property(files, files, (oldLines, newLines) => {
      const rows = buildRows(joinLines(oldLines), joinLines(newLines)).filter(
        (row) => row.kind !== 'note',
      );
      const expectedTexts = rows.map(
        (row) => (row.kind === 'removed' ? oldLines : newLines)[row.lineNumber - 1],
      );
      expect(rows.map((row) => row.text)).toEqual(expectedTexts);
    }),
  );
});
