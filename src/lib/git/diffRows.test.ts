import { uniq } from 'es-toolkit';
import fc from 'fast-check';

import { rustLanguage } from '@/lib/editor/syntax/rust';
import { createFileDiff } from '@tests/support/git/fileDiff';

import { buildDiffRows, getDisplayText } from './diffRows';
import { highlightDiffLine } from './diffSpans';
import { parseFileDiff } from './hunks';

const buildRows = (oldText: string, newText: string) =>
  buildDiffRows(createFileDiff(oldText, newText), rustLanguage);

const buildLines = (oldText: string, newText: string) =>
  buildRows(oldText, newText).filter((row) => 'line' in row);

const files = fc.array(
  fc.constantFrom('a\n', '\n', '-- a/x\n', '++ b/x\n', '@@ -1 +1 @@\n', '\\\n'),
  {
    size: 'medium',
  },
);

test('an empty patch has no rows', () => {
  expect(buildDiffRows(parseFileDiff('', null), rustLanguage)).toEqual([]);
});

test.each([
  ['hides the CR of a CRLF line', 'a\r\n', 'a'],
  ['cuts a very long line', 'x'.repeat(5_000), `${'x'.repeat(2_000)}…`],
  ['replaces a byte that is not UTF-8', 'caf\udce9 🦀', 'caf\uFFFD 🦀'],
])('the display text %s', (_description, line, expectedText) => {
  expect(getDisplayText(line)).toBe(expectedText);
});

test('notes a change of line endings, which the lines do not show', () => {
  expect(buildRows('a\n', 'a\r\n')[0]).toMatchObject({
    text: 'Line endings changed from LF to CRLF',
  });
});

test('notes a missing final line break', () => {
  expect(buildRows('a\n', 'a').at(-1)).toMatchObject({
    text: 'No line break at the end of the file',
  });
});

test('a string that only the old file opens does not continue in the new one', () => {
  const rows = buildLines('"\nold\n', 'new\n');

  expect(rows.map(({ side, lineIndex }) => side.getStartState(lineIndex))).toEqual(['', '"', '']);
});

test('building the rows scans no line', () => {
  const scanLiterals = jest.fn(rustLanguage.scanLiterals);

  buildDiffRows(createFileDiff('a\nb\n', 'a\nc\n'), { ...rustLanguage, scanLiterals });

  expect(scanLiterals).not.toHaveBeenCalled();
});

test('each row has the text of the line that it numbers', () => {
  fc.assert(
    fc.property(files, files, (oldLines, newLines) => {
      const rows = buildLines(oldLines.join(''), newLines.join(''));
      expect(rows.map(({ line }) => line)).toEqual(
        rows.map(({ kind, lineIndex }) => (kind === 'removed' ? oldLines : newLines)[lineIndex]),
      );
    }),
  );
});

test('no line between two hunks is shown twice', () => {
  fc.assert(
    fc.property(files, files, (oldLines, newLines) => {
      const lineIndexes = buildLines(oldLines.join(''), newLines.join(''))
        .filter(({ kind }) => kind !== 'removed')
        .map(({ lineIndex }) => lineIndex);
      expect(lineIndexes).toEqual(uniq(lineIndexes));
    }),
  );
});

describe('changed words', () => {
  /** Returns the rows with their changed words in brackets. */
  const drawRows = (oldText: string, newText: string) =>
    buildLines(oldText, newText).map((row) => {
      const { indentation, isIndentationChanged, segments } = highlightDiffLine(row, rustLanguage);
      const texts = segments.flatMap((segment) =>
        'spans' in segment ? segment.spans.map(({ text }) => text) : `[${segment.changedText}]`,
      );
      return [isIndentationChanged ? `[${indentation}]` : indentation, ...texts].join('');
    });

  test.each([
    [
      'a whole identifier',
      'let count = a + b;',
      'let counter = a + b;',
      ['let [count] = a + b;', 'let [counter] = a + b;'],
    ],
    ['indentation', 'run();', '    run();', ['run();', '[    ]run();']],
    [
      'nothing in unrelated lines',
      'let a = 1;',
      'return result;',
      ['let a = 1;', 'return result;'],
    ],
    [
      'a line that has moved down',
      'run(1);',
      '// Start\nrun(2);',
      ['run([1]);', '// Start', 'run([2]);'],
    ],
    ['a whole emoji', 'say("🦀");', 'say("🦞");', ['say("[🦀]");', 'say("[🦞]");']],
  ])('marks %s', (_description, oldText, newText, expectedRows) => {
    expect(drawRows(oldText, newText)).toEqual(expectedRows);
  });

  test('the segments of a row add up to its text', () => {
    const lines = fc.string({ unit: fc.constantFrom('a', ' ', '"', 'é', '//', '1'), minLength: 1 });
    fc.assert(
      fc.property(lines, lines, (sharedText, addedText) => {
        const row = drawRows(sharedText + sharedText, sharedText + addedText + sharedText).at(-1);
        expect(row?.replace(/[[\]]/g, '')).toBe(sharedText + addedText + sharedText);
      }),
    );
  });
});
