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
