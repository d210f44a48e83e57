import { type ChangeSpec, EditorState } from '@codemirror/state';
import fc from 'fast-check';

import { getOffsetRange, getTextRange } from '@/lib/documents/positions';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { createDiagnosticCollection } from './DiagnosticCollection';

const PATH = '/demo/main.rs';
const TEXT = 'one two\nthree four\n';

function createFixture() {
  const collection = createDiagnosticCollection();
  let state = EditorState.create({ doc: TEXT });
  return {
    collection,
    getLength: () => state.doc.length,
    createError: (word: string, fields: Partial<Diagnostic> = {}): Diagnostic => {
      const from = state.doc.toString().indexOf(word);
      const range = getTextRange(state.doc, { from, to: from + word.length });
      return { fileUri: `file://${PATH}`, range, severity: 'error', message: word, ...fields };
    },
    editText: (changes: ChangeSpec) => {
      const transaction = state.update({ changes });
      state = transaction.state;
      collection.recordEdit(PATH, transaction);
    },
    listMarkedTexts: () =>
      (collection.takeChanges().get(PATH) ?? []).map(({ range }) => {
        const { from, to } = getOffsetRange(state.doc, range);
        return state.sliceDoc(from, to);
      }),
  };
}

test('shows only the error of the compiler on a line where both report one', () => {
  const { collection, createError, listMarkedTexts } = createFixture();

  collection.setServerDiagnostics(PATH, [createError('one'), createError('three')]);
  collection.finishCheck([createError('four')]);

  expect(listMarkedTexts()).toEqual(['one', 'four']);
});

test('keeps an error of the server beside a warning of the compiler', () => {
  const { collection, createError, listMarkedTexts } = createFixture();

  collection.finishCheck([createError('two', { severity: 'warning' }), createError('four')]);
  collection.setServerDiagnostics(PATH, [createError('one')]);

  expect(listMarkedTexts()).toEqual(['one', 'two', 'four']);
});

test('maps the results of a check through the edits made while it ran', () => {
  const { collection, createError, editText, listMarkedTexts } = createFixture();
  collection.beginCheck();
  const error = createError('three');

  editText({ from: 0, insert: 'zero\n' });
  collection.finishCheck([error]);

  expect(listMarkedTexts()).toEqual(['three']);
});

test('drops a diagnostic whose own text was edited', () => {
  const { collection, createError, editText, listMarkedTexts } = createFixture();
  collection.finishCheck([createError('one'), createError('two')]);

  editText({ from: 1, to: 2 });

  expect(listMarkedTexts()).toEqual(['two']);
});

test('hides an error of the server in code that compiles, also after later edits', () => {
  const { collection, createError, editText, listMarkedTexts } = createFixture();
  collection.finishCheck([]);
  collection.setServerDiagnostics(PATH, [createError('two')]);
  expect(listMarkedTexts()).toEqual([]);

  editText({ from: 0, insert: ' ' });
  collection.setServerDiagnostics(PATH, [createError('two'), createError('four')]);
  expect(listMarkedTexts()).toEqual(['four']);
});

test('shows an error that the server lists again, although a check passed while it was stale', () => {
  const { collection, createError, editText, listMarkedTexts } = createFixture();
  collection.setServerDiagnostics(PATH, [createError('two')]);
  collection.finishCheck([]);
  collection.takeChanges();
  collection.setServerDiagnostics(PATH, []);

  editText({ from: 0, insert: ' ' });
  collection.setServerDiagnostics(PATH, [createError('two')]);

  expect(listMarkedTexts()).toEqual(['two']);
});

test('shows a new error of the server that has the message of a hidden one', () => {
  const { collection, createError, editText, listMarkedTexts } = createFixture();
  collection.setServerDiagnostics(PATH, [createError('two')]);
  collection.finishCheck([]);
  collection.takeChanges();

  editText({ from: 0, insert: ' ' });
  collection.setServerDiagnostics(PATH, [
    createError('two'),
    createError('four', { message: 'two' }),
  ]);

  expect(listMarkedTexts()).toContain('four');
});

test('lists once an error that a build and the check both report', () => {
  const { collection, createError, listMarkedTexts } = createFixture();

  collection.finishCheck([createError('one')]);
  collection.setBuildErrors([createError('one'), createError('four')]);

  expect(listMarkedTexts()).toEqual(['one', 'four']);
});

test('lists once an error that a build and Clippy word differently', () => {
  const { collection, createError, listMarkedTexts } = createFixture();

  collection.finishCheck([createError('one', { message: 'expected `std::string::String`' })]);
  collection.setBuildErrors([createError('one', { message: 'expected `String`' })]);

  expect(listMarkedTexts()).toEqual(['one']);
});

test('a check that passes clears only those errors of a build that a check can find', () => {
  const { collection, createError, listMarkedTexts } = createFixture();
  collection.setBuildErrors([createError('one'), createError('four')]);
  collection.finishCheck([createError('one')]);

  collection.finishCheck([]);

  expect(listMarkedTexts()).toEqual(['four']);
});

test.each([
  { severity: 'warning', expectedTexts: [] },
  { severity: 'hint', expectedTexts: ['two'] },
] as const)(
  'a $severity of the server in code that compiles leaves $expectedTexts',
  ({ severity, expectedTexts }) => {
    const { collection, createError, listMarkedTexts } = createFixture();
    collection.finishCheck([]);

    collection.setServerDiagnostics(PATH, [createError('two', { severity })]);

    expect(listMarkedTexts()).toEqual(expectedTexts);
  },
);

test('keeps the errors of the server when the compiler could not run', () => {
  const { collection, createError, listMarkedTexts } = createFixture();

  collection.setServerDiagnostics(PATH, [createError('two')]);
  collection.finishCheck(null);

  expect(listMarkedTexts()).toEqual(['two']);
});

test.each([
  { isOnDisk: true, expectedTexts: ['one'] },
  { isOnDisk: false, expectedTexts: [] },
])(
  'closing a file with isOnDisk=$isOnDisk leaves $expectedTexts',
  ({ isOnDisk, expectedTexts }) => {
    const { collection, createError, listMarkedTexts } = createFixture();
    collection.finishCheck([createError('one')]);

    collection.closeFile(PATH, { isOnDisk });

    expect(listMarkedTexts()).toEqual(expectedTexts);
  },
);

test('after any edits a diagnostic marks its own text or is gone', () => {
  const editArbitrary = fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom('', 'x', '\n', '🦀'));
  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const { collection, createError, editText, getLength, listMarkedTexts } = createFixture();
      collection.finishCheck([createError('three')]);

      for (const [offset, deletedLength, insert] of edits) {
        const from = offset % (getLength() + 1);
        editText({ from, to: Math.min(from + deletedLength, getLength()), insert });
      }

      expect([[], ['three']]).toContainEqual(listMarkedTexts());
    }),
  );
});
