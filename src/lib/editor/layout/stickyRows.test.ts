import { parseMarkedText } from '@tests/support/markedText';

import { getDisplayMap } from './DisplayMap';
import { findStickyRows } from './stickyRows';

const LINES = [
  'impl Parser {',
  '    fn parse<T>(',
  '        input: &str,',
  '    ) -> T',
  '    where',
  '        T: Default,',
  '    {',
  '        let brace = "{"; // {',
  '        first();',
  '        second();',
  '    }',
  '}',
  'fn main() {',
  '    if done {',
  '    } else {',
  '        retry();',
  '        sleep();',
  '    }',
  '    exit();',
  '}',
];

function getStickyLines(topLine: string, rowLimit = 3) {
  const state = parseMarkedText(LINES.join('\n'));
  const topRowIndex = LINES.findIndex((line) => line.includes(topLine));
  return findStickyRows(state, topRowIndex, rowLimit, { columnCount: 80, tabWidth: 4 }).map(
    (row) => LINES[row],
  );
}

test('shows the first line of each enclosing scope', () => {
  expect(getStickyLines('first')).toEqual(['impl Parser {', '    fn parse<T>(']);
});

test('shows the row with the name of a function whose header wraps', () => {
  const state = parseMarkedText('pub fn parse_every_token() {\n    a();\n    b();\n    c();\n}');
  const options = { columnCount: 22, tabWidth: 4 };

  const rows = findStickyRows(state, 3, 1, options);

  const texts = rows.map((row) => getDisplayMap(state, options).getRow(row).text);
  expect(texts).toEqual([expect.stringContaining('parse_every_token')]);
});

test('shows the first line of a header whose later lines are aligned with it', () => {
  const state = parseMarkedText('fn add(a: u8,\n       b: u8) {\n    a();\n    b();\n    c();\n}');

  expect(findStickyRows(state, 2, 1, { columnCount: 80, tabWidth: 4 })).toEqual([0]);
});

test('shows the else line for its own block', () => {
  expect(getStickyLines('retry')).toEqual(['fn main() {', '    } else {']);
});

test('leaves out a block that ends above the first visible line', () => {
  expect(getStickyLines('sleep')).toEqual(['fn main() {']);
});

test('prefers the function to the scopes around it', () => {
  expect(getStickyLines('first', 1)).toEqual(['    fn parse<T>(']);
});

test('prefers the function to the blocks inside it', () => {
  expect(getStickyLines('retry', 1)).toEqual(['fn main() {']);
});

test('shows nothing while the header itself is at the top', () => {
  expect(getStickyLines('fn main')).toEqual([]);
});
