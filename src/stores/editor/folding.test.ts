import { renderRows } from '@tests/support/renderRows';
import { openTestEditor } from '@tests/support/testEditor';

const TEXT = 'a();\nfn f() {\n    hidden();\n}\nb();';
const FOLDED_TEXT = 'a();\nfn f() {...}\nb();';

async function openFoldedEditor(markedText = TEXT) {
  const testEditor = await openTestEditor(markedText);
  const pressKeys = (...shortcuts: string[]) => shortcuts.forEach(testEditor.actions.pressKey);
  pressKeys('Ctrl+K', 'Ctrl+0');
  const getScreenText = () => renderRows(testEditor.editor.getState()).join('\n');
  expect(getScreenText()).toBe(FOLDED_TEXT);
  return { ...testEditor, pressKeys, getScreenText };
}

test('Fold goes outward from the cursor with each press', async () => {
  const { editor, actions } = await openTestEditor(
    'fn f() {\n    if a {\n        $0b();\n    }\n}',
  );

  const rowCounts = [1, 2].map(() => {
    actions.pressKey('Ctrl+Shift+[');
    return renderRows(editor.getState()).length;
  });

  expect(rowCounts).toEqual([3, 1]);
});

test('folding moves a cursor that it would hide to the header', async () => {
  const { getText } = await openFoldedEditor(TEXT.replace('hidden', '$$0hidden'));

  expect(getText()).toContain('fn f() {$0\n');
});

test.each([[['Ctrl+Shift+]']], [['Ctrl+K', 'Ctrl+J']], [['Ctrl+K', 'Ctrl+L']], [['ArrowRight']]])(
  '%j at the end of the header opens the fold',
  async (shortcuts) => {
    const { pressKeys, getScreenText } = await openFoldedEditor(TEXT.replace('{', '{$$0'));

    pressKeys(...shortcuts);

    expect(getScreenText()).toBe(TEXT);
  },
);

test('the second key of a chord does nothing by itself', async () => {
  const { pressKeys, getScreenText } = await openFoldedEditor();

  pressKeys('Ctrl+J');

  expect(getScreenText()).toBe(FOLDED_TEXT);
});

test('Down steps over a fold', async () => {
  const { pressKeys, getText } = await openFoldedEditor();

  pressKeys('ArrowDown', 'ArrowDown');

  expect(getText()).toContain('}\n$0b();');
});

test('a fold follows an edit above it', async () => {
  const { pressKeys, getScreenText } = await openFoldedEditor();

  pressKeys('Enter');

  expect(getScreenText()).toBe(`\n${FOLDED_TEXT}`);
});

test('a jump into a fold opens it', async () => {
  const { editor, stores, getScreenText } = await openFoldedEditor();
  const { files, openLocation } = stores.openFiles.getState();

  await openLocation({ path: files[editor.fileId]!.path, line: 2, column: 0 });

  expect(getScreenText()).toBe(TEXT);
});

test('a replacement inside a fold opens it', async () => {
  const { editor, getScreenText } = await openFoldedEditor();
  const from = TEXT.indexOf('hidden');

  editor.dispatchTransaction({
    changes: { from, to: from + 6, insert: 'shown' },
    userEvent: 'input.replace',
  });

  expect(getScreenText()).toBe(TEXT.replace('hidden', 'shown'));
});

test('a deletion that reaches from the cursor into a fold only opens it', async () => {
  const { editor, getScreenText } = await openFoldedEditor(TEXT.replace('{', '{$$0'));

  editor.dispatchTransaction({
    changes: { from: editor.getState().selection.main.head, to: TEXT.indexOf('();\n}') },
    userEvent: 'delete',
  });

  expect(getScreenText()).toBe(TEXT);
});

describe('with a selection around a fold', () => {
  const markedText = 'a();\n$1fn f() {\n    hidden();\n}\n$0b();';

  test('Backspace deletes the folded text too', async () => {
    const { pressKeys, getText } = await openFoldedEditor(markedText);

    pressKeys('Backspace');

    expect(getText()).toBe('a();\n$0b();');
  });

  test('typing replaces the selection and loses no character', async () => {
    const { keyboard, getText } = await openFoldedEditor(markedText);

    for (const character of 'new') keyboard.commitText(character);

    expect(getText()).toBe('a();\nnew$0b();');
  });
});
