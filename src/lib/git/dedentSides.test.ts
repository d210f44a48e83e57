import { parseConflicts } from './conflictMarkers';
import { dedentSides } from './dedentSides';

test('removes only the indentation that every line of both sides has', () => {
  const text = '<<<<<<< a\n    one\n\n      two\n=======\n        three\n>>>>>>> b\n';

  const sides = dedentSides(text, parseConflicts(text)[0]!.sides!);

  expect(sides).toEqual({ ours: 'one\n\n  two\n', theirs: '    three\n' });
});
