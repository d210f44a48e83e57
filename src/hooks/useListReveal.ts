import type { FlashListRef } from '@shopify/flash-list';
import { noop } from 'es-toolkit';
import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { View, ViewProps } from 'react-native';

import { getHiddenHeight, getRevealDistance, type VerticalRange } from '@/lib/scrollReveal';

import { useApp } from './useApp';

type MeasurableView = Pick<View, 'measureInWindow'>;
type RevealView = (view: MeasurableView) => void;

/** Gives `revealView` to the rows of a list. Outside a list it does nothing. */
export const RevealViewContext = createContext<RevealView>(noop);

interface ListReveal {
  /** For the view that has the list's size. */
  viewportProps: Pick<ViewProps, 'onFocus' | 'onBlur'> & { ref: RefObject<View | null> };
  /** Keeps it above the keyboard. Call it when the viewport or its content changes size. */
  revealFocusedInput: () => void;
  /** See `getRevealDistance`. Its identity is constant. */
  revealView: RevealView;
}

function measureRanges(
  view: MeasurableView | null,
  viewport: MeasurableView | null,
  onMeasure: (viewRange: VerticalRange, viewportRange: VerticalRange) => void,
): void {
  view?.measureInWindow((_x, top, _width, height) => {
    viewport?.measureInWindow((_viewportX, viewportTop, _viewportWidth, viewportHeight) => {
      onMeasure({ top, height }, { top: viewportTop, height: viewportHeight });
    });
  });
}

function scrollDown<Item>(
  list: FlashListRef<Item> | null,
  distance: number,
  animated: boolean,
): void {
  if (list === null || distance <= 0) return;
  list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance, animated });
}

/** Scrolls a virtualized list to the views inside its rows. */
export function useListReveal<Item>(listRef: RefObject<FlashListRef<Item> | null>): ListReveal {
  const { softKeyboard } = useApp();
  const viewportRef = useRef<View>(null);
  const inputRef = useRef<MeasurableView>(null);

  function revealFocusedInput(): void {
    if (!softKeyboard.isOpen()) return;
    measureRanges(inputRef.current, viewportRef.current, (inputRange, viewportRange) =>
      scrollDown(listRef.current, getHiddenHeight(inputRange, viewportRange), false),
    );
  }

  const revealView = useCallback<RevealView>(
    (view) =>
      measureRanges(view, viewportRef.current, (viewRange, viewportRange) =>
        scrollDown(listRef.current, getRevealDistance(viewRange, viewportRange), true),
      ),
    [listRef],
  );

  return {
    revealFocusedInput,
    revealView,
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
