import { openTestEditor } from '@tests/support/testEditor';

test.each([
  ['ArrowRight', '$0👨‍👩‍👧a', '👨‍👩‍👧$0a'],
  ['ArrowLeft', 'a$1bc$0', 'a$0bc'],
  ['Shift+ArrowLeft', 'ab$0', 'a$0b$1'],
  ['Ctrl+ArrowRight', '$0  foo_bar::baz', '  foo_bar$0::baz'],
  ['Ctrl+Shift+ArrowLeft', 'foo bar$0', 'foo $0bar$1'],
  ['ArrowDown ArrowDown', 'abcd$0\na\n漢字漢', 'abcd\na\n漢字$0漢'],
  [
    'ArrowDown',
    `abcd$0 ${'x'.repeat(20)} ${'y'.repeat(12)}`,
    `abcd ${'x'.repeat(20)} yy$0${'y'.repeat(10)}`,
  ],
  ['PageUp', 'a\nb$0', '$0a\nb'],
  ['Home', '  ab$0', '  $0ab'],
  ['Home Home', '  ab$0', '$0  ab'],
  ['Shift+End', '$0ab\nc', '$1ab$0\nc'],
  ['Delete', '$0🇩🇪a', '$0a'],
  ['Ctrl+Backspace', 'foo bar $0', 'foo $0'],
  ['Ctrl+A', 'a$0\nb', '$1a\nb$0'],
  ['Ctrl+/', 'a$0', '// a$0'],
  ['Shift+Tab', '    a$0', 'a$0'],
])('%s turns %j into %j', async (shortcuts, markedText, expectedText) => {
  const { actions, getText } = await openTestEditor(markedText);

  shortcuts.split(' ').forEach(actions.pressKey);

  expect(getText()).toBe(expectedText);
});

test('Tab leaves a pair that was just typed', async () => {
  const { actions, getText } = await openTestEditor('f$0');
  actions.typeText('(');

  actions.pressKey('Tab');

  expect(getText()).toBe('f()$0');
});

test('an arrow key extends the selection while Select is latched', async () => {
  const { actions, viewStore, getText } = await openTestEditor('$0ab');
  viewStore.setState({ isSelecting: true });

  actions.pressArrowKey('ArrowRight');

  expect(getText()).toBe('$1a$0b');
});

describe('Select', () => {
  async function startSelecting() {
    const testEditor = await openTestEditor('$0abcd');
    testEditor.viewStore.setState({ isSelecting: true });
    testEditor.actions.pressArrowKey('ArrowRight');
    return testEditor;
  }

  test('stays on from one arrow key to the next', async () => {
    const { actions, getText } = await startSelecting();

    actions.pressArrowKey('ArrowRight');

    expect(getText()).toBe('$1ab$0cd');
  });

  test('ends with Copy', async () => {
    const { actions, getText } = await startSelecting();

    actions.pressKey('Ctrl+C');
    actions.pressArrowKey('ArrowRight');

    expect(getText()).toBe('a$0bcd');
  });

  test.each([
    ['a tap', 'select.pointer'],
    ['a jump', 'select.jump'],
  ])('ends with %s', async (_description, userEvent) => {
    const { editor, actions, getText } = await startSelecting();

    editor.dispatchTransaction({ selection: { anchor: 2 }, userEvent });
    actions.pressArrowKey('ArrowRight');

    expect(getText()).toBe('abc$0d');
  });
});

test('stepping over a closer adds no undo step', async () => {
  const { editor, actions, undoEdit, getText } = await openTestEditor('$0');
  editor.dispatchTransaction({ changes: { from: 0, insert: 'f()' }, selection: { anchor: 2 } });
  actions.typeText(')');

  undoEdit();

  expect(getText()).toBe('$0');
});

test('an interceptor can consume an Enter that arrives as text', async () => {
  const { keyboard, viewStore, getText } = await openTestEditor('a$0');
  viewStore.setState({ keyInterceptors: [(shortcut) => shortcut === 'Enter'] });

  keyboard.commitText('\n');

  expect(getText()).toBe('a$0');
});

describe('clipboard', () => {
  const flushPromises = () => new Promise(setImmediate);

  test('Cut and Paste move the selected text', async () => {
    const { keyboard, getText } = await openTestEditor('$1a$0b');

    keyboard.performAction('cut');
    await flushPromises();
    keyboard.pressKey('End');
    keyboard.performAction('paste');
    await flushPromises();

    expect(getText()).toBe('ba$0');
  });

  test("Copy without a selection takes the cursor's line", async () => {
    const { keyboard, clipboard } = await openTestEditor('a\nb$0\nc');

    keyboard.pressKey('c', { isCtrlPressed: true });

    expect(await clipboard.readText()).toBe('b\n');
  });

  test('Cut keeps the text when the clipboard refuses it', async () => {
    const { keyboard, clipboard, getText } = await openTestEditor('$1a$0');
    jest.spyOn(clipboard, 'writeText').mockRejectedValue(new Error('TransactionTooLargeException'));

    keyboard.performAction('cut');
    await flushPromises();

    expect(getText()).toBe('$1a$0');
  });

  test('Paste converts CRLF to the line break of the document', async () => {
    const { keyboard, clipboard, getText } = await openTestEditor('$0');
    await clipboard.writeText('{\r\n  a\r\n');

    keyboard.performAction('paste');
    await flushPromises();

    expect(getText()).toBe('{\n  a\n$0');
  });
});
