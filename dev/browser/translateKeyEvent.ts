import type { KeyboardKey } from '@/services/KeyboardInput';

const NAMED_KEY_PATTERN = /^(Arrow.+|Page.+|F\d+|Tab|Escape|Home|End|Enter|Backspace|Delete)$/;

/** AltGr produces text, although Windows reports it as Ctrl with Alt. */
function isChord(event: KeyboardEvent): boolean {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  return hasModifier && event.key.length === 1 && !event.getModifierState('AltGraph');
}

/** Returns null for a key that types text. */
export function translateKeyEvent(event: KeyboardEvent): KeyboardKey | null {
  const isNamedKey = NAMED_KEY_PATTERN.test(event.key);
  if (event.isComposing || !(isNamedKey || isChord(event))) return null;
  return {
    type: 'key',
    key: isNamedKey ? event.key : event.key.toLowerCase(),
    isCtrlPressed: event.ctrlKey || event.metaKey,
    isAltPressed: event.altKey,
    isShiftPressed: event.shiftKey,
  };
}
