// Gives touches the Android behavior that the app's gestures rely on.

const CLICKABLE_SELECTOR = 'a, button, input, label, textarea, [role="button"], [tabindex]';

let wasLastPointerTouch = false;

document.addEventListener(
  'pointerdown',
  (event) => {
    wasLastPointerTouch = event.pointerType === 'touch';
  },
  { capture: true },
);

// The browser would take a pinch for its own zoom.
document.addEventListener(
  'touchstart',
  (event) => {
    if (event.touches.length > 1 && event.cancelable) event.preventDefault();
  },
  { capture: true, passive: false },
);

// The browser would end a gesture with a click on the menu or keyboard that it has just opened.
document.addEventListener(
  'touchend',
  (event) => {
    const isGesture = event.target instanceof Element && !event.target.closest(CLICKABLE_SELECTOR);
    if (isGesture && event.cancelable) event.preventDefault();
  },
  { capture: true },
);

// react-native-web would take the mouse events that follow a long touch for a second press.
document.addEventListener(
  'mousedown',
  (event) => {
    const isButton = event.target instanceof Element && event.target.closest('[role="button"]');
    if (!wasLastPointerTouch || !isButton) return;
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

export {};
