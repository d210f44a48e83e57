import type { Engine } from '../engine/Engine';
import { SYSTEM_BAR_INSETS, WINDOW_RECT } from '../fabric/display';
import { isModal, isTextInput, listDrawnViews, type NativeView } from '../fabric/NativeView';
import type { Surface } from '../fabric/Surface';
import { createNoOps, LISTENER_NO_OPS } from './noOps';

/** In dp from the bottom of the window, so with the navigation bar. */
export const KEYBOARD_HEIGHT = 320;

export interface KeyboardOptions {
  /** A floating keyboard takes no room from the window. */
  isFloating?: boolean;
  /** react-native-keyboard-controller reports only the changes that Android animates. */
  isAnimated?: boolean;
}

export type SoftKeyboard = ReturnType<typeof createSoftKeyboard>;

/** Input focus and the soft keyboard, with the events of `ReactRootView` and keyboard-controller. */
export function createSoftKeyboard(
  engine: Engine,
  surface: Surface,
  { isFloating = false, isAnimated = true }: KeyboardOptions = {},
) {
  let focusedView: NativeView | null = null;
  let isOpen = false;
  const getHeight = () => (isOpen && !isFloating ? KEYBOARD_HEIGHT : 0);

  function setOpen(shouldOpen: boolean) {
    if (shouldOpen === isOpen) return;
    isOpen = shouldOpen;
    const change = isOpen ? 'Show' : 'Hide';
    const height = getHeight();
    if (isAnimated) engine.emitDeviceEvent(`KeyboardController::keyboardWill${change}`, { height });
    engine.emitDeviceEvent(`keyboardDid${change}`, {
      endCoordinates: {
        screenY: WINDOW_RECT.height - height,
        height: isOpen ? height - SYSTEM_BAR_INSETS.bottom : 0,
      },
    });
    if (isAnimated) engine.emitDeviceEvent(`KeyboardController::keyboardDid${change}`, { height });
  }

  /** Moves the focus and opens the keyboard. Null clears the focus and closes it. */
  function setFocus(view: NativeView | null) {
    if (view !== focusedView) {
      if (focusedView && isTextInput(focusedView)) surface.dispatchEvent(focusedView, 'topBlur');
      if (view && isTextInput(view)) surface.dispatchEvent(view, 'topFocus');
    }
    focusedView = view;
    setOpen(view !== null);
  }

  function blurView(view: NativeView) {
    if (view === focusedView) setFocus(null);
  }

  surface.onMount((view) => {
    if (isModal(view)) setOpen(false);
    if (isTextInput(view) && view.props.autoFocus) setFocus(view);
  });
  surface.onCommand(({ view, commandName }) => {
    if (commandName === 'focus') setFocus(view);
    if (commandName === 'blur') blurView(view);
  });
  surface.onCommit(() => {
    if (focusedView && !listDrawnViews(surface.root).includes(focusedView)) setFocus(null);
  });

  return {
    getHeight,
    isOpen: () => isOpen,
    getFocusedView: () => focusedView,
    setFocus,
    blurView,
    /** Leaves the focus where it is, as Back does. */
    closeKeyboard: () => setOpen(false),
    turboModule: {
      ...LISTENER_NO_OPS,
      ...createNoOps('preload', 'setDefaultMode', 'setInputMode'),
      getConstants: () => ({ keyboardBorderRadius: 0 }),
      dismiss: () => setFocus(null),
    },
  };
}
