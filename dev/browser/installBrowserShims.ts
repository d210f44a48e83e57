import { BackHandler, TextInput } from 'react-native';

/** A browser has no Back key, so this one stands in for it. */
const BACK_KEY = 'F4';

type BackListener = () => boolean | null | undefined;

const backListeners = new Set<BackListener>();

Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: BackListener) {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  },
});

window.addEventListener(
  'keydown',
  (event) => {
    if (event.key !== BACK_KEY) return;
    event.stopPropagation();
    const isHandled = [...backListeners].reverse().some((listener) => listener());
    if (!isHandled) window.history.back();
  },
  { capture: true },
);

// On Android a tap on a button leaves the focus, and so the keyboard, in the text field.
window.addEventListener('mousedown', (event) => {
  const isTextField = event.target instanceof Element && event.target.matches('input, textarea');
  if (!isTextField) event.preventDefault();
});

// react-native-web ignores `submitBehavior`, and would close the keyboard after each line sent.
window.addEventListener(
  'keydown',
  ({ key, target }) => {
    if (key === 'Enter' && target instanceof HTMLInputElement && target.enterKeyHint === 'send') {
      target.addEventListener('blur', () => target.focus(), { once: true });
    }
  },
  { capture: true },
);

// The bottom sheet calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web calls the onLayout that a view had one timeout earlier. FlashList can have
// recycled that cell since, and then throws for the old index. Android calls the current handler.
window.addEventListener(
  'error',
  (event) => {
    const isStaleLayout =
      event.message.includes('not enough layouts') &&
      !String((event.error as Error).stack).includes('renderWithHooks');
    if (!isStaleLayout) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  },
  { capture: true },
);

// Android views have no focus ring or permanent scrollbar, and a long press selects no label.
// Chromium would interpret a drag of a slider as a swipe to the previous page.
const style = document.createElement('style');
style.textContent = `
  * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  html { overscroll-behavior: none; }
  body { user-select: none; }
  input, textarea { outline: none; }
`;
document.head.append(style);
