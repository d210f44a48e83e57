import { clamp } from 'es-toolkit';

import { formatShortcut } from '@/lib/commands/shortcuts';
import { deleteGraphemes } from '@/lib/editor/commands/deletion';
import type { TextTarget } from '@/lib/editor/commands/EditorCommand';
import { pasteText, replaceRange } from '@/lib/editor/commands/editSpec';
import type {
  KeyboardEdit,
  KeyboardEventPayload,
  KeyboardSelection,
} from '@/services/KeyboardInput';

export interface KeyboardTarget extends TextTarget {
  pressKey: (shortcut: string) => void;
  typeText: (text: string) => void;
}

const SHORTCUTS_BY_ACTION = { cut: 'Ctrl+X', copy: 'Ctrl+C', paste: 'Ctrl+V', selectAll: 'Ctrl+A' };

/** One ASCII key, which a keyboard may commit in one batch with the word before it. */
const TYPED_TEXT_PATTERN = /^([\w\u0080-\uFFFF]*)([ -~\n])$/;

function applyEdit(target: KeyboardTarget, edit: KeyboardEdit): void {
  const { deletedBeforeLength, deletedAfterLength, insertedText, composingRange } = edit;
  const state = target.getState();
  const range = {
    from: Math.max(0, state.selection.main.from - deletedBeforeLength),
    to: Math.min(state.doc.length, state.selection.main.to + deletedAfterLength),
  };
  const [, word = '', key] = TYPED_TEXT_PATTERN.exec(insertedText) ?? [];

  if (insertedText === '' && deletedAfterLength === 0 && composingRange === null) {
    if (deletedBeforeLength === 1) target.pressKey('Backspace');
    else target.dispatchTransaction(deleteGraphemes(state, deletedBeforeLength));
  } else if (key !== undefined && !isComposingLastCharacter(edit)) {
    const changesMoreThanKey = word !== '' || deletedBeforeLength + deletedAfterLength > 0;
    if (changesMoreThanKey) target.dispatchTransaction(replaceRange('input.type', range, word));
    // An edit of folded text only unfolds it, and the fallback key must not replace that text.
    if (changesMoreThanKey && range.from < range.to && target.getState().doc === state.doc) return;
    if (key === '\n') target.pressKey('Enter');
    else target.typeText(key);
  } else if (/[\r\n]/.test(insertedText)) {
    // A keyboard's own clipboard commits text instead of sending the paste action.
    target.dispatchTransaction(pasteText(range, insertedText));
  } else {
    target.dispatchTransaction(replaceRange('input.type', range, insertedText));
  }
}

/**
 * Typing rules would modify text that is being composed, and the keyboard would discard its
 * composition.
 */
function isComposingLastCharacter({ composingRange }: KeyboardEdit): boolean {
  return composingRange !== null && composingRange.start < 0 && composingRange.end >= 0;
}

function applySelection(
  target: KeyboardTarget,
  { anchorOffset, headOffset }: KeyboardSelection,
): void {
  const { doc, selection } = target.getState();
  target.dispatchTransaction({
    selection: {
      anchor: clamp(selection.main.from + anchorOffset, 0, doc.length),
      head: clamp(selection.main.from + headOffset, 0, doc.length),
    },
    scrollIntoView: true,
    userEvent: 'select.keyboard',
  });
}

export function applyKeyboardEvent(target: KeyboardTarget, event: KeyboardEventPayload): void {
  switch (event.type) {
    case 'edit':
      applyEdit(target, event);
      break;
    case 'selection':
      applySelection(target, event);
      break;
    case 'key':
      target.pressKey(formatShortcut(event));
      break;
    case 'action':
      target.pressKey(SHORTCUTS_BY_ACTION[event.action]);
  }
}
