import { clamp, maxBy } from 'es-toolkit';

/** Between two cards, and between a card and the edge of its region. Sizes in dp. */
export const CARD_GAP = 4;

/** A vertical extent in the coordinates of the code view. */
export interface VerticalSpan {
  top: number;
  bottom: number;
}

export interface CardHeights {
  preferredHeight: number;
  minHeight: number;
}

export interface CardRequest<Card> extends CardHeights {
  card: Card;
  preferredSide: 'above' | 'below';
  /** Shows the card even when no region has room for it. At most the first request may set this. */
  isRequired?: boolean;
}

interface CardRegion<Card> extends VerticalSpan {
  side: 'above' | 'inside' | 'below';
  /** A compact card has less than its preferred height. */
  placements: { card: Card; height: number; isCompact: boolean }[];
}

export interface CardSpace {
  /** The code view without its sticky rows. */
  viewport: VerticalSpan;
  /** The selected rows, or the cursor's row. It may reach outside the viewport. */
  selection: VerticalSpan;
  rowHeight: number;
  /** The height of the handle below each end of the selection. It is 0 while they are hidden. */
  handleHeight: number;
}

function getFreeHeight({ top, bottom, placements }: CardRegion<unknown>): number {
  const usedHeight = placements.reduce((sum, { height }) => sum + height + CARD_GAP, 2 * CARD_GAP);
  return bottom - top - usedHeight;
}

/**
 * Distributes the space around the selection among `requests`, in priority order. Cards cover
 * neither each other, a handle nor an end of the selection, and one that does not fit is omitted.
 */
export function layOutCards<Card>(
  requests: readonly CardRequest<Card>[],
  { viewport, selection, rowHeight, handleHeight }: CardSpace,
): CardRegion<Card>[] {
  type Region = CardRegion<Card>;
  const createRegion = (side: Region['side'], top: number, bottom: number): Region => ({
    side,
    top: clamp(top, viewport.top, viewport.bottom),
    bottom: clamp(bottom, viewport.top, viewport.bottom),
    placements: [],
  });
  const above = createRegion('above', viewport.top, selection.top);
  const below = createRegion('below', selection.bottom + handleHeight, viewport.bottom);
  // Only a selection that fills the view has to be covered.
  const startHandleBottom = selection.top + rowHeight + handleHeight;
  const inside = createRegion('inside', startHandleBottom, selection.bottom - rowHeight);

  function findRegion(request: CardRequest<Card>): Region | undefined {
    const sides: [Region, Region] =
      request.preferredSide === 'above' ? [above, below] : [below, above];
    const largerSide = maxBy(sides, getFreeHeight);
    const region =
      sides.find((side) => getFreeHeight(side) >= request.preferredHeight) ??
      [largerSide, inside].find((other) => getFreeHeight(other) >= request.minHeight);
    if (region !== undefined || !request.isRequired) return region;

    const missingHeight = request.minHeight - getFreeHeight(largerSide);
    if (largerSide === above) above.bottom += missingHeight;
    else below.top -= missingHeight;
    return largerSide;
  }

  for (const request of requests) {
    const region = findRegion(request);
    if (region === undefined) continue;
    const height = Math.min(request.preferredHeight, getFreeHeight(region));
    region.placements.push({
      card: request.card,
      height,
      isCompact: height < request.preferredHeight,
    });
  }
  return [above, inside, below].filter(({ placements }) => placements.length > 0);
}
