import { parseMarkedText } from '@tests/support/markedText';
import { renderRows } from '@tests/support/renderRows';

import { toggleFoldAtPoint } from './foldTargets';

const GEOMETRY = {
  metrics: { fontSize: 14, cellWidth: 8, rowHeight: 22 },
  gutterWidth: 45,
  wrapOptions: { columnCount: 35, tabWidth: 4 },
  isWrapped: true,
};
const LINES = ['fn main() {', '    a();', '    if b {', '        c();', '    }', '}'];
const INNER_FOLD_ROWS = ['fn main() {', '    a();', '    if b {...}', '}'];

function tapPoints(points: [number, number][]) {
  let state = parseMarkedText(LINES.join('\n'));
  for (const [x, y] of points) {
    ({ state } = state.update(toggleFoldAtPoint(state, { x, y }, GEOMETRY) ?? {}));
  }
  return renderRows(state);
}

test.each([
  [-19, 34],
  [24, 34],
  [-19, 76],
  [24, 76],
])("an arrow's touch target extends to %d, %d", (x, y) => {
  expect(tapPoints([[x, y]])).toEqual(INNER_FOLD_ROWS);
});

test('a tap on the line number folds nothing', () => {
  expect(tapPoints([[-24, 55]])).toEqual(LINES);
});

test('a tap at the start of a blank line below a header folds nothing', () => {
  const state = parseMarkedText('fn main() {\n\n}');

  expect(toggleFoldAtPoint(state, { x: 2, y: 24 }, GEOMETRY)).toBeNull();
});

test.each([-19, -7, -1])(
  'a tap at x=%d on the arrow of a line without indentation folds it',
  (x) => {
    expect(tapPoints([[x, 11]])).toEqual(['fn main() {...}']);
  },
);

test('a tap on the first letters of a line without indentation folds nothing', () => {
  expect(tapPoints([[2, 11]])).toEqual(LINES);
});

test('a tap on the placeholder unfolds it, and leaves the folds inside', () => {
  expect(
    tapPoints([
      [-8, 55],
      [-8, 11],
      [104, 11],
    ]),
  ).toEqual(INNER_FOLD_ROWS);
});
