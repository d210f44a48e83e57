import { EditorState } from '@codemirror/state';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import { createLineMap } from './LineMap';

const PATH = '/demo/src/main.rs';
const BUILT_LINES = range(1, 7).map((lineNumber) => `    step(${lineNumber});`);

const insertionsArbitrary = fc.array(
  fc.record({ lineSeed: fc.nat(), insert: fc.constantFrom('\n', '// é\n', '  ', '\n\n\t') }),
);

test('a built line is found again in both directions after any insertions', () => {
  fc.assert(
    fc.property(insertionsArbitrary, (insertions) => {
      const lineMap = createLineMap();
      let state = EditorState.create({ doc: BUILT_LINES.join('\n') });
      for (const { lineSeed, insert } of insertions) {
        const { from } = state.doc.line(1 + (lineSeed % state.doc.lines));
        const transaction = state.update({ changes: { from, insert } });
        lineMap.recordEdit(PATH, transaction);
        state = transaction.state;
      }

      for (const [index, text] of BUILT_LINES.entries()) {
        const editedLine = lineMap.getEditedLine(PATH, index + 1);
        expect(state.doc.line(editedLine).text.trim()).toBe(text.trim());
        expect(lineMap.getBuiltLine(PATH, editedLine)).toBe(index + 1);
      }
    }),
  );
});
