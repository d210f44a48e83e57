import { type ReactNode, useRef } from 'react';
import { type FocusEvent, ScrollView, View } from 'react-native';

import { useApp } from '@/hooks/useApp';

/** Room above the focused input for its label. */
const LABEL_MARGIN = 36;

/** Room below the focused input for its error, or for a submit button. */
const FOOTER_MARGIN = 72;

const SCREEN_FORM_CLASSES = 'w-full max-w-xl grow gap-6 self-center p-6';

interface FormScrollViewProps {
  /** Lays out the content. The default suits a form that fills a screen. */
  className?: string;
  children: ReactNode;
}

/** Keeps the focused input above the keyboard, together with its label and what follows it. */
export function FormScrollView({
  className = SCREEN_FORM_CLASSES,
  children,
}: FormScrollViewProps): ReactNode {
  const { softKeyboard } = useApp();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<FocusEvent['target']>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedInput(): void {
    if (contentRef.current === null || !softKeyboard.isOpen()) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offset = Math.min(top - LABEL_MARGIN, top + height + FOOTER_MARGIN - viewport.height);
      if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className={className}
        onFocus={({ target }) => {
          focusedInputRef.current = target;
          revealFocusedInput();
        }}
        onBlur={() => {
          focusedInputRef.current = null;
        }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
