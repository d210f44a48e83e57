import type { EditorState, TransactionSpec } from '@codemirror/state';

import type { Command } from '@/lib/commands/Command';

import type { MotionOptions } from './motions';

export interface TextTarget {
  getState: () => EditorState;
  dispatchTransaction: (spec: TransactionSpec) => void;
}

export interface Clipboard {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<unknown>;
}

export interface CommandContext extends TextTarget, MotionOptions {
  clipboard: Clipboard;
}

export interface KeyBinding extends Pick<Command, 'shortcuts'> {
  runCommand: (context: CommandContext) => unknown;
}

/** A command that acts on one document. Its default scope is `editor`. */
export interface EditorCommand extends Omit<Command, 'runCommand'>, KeyBinding {
  /** Disables the command in a read-only file. */
  changesText?: boolean;
}
