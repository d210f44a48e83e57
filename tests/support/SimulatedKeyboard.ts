import type {
  KeyboardAction,
  KeyboardContext,
  KeyboardEventPayload,
  KeyboardInputEvent,
  KeyboardKey,
} from '@/services/KeyboardInput';
import {
  applyKeyboardContext,
  diffKeyboardBuffers,
  EMPTY_KEYBOARD_BUFFER,
} from '@dev/keyboardBuffer';

export type KeyModifiers = Partial<Omit<KeyboardKey, 'type' | 'key'>>;
export type SimulatedKeyboard = ReturnType<typeof createSimulatedKeyboard>;

/** The `KeyboardInput` view without React, driven by the calls of Android's `InputConnection`. */
export function createSimulatedKeyboard(onInput: (event: KeyboardInputEvent) => void) {
  let buffer = EMPTY_KEYBOARD_BUFFER;
  let sequenceNumber = 0;
  let batchDepth = 0;

  function emitEvents(payloads: KeyboardEventPayload[]) {
    const events = payloads.map((payload) => ({ ...payload, sequenceNumber: ++sequenceNumber }));
    for (const event of events) onInput(event);
  }

  function runBatch(editBuffer: () => void) {
    const previousBuffer = buffer;
    batchDepth++;
    editBuffer();
    batchDepth--;
    if (batchDepth === 0) emitEvents(diffKeyboardBuffers(previousBuffer, buffer));
  }

  function replaceComposition(text: string, isComposing: boolean) {
    const start = buffer.composingRange?.start ?? buffer.selectionStart;
    const end = buffer.composingRange?.end ?? buffer.selectionEnd;
    const cursor = start + text.length;
    buffer = {
      text: buffer.text.slice(0, start) + text + buffer.text.slice(end),
      selectionStart: cursor,
      selectionEnd: cursor,
      composingRange: isComposing && text !== '' ? { start, end: cursor } : null,
    };
  }

  function deleteSurroundingText(beforeLength: number, afterLength: number) {
    const { text, selectionStart, selectionEnd } = buffer;
    buffer = applyKeyboardContext(buffer, {
      // Like the Android view, this leaves no half of a surrogate pair.
      textBefore: text
        .slice(0, Math.max(0, selectionStart - beforeLength))
        .replace(/[\uD800-\uDBFF]$/, ''),
      selectedText: text.slice(selectionStart, selectionEnd),
      textAfter: text.slice(selectionEnd + afterLength),
      sequenceNumber,
    });
  }

  return {
    runBatch,
    getBuffer: () => buffer,
    commitText: (text: string) => runBatch(() => replaceComposition(text, false)),
    setComposingText: (text: string) => runBatch(() => replaceComposition(text, true)),
    deleteSurroundingText: (beforeLength: number, afterLength: number) =>
      runBatch(() => deleteSurroundingText(beforeLength, afterLength)),
    setComposingRegion: (start: number, end: number) => {
      buffer = { ...buffer, composingRange: { start, end } };
    },
    finishComposingText: () => {
      buffer = { ...buffer, composingRange: null };
    },
    setSelection: (selectionStart: number, selectionEnd: number) =>
      runBatch(() => {
        buffer = { ...buffer, selectionStart, selectionEnd };
      }),
    pressKey: (key: string, modifiers: KeyModifiers = {}) => {
      const noModifiers = { isCtrlPressed: false, isAltPressed: false, isShiftPressed: false };
      emitEvents([{ type: 'key', key, ...noModifiers, ...modifiers }]);
    },
    performAction: (action: KeyboardAction['action']) => emitEvents([{ type: 'action', action }]),
    setContext: (context: KeyboardContext) => {
      if (context.sequenceNumber === sequenceNumber) buffer = applyKeyboardContext(buffer, context);
    },
  };
}
