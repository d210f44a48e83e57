import type { Command } from '@/lib/commands/Command';
import { BASIC_KEY_BINDINGS } from '@/lib/editor/commands/commandTable';
import type {
  Clipboard,
  EditorCommand,
  KeyBinding,
  TextTarget,
} from '@/lib/editor/commands/EditorCommand';
import { insertTypedText } from '@/lib/editor/commands/typing';
import type { EditorGeometry } from '@/lib/editor/layout/editorGeometry';

import type { CommandRegistry } from '../commands/CommandRegistry';
import { type EditorViewStore, NO_TOUCH_CONTROLS } from './editorViewStore';

/** The single entry point through which keys, buttons and menu items edit the document. */
export interface EditorActions {
  /** Returns `command` as the registry holds it, bound to this document. */
  bindCommand: (command: EditorCommand) => Command;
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
  commands: CommandRegistry;
}

export function createEditorActions({
  target,
  viewStore,
  geometry: { metrics, wrapOptions },
  clipboard,
  commands,
}: EditorActionDependencies): EditorActions {
  function runBinding(binding: KeyBinding): unknown {
    const pageRowCount = Math.floor(viewStore.getState().viewport.height / metrics.rowHeight);
    return binding.runCommand({ ...target, wrapOptions, pageRowCount, clipboard });
  }

  function bindCommand(command: EditorCommand): Command {
    return {
      scope: 'editor',
      ...command,
      runCommand() {
        // A command has used the selection, so it ends Select and hides the handles, bar and menu.
        viewStore.setState(NO_TOUCH_CONTROLS);
        return runBinding(command);
      },
    };
  }

  function pressKey(shortcut: string): void {
    if (viewStore.getState().keyInterceptors.some((interceptKey) => interceptKey(shortcut))) return;
    const binding = BASIC_KEY_BINDINGS.find(({ shortcuts }) => shortcuts?.includes(shortcut));
    if (binding === undefined) commands.getState().runShortcut(shortcut, 'code');
    else runBinding(binding);
  }

  return {
    bindCommand,
    pressKey,
    pressArrowKey: (key) => pressKey(viewStore.getState().isSelecting ? `Shift+${key}` : key),
    typeText: (text) =>
      target.dispatchTransaction(insertTypedText(target.getState(), text, wrapOptions.tabWidth)),
  };
}
