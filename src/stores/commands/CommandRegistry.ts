import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Command, type CommandScope, isCommandAvailable } from '@/lib/commands/Command';
import type { Unsubscribe } from '@/lib/emitter';

import type { FeedbackStore } from '../feedback/feedbackStore';

interface CommandRegistryState {
  commandsBySource: Record<string, readonly Command[]>;
  registerCommands: (source: string, commands: readonly Command[]) => Unsubscribe;
  /** Does nothing while the command is disabled or not registered. */
  runCommand: (commandId: string) => void;
  /** Returns false when no command that is available in `activeScope` has `shortcut`. */
  runShortcut: (shortcut: string, activeScope: CommandScope) => boolean;
}

/** Every command of the app. Toolbars, menus, shortcuts and the palette read it. */
export type CommandRegistry = StoreApi<CommandRegistryState>;

export function selectCommands({ commandsBySource }: CommandRegistryState): Command[] {
  return Object.values(commandsBySource).flat();
}

export function createCommandRegistry({ feedback }: { feedback: FeedbackStore }): CommandRegistry {
  /** The first key of a chord and a space, while its second key is awaited. */
  let chordPrefix = '';

  function executeCommand(command: Command): void {
    Promise.resolve(command.runCommand()).catch((error: unknown) =>
      feedback.getState().reportError('The command failed', error),
    );
  }

  return createStore<CommandRegistryState>((setState, getState) => ({
    commandsBySource: {},

    registerCommands(source, commands) {
      setState({ commandsBySource: { ...getState().commandsBySource, [source]: commands } });
      return () => setState({ commandsBySource: omit(getState().commandsBySource, [source]) });
    },

    runCommand(commandId) {
      const command = selectCommands(getState()).find(({ id }) => id === commandId);
      if (command !== undefined && command.isEnabled !== false) executeCommand(command);
    },

    runShortcut(shortcut, activeScope) {
      const commands = selectCommands(getState()).filter((command) =>
        isCommandAvailable(command, activeScope),
      );
      const findCommand = (keys: string): Command | undefined =>
        commands.find(({ shortcuts }) => shortcuts?.includes(keys));
      const command = findCommand(chordPrefix + shortcut) ?? findCommand(shortcut);
      const startsChord = commands.some(({ shortcuts }) =>
        shortcuts?.some((keys) => keys.startsWith(`${shortcut} `)),
      );
      chordPrefix = startsChord ? `${shortcut} ` : '';
      if (command !== undefined) executeCommand(command);
      return command !== undefined || startsChord;
    },
  }));
}
