// Gives touches the Android behavior that the app's gestures rely on.

const CLICKABLE_SELECTOR = 'a, button, input, label, textarea, [role="button"], [tabindex]';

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

export {};
