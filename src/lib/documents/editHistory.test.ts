import type { TransactionSpec } from '@codemirror/state';
import { clamp } from 'es-toolkit';
import fc from 'fast-check';

import { rawTextArbitrary } from '@tests/support/textArbitraries';

import { applyTransaction, replayNextEditOp } from './editHistory';
import { createOpenFile } from './fileState';
import type { OpenFile } from './OpenFile';
import { getOffsetRange } from './positions';
import { parseText, serializeText } from './textFormat';

const undoLastEdit = (file: OpenFile) => replayNextEditOp(file, 'undo');
const redoLastEdit = (file: OpenFile) => replayNextEditOp(file, 'redo');

function createFile(rawText = '') {
  const identity = { id: 'file', projectId: 'project', path: '/main.rs', isReadOnly: false };
  return createOpenFile(identity, { ...parseText(rawText), checksum: 0 });
}

function applySpec(file: OpenFile, spec: TransactionSpec, timestamp = 0) {
  return applyTransaction(file, file.editorState.update(spec), timestamp);
}

function insertText(file: OpenFile, text: string, timestamp: number, userEvent = 'input.type') {
  return applySpec(file, { ...file.editorState.replaceSelection(text), userEvent }, timestamp);
}

const listSteps = (file: OpenFile) => file.undoStack.map((editOp) => editOp.newText);

test('keystrokes at most 500 ms apart are one step, however long the run', () => {
  const file = insertText(insertText(insertText(createFile(), 'a', 0), 'b', 500), 'c', 1_000);

  expect(listSteps(file)).toEqual(['abc']);
});

test('a pause of more than 500 ms starts a new step', () => {
  expect(listSteps(insertText(insertText(createFile(), 'a', 0), 'b', 501))).toEqual(['a', 'b']);
});

test('a paste merges with the typing neither before nor after it', () => {
  const pastedFile = insertText(insertText(createFile(), 'a', 0), 'x\ny', 1, 'input.paste');

  expect(listSteps(insertText(pastedFile, 'b', 2))).toEqual(['a', 'x\ny', 'b']);
});

test('moving the cursor starts a new step', () => {
  const movedFile = applySpec(insertText(createFile(), 'a', 0), { selection: { anchor: 0 } });

  expect(listSteps(insertText(movedFile, 'b', 1))).toEqual(['a', 'b']);
});

test('an edit with several ranges is one step that spans them', () => {
  const changes = [
    { from: 0, insert: '// ' },
    { from: 2, insert: '// ' },
  ];

  expect(applySpec(createFile('a\nb'), { changes }).undoStack).toMatchObject([
    {
      range: { startLine: 0, startCol: 0, endLine: 1, endCol: 0 },
      oldText: 'a\n',
      newText: '// a\n// ',
    },
  ]);
});

test('replacing text with the same text adds no undo step', () => {
  expect(
    applySpec(createFile(')'), { changes: { from: 0, to: 1, insert: ')' } }).undoStack,
  ).toEqual([]);
});

test('a keystroke that is deleted at once adds no undo step', () => {
  const deletion = { changes: { from: 0, to: 1 }, userEvent: 'delete.backward' };

  expect(applySpec(insertText(createFile(), 'a', 0), deletion).undoStack).toEqual([]);
});

test('a new edit clears the redo stack', () => {
  const undoneFile = undoLastEdit(insertText(createFile(), 'a', 0))!.file;

  expect(insertText(undoneFile, 'b', 1).redoStack).toEqual([]);
});

test('undo restores the selection that the edit replaced', () => {
  const selectedFile = applySpec(createFile('abc'), { selection: { anchor: 3, head: 1 } });

  const { file } = undoLastEdit(insertText(selectedFile, 'x', 0))!;

  expect(file.editorState.selection.main).toMatchObject({ anchor: 3, head: 1 });
});

test('undoing back to the saved text makes the file clean', () => {
  expect(undoLastEdit(insertText(createFile('a'), 'b', 0))!.file.isDirty).toBe(false);
});

test('a transaction from an earlier state is refused', () => {
  const file = createFile();
  const staleTransaction = file.editorState.update({ changes: { from: 0, insert: 'a' } });

  expect(() => applyTransaction(insertText(file, 'b', 0), staleTransaction, 0)).toThrow('stale');
});

describe('after any edits', () => {
  /** Edits are near the cursor and about 500 ms apart, so that some merge and some do not. */
  const editArbitrary = fc.record({
    cursorDistance: fc.oneof(fc.integer({ min: -3, max: 1 }), fc.integer({ min: -40, max: 40 })),
    deletedLength: fc.nat(6),
    insert: fc.constantFrom('', 'x', '\n', 'y\r\nz', '{\n}'),
    hasSecondRange: fc.boolean(),
    userEvent: fc.constantFrom('input.type', 'delete.backward', 'delete.forward', 'input.paste'),
    pauseMs: fc.constantFrom(0, 100, 500, 501),
  });

  const editedFileArbitrary = fc
    .tuple(rawTextArbitrary, fc.array(editArbitrary, { maxLength: 30, size: 'max' }))
    .map(([rawText, edits]) => {
      let file = createFile(rawText);
      let timestamp = 0;
      for (const { insert, userEvent, ...edit } of edits) {
        const { length } = file.content;
        const from = clamp(file.editorState.selection.main.head + edit.cursorDistance, 0, length);
        const changes = [{ from, to: Math.min(from + edit.deletedLength, length), insert }];
        if (edit.hasSecondRange) changes.push({ from: length, to: length, insert });
        timestamp += edit.pauseMs;
        file = applySpec(file, { changes, selection: { anchor: from }, userEvent }, timestamp);
      }
      return { rawText, file };
    });

  function repeatStep(file: OpenFile, takeStep: typeof undoLastEdit): OpenFile {
    const update = takeStep(file);
    return update === null ? file : repeatStep(update.file, takeStep);
  }

  test('undoing every step restores the bytes', () => {
    fc.assert(
      fc.property(editedFileArbitrary, ({ rawText, file }) => {
        expect(serializeText(repeatStep(file, undoLastEdit))).toBe(rawText);
      }),
      { numRuns: 500 },
    );
  });

  test('redoing every undone step restores the edited bytes', () => {
    fc.assert(
      fc.property(editedFileArbitrary, ({ file }) => {
        const redoneFile = repeatStep(repeatStep(file, undoLastEdit), redoLastEdit);

        expect(serializeText(redoneFile)).toBe(serializeText(file));
      }),
      { numRuns: 300 },
    );
  });

  test('the range of the last step holds its oldText in the text before it', () => {
    fc.assert(
      fc.property(editedFileArbitrary, ({ file }) => {
        fc.pre(file.undoStack.length > 0);
        const { range, oldText } = file.undoStack.at(-1)!;

        const { content } = undoLastEdit(file)!.file;

        const { from, to } = getOffsetRange(content, range);
        expect(content.sliceString(from, to)).toBe(oldText);
      }),
      { numRuns: 300 },
    );
  });
});
