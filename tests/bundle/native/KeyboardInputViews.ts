import { memoize } from 'es-toolkit';

import type { KeyboardInputViewHandle } from '@modules/keyboard-input/src/KeyboardInputModule';
import { createSimulatedKeyboard } from '@tests/support/SimulatedKeyboard';

import type { NativeView } from '../fabric/NativeView';
import type { Surface } from '../fabric/Surface';
import type { SoftKeyboard } from './SoftKeyboard';

const VIEW_NAME = 'ViewManagerAdapter_PeacrabKeyboardInput';

/** Expo calls a view's functions on its component. */
interface ViewComponent {
  nativeTag: number;
}

export const KEYBOARD_INPUT_VIEW_CONFIG = {
  validAttributes: { label: true, allowsComposition: true },
  directEventTypes: {
    topAttach: { registrationName: 'onAttach' },
    topKeyboardInput: { registrationName: 'onKeyboardInput' },
  },
};

/** The stand-in for KeyboardInputView.kt, through which the editor and the terminal get keys. */
export function createKeyboardInputViews(surface: Surface, softKeyboard: SoftKeyboard) {
  const attachedViews = new Map<number, NativeView>();
  const getInputConnection = memoize((view: NativeView) =>
    createSimulatedKeyboard((event) => surface.dispatchEvent(view, 'topKeyboardInput', event)),
  );

  surface.onMount((view) => {
    if (view.name !== VIEW_NAME) return;
    attachedViews.set(view.tag, view);
    surface.dispatchEvent(view, 'topAttach', { sequenceNumber: 0 });
  });

  function runOnView({ nativeTag }: ViewComponent, action: (view: NativeView) => void) {
    const view = attachedViews.get(nativeTag);
    if (!view?.parent) return Promise.reject(new Error(`No view is mounted: tag=${nativeTag}`));
    action(view);
    return Promise.resolve();
  }

  const viewFunctions: KeyboardInputViewHandle & ThisType<ViewComponent> = {
    showKeyboard() {
      return runOnView(this, softKeyboard.setFocus);
    },
    hideKeyboard() {
      return runOnView(this, softKeyboard.blurView);
    },
    setContext(textBefore, selectedText, textAfter, sequenceNumber) {
      const context = { textBefore, selectedText, textAfter, sequenceNumber };
      return runOnView(this, (view) => getInputConnection(view).setContext(context));
    },
  };

  return { viewFunctions, getInputConnection };
}
