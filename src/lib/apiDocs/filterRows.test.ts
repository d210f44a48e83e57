import type { ApiRow } from './ApiPage';
import { filterRows } from './filterRows';

const ROWS: ApiRow[] = [
  'Methods',
  { name: 'append', summary: 'Pushes many.' },
  { name: 'try_push' },
  { name: 'push_mut', badge: 'Nightly' },
  { name: 'push_str' },
  { name: 'push' },
];

test.each([
  [' ', [0, 1, 2, 3, 4, 5]],
  ['Push', [5, 4, 3, 2, 1]],
  ['push str', [4]],
  ['methods', []],
])('shows for "%s" the rows %j', (filterText, expectedIndexes) => {
  const list = { rowCount: ROWS.length, getRow: (index: number) => ROWS[index]! };

  expect(filterRows(list, filterText)).toEqual(expectedIndexes);
});
