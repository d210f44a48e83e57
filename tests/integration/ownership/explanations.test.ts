import { listVariableStates } from '@/lib/ownership/listVariableStates';

import { analyzeCases, type AnalyzedCases } from '../../support/ownership/compileCases';
import { OWNERSHIP_CASES } from '../../support/ownership/defineOracleTests';
import { startTestApp } from '../../support/testApp';
import { createTestHostServices } from '../../support/testServices';

let cases: AnalyzedCases;

beforeAll(async () => {
  const { system } = await startTestApp(await createTestHostServices());
  cases = await analyzeCases(system, OWNERSHIP_CASES);
});

test.each([
  ['a move into another variable', 3, "The value moves into `city`, so `town` can't be used after"],
  ['a move into another variable', 5, 'Its value has moved, so nothing is dropped.'],
  ['a move into a function', 3, 'The value moves into `take`'],
  ['a loop that consumes an iterator', 2, 'The value moves into the loop'],
  ['a move closure', 2, 'The value moves into the closure'],
  ['a moved field that gets a new value', 2, '`trip.start` moves into `take`'],
  ['a moved field that gets a new value', 4, '`trip.start` gets a new value, so it can be used'],
  ['a copy', 3, '`count` is copied, not moved'],
  ['the end of a block', 5, '`town` goes out of scope, and its value is dropped.'],
  ['a move in one branch', 8, 'Its value is dropped, unless it has moved by then.'],
  ['an assignment that drops the old value', 3, 'its old one is dropped'],
  ['a late initialization', 2, '`town` is declared, and has no value yet.'],
  ['a slice that a function returns', 2, '`initial` borrows `town` until line 5.'],
  ['a slice of an array', 4, 'ends here, with the last use of `middle`.'],
  ['a guard with a destructor', 5, 'ends here, where `guard` is dropped.'],
  ['a loop over a mutable reference', 2, 'The loop borrows `towns` mutably until line 4.'],
  ['a future that borrows', 3, 'The async block borrows `town` mutably until line 5.'],
  ['a reference', 2, '`view` gets a reference that borrows from `town`.'],
  ['a use after a move', 3, "`town` can't be used here, because its value moved on line 2."],
  ['a move in a loop', 3, 'moved on line 3, in an earlier round of the loop.'],
  ['a mutable borrow during a shared one', 3, 'because `initial` still borrows it.'],
  ['a move during a borrow', 3, 'That borrow begins on line 2 and is needed until line 4.'],
  ['a push during a loop', 3, 'because the loop still borrows it.'],
  ['a borrow that outlives its block', 6, 'goes out of scope here, but `view` still borrows it.'],
  ['a returned reference to a local', 4, 'has to outlive the function.'],
  ['a change without mut', 2, 'The compiler rejects this: cannot borrow `town` as mutable'],
])('explains %s on line %d', (caseName, lineNumber, expectedText) => {
  const events = cases
    .get(caseName)!
    .events.filter(({ lineIndex }) => lineIndex + 1 === lineNumber);

  expect(events.map(({ sentence }) => sentence)).toEqual([expect.stringContaining(expectedText)]);
});

test.each([
  ['two mutable borrows', 4],
  ['a move during a borrow', 4],
  ['a borrow that outlives its block', 7],
])('shows the overlap of %s before line %d', (caseName, lineNumber) => {
  const { states } = cases.get(caseName)!;

  expect(states.flatMap((state, index) => (state === 'conflict' ? index + 1 : []))).toEqual([
    lineNumber,
  ]);
});

test('does not call a variable moved inside the closure that took it', () => {
  expect(cases.get('a move closure')!.states.slice(1, 5)).toEqual([
    'live',
    'captured',
    'captured',
    'moved',
  ]);
});

test.each([
  ['a move into another variable', 3, ['town live']],
  ['a move into another variable', 4, ['town moved', 'city live']],
  ['a late initialization', 3, ['flag live', 'town uninitialized']],
  ['a shadowing variable', 3, ['town moved', 'town live']],
  ['a move in a loop', 2, ['town maybeMoved']],
])('lists the state of each variable of %s at line %d', (caseName, lineNumber, expectedStates) => {
  const { graphs, firstLineNumber } = cases.get(caseName)!;

  const states = listVariableStates(graphs[0]!, firstLineNumber + lineNumber - 1);

  expect(states.map(({ name, state }) => `${name} ${state}`)).toEqual(expectedStates);
});
