import { type ConflictChoice, parseConflicts, resolveConflict } from './conflictMarkers';

function resolveFirst(text: string, choice: ConflictChoice) {
  return resolveConflict(text, parseConflicts(text)[0]!, choice, false);
}

test('finds the lines of each conflict', () => {
  const conflict = '<<<<<<< HEAD\na\n=======\nb\n>>>>>>> other\n';

  expect(parseConflicts(`top\n${conflict}middle\n${conflict}`)).toMatchObject([
    { firstLineIndex: 1, lastLineIndex: 5 },
    { firstLineIndex: 7, lastLineIndex: 11 },
  ]);
});

test('treats a conflict nested in the common ancestor as text', () => {
  const ancestor = '<<<<<<<<< one\nx\n=========\ny\n>>>>>>>>> two\n';
  const text = `<<<<<<< HEAD\na\n||||||| base\n${ancestor}=======\nb\n>>>>>>> other\n`;

  expect(resolveFirst(text, 'both')).toBe('a\nb\n');
});

test('does not guess the sides when a heading is underlined like a separator', () => {
  const text = '<<<<<<< HEAD\nLicense\n=======\nMIT\n=======\nnone\n>>>>>>> other\n';

  expect(parseConflicts(text)).toMatchObject([{ sides: null }]);
});

test.each(['<<<<<<< HEAD\na\n=======\nb\n', ' <<<<<<<\n =======\n >>>>>>>\n'])(
  'finds no conflict in %j',
  (text) => {
    expect(parseConflicts(text)).toEqual([]);
  },
);

test('keeps one BOM when both sides start with it', () => {
  const text = '<<<<<<< HEAD\n\uFEFFa\n=======\n\uFEFFb\n>>>>>>> other\n';

  expect(resolveFirst(text, 'both')).toBe('\uFEFFa\nb\n');
});
