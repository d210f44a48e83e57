import type { Ref } from 'react';

/** Replaces the selection and the text around it. All lengths count UTF-16 code units. */
export interface KeyboardEdit {
  type: 'edit';
  /** Length deleted before the selection's start. */
  deletedBeforeLength: number;
  /** Length deleted after the selection's end. */
  deletedAfterLength: number;
  /** The cursor ends after this text. A `selection` event follows when it ends elsewhere. */
  insertedText: string;
  /** The range that the keyboard is still composing, relative to the end of `insertedText`. */
  composingRange: { start: number; end: number } | null;
}

/** The keyboard moved the selection. Both offsets are relative to the previous selection's start. */
export interface KeyboardSelection {
  type: 'selection';
  anchorOffset: number;
  headOffset: number;
}

export interface KeyboardKey {
  type: 'key';
  /**
   * A W3C key name (`ArrowLeft`, `Tab`, `Escape`, `Home`, `PageUp`, `Enter`, `Backspace`, `Delete`,
   * `F2`), or the unshifted character of a Ctrl or Alt chord.
   */
  key: string;
  isCtrlPressed: boolean;
  isAltPressed: boolean;
  isShiftPressed: boolean;
}

export interface KeyboardAction {
  type: 'action';
  action: 'paste' | 'copy' | 'cut' | 'selectAll';
}

export type KeyboardEventPayload = KeyboardEdit | KeyboardSelection | KeyboardKey | KeyboardAction;

/** Sequence numbers start at 1 and grow by 1 with each event of a view. */
export type KeyboardInputEvent = KeyboardEventPayload & { sequenceNumber: number };

/** The text around the selection, from which the keyboard finds word boundaries. */
export interface KeyboardContext {
  textBefore: string;
  selectedText: string;
  textAfter: string;
  /** The last event that this context includes, or 0. The view ignores a stale context. */
  sequenceNumber: number;
}

export interface KeyboardInputHandle {
  /** Takes focus and opens the soft keyboard, also after Back closed it. */
  showKeyboard: () => void;
  hideKeyboard: () => void;
  /**
   * Call it after every event and every change of text or selection. A context equal to the view's
   * text keeps the composition; any other discards it.
   */
  setContext: (context: KeyboardContext) => void;
}

export interface KeyboardInputProps {
  ref: Ref<KeyboardInputHandle>;
  accessibilityLabel: string;
  /** Lets the keyboard compose text. CJK input needs it, but some keyboards then autocorrect. */
  allowsComposition: boolean;
  onInput: (event: KeyboardInputEvent) => void;
}
