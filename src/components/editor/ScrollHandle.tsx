import expandUpDownFill from '@iconify-icons/ri/expand-up-down-fill';
import { clamp } from 'es-toolkit';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tv } from 'tailwind-variants';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { playHaptic } from '@/hooks/haptics';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { getContentHeight } from '@/lib/editor/layout/editorGeometry';
import { getTrackScale, SCROLL_HANDLE_HEIGHT } from '@/lib/editor/layout/scrollTrack';

export interface ScrollHandleProps {
  onDrag: (scrollTop: number) => void;
}

/** The handle covers code, so it hides this long after the last scroll. */
const HIDE_TIMEOUT_MS = 2_000;

const thumbStyles = tv({
  base: 'h-10 w-6 items-center justify-center rounded-l-xl',
  variants: {
    isDragging: { true: 'bg-accent', false: 'border border-r-0 border-border bg-muted' },
  },
});

/** Scrolls the whole file by dragging, and shows the top line's number during the drag. */
export function ScrollHandle({ onDrag }: ScrollHandleProps): ReactNode {
  const { geometry, viewStore } = useEditorContext();
  const { top, height } = useEditorView((state) => state.viewport);
  const scale = useEditorState((state) => getTrackScale(getContentHeight(state, geometry), height));
  const lineNumber = useEditorState((state) => {
    const rowIndex = Math.round(top / geometry.metrics.rowHeight);
    return state.doc.lineAt(getDisplayMap(state, geometry.wrapOptions).getRow(rowIndex).from)
      .number;
  });
  const [isDragging, setIsDragging] = useState(false);
  const dragStartRef = useRef({ touchY: 0, scrollTop: 0 });

  useEffect(() => {
    if (isDragging) return undefined;
    const timeout = setTimeout(
      () => viewStore.setState({ hasUserScrolled: false }),
      HIDE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [viewStore, isDragging, top]);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteY }) => {
      dragStartRef.current = { touchY: absoluteY, scrollTop: viewStore.getState().viewport.top };
      setIsDragging(true);
      playHaptic('selection');
    })
    .onUpdate(({ absoluteY }) => {
      const { touchY, scrollTop } = dragStartRef.current;
      onDrag(scrollTop + (absoluteY - touchY) / scale);
    })
    .onFinalize(() => setIsDragging(false));

  return (
    <View
      pointerEvents="box-none"
      className="absolute right-0 flex-row items-center gap-6"
      style={{ top: clamp(top * scale, 0, height - SCROLL_HANDLE_HEIGHT) }}
    >
      {isDragging && (
        <View pointerEvents="none" className="rounded-lg bg-accent px-3 py-1">
          <Text variant="label" tone="accentForeground">{`Line ${lineNumber}`}</Text>
        </View>
      )}
      <GestureDetector gesture={pan}>
        <View
          collapsable={false}
          aria-label="Scroll handle"
          className="w-11 items-end justify-center"
          style={{ height: SCROLL_HANDLE_HEIGHT }}
        >
          <View className={thumbStyles({ isDragging })}>
            <Icon
              icon={expandUpDownFill}
              size={18}
              tone={isDragging ? 'accentForeground' : 'mutedForeground'}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
