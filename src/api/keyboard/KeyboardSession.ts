import type { EditorState, Transaction } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';
import type { KeyboardContext, KeyboardInputEvent } from '@/services/KeyboardInput';

import { applyKeyboardEvent, type KeyboardTarget } from './applyKeyboardEvent';
import {
  getCenteredContextRange,
  isUsableContextRange,
  readKeyboardContext,
} from './keyboardContext';

/** Synchronizes one `KeyboardInput` view with the active document. */
export interface KeyboardSession {
  /** Call it when a document becomes the active one. */
  startDocument: (state: EditorState) => void;
  handleTransaction: (transaction: Transaction) => void;
  handleInput: (target: KeyboardTarget, event: KeyboardInputEvent) => void;
}

/** An event that arrives within this time after a change may have been sent before that change. */
const IN_FLIGHT_TIMEOUT_MS = 500;

export function createKeyboardSession(
  setContext: (context: KeyboardContext) => void,
): KeyboardSession {
  let sequenceNumber = 0;
  /**
   * The view's text. It is not re-centered on each keystroke, because that would end a composition.
   */
  let contextRange: OffsetRange = { from: 0, to: 0 };
  let isComposing = false;
  let compositionInterruptedAt = -Infinity;
  let isHandlingInput = false;

  function sendContext(state: EditorState): void {
    if (!isComposing && !isUsableContextRange(state, contextRange)) {
      contextRange = getCenteredContextRange(state);
    }
    setContext(readKeyboardContext(state, contextRange, sequenceNumber));
  }

  function handleExternalChange(state: EditorState): void {
    if (isComposing) compositionInterruptedAt = Date.now();
    isComposing = false;
    sendContext(state);
  }

  /** An in-flight edit replaces composed text that is no longer at the cursor, so it only inserts. */
  function removeStaleDeletion(event: KeyboardInputEvent): KeyboardInputEvent {
    const isInFlight = Date.now() - compositionInterruptedAt < IN_FLIGHT_TIMEOUT_MS;
    if (!isInFlight || event.type !== 'edit' || event.insertedText === '') return event;
    return { ...event, deletedBeforeLength: 0, deletedAfterLength: 0 };
  }

  return {
    startDocument(state) {
      contextRange = getCenteredContextRange(state);
      handleExternalChange(state);
    },
    handleTransaction({ changes, docChanged, startState, state }) {
      contextRange = {
        from: changes.mapPos(contextRange.from, -1),
        to: changes.mapPos(contextRange.to, 1),
      };
      const isChange = docChanged || !state.selection.eq(startState.selection);
      if (isChange && !isHandlingInput) handleExternalChange(state);
    },
    handleInput(target, event) {
      sequenceNumber = event.sequenceNumber;
      isHandlingInput = true;
      try {
        applyKeyboardEvent(target, removeStaleDeletion(event));
      } finally {
        isHandlingInput = false;
        isComposing = event.type === 'edit' && event.composingRange !== null;
        compositionInterruptedAt = -Infinity;
        sendContext(target.getState());
      }
    },
  };
}
