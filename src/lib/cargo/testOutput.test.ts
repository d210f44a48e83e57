import fc from 'fast-check';

import type { TestResult } from '@/lib/output/outputEvent';
import { splitIntoChunks } from '@tests/support/splitIntoChunks';

import { createTestOutputParser } from './testOutput';

const CARGO_TEST_STDOUT = `
running 5 tests
test tests::slow ... ignored, takes an hour
test tests::asserts ... FAILED
test tests::passes ... ok
test tests::panics - should panic ... FAILED
test tests::returns_error ... FAILED

failures:

---- tests::asserts stdout ----
test printed ... ok

thread 'tests::asserts' (19701) panicked at src/lib.rs:11:50:
assertion failed

---- tests::panics stdout ----
note: test did not panic as expected at src/lib.rs:12:29
---- tests::returns_error stdout ----
Error: "x"


failures:
    tests::asserts
    tests::panics
    tests::returns_error

test result: FAILED. 1 passed; 3 failed; 1 ignored; 0 measured; 0 filtered out; finished in 0.00s

running 2 tests
test src/lib.rs - add (line 3) ... FAILED
test src/lib.rs - add (line 6) - compile ... ok

failures:

---- src/lib.rs - add (line 3) stdout ----
thread 'main' (19741) panicked at /tmp/rustdoctestw5H6cc/doctest_bundle_2024.rs:6:1:

failures:
    src/lib.rs - add (line 3)
`;

function parseResults(chunks = [CARGO_TEST_STDOUT]) {
  const results: TestResult[] = [];
  chunks.forEach(createTestOutputParser((result) => (results[result.index] = result)));
  return results;
}

function findResult(name: string) {
  return parseResults().find((result) => result.name === name);
}

test('lists each test once, and not what a test printed', () => {
  expect(parseResults().map(({ name, outcome }) => [name, outcome])).toEqual([
    ['tests::slow', 'ignored'],
    ['tests::asserts', 'failed'],
    ['tests::passes', 'passed'],
    ['tests::panics', 'failed'],
    ['tests::returns_error', 'failed'],
    ['src/lib.rs - add (line 3)', 'failed'],
    ['src/lib.rs - add (line 6)', 'passed'],
  ]);
});

test.each([
  ['tests::asserts', { path: 'src/lib.rs', line: 10, column: 49 }],
  ['tests::panics', { path: 'src/lib.rs', line: 11, column: 28 }],
  ['src/lib.rs - add (line 3)', { path: 'src/lib.rs', line: 2, column: 0 }],
  ['tests::returns_error', null],
])('locates the failure of %s', (name, expectedLocation) => {
  expect(findResult(name)?.location).toEqual(expectedLocation);
});

test('attaches the output of a failed test', () => {
  expect(findResult('tests::returns_error')?.output).toBe('Error: "x"');
});

test('produces the same results however the stream is split', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (offsets) => {
      expect(parseResults(splitIntoChunks(CARGO_TEST_STDOUT, offsets))).toEqual(parseResults());
    }),
  );
});
