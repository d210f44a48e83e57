import { getStringAsync } from 'expo-clipboard';
import { type RefObject, useRef, useState } from 'react';

import { createImeKeyTranslator } from '@/api/terminal/ImeKeyTranslator';
import type { PtyScreen } from '@/api/terminal/PtyScreen';
import { canBypassTerminal, formatShortcut } from '@/lib/commands/shortcuts';
import type { KeyPress } from '@/lib/terminal/keyEncoding';
import type {
  KeyboardAction,
  KeyboardInputEvent,
  KeyboardInputHandle,
} from '@/services/KeyboardInput';

import { useAppStore } from '../useApp';
import type { TerminalSelection } from './useTerminalSelection';

const NO_MODIFIERS = { isCtrlPressed: false, isAltPressed: false };

/** With Ctrl and Shift, since the program gets the plain Ctrl chords. */
const ACTIONS_BY_KEY: Record<string, KeyboardAction['action']> = {
  a: 'selectAll',
  c: 'copy',
  v: 'paste',
};

type Modifiers = typeof NO_MODIFIERS;

export interface TerminalInput {
  keyboardRef: RefObject<KeyboardInputHandle | null>;
  /** The modifiers that apply to the next key. */
  latchedModifiers: Modifiers;
  toggleModifier: (modifier: keyof Modifiers) => void;
  handleKeyboardEvent: (event: KeyboardInputEvent) => void;
  pressKey: (press: KeyPress) => void;
  pasteClipboard: () => void;
  showKeyboard: () => void;
}

/** Sends the soft keyboard, hardware keys, extra keys and the clipboard to one pty. */
export function useTerminalInput(
  pty: PtyScreen,
  selection: TerminalSelection,
  onSend: () => void,
): TerminalInput {
  const reportError = useAppStore('feedback', (state) => state.reportError);
  const runShortcut = useAppStore('commands', (state) => state.runShortcut);
  const keyboardRef = useRef<KeyboardInputHandle>(null);
  const sequenceNumberRef = useRef(0);
  const [translator] = useState(createImeKeyTranslator);
  const [latchedModifiers, setLatchedModifiers] = useState(NO_MODIFIERS);
  // Several keys can arrive between two renders, and only the first takes the modifiers.
  const modifiersRef = useRef(NO_MODIFIERS);

  function setModifiers(modifiers: Modifiers): void {
    modifiersRef.current = modifiers;
    setLatchedModifiers(modifiers);
  }

  function updateKeyboardContext(): void {
    const sequenceNumber = sequenceNumberRef.current;
    keyboardRef.current?.setContext({ ...translator.getContext(), sequenceNumber });
  }

  function sendKeys([firstKey, ...otherKeys]: KeyPress[]): void {
    if (firstKey === undefined) return;
    const isCtrlPressed = modifiersRef.current.isCtrlPressed || firstKey.isCtrlPressed;
    const isAltPressed = modifiersRef.current.isAltPressed || firstKey.isAltPressed;
    if (isCtrlPressed || isAltPressed) translator.resetText();
    setModifiers(NO_MODIFIERS);
    pty.sendKeys([{ ...firstKey, isCtrlPressed, isAltPressed }, ...otherKeys]);
    onSend();
  }

  function pressKey(press: KeyPress): void {
    sendKeys([press]);
    translator.resetText();
    updateKeyboardContext();
  }

  function pasteText(text: string): void {
    pty.pasteText(text);
    translator.resetText();
    updateKeyboardContext();
    onSend();
  }

  function pasteClipboard(): void {
    getStringAsync().then(pasteText, (error: unknown) => reportError('Cannot paste', error));
  }

  function performAction(action: KeyboardAction['action']): void {
    if (action === 'paste') pasteClipboard();
    else if (action === 'selectAll') selection.selectAll();
    else selection.copySelection();
  }

  function handleHardwareKey(press: KeyPress): void {
    const shortcut = formatShortcut(press);
    if (canBypassTerminal(shortcut) && runShortcut(shortcut, 'app')) return;
    const action = press.isCtrlPressed && press.isShiftPressed && ACTIONS_BY_KEY[press.key];
    if (action) performAction(action);
    else pressKey(press);
  }

  return {
    keyboardRef,
    latchedModifiers,
    pressKey,
    pasteClipboard,
    showKeyboard() {
      updateKeyboardContext();
      keyboardRef.current?.showKeyboard();
    },
    toggleModifier(modifier) {
      setModifiers({ ...latchedModifiers, [modifier]: !latchedModifiers[modifier] });
    },
    handleKeyboardEvent(event) {
      sequenceNumberRef.current = event.sequenceNumber;
      if (event.type === 'edit') sendKeys(translator.applyEdit(event));
      else if (event.type === 'selection') sendKeys(translator.applySelection(event));
      else if (event.type === 'key') handleHardwareKey(event);
      else performAction(event.action);
      updateKeyboardContext();
    },
  };
}
