import fc from 'fast-check';

import { hasAssignment } from './hasAssignment';

const OPERANDS = ['a', 'a.b', 'a[0]', '1', '1.', '"="', '"\\"="', "'='", "'\\''", `'"'`, 'r"\\"'];
const OPERATORS = ['==', '!=', '<=', '>=', '<', '>', '<<', '>>', '..=', '+', '&&'];
const ASSIGNMENT_OPERATORS = ['=', '+=', '-=', '*=', '|=', '^=', '<<=', '>>='];

const operandArbitrary = fc.constantFrom(...OPERANDS);
const expressionArbitrary = fc
  .tuple(
    operandArbitrary,
    fc.constantFrom(...OPERATORS),
    operandArbitrary,
    fc.constantFrom('', ' '),
  )
  .map(([left, operator, right, space]) => [left, operator, right].join(space));

test('no comparison or literal counts as an assignment', () => {
  fc.assert(
    fc.property(expressionArbitrary, (expression) => {
      expect(hasAssignment(expression)).toBe(false);
    }),
    { numRuns: 500 },
  );
});

test('an assignment is found between any expressions', () => {
  fc.assert(
    fc.property(
      expressionArbitrary,
      fc.constantFrom(...ASSIGNMENT_OPERATORS),
      expressionArbitrary,
      (first, operator, second) => {
        expect(hasAssignment(`${first} && (x${operator}${second})`)).toBe(true);
      },
    ),
    { numRuns: 500 },
  );
});
