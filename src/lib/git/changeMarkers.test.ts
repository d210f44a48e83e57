import { ChangeSet, Text } from '@codemirror/state';
import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { createChangeMarkers } from './changeMarkers';
import { computeLineChanges } from './lineChanges';

/** Each character is one line. The result has the first letter of each line's mark. */
function drawMarks(base: string, current: string) {
  const content = Text.of(current.split(''));
  const marks = Array.from(current, () => '.');
  for (const { offset, kind } of createChangeMarkers(base.split(''), content)) {
    marks[content.lineAt(offset).number - 1] = kind[0]!;
  }
  return marks.join('');
}

test.each([
  ['123', '123', '...'],
  ['123', '1xy23', '.aa..'],
  ['123', '1x3', '.m.'],
  ['123', '13', '.d'],
  ['123', '1', 'd'],
  ['12345', 'x12y45', 'a..m..'],
])('marks the change from %s to %s as %s', (base, current, expectedMarks) => {
  expect(drawMarks(base, current)).toBe(expectedMarks);
});

test('marks each of 500 rewritten lines on its own', () => {
  const createLines = (prefix: string) =>
    range(500).flatMap((index) => [prefix + String(index), '}']);

  const changes = computeLineChanges(createLines('old'), createLines('new'));

  expect(changes).toEqual(
    range(500).map((index) => ({ startIndex: 2 * index, lineCount: 1, oldLines: [`old${index}`] })),
  );
});

test('marks one range when there are too many moved lines to compare', () => {
  const oldLines = range(500).map(String);
  const newLines = [...oldLines].reverse();

  const changes = computeLineChanges(
    ['first', ...oldLines, 'last'],
    ['first', ...newLines, 'last'],
  );

  expect(changes).toEqual([{ startIndex: 1, lineCount: 500, oldLines }]);
});

test('the lines that are not added or modified appear in the base, in order', () => {
  const texts = fc.string({ unit: fc.constantFrom('1', '2', '3'), minLength: 1 });
  fc.assert(
    fc.property(texts, texts, (base, current) => {
      const marks = drawMarks(base, current);
      const keptLines = current.split('').filter((_line, index) => '.d'.includes(marks[index]!));
      expect(base).toMatch(new RegExp(keptLines.join('.*')));
    }),
  );
});

test('reverting every change gives the base', () => {
  const files = fc.array(fc.constantFrom('1', '2', ''), { minLength: 1 });
  fc.assert(
    fc.property(files, files, (baseLines, currentLines) => {
      const content = Text.of(currentLines);
      const edits = createChangeMarkers(baseLines, content).map(({ change }) => change!.revertEdit);
      expect(ChangeSet.of(uniq(edits), content.length).apply(content).toJSON()).toEqual(baseLines);
    }),
  );
});
