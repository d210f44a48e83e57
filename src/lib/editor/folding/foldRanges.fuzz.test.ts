import fc from 'fast-check';

import { parseMarkedText } from '@tests/support/markedText';
import { rustTokensArbitrary } from '@tests/support/textArbitraries';

import { listFoldRanges } from './foldRanges';

test('the folds of any code are in order, and start and end at the end of a line', () => {
  fc.assert(
    fc.property(rustTokensArbitrary, (code) => {
      const state = parseMarkedText(code);

      const folds = listFoldRanges(state, ['block', 'comment', 'imports']);

      const offsets = folds.flatMap(({ from, to }) => [from, to]);
      expect(offsets).toEqual([...new Set(offsets)].sort((first, second) => first - second));
      expect(offsets.map((offset) => state.doc.lineAt(offset).to)).toEqual(offsets);
    }),
    { numRuns: 1_000 },
  );
});
