import { buildGridRuns, groupGridRuns } from './gridRun';

function getGroups(...texts: string[]) {
  const runs = buildGridRuns(
    texts.map((text) => ({ text, style: {} })),
    { tabWidth: 4 },
  );
  return groupGridRuns(runs).map((group) => [
    group[0].column,
    group.map((run) => run.text).join(''),
  ]);
}

test('ASCII spans share one text view', () => {
  expect(getGroups('let', ' x')).toEqual([[0, 'let x']]);
});

test('each non-ASCII grapheme is positioned at its own column', () => {
  expect(getGroups('a漢🦀', 'bc')).toEqual([
    [0, 'a'],
    [1, '漢'],
    [3, '🦀'],
    [5, 'bc'],
  ]);
});

test('a tab expands to the next tab stop, also across spans', () => {
  expect(getGroups('a', '\tb')).toEqual([[0, 'a   b']]);
});

test.each(['\r', '\u0007', '\u202E', '\u2028'])(
  'the control character %j is made visible',
  (text) => {
    expect(getGroups(text)).toEqual([[0, '\uFFFD']]);
  },
);
