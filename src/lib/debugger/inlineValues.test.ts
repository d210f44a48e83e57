import { Text } from '@codemirror/state';

import { createValueHints } from './inlineValues';

test.each([
  ['the nearest line that names it', ['let count = 1;', 'count += 1;', 'run();'], [2]],
  ['the end of a range', ['let count = 1;', 'for _ in 0..count {'], [2]],
  ['no field of the same name', ['let count = 1;', 'items.count();'], [1]],
  ['no longer name', ['let count = 1;', 'recount(count2);'], [1]],
  ['no comment', ['let count = 1;', '// count', 'run();'], [1]],
  ['no line of an earlier function', ['count();', 'fn run() {', 'step();'], []],
])('a value is shown beside %s', (_name, lines, expectedLineNumbers) => {
  const content = Text.of(lines);
  const value = { name: 'count', text: '1', isChanged: false };

  const hints = createValueHints(content, content.lines, [value]);

  expect(hints.map(({ offset }) => content.lineAt(offset).number)).toEqual(expectedLineNumbers);
});
