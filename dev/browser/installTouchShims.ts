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

// The browser would otherwise handle a pinch as page zoom.
document.addEventListener(
  'touchstart',
  (event) => {
    if (event.touches.length > 1 && event.cancelable) event.preventDefault();
  },
  { capture: true, passive: false },
);

/** Whether the touch began on a control, and nothing has covered that control since. */
function isReleaseOnControl({ target, changedTouches }: TouchEvent): boolean {
  const control = target instanceof Element ? target.closest(CLICKABLE_SELECTOR) : null;
  const touch = changedTouches.item(0);
  if (control === null || touch === null) return false;
  return control.contains(document.elementFromPoint(touch.clientX, touch.clientY));
}

// The browser would end a gesture or a long press with a click on the menu or keyboard that it has
// just opened.
document.addEventListener(
  'touchend',
  (event) => {
    if (!isReleaseOnControl(event) && event.cancelable) event.preventDefault();
  },
  { capture: true },
);

// react-native-web would interpret the mouse events that follow a long touch as a second press.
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
