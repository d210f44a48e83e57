// Gives touches the Android behavior that the app's gestures rely on.

/** The shortest long press that the app recognizes. */
const LONG_PRESS_DURATION_MS = 400;

let touchStartTimestamp = 0;

document.addEventListener(
  'touchstart',
  (event) => {
    touchStartTimestamp = event.timeStamp;
    // The browser would take a pinch for its own zoom.
    if (event.touches.length > 1 && event.cancelable) event.preventDefault();
  },
  { capture: true, passive: false },
);

// The browser would end a long press with a click on the menu that it has just opened.
document.addEventListener(
  'touchend',
  (event) => {
    const touch = event.changedTouches.item(0);
    if (touch === null || !event.cancelable) return;
    const isLongPress = event.timeStamp - touchStartTimestamp >= LONG_PRESS_DURATION_MS;
    const isCovered = document.elementFromPoint(touch.clientX, touch.clientY) !== event.target;
    if (isLongPress && isCovered) event.preventDefault();
  },
  { capture: true },
);

export {};
