import type { EditorState, TransactionSpec } from '@codemirror/state';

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

export interface KeyBinding {
  /** Modifiers go in the order `Ctrl+Alt+Shift+`, before a W3C key name or a capital letter. */
  shortcuts?: readonly string[];
  isEnabled?: boolean;
  /** May return a promise, whose rejection is shown to the user. */
  runCommand: (context: CommandContext) => unknown;
}

export type CommandPlacement =
  | 'toolbar'
  /** The toolbar's More menu. */
  | 'menu'
  /** The row of line tools, and also the end of the More menu. */
  | 'line'
  /** The clipboard bar, and the top of the long-press and More menus. */
  | 'clipboard'
  /** The items of the long-press menu. */
  | 'symbol';

export interface EditorCommand extends KeyBinding {
  id: string;
  label: string;
  icon: { body: string };
  /** A command without one has only its shortcuts. */
  placement?: CommandPlacement;
  /** Sorts the commands of one placement. */
  order?: number;
  /** Disables the command in a read-only file. */
  changesText?: boolean;
  /** Leaves the command out of the clipboard bar at a cursor. */
  readsSelection?: boolean;
  /** Makes its toolbar button act on every tap of a quick series. */
  isRepeatable?: boolean;
}
