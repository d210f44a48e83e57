import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { useAppStore } from '@/hooks/useApp';

import { HighlightedCode } from '../editor/HighlightedCode';

const FONT_SIZE = 12;

/** The whole type at the cursor. It wraps, and scrolls beyond four lines. */
export function TypeLine(): ReactNode {
  const typeText = useAppStore('cursorType', (state) => state.typeText);
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  if (typeText === null || isCompact) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-22 shrink-0 grow-0 border-t border-border bg-surface"
      contentContainerClassName="px-3 py-1"
    >
      <HighlightedCode code={typeText} fontSize={FONT_SIZE * fontScale} />
    </ScrollView>
  );
}
