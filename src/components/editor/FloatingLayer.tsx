import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { useEditorView } from '@/hooks/editor/editorContext';
import { useFloatingCards } from '@/hooks/editor/useFloatingCards';
import { useOldTextCommand } from '@/hooks/git/useOldTextCommand';
import type { Point } from '@/lib/grid/geometry';

import { CodeMenu } from './CodeMenu';
import { FloatingCards } from './FloatingCards';

/** Renders all floating cards. It subscribes to the cursor only while a card is visible. */
export function FloatingLayer(): ReactNode {
  const isFocused = useIsFocused();
  const cards = useFloatingCards();
  const isMenuOpen = useEditorView((state) => state.touchControls === 'menu');
  const viewRef = useRef<View>(null);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  useOldTextCommand(isFocused);

  function measureOrigin(): void {
    viewRef.current?.measure((_left, _top, _width, _height, x, y) => setOrigin({ x, y }));
  }

  return (
    <View
      ref={viewRef}
      pointerEvents="box-none"
      collapsable={false}
      className="absolute inset-0"
      onLayout={measureOrigin}
    >
      {isFocused && cards.length > 0 && <FloatingCards cards={cards} />}
      {isFocused && isMenuOpen && <CodeMenu origin={origin} />}
    </View>
  );
}
