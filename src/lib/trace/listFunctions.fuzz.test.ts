import { Text } from '@codemirror/state';
import fc from 'fast-check';

import { rustTokensArbitrary } from '@tests/support/textArbitraries';

import { createSourceCode } from '../ownership/SourceCode';
import { listFunctions } from './listFunctions';

test('each function of any code starts at its fn and ends inside the file', () => {
  fc.assert(
    fc.property(rustTokensArbitrary, (code) => {
      const content = Text.of(code.split('\n'));

      const functions = listFunctions(createSourceCode('/demo', '/demo/main.rs', content));

      for (const { name, firstLineNumber, lastLineNumber } of functions) {
        expect(content.line(firstLineNumber).text).toContain(`fn ${name}`);
        expect(lastLineNumber).toBeGreaterThanOrEqual(firstLineNumber);
        expect(lastLineNumber).toBeLessThanOrEqual(content.lines);
      }
    }),
    { numRuns: 1_000 },
  );
});
