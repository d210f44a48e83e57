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

/** From the narrowest to the widest: the focused code, the Editor screen, and every screen. */
const COMMAND_SCOPES = ['code', 'editor', 'app'] as const;

export type CommandScope = (typeof COMMAND_SCOPES)[number];

export interface Command {
  id: string;
  label: string;
  icon: { body: string };
  /**
   * Modifiers go in the order `Ctrl+Alt+Shift+`, before a W3C key name or a capital letter. In the
   * `code` scope, a space joins the two keys of a chord.
   */
  shortcuts?: readonly string[];
  /** Where the shortcuts work. The default is `app`. */
  scope?: CommandScope;
  isEnabled?: boolean;
  /** A command without a placement is available only through the palette and its shortcuts. */
  placement?: CommandPlacement;
  /** Sorts the commands of one placement. */
  order?: number;
  /** Hides the command in the clipboard bar while the selection is empty. */
  readsSelection?: boolean;
  /** Makes its toolbar button act on every tap of a quick series. */
  isRepeatable?: boolean;
  /** May return a promise, whose rejection is shown to the user. */
  runCommand: () => unknown;
}

/** `activeScope` is the narrowest scope that contains the focus. */
export function isCommandAvailable(
  { scope = 'app', isEnabled = true }: Command,
  activeScope: CommandScope,
): boolean {
  return isEnabled && COMMAND_SCOPES.indexOf(scope) >= COMMAND_SCOPES.indexOf(activeScope);
}
