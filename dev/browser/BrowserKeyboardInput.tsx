import {
  type ClipboardEvent,
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  type SyntheticEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import type {
  KeyboardAction,
  KeyboardEventPayload,
  KeyboardInputProps,
} from '@/services/KeyboardInput';

import {
  applyKeyboardContext,
  diffKeyboardBuffers,
  EMPTY_KEYBOARD_BUFFER,
} from '../keyboardBuffer';
import { translateKeyEvent } from './translateKeyEvent';

const HIDDEN_STYLE: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
};

/** Implements the `KeyboardInput` contract with a hidden textarea. */
export function BrowserKeyboardInput({
  ref,
  accessibilityLabel,
  onInput,
}: KeyboardInputProps): ReactElement {
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const bufferRef = useRef(EMPTY_KEYBOARD_BUFFER);
  const sequenceNumberRef = useRef(0);

  useImperativeHandle(
    ref,
    () => ({
      showKeyboard: () => textareaRef.current?.focus({ preventScroll: true }),
      hideKeyboard: () => textareaRef.current?.blur(),
      setContext(context) {
        const textarea = textareaRef.current;
        if (textarea === null || context.sequenceNumber !== sequenceNumberRef.current) return;
        const buffer = applyKeyboardContext(bufferRef.current, context);
        if (buffer === bufferRef.current) return;
        bufferRef.current = buffer;
        textarea.value = buffer.text;
        textarea.setSelectionRange(buffer.selectionStart, buffer.selectionEnd);
      },
    }),
    [],
  );

  function emitEvents(payloads: KeyboardEventPayload[]): void {
    const firstNumber = sequenceNumberRef.current + 1;
    sequenceNumberRef.current += payloads.length;
    payloads.forEach((payload, index) =>
      onInput({ ...payload, sequenceNumber: firstNumber + index }),
    );
  }

  function handleInput(event: SyntheticEvent<HTMLTextAreaElement, InputEvent>): void {
    const { value: text, selectionStart, selectionEnd } = event.currentTarget;
    const { isComposing, data } = event.nativeEvent;
    const composingRange =
      isComposing && data ? { start: selectionEnd - data.length, end: selectionEnd } : null;
    const previousBuffer = bufferRef.current;
    bufferRef.current = { text, selectionStart, selectionEnd, composingRange };
    emitEvents(diffKeyboardBuffers(previousBuffer, bufferRef.current));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const key = translateKeyEvent(event.nativeEvent);
    if (key === null) return;
    event.preventDefault();
    emitEvents([key]);
  }

  function handleClipboardEvent(event: ClipboardEvent, action: KeyboardAction['action']): void {
    event.preventDefault();
    emitEvents([{ type: 'action', action }]);
  }

  return (
    <textarea
      ref={textareaRef}
      data-keyboard-input
      aria-label={accessibilityLabel}
      autoCapitalize="off"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
      style={HIDDEN_STYLE}
      onInput={handleInput}
      onKeyDown={handleKeyDown}
      onCopy={(event) => handleClipboardEvent(event, 'copy')}
      onCut={(event) => handleClipboardEvent(event, 'cut')}
      onPaste={(event) => handleClipboardEvent(event, 'paste')}
    />
  );
}
