import { BASIC_KEY_BINDINGS } from '@/lib/editor/commands/commandTable';
import type { Clipboard, KeyBinding, TextTarget } from '@/lib/editor/commands/EditorCommand';
import { insertTypedText } from '@/lib/editor/commands/typing';
import type { EditorGeometry } from '@/lib/editor/layout/editorGeometry';

import type { FeedbackStore } from '../feedback/feedbackStore';
import { type EditorViewStore, NO_TOUCH_CONTROLS, selectCommands } from './editorViewStore';

/** The one path from a key, a button or a menu item to the document. */
export interface EditorActions {
  runCommand: (command: KeyBinding) => void;
  pressKey: (shortcut: string) => void;
  /** Presses an on-screen arrow key, with Shift while the Select key is latched. */
  pressArrowKey: (key: string) => void;
  typeText: (text: string) => void;
}

interface EditorActionDependencies {
  target: TextTarget;
  viewStore: EditorViewStore;
  geometry: Pick<EditorGeometry, 'metrics' | 'wrapOptions'>;
  clipboard: Clipboard;
  feedback: FeedbackStore;
}

export function createEditorActions({
  target,
  viewStore,
  geometry: { metrics, wrapOptions },
  clipboard,
  feedback,
}: EditorActionDependencies): EditorActions {
  function runBinding(binding: KeyBinding): void {
    const pageRowCount = Math.floor(viewStore.getState().viewport.height / metrics.rowHeight);
    const result = binding.runCommand({ ...target, wrapOptions, pageRowCount, clipboard });
    Promise.resolve(result).catch((error: unknown) =>
      feedback.getState().reportError('The command failed', error),
    );
  }

  /** A command has used the selection, so it ends Select and hides the handles, bar and menu. */
  function runCommand(command: KeyBinding): void {
    viewStore.setState(NO_TOUCH_CONTROLS);
    runBinding(command);
  }

  function pressKey(shortcut: string): void {
    const viewState = viewStore.getState();
    if (viewState.keyInterceptors.some((interceptKey) => interceptKey(shortcut))) return;
    const hasShortcut = ({ shortcuts = [], isEnabled = true }: KeyBinding): boolean =>
      isEnabled && shortcuts.includes(shortcut);
    const command = selectCommands(viewState).find(hasShortcut);
    const binding = BASIC_KEY_BINDINGS.find(hasShortcut);
    if (command !== undefined) runCommand(command);
    else if (binding !== undefined) runBinding(binding);
  }

  return {
    runCommand,
    pressKey,
    pressArrowKey: (key) => pressKey(viewStore.getState().isSelecting ? `Shift+${key}` : key),
    typeText: (text) =>
      target.dispatchTransaction(insertTypedText(target.getState(), text, wrapOptions.tabWidth)),
  };
}
