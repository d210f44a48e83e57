import { createPathRanker } from './pathRanker';

const PATHS = ['Cargo.toml', 'examples/compare_sorters.rs', 'src/parser.rs'];

test.each(['', ' '])('the query %j lists each path once, preferred paths first', (query) => {
  const rankedPaths = createPathRanker(PATHS, ['src/parser.rs'])(query);

  expect(rankedPaths).toEqual([
    { path: 'src/parser.rs', matchedIndexes: [] },
    { path: 'Cargo.toml', matchedIndexes: [] },
    { path: 'examples/compare_sorters.rs', matchedIndexes: [] },
  ]);
});

test('a contiguous match ranks above a scattered one', () => {
  const rankedPaths = createPathRanker(PATHS, [])('parser');

  expect(rankedPaths.map(({ path }) => path)).toEqual([
    'src/parser.rs',
    'examples/compare_sorters.rs',
  ]);
});
