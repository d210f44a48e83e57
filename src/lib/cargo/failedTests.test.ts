import { planFailedTests } from './failedTests';

test.each([
  ['names each failure', 'cargo test -p a', ['x::y', 'z'], 'test -p a -- --exact x::y z'],
  [
    'replaces the filters and keeps the options',
    'cargo test -- --exact x y --test-threads 1 --ignored',
    ['y'],
    'test -- --exact y --test-threads 1 --ignored',
  ],
  ['filters a doctest by its item', 'cargo test', ['src/lib.rs - add (line 3)'], 'test -- add'],
  [
    'filters a crate’s doctest by its file',
    'cargo test',
    ['src/a.rs - (line 1)'],
    'test -- src/a.rs',
  ],
  ['repeats all when a test program failed', 'cargo test -- x', ['x', 'tests/a.rs'], 'test -- x'],
])('%s', (_title, command, failedNames, expectedArgs) => {
  expect(planFailedTests(command, failedNames)).toEqual(expectedArgs.split(' '));
});
