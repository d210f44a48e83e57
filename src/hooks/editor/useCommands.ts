import { omit, sortBy } from 'es-toolkit';
import { useEffect, useId } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CommandPlacement, EditorCommand } from '@/lib/editor/commands/EditorCommand';
import { selectCommands } from '@/stores/editor/editorViewStore';

import { useEditorContext, useEditorView } from './editorContext';
import { useEditorState } from './useEditorState';

/** A command that is ready to be shown as a button or a menu item. */
export interface CommandItem extends Pick<
  EditorCommand,
  'id' | 'label' | 'icon' | 'isRepeatable' | 'readsSelection'
> {
  isDisabled: boolean;
  onSelect: () => void;
}

/** Adds `commands` to the command table while the caller is mounted. */
export function useCommands(commands: readonly EditorCommand[]): void {
  const { viewStore } = useEditorContext();
  const source = useId();
  useEffect(() => {
    viewStore.setState(({ commandsBySource }) => ({
      commandsBySource: { ...commandsBySource, [source]: commands },
    }));
    return () =>
      viewStore.setState(({ commandsBySource }) => ({
        commandsBySource: omit(commandsBySource, [source]),
      }));
  }, [viewStore, source, commands]);
}

export function useCommandItems(placement: CommandPlacement): CommandItem[] {
  const { actions } = useEditorContext();
  const isReadOnly = useEditorState((state) => state.readOnly);
  const commands = useEditorView(
    useShallow((state) =>
      selectCommands(state).filter((command) => command.placement === placement),
    ),
  );
  return sortBy(commands, [({ order = 0 }) => order]).map((command) => ({
    id: command.id,
    label: command.label,
    icon: command.icon,
    isRepeatable: command.isRepeatable,
    readsSelection: command.readsSelection,
    isDisabled: command.isEnabled === false || (isReadOnly && command.changesText === true),
    onSelect: () => actions.runCommand(command),
  }));
}
