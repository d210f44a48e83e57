import { noop } from 'es-toolkit';

import type { KeyboardInputViewHandle } from '@modules/keyboard-input/src/KeyboardInputModule';

import type { KeyboardContext, KeyboardInputEvent, KeyboardInputHandle } from '../KeyboardInput';

/**
 * Hides the life cycle of the Android view from the component's user. React Native mounts that view
 * after the component's effects have run, and can replace it while a screen is hidden.
 */
interface KeyboardInputController {
  handle: KeyboardInputHandle;
  handleAttach: (viewSequenceNumber: number) => void;
  /** Returns `event` with a sequence number that continues across Android views. */
  renumberEvent: (event: KeyboardInputEvent) => KeyboardInputEvent;
}

export function createKeyboardInputController(
  getView: () => KeyboardInputViewHandle | null,
): KeyboardInputController {
  let latestContext: KeyboardContext | null = null;
  let isShowPending = false;
  let lastSequenceNumber = 0;
  /** The number of events that previous Android views sent. */
  let sequenceOffset = 0;

  // In both functions, a rejection means that no view is mounted. handleAttach repeats the call.
  function sendContext(context: KeyboardContext): void {
    const { textBefore, selectedText, textAfter, sequenceNumber } = context;
    latestContext = context;
    getView()
      ?.setContext(textBefore, selectedText, textAfter, sequenceNumber - sequenceOffset)
      .catch(noop);
  }

  function showKeyboard(): void {
    isShowPending = true;
    getView()
      ?.showKeyboard()
      .then(() => {
        isShowPending = false;
      }, noop);
  }

  function hideKeyboard(): void {
    isShowPending = false;
    getView()?.hideKeyboard().catch(noop);
  }

  return {
    handle: { showKeyboard, hideKeyboard, setContext: sendContext },
    handleAttach(viewSequenceNumber) {
      sequenceOffset = lastSequenceNumber - viewSequenceNumber;
      if (latestContext !== null) sendContext(latestContext);
      if (isShowPending) showKeyboard();
    },
    renumberEvent(event) {
      lastSequenceNumber = event.sequenceNumber + sequenceOffset;
      return { ...event, sequenceNumber: lastSequenceNumber };
    },
  };
}
