import type { KeyPress } from '@/lib/terminal/keyEncoding';
import type { KeyboardContext, KeyboardEdit, KeyboardSelection } from '@/services/KeyboardInput';

/**
 * Spaces on both sides of the cursor, so that Backspace and a space-bar slide always produce
 * events.
 */
const PADDING = ' '.repeat(32);

/** Typed text beyond this is discarded, so that the context stays small. */
const MAX_TEXT_LENGTH = 256;

/**
 * Translates a soft keyboard's text edits into key presses for a terminal. It stores the text of
 * the keyboard's field, and converts each change of it to the keys that make that change.
 */
export interface ImeKeyTranslator {
  applyEdit: (edit: KeyboardEdit) => KeyPress[];
  applySelection: (selection: KeyboardSelection) => KeyPress[];
  /** Call it when anything but the keyboard's own edits has changed the terminal's input line. */
  resetText: () => void;
  getContext: () => Omit<KeyboardContext, 'sequenceNumber'>;
}

function repeatKey(key: string, count: number): KeyPress[] {
  return Array.from({ length: count }, () => ({ key }));
}

/** Sends only the difference, so that a word that is being composed reaches the program once. */
function getReplacementKeys(deletedText: string, insertedText: string): KeyPress[] {
  const deleted = Array.from(deletedText);
  const inserted = Array.from(insertedText);
  let sharedCount = 0;
  while (sharedCount < deleted.length && deleted[sharedCount] === inserted[sharedCount]) {
    sharedCount++;
  }
  return [
    ...repeatKey('Backspace', deleted.length - sharedCount),
    ...inserted.slice(sharedCount).map((key) => ({ key: key === '\n' ? 'Enter' : key })),
  ];
}

export function createImeKeyTranslator(): ImeKeyTranslator {
  // Ends at the terminal's cursor. The keyboard's selection is its last `selectedLength` units.
  let text = PADDING;
  let selectedLength = 0;

  function resetText(): void {
    text = PADDING;
    selectedLength = 0;
  }

  return {
    resetText,

    applyEdit({ deletedBeforeLength, insertedText, composingRange }) {
      const keptLength = Math.max(0, text.length - selectedLength - deletedBeforeLength);
      const keys = getReplacementKeys(text.slice(keptLength), insertedText);
      text = text.slice(0, keptLength) + insertedText;
      selectedLength = 0;
      const isStale =
        text.includes('\n') || !text.startsWith(PADDING) || text.length > MAX_TEXT_LENGTH;
      if (isStale && composingRange === null) resetText();
      return keys;
    },

    applySelection({ anchorOffset, headOffset }) {
      const cursorShift = Math.max(anchorOffset, headOffset) - selectedLength;
      if (cursorShift === 0) {
        // Swipe-to-delete selects backwards from the cursor. Only its edit deletes.
        selectedLength = Math.abs(headOffset - anchorOffset);
        return [];
      }
      resetText();
      return repeatKey(cursorShift < 0 ? 'ArrowLeft' : 'ArrowRight', Math.abs(cursorShift));
    },

    getContext: () => ({
      textBefore: text.slice(0, text.length - selectedLength),
      selectedText: text.slice(text.length - selectedLength),
      textAfter: PADDING,
    }),
  };
}
