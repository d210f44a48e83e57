import { EditorState } from '@codemirror/state';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import { parseMarkedText } from '@tests/support/markedText';
import {
  applyRandomEdit,
  createDocumentArbitrary,
  createEditsArbitrary,
} from '@tests/support/textArbitraries';

import { INITIAL_LINE_STATE } from './Language';
import { languageFacet } from './languages';
import { getLineState } from './lineStates';
import { rustLanguage } from './rust';
import { maskLiterals, tokenizeLine } from './tokenizeLine';

function tokenizeIncrementally(state: EditorState) {
  return range(1, state.doc.lines + 1)
    .map((lineNumber) => state.doc.line(lineNumber))
    .map((line) => tokenizeLine(line.text, state.facet(languageFacet), getLineState(state, line)));
}

/** Uses no cache. */
function tokenizeFromScratch(state: EditorState) {
  const language = state.facet(languageFacet);
  let lineState = INITIAL_LINE_STATE;
  return state.doc.toJSON().map((text) => {
    const { literals, endState } = language.scanLiterals(text, lineState);
    lineState = endState;
    return [...language.tokenizeCode(maskLiterals(text, literals)), ...literals];
  });
}

test.each([
  ['main.rs', ['fn ', 'a', '"', '\\', 'r#"', '"#', '/*', '*/', '//', "'"]],
  ['Cargo.toml', ['a = ', '1', '"', '"""', "'''", '#', '\\']],
  ['README.md', ['# ', 'a', '```', '~~~', '<!--', '-->']],
])('incremental highlighting of %s equals highlighting from scratch', (path, fragments) => {
  fc.assert(
    fc.property(
      createDocumentArbitrary(fragments),
      createEditsArbitrary(fragments),
      (text, edits) => {
        let state = parseMarkedText(text, path);
        tokenizeIncrementally(state);
        for (const edit of edits) {
          state = applyRandomEdit(state, edit);
          expect(JSON.stringify(tokenizeIncrementally(state))).toBe(
            JSON.stringify(tokenizeFromScratch(state)),
          );
        }
      },
    ),
  );
});

test('opening a comment in a long file scans only the lines near it', () => {
  const scanLiterals = jest.fn(rustLanguage.scanLiterals);
  const state = EditorState.create({
    doc: 'let a = 1;\n'.repeat(10_000),
    extensions: languageFacet.of({ ...rustLanguage, scanLiterals }),
  });
  getLineState(state, state.doc.line(5_030));
  scanLiterals.mockClear();

  const editedState = state.update({
    changes: { from: state.doc.line(5_000).from, insert: '/*' },
  }).state;
  getLineState(editedState, editedState.doc.line(5_030));

  expect(scanLiterals.mock.calls.length).toBeLessThan(100);
});
