import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { playHaptic } from '../haptics';
import { useEditorContext } from './editorContext';

/** Larger than the movement within a tap, so that the buttons under the finger still work. */
const ACTIVATION_DISTANCE = 12;
const DISTANCE_PER_STEP = 10;

/** A horizontal drag that moves the cursor by one grapheme per step. */
export function useCursorDrag(): PanGesture {
  const { actions } = useEditorContext();
  return useMemo(() => {
    let stepCount = 0;
    function resetSteps(): void {
      stepCount = 0;
    }
    function moveCursor({ translationX }: { translationX: number }): void {
      const targetCount = Math.round(translationX / DISTANCE_PER_STEP);
      if (targetCount !== stepCount) playHaptic('selection');
      for (; stepCount < targetCount; stepCount++) actions.pressArrowKey('ArrowRight');
      for (; stepCount > targetCount; stepCount--) actions.pressArrowKey('ArrowLeft');
    }
    // In a single builder chain, the Babel plugin would turn the callbacks into worklets, which
    // capture `stepCount` by value.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]);
    return pan.onStart(resetSteps).onUpdate(moveCursor);
  }, [actions]);
}
