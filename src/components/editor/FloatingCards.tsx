import { clsx } from 'clsx';
import { clamp, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { HANDLE_TARGET_SIZE } from '@/components/grid/SelectionHandle';
import { COMPLETION_HEIGHTS, CompletionPopup } from '@/components/language/CompletionPopup';
import { getLineMessageHeights, LineMessage } from '@/components/language/LineMessage';
import { getSignatureHeights, SignaturePopup } from '@/components/language/SignaturePopup';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import type { FloatingCard } from '@/hooks/editor/useFloatingCards';
import { useSelectionAnchor } from '@/hooks/editor/useSelectionAnchor';
import { useStickyRows } from '@/hooks/editor/useStickyRows';
import { useAppStore } from '@/hooks/useApp';
import { CARD_GAP, type CardRequest, layOutCards } from '@/lib/editor/layout/cardLayout';

import { ClipboardBar, getClipboardBarHeights } from './ClipboardBar';

const MAX_POPUP_WIDTH = 340;
const EDGE_MARGIN = 8;

/** From the selection outward. */
const CARD_ORDER: FloatingCard['type'][] = ['clipboardBar', 'signature', 'completions', 'problem'];

function createRequest(card: FloatingCard, fontScale: number): CardRequest<FloatingCard> {
  switch (card.type) {
    case 'clipboardBar':
      return {
        card,
        preferredSide: 'above',
        isRequired: true,
        ...getClipboardBarHeights(fontScale),
      };
    case 'completions':
      return { card, preferredSide: 'below', isRequired: true, ...COMPLETION_HEIGHTS };
    case 'signature':
      return { card, preferredSide: 'above', ...getSignatureHeights(fontScale) };
    case 'problem':
      return { card, preferredSide: 'below', ...getLineMessageHeights(card.diagnostic, fontScale) };
  }
}

interface CardViewProps {
  card: FloatingCard;
  isAbove: boolean;
  isCompact: boolean;
  /** Aligns a popup with the name at the cursor. */
  popupStyle: ViewStyle;
}

function CardView({ card, isAbove, isCompact, popupStyle }: CardViewProps): ReactNode {
  switch (card.type) {
    case 'clipboardBar':
      return <ClipboardBar />;
    case 'completions':
      return <CompletionPopup isAboveCursor={isAbove} hasSummary={!isCompact} style={popupStyle} />;
    case 'signature':
      return <SignaturePopup signature={card.signature} isCompact={isCompact} style={popupStyle} />;
    case 'problem':
      return (
        <LineMessage
          diagnostic={card.diagnostic}
          isCompact={isCompact}
          // At the edge of the view, it leaves the lines around the problem readable.
          className={isAbove ? 'mb-auto' : 'mt-auto'}
        />
      );
  }
}

/** Draws `cards` around the selection. All lie inside the code view, and so above the keyboard. */
export function FloatingCards({ cards }: { cards: FloatingCard[] }): ReactNode {
  const { rowHeight } = useEditorContext().geometry.metrics;
  const viewport = useEditorView((state) => state.viewport);
  const hasHandles = useEditorView((state) => state.touchControls !== 'none');
  const selection = useSelectionAnchor(useAppStore('completion', (state) => state.prefix?.from));
  const stickyHeight = useStickyRows().length * rowHeight;
  const { fontScale } = useWindowDimensions();
  if (selection.bottom <= stickyHeight || selection.top >= viewport.height) return null;

  const regions = layOutCards(
    cards.map((card) => createRequest(card, fontScale)),
    {
      viewport: { top: stickyHeight, bottom: viewport.height },
      selection,
      rowHeight,
      handleHeight: hasHandles ? HANDLE_TARGET_SIZE : 0,
    },
  );
  const width = Math.min(MAX_POPUP_WIDTH, viewport.width - 2 * EDGE_MARGIN);
  const marginLeft = clamp(selection.left, EDGE_MARGIN, viewport.width - width - EDGE_MARGIN);

  return regions.map(({ side, top, bottom, placements }) => (
    <View
      key={side}
      pointerEvents="box-none"
      className={clsx(
        'absolute inset-x-0',
        side === 'above' && 'flex-col-reverse',
        side === 'inside' && 'justify-center',
      )}
      style={{ top, height: bottom - top, gap: CARD_GAP, paddingVertical: CARD_GAP }}
    >
      {sortBy(placements, [({ card }) => CARD_ORDER.indexOf(card.type)]).map(
        ({ card, isCompact }) => (
          <CardView
            key={card.type}
            card={card}
            isAbove={side === 'above'}
            isCompact={isCompact}
            popupStyle={{ marginLeft, width }}
          />
        ),
      )}
    </View>
  ));
}
