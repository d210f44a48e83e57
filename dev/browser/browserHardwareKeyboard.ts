import { formatShortcut } from '@/lib/commands/shortcuts';
import type { HardwareKeyboardService } from '@/services/HardwareKeyboardService';

import { createSimulatedHardwareKeyboard } from '../simulatedHardwareKeyboard';
import { translateKeyEvent } from './translateKeyEvent';

const FOCUS_STEPS_BY_SHORTCUT: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

/** Android moves the focus between controls for an arrow key that no view uses. */
function moveFocus(step: number): void {
  const root = document.querySelector('[aria-modal]') ?? document;
  const controls = [
    ...root.querySelectorAll<HTMLElement>('[tabindex="0"], input, textarea'),
  ].filter(
    (control) => control.checkVisibility() && control.closest('[aria-hidden="true"]') === null,
  );
  const focusedIndex = controls.findIndex((control) => control === document.activeElement);
  controls[Math.max(0, focusedIndex + step)]?.focus();
}

/** The computer's keyboard counts as connected unless `?keyboard` makes it the soft keyboard. */
export function createBrowserHardwareKeyboard(): HardwareKeyboardService {
  const isConnected = !new URLSearchParams(location.search).has('keyboard');
  const keyboard = createSimulatedHardwareKeyboard(isConnected);

  function handleKeyDown(event: KeyboardEvent): void {
    const key = translateKeyEvent(event);
    if (key === null || document.activeElement?.matches('[data-keyboard-input]')) return;
    const shortcut = formatShortcut(key);
    const step = FOCUS_STEPS_BY_SHORTCUT[shortcut];
    if (keyboard.pressShortcut(shortcut)) {
      event.preventDefault();
      event.stopPropagation();
    } else if (step !== undefined && !document.activeElement?.matches('textarea')) {
      event.preventDefault();
      moveFocus(step);
    }
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return keyboard;
}
