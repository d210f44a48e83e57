import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useCursorAnchor } from '@/hooks/editor/useCursorAnchor';
import { useAppStore } from '@/hooks/useApp';

import { CompletionPopup, MAX_COMPLETION_LIST_HEIGHT } from './CompletionPopup';
import { MAX_SIGNATURE_HEIGHT, SignaturePopup } from './SignaturePopup';

const MAX_POPUP_WIDTH = 340;
const EDGE_MARGIN = 8;

/**
 * Lays the popups out in two boxes, one ending above the cursor's row and one starting below it.
 * Both lie inside the code view, so no popup can cover the cursor or reach under the keyboard.
 */
export function CursorPopups(): ReactNode {
  const signature = useAppStore('signatureHelp', (state) => state.signature);
  const hasCompletions = useAppStore('completion', (state) => state.completions.length > 0);
  const cursor = useCursorAnchor();
  const nameStart = useCursorAnchor(useAppStore('completion', (state) => state.prefix?.from));
  const { fontScale } = useWindowDimensions();
  if (cursor === null) return null;

  const { top, bottom, viewportWidth, viewportHeight } = cursor;
  const width = Math.min(MAX_POPUP_WIDTH, viewportWidth - 2 * EDGE_MARGIN);
  const left = clamp((nameStart ?? cursor).left, EDGE_MARGIN, viewportWidth - width - EDGE_MARGIN);
  const heightBelow = viewportHeight - bottom;
  const isListAbove = heightBelow < Math.min(top, MAX_COMPLETION_LIST_HEIGHT);
  const isSignatureAbove = top >= Math.min(heightBelow, MAX_SIGNATURE_HEIGHT * fontScale);
  // On a small screen the completions get all the room there is.
  const isCompact = Math.max(top, heightBelow) < MAX_COMPLETION_LIST_HEIGHT;
  const list = hasCompletions && (
    <CompletionPopup isAboveCursor={isListAbove} hasSummary={!isCompact} />
  );
  const isSignatureHidden = signature === null || (hasCompletions && isCompact);
  const signaturePopup = !isSignatureHidden && <SignaturePopup signature={signature} />;

  return (
    <>
      <View
        pointerEvents="box-none"
        className="absolute top-0 justify-end gap-1 py-1"
        style={{ left, width, height: top }}
      >
        {isListAbove && list}
        {isSignatureAbove && signaturePopup}
      </View>
      <View
        pointerEvents="box-none"
        className="absolute bottom-0 gap-1 py-1"
        style={{ left, width, top: bottom }}
      >
        {!isSignatureAbove && signaturePopup}
        {!isListAbove && list}
      </View>
    </>
  );
}
