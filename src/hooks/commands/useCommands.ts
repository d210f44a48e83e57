import { sortBy } from 'es-toolkit';
import { useEffect, useId } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Command, CommandPlacement } from '@/lib/commands/Command';
import { selectCommands } from '@/stores/commands/CommandRegistry';

import { useApp, useAppStore } from '../useApp';

/** A command that is ready to be shown as a button or a menu item. */
export interface CommandItem extends Pick<
  Command,
  'id' | 'label' | 'icon' | 'isRepeatable' | 'readsSelection'
> {
  isDisabled: boolean;
  onSelect: () => void;
}

/** Adds `commands` to the registry while the caller is mounted. */
export function useCommands(commands: readonly Command[]): void {
  const { registerCommands } = useApp().stores.commands.getState();
  const source = useId();
  useEffect(() => registerCommands(source, commands), [registerCommands, source, commands]);
}

export function useCommandItems(placement: CommandPlacement): CommandItem[] {
  const { runCommand } = useApp().stores.commands.getState();
  const commands = useAppStore(
    'commands',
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
    isDisabled: command.isEnabled === false,
    onSelect: () => runCommand(command.id),
  }));
}
