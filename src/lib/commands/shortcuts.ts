interface KeyChord {
  key: string;
  isCtrlPressed?: boolean;
  isAltPressed?: boolean;
  isShiftPressed?: boolean;
}

/** Chords that a terminal encodes like a shorter chord, except for its own clipboard keys. */
const TERMINAL_BYPASS_PATTERN = /^Ctrl\+(Shift\+((?![ACV])[A-Z]|Tab)|Tab|[`,1])$/;

/** Returns the notation of `Command.shortcuts`. */
export function formatShortcut({
  key,
  isCtrlPressed,
  isAltPressed,
  isShiftPressed,
}: KeyChord): string {
  const keyName = key.length === 1 ? key.toUpperCase() : key;
  return [isCtrlPressed && 'Ctrl', isAltPressed && 'Alt', isShiftPressed && 'Shift', keyName]
    .filter(Boolean)
    .join('+');
}

/** Formats `shortcut` for display. */
export function describeShortcut(shortcut: string): string {
  return shortcut.replace('Arrow', '').replace('+ ', '+Space');
}

export function canBypassTerminal(shortcut: string): boolean {
  return TERMINAL_BYPASS_PATTERN.test(shortcut);
}
