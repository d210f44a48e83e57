import { createEmitter } from '@/lib/emitter';
import type { SoftKeyboardService } from '@/services/SoftKeyboardService';

/** The height of a typical soft keyboard on a 412 by 915 phone, in portrait and in landscape. */
const KEYBOARD_HEIGHT = 'min(320px, 55vh)';

function createPanel(): HTMLElement {
  const panel = document.createElement('div');
  panel.role = 'button';
  panel.textContent = 'Hide simulated keyboard';
  panel.style.cssText = `position: fixed; inset: auto 0 0; z-index: 9999; display: grid;
    place-items: center; height: ${KEYBOARD_HEIGHT}; background: #55585e; color: white;
    font: 14px sans-serif`;
  // Keeps the panel open until the click, so that the click does not reach the screen behind it.
  panel.addEventListener('mousedown', (event) => event.preventDefault());
  panel.addEventListener('click', () => {
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  });
  return panel;
}

function createSimulatedKeyboard(isEnabled: boolean): SoftKeyboardService {
  const heightChanged = createEmitter();
  const panel = createPanel();
  let panelHeight = 0;

  function updateHeight(): void {
    panelHeight = panel.offsetHeight;
    heightChanged.emitEvent();
  }

  function updatePanel(): void {
    const isOpen = document.activeElement?.matches('textarea, input:read-write') ?? false;
    if (isOpen === panel.isConnected) return;
    if (isOpen) document.body.append(panel);
    else panel.remove();
    updateHeight();
  }

  if (isEnabled) {
    window.addEventListener('resize', updateHeight);
    // Deferred, so that focus moving between two fields does not close the panel.
    document.addEventListener('focusin', () => setTimeout(updatePanel));
    document.addEventListener('focusout', () => setTimeout(updatePanel));
    // A focused field that is removed from the document fires no event.
    new MutationObserver(updatePanel).observe(document.body, { childList: true, subtree: true });
  }
  return {
    isOpen: () => panelHeight > 0,
    getHeight: () => panelHeight,
    onChange: heightChanged.subscribe,
  };
}

/** With `?keyboard` in the address, covers the bottom of the page while a text field has focus. */
export const simulatedKeyboard = createSimulatedKeyboard(
  new URLSearchParams(location.search).has('keyboard'),
);
