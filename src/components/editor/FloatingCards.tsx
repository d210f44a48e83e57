import { clsx } from 'clsx';
import { clamp, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { getOldTextHeights, OldTextCard } from '@/components/git/OldTextCard';
import { HANDLE_TARGET_SIZE } from '@/components/grid/SelectionHandle';
import { COMPLETION_HEIGHTS, CompletionPopup } from '@/components/language/CompletionPopup';
import { getLineMessageHeights, LineMessage } from '@/components/language/LineMessage';
import { getSignatureHeights, SignaturePopup } from '@/components/language/SignaturePopup';
import { getTypeLineHeights, TypeLine } from '@/components/language/TypeLine';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import type { FloatingCard } from '@/hooks/editor/useFloatingCards';
import { useSelectionAnchor } from '@/hooks/editor/useSelectionAnchor';
import { useStickyRows } from '@/hooks/editor/useStickyRows';
import { useAppStore } from '@/hooks/useApp';
import { CARD_GAP, type CardRequest, layOutCards } from '@/lib/editor/layout/cardLayout';
import { selectHasHandles } from '@/stores/editor/editorViewStore';

import { ClipboardBar, getClipboardBarHeights } from './ClipboardBar';

const MAX_POPUP_WIDTH = 340;
const EDGE_MARGIN = 8;

/**
 * These cards are placed at the edge of the view, clear of the lines around the cursor. The problem
 * card is outermost, so that its buttons do not move when the type card appears.
 */
const EDGE_CARD_TYPES: FloatingCard['type'][] = ['cursorType', 'problem'];

/** The stacking order, starting next to the selection. */
const CARD_ORDER: FloatingCard['type'][] = [
  'oldText',
  'clipboardBar',
  'signature',
  'completions',
  ...EDGE_CARD_TYPES,
];

function createRequest(
  card: FloatingCard,
  fontScale: number,
  rowHeight: number,
): CardRequest<FloatingCard> {
  switch (card.type) {
    case 'clipboardBar':
      return {
        card,
        preferredSide: 'above',
        isRequired: true,
        ...getClipboardBarHeights(fontScale),
      };
    case 'oldText':
      return {
        card,
        preferredSide: 'above',
        isRequired: true,
        ...getOldTextHeights(card.change, rowHeight),
      };
    case 'completions':
      return { card, preferredSide: 'below', isRequired: true, ...COMPLETION_HEIGHTS };
    case 'signature':
      return { card, preferredSide: 'above', ...getSignatureHeights(fontScale) };
    case 'problem':
      return { card, preferredSide: 'below', ...getLineMessageHeights(card.diagnostic, fontScale) };
    case 'cursorType':
      return { card, preferredSide: 'below', ...getTypeLineHeights(card.typeText, fontScale) };
  }
}

interface CardViewProps {
  card: FloatingCard;
  isAbove: boolean;
  isCompact: boolean;
  height: number;
  /** The height of all cards on this side of the selection. */
  regionHeight: number;
  /** True for the card that takes the region's free height as its margin. */
  isFirstAtEdge: boolean;
  /** Aligns a popup with the name at the cursor. */
  popupStyle: ViewStyle;
}

function CardView({
  card,
  isAbove,
  isCompact,
  height,
  regionHeight,
  isFirstAtEdge,
  popupStyle,
}: CardViewProps): ReactNode {
  const edgeClassName = clsx(isFirstAtEdge && (isAbove ? 'mb-auto' : 'mt-auto'));
  switch (card.type) {
    case 'clipboardBar':
      return <ClipboardBar />;
    case 'oldText':
      return <OldTextCard change={card.change} height={height} />;
    case 'completions':
      return (
        <CompletionPopup
          isAboveCursor={isAbove}
          hasSummary={!isCompact}
          maxHeight={regionHeight}
          style={popupStyle}
        />
      );
    case 'signature':
      return <SignaturePopup signature={card.signature} isCompact={isCompact} style={popupStyle} />;
    case 'problem':
      return (
        <LineMessage diagnostic={card.diagnostic} isCompact={isCompact} className={edgeClassName} />
      );
    case 'cursorType':
      return <TypeLine typeText={card.typeText} maxHeight={height} className={edgeClassName} />;
  }
}

function findFirstEdgeType(placements: { card: FloatingCard }[]): FloatingCard['type'] | undefined {
  return EDGE_CARD_TYPES.find((type) => placements.some(({ card }) => card.type === type));
}

/** Draws `cards` around the selection. All lie inside the code view, and so above the keyboard. */
export function FloatingCards({ cards }: { cards: FloatingCard[] }): ReactNode {
  const { rowHeight } = useEditorContext().geometry.metrics;
  const viewport = useEditorView((state) => state.viewport);
  const hasHandles = useEditorView(selectHasHandles);
  const selection = useSelectionAnchor(useAppStore('completion', (state) => state.prefix?.from));
  const stickyHeight = useStickyRows().length * rowHeight;
  const { fontScale } = useWindowDimensions();
  if (selection.bottom <= stickyHeight || selection.top >= viewport.height) return null;

  const regions = layOutCards(
    cards.map((card) => createRequest(card, fontScale, rowHeight)),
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
        ({ card, isCompact, height }) => (
          <CardView
            key={card.type}
            card={card}
            isAbove={side === 'above'}
            isCompact={isCompact}
            height={height}
            regionHeight={bottom - top}
            isFirstAtEdge={card.type === findFirstEdgeType(placements)}
            popupStyle={{ marginLeft, width }}
          />
        ),
      )}
    </View>
  ));
}
