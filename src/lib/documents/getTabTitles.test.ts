import { getTabTitles } from './getTabTitles';

test('adds parent directories only until each title is unique', () => {
  const paths = [
    '/p/src/main.rs',
    '/p/a/mod.rs',
    '/p/b/mod.rs',
    '/p/x/src/lib.rs',
    '/p/y/src/lib.rs',
  ];

  expect(getTabTitles(paths)).toEqual([
    'main.rs',
    'a/mod.rs',
    'b/mod.rs',
    'x/src/lib.rs',
    'y/src/lib.rs',
  ]);
});
