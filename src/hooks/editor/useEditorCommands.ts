import type { EditorCommand } from '@/lib/editor/commands/EditorCommand';

import { useCommands } from '../commands/useCommands';
import { useEditorContext } from './editorContext';
import { useEditorState } from './useEditorState';

/** Registers commands that act on the surrounding editor's document. */
export function useEditorCommands(commands: readonly EditorCommand[]): void {
  const { actions } = useEditorContext();
  const isReadOnly = useEditorState((state) => state.readOnly);
  useCommands(
    commands.map((command) =>
      actions.bindCommand(
        isReadOnly && command.changesText ? { ...command, isEnabled: false } : command,
      ),
    ),
  );
}
