import { COMMON_CRATES } from './commonCrates';
import { searchCrates } from './searchCrates';

test.each([
  ['random number', 'rand'],
  ['JSON', 'serde_json'],
  ['serde-json', 'serde_json'],
  ['http client', 'reqwest'],
  ['log', 'log'],
])('“%s” finds %s first', (query, expectedName) => {
  expect(searchCrates(COMMON_CRATES, query)[0]?.name).toBe(expectedName);
});
