import fc from 'fast-check';

import { createSimulatedKeyboard } from '@tests/support/SimulatedKeyboard';

import { createImeKeyTranslator } from './ImeKeyTranslator';

function createFixture() {
  const translator = createImeKeyTranslator();
  const sentKeys: string[] = [];
  const keyboard = createSimulatedKeyboard((event) => {
    if (event.type === 'edit') sentKeys.push(...translator.applyEdit(event).map(({ key }) => key));
    if (event.type === 'selection') {
      sentKeys.push(...translator.applySelection(event).map(({ key }) => key));
    }
    keyboard.setContext({ ...translator.getContext(), sequenceNumber: event.sequenceNumber });
  });
  keyboard.setContext({ ...translator.getContext(), sequenceNumber: 0 });
  return { keyboard, sentKeys };
}

test('sends each letter of a composed word once', () => {
  const { keyboard, sentKeys } = createFixture();

  for (const text of ['p', 'pr', 'pri']) keyboard.setComposingText(text);
  keyboard.runBatch(() => {
    keyboard.commitText('print');
    keyboard.commitText(' ');
  });

  expect(sentKeys.join('')).toBe('print ');
});

test('sends only the difference when a word is corrected', () => {
  const { keyboard, sentKeys } = createFixture();

  keyboard.setComposingText('teh');
  keyboard.commitText('the');

  expect(sentKeys).toEqual(['t', 'e', 'h', 'Backspace', 'Backspace', 'h', 'e']);
});

test('sends one Backspace for a deleted emoji', () => {
  const { keyboard, sentKeys } = createFixture();

  keyboard.commitText('🦀');
  keyboard.deleteSurroundingText(2, 0);

  expect(sentKeys).toEqual(['🦀', 'Backspace']);
});

test('keeps sending Backspace after all typed text is deleted', () => {
  const { keyboard, sentKeys } = createFixture();

  for (let index = 0; index < 100; index++) keyboard.deleteSurroundingText(1, 0);

  expect(sentKeys).toEqual(Array(100).fill('Backspace'));
});

test('sends arrows for a slide along the space bar', () => {
  const { keyboard, sentKeys } = createFixture();
  const offset = keyboard.getBuffer().selectionStart - 2;

  keyboard.setSelection(offset, offset);

  expect(sentKeys).toEqual(['ArrowLeft', 'ArrowLeft']);
});

test('deletes the word that a swipe selected', () => {
  const { keyboard, sentKeys } = createFixture();
  keyboard.commitText('a bc');
  const offset = keyboard.getBuffer().selectionStart;

  keyboard.setSelection(offset - 2, offset);
  keyboard.commitText('');

  expect(sentKeys.slice(4)).toEqual(['Backspace', 'Backspace']);
});

test('leaves the input line equal to the text of the keyboard', () => {
  const step = fc.record({
    method: fc.constantFrom('setComposingText', 'commitText'),
    text: fc.string({ unit: fc.constantFrom('a', 'b', '한', '🦀'), maxLength: 4 }),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const { keyboard, sentKeys } = createFixture();

      for (const { method, text } of steps) keyboard[method](text);

      const line: string[] = [];
      for (const key of sentKeys) {
        if (key === 'Backspace') line.pop();
        else line.push(key);
      }
      expect(line.join('')).toBe(keyboard.getBuffer().text.trim());
    }),
  );
});
