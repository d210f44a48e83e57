import { type RefObject, useRef } from 'react';
import type { FocusEvent, View, ViewProps } from 'react-native';

import { useApp } from './useApp';

const BOTTOM_MARGIN = 8;

interface FocusedInputReveal {
  /** For the view that has the list's size. */
  viewportProps: Pick<ViewProps, 'onFocus' | 'onBlur'> & { ref: RefObject<View | null> };
  /** Call it when the size of the viewport or of its content changes. */
  revealFocusedInput: () => void;
}

/** Keeps a focused input in a virtualized list above the keyboard. */
export function useRevealFocusedInput(scrollBy: (distance: number) => void): FocusedInputReveal {
  const { softKeyboard } = useApp();
  const viewportRef = useRef<View>(null);
  const inputRef = useRef<FocusEvent['target']>(null);

  function revealFocusedInput(): void {
    if (!softKeyboard.isOpen()) return;
    inputRef.current?.measureInWindow((_x, inputY, _width, inputHeight) => {
      viewportRef.current?.measureInWindow((_viewportX, y, _viewportWidth, height) => {
        const hiddenHeight = inputY + inputHeight + BOTTOM_MARGIN - (y + height);
        if (hiddenHeight > 0) scrollBy(hiddenHeight);
      });
    });
  }

  return {
    revealFocusedInput,
    viewportProps: {
      ref: viewportRef,
      onFocus({ target }) {
        inputRef.current = target;
      },
      onBlur() {
        inputRef.current = null;
      },
    },
  };
}
