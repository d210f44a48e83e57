const ESC = '\x1b';
const CSI = `${ESC}[`;
const SS3 = `${ESC}O`;

export interface KeyPress {
  /** A W3C key name, or one character. */
  key: string;
  isCtrlPressed?: boolean;
  isAltPressed?: boolean;
  isShiftPressed?: boolean;
}

const CURSOR_KEY_LETTERS: Record<string, string> = {
  ArrowUp: 'A',
  ArrowDown: 'B',
  ArrowRight: 'C',
  ArrowLeft: 'D',
  End: 'F',
  Home: 'H',
};

const FUNCTION_KEY_LETTERS: Record<string, string> = { F1: 'P', F2: 'Q', F3: 'R', F4: 'S' };

const TILDE_KEY_CODES: Record<string, number> = {
  Insert: 2,
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};

const CHARACTERS_BY_KEY: Record<string, string> = {
  Backspace: '\x7f',
  Enter: '\r',
  Escape: ESC,
  Tab: '\t',
};

const CONTROL_ALIASES: Record<string, string> = {
  ' ': '\0',
  '/': '\x1f',
  '-': '\x1f',
  '6': '\x1e',
};

function applyCtrl(character: string): string {
  if (/^[@-_a-z]$/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES[character] ?? character;
}

function encodeCharacterKey({
  key,
  isCtrlPressed,
  isAltPressed,
  isShiftPressed,
}: KeyPress): string {
  const character = CHARACTERS_BY_KEY[key] ?? (isShiftPressed ? key.toUpperCase() : key);
  const isUnknownKeyName = /^\w{2,}$/.test(character);
  if (isUnknownKeyName) return '';
  return (isAltPressed ? ESC : '') + (isCtrlPressed ? applyCtrl(character) : character);
}

/** Returns what xterm sends for a key, or an empty string for a key that sends nothing. */
export function encodeKey(press: KeyPress, isApplicationCursorMode: boolean): string {
  const { key, isCtrlPressed, isAltPressed, isShiftPressed } = press;
  const modifierMask = (isShiftPressed ? 1 : 0) + (isAltPressed ? 2 : 0) + (isCtrlPressed ? 4 : 0);
  const modifierSuffix = modifierMask === 0 ? '' : `;${modifierMask + 1}`;

  const letter = CURSOR_KEY_LETTERS[key] ?? FUNCTION_KEY_LETTERS[key];
  if (letter !== undefined) {
    if (modifierMask !== 0) return `${CSI}1${modifierSuffix}${letter}`;
    return (isApplicationCursorMode || key in FUNCTION_KEY_LETTERS ? SS3 : CSI) + letter;
  }
  const tildeCode = TILDE_KEY_CODES[key];
  if (tildeCode !== undefined) return `${CSI}${tildeCode}${modifierSuffix}~`;
  if (key === 'Tab' && isShiftPressed) return `${CSI}Z`;
  return encodeCharacterKey(press);
}

/** Control characters are dropped, so that pasted text cannot end the paste and run a command. */
export function encodePaste(text: string, isBracketedPasteMode: boolean): string {
  const plainText = text.replace(/\r?\n/g, '\r').replace(/[^\t\r -~\u00A0-\uFFFF]/g, '');
  return isBracketedPasteMode ? `${CSI}200~${plainText}${CSI}201~` : plainText;
}
