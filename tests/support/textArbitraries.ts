import type { EditorState } from '@codemirror/state';
import fc from 'fast-check';

interface RandomEdit {
  offsetSeed: number;
  deletedLength: number;
  insert: string;
}

export function createTextArbitrary(fragments: string[], maxFragmentCount: number) {
  return fc.string({
    unit: fc.constantFrom(...fragments),
    maxLength: maxFragmentCount,
    size: 'max',
  });
}

/** Text with mixed line endings, lone CRs and BOMs. Each character is one UTF-16 code unit. */
export const rawTextArbitrary = createTextArbitrary(
  ['a', 'fn ', '\t', '{', 'é', '漢', '\n', '\n', '\r\n', '\r\n', '\r', '\uFEFF'],
  30,
);

/** Up to 1,500 lines, which CodeMirror stores as a tree of one to three levels. */
export function createDocumentArbitrary(fragments: string[]) {
  const lines = fc.array(createTextArbitrary(fragments, 12), {
    minLength: 1,
    maxLength: 50,
    size: 'max',
  });
  return fc
    .tuple(lines, fc.constantFrom(1, 3, 30))
    .map(([texts, repeatCount]) => Array<string>(repeatCount).fill(texts.join('\n')).join('\n'));
}

export function createEditsArbitrary(fragments: string[]) {
  const edit = fc.record<RandomEdit>({
    offsetSeed: fc.nat(),
    deletedLength: fc.constantFrom(0, 1, 5, 500),
    insert: createTextArbitrary([...fragments, '\n'], 3),
  });
  return fc.array(edit, { minLength: 1, maxLength: 4 });
}

export function applyRandomEdit(
  state: EditorState,
  { offsetSeed, deletedLength, insert }: RandomEdit,
) {
  const from = offsetSeed % (state.doc.length + 1);
  const to = Math.min(state.doc.length, from + deletedLength);
  return state.update({ changes: { from, to, insert } }).state;
}

/** `sample` with one to three short ranges replaced by `fragments` or by nothing. */
export function createMutatedTextArbitrary(sample: string, fragments: string[]) {
  const mutation = fc.record({
    offset: fc.noBias(fc.nat(sample.length)),
    deletedLength: fc.constantFrom(0, 1, 5, 40),
    insert: createTextArbitrary(fragments, 2),
  });
  return fc
    .array(mutation, { minLength: 1, maxLength: 3 })
    .map((mutations) =>
      mutations.reduce(
        (text, { offset, deletedLength, insert }) =>
          text.slice(0, offset) + insert + text.slice(offset + deletedLength),
        sample,
      ),
    );
}

/** Up to 40 tokens of Rust in any order, as in a file that is being typed. */
export const rustTokensArbitrary = createTextArbitrary(
  [
    ...['fn f()', 'use a', 'mod m ', 'impl T ', 'super::', 'shapes', 'x', 'é🦀', '::', ', ', ';'],
    ...[' {', '{\n', '}', '\n}', '(', ')', '[', ']', '\n', '\n', '\n', '    '],
    ...['// ', '/*', '*/', '"', "'", 'r#"', '"#', '#[a]'],
  ],
  40,
);
