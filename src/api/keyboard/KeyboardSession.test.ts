import fc from 'fast-check';

import { registerCleanup } from '@tests/support/cleanup';
import type { SimulatedKeyboard } from '@tests/support/SimulatedKeyboard';
import { openTestEditor } from '@tests/support/testEditor';

const LONG_TEXT = 'word '.repeat(200);

function composeText(keyboard: SimulatedKeyboard, ...steps: string[]) {
  for (const text of steps) keyboard.setComposingText(text);
}

function commitKeys(keyboard: SimulatedKeyboard, keys: string) {
  for (const key of keys) {
    if (key === '\b') keyboard.deleteSurroundingText(1, 0);
    else keyboard.commitText(key);
  }
}

describe('committed text', () => {
  test('repeated letters are inserted at the cursor', async () => {
    const { keyboard, getText } = await openTestEditor('a$0a');
    commitKeys(keyboard, 'aaa');
    expect(getText()).toBe('aaaa$0a');
  });

  test('Enter and } follow the indentation rules', async () => {
    const { keyboard, getText } = await openTestEditor('if a {$0');
    commitKeys(keyboard, '\nb\n}');
    expect(getText()).toBe('if a {\n    b\n}$0');
  });

  test('a bracket in the same batch as a word is paired', async () => {
    const { keyboard, getText } = await openTestEditor('$0');
    composeText(keyboard, 'p', 'pr', 'pri');
    keyboard.commitText('print(');
    expect(getText()).toBe('print($0)');
  });

  test("several lines from the keyboard's clipboard arrive unchanged", async () => {
    const { keyboard, getText } = await openTestEditor('    $0');
    keyboard.commitText('f(|| {\n  "a\n}');
    expect(getText()).toBe('    f(|| {\n  "a\n}$0');
  });

  test('pasted lines are one undo step, apart from the typing before them', async () => {
    const { keyboard, getText, undoEdit } = await openTestEditor('$0');
    keyboard.commitText('a');
    keyboard.commitText('b\nc\nd');
    undoEdit();
    expect(getText()).toBe('a$0');
  });

  test('the brace of AltGr+7 is typed and reaches no shortcut', async () => {
    const { keyboard, getText, viewStore } = await openTestEditor('$0a');
    viewStore.setState({ keyInterceptors: [() => true] });
    keyboard.commitText('{');
    expect(getText()).toBe('{$0a');
  });
});

describe('composition', () => {
  test.each([
    ['Hangul', ['ㅎ', '하', '한', '하나'], '하나'],
    ['Japanese', ['k', 'か', 'かn', 'かに'], '蟹'],
  ])('%s inside a string appears once', async (_language, steps, text) => {
    const { keyboard, getText } = await openTestEditor(`${LONG_TEXT}"$0"${LONG_TEXT}`);
    composeText(keyboard, ...steps);
    keyboard.commitText(text);
    expect(getText()).toBe(`${LONG_TEXT}"${text}$0"${LONG_TEXT}`);
  });

  test('a cancelled composition leaves nothing', async () => {
    const { keyboard, getText } = await openTestEditor('a $0');
    composeText(keyboard, 'p', 'pr', '');
    expect(getText()).toBe('a $0');
  });

  test('an existing word is recomposed around the cursor', async () => {
    const { keyboard, getText } = await openTestEditor('a pir$0nt b');
    keyboard.setComposingRegion(2, 7);
    keyboard.commitText('print');
    expect(getText()).toBe('a print$0 b');
  });

  test("Samsung's suggestion keeps one space after the word", async () => {
    const { keyboard, getText } = await openTestEditor('$0 b');
    composeText(keyboard, 'p', 'pr');
    keyboard.commitText('print');
    keyboard.finishComposingText();
    keyboard.deleteSurroundingText(0, 1);
    keyboard.commitText(' ');
    expect(getText()).toBe('print $0b');
  });

  test('a transaction that changes neither text nor selection keeps the composition', async () => {
    const { keyboard, editor, getText } = await openTestEditor('$0');
    composeText(keyboard, 'ㅎ');
    editor.dispatchTransaction({});
    composeText(keyboard, '하');
    expect(getText()).toBe('하$0');
  });
});

describe.each<[string, (keyboard: SimulatedKeyboard) => void]>([
  ['a key event', (keyboard) => keyboard.pressKey('Backspace')],
  ['deleteSurroundingText', (keyboard) => keyboard.deleteSurroundingText(1, 0)],
])('Backspace as %s', (_description, pressBackspace) => {
  test('deletes one grapheme per repeat, over an emoji and across lines', async () => {
    const { keyboard, getText } = await openTestEditor('ae\u0301\n 👨‍👩‍👧$0');
    const texts = Array.from({ length: 4 }, () => {
      pressBackspace(keyboard);
      return getText();
    });
    expect(texts).toEqual(['ae\u0301\n $0', 'ae\u0301\n$0', 'ae\u0301$0', 'a$0']);
  });

  test('continues past the context and stops at offset 0', async () => {
    const { keyboard, getText } = await openTestEditor(`${LONG_TEXT}$0end`);
    for (let count = 0; count <= LONG_TEXT.length; count++) pressBackspace(keyboard);
    expect(getText()).toBe('$0end');
  });

  test('deletes one indent level', async () => {
    const { keyboard, getText } = await openTestEditor('        $0');
    pressBackspace(keyboard);
    expect(getText()).toBe('    $0');
  });

  test('deletes both halves of a pair that was just typed', async () => {
    const { keyboard, getText } = await openTestEditor('f$0');
    keyboard.commitText('(');
    pressBackspace(keyboard);
    expect(getText()).toBe('f$0');
  });
});

describe('selection by the keyboard', () => {
  test('a space-bar slide moves the cursor', async () => {
    const { keyboard, getText } = await openTestEditor('abc$0');
    keyboard.setSelection(1, 1);
    expect(getText()).toBe('a$0bc');
  });

  test('swipe-delete removes the selected words', async () => {
    const { keyboard, getText } = await openTestEditor('one two$0');
    keyboard.setSelection(4, 7);
    keyboard.commitText('');
    expect(getText()).toBe('one $0');
  });

  test('a cancelled swipe-delete restores the cursor', async () => {
    const { keyboard, getText } = await openTestEditor('one two$0');
    keyboard.setSelection(4, 7);
    keyboard.setSelection(7, 7);
    expect(getText()).toBe('one two$0');
  });

  test('typing replaces a selection that is longer than the context', async () => {
    const { keyboard, getText } = await openTestEditor(`a$1${LONG_TEXT.repeat(10)}$0b`);
    keyboard.commitText('x');
    expect(getText()).toBe('ax$0b');
  });
});

describe('a key in flight', () => {
  test('during auto-indent and pairing is inserted after them', async () => {
    const { keyboard, getText, delayInput } = await openTestEditor('$0');
    delayInput(() => commitKeys(keyboard, '{\nf();'));
    expect(getText()).toBe('{\n    f();$0\n}');
  });

  test('gives the same text as a key that waited for its context', async () => {
    const unit = fc.constantFrom(...'a .;=({[]})"\'/\n\b'.split(''));
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 20, maxLength: 40 }), async (keys) => {
        const slowEditor = await openTestEditor(`${LONG_TEXT}\n$0`);
        const fastEditor = await openTestEditor(`${LONG_TEXT}\n$0`);
        commitKeys(slowEditor.keyboard, keys);
        fastEditor.delayInput(() => commitKeys(fastEditor.keyboard, keys));
        expect(fastEditor.getText()).toBe(slowEditor.getText());
      }),
      { numRuns: 20 },
    );
  });

  test('during an undo is kept', async () => {
    const { keyboard, getText, delayInput, undoEdit } = await openTestEditor('a$0');
    keyboard.commitText('b');
    delayInput(() => {
      keyboard.commitText('c');
      undoEdit();
    });
    expect(getText()).toBe('ac$0');
  });

  test('during a tap deletes nothing at the new cursor', async () => {
    const { keyboard, editor, getText, delayInput } = await openTestEditor('keep $0');
    // A mocked clock keeps a slow test machine from exceeding the in-flight timeout.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
    registerCleanup(() => clock.mockRestore());
    composeText(keyboard, 'ㅎ');
    delayInput(() => {
      composeText(keyboard, '하');
      editor.dispatchTransaction({ selection: { anchor: 4 } });
    });
    expect(getText()).toBe('keep하$0 ㅎ');
  });

  test('during a completion leaves the keyboard with the completed text', async () => {
    const { keyboard, editor, delayInput } = await openTestEditor('pr$0');
    delayInput(() => {
      keyboard.commitText('!');
      editor.dispatchTransaction(editor.getState().replaceSelection('intln'));
    });
    expect(keyboard.getBuffer().text).toBe('println!');
  });
});
