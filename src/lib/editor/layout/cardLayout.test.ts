import fc from 'fast-check';

import { type CardRequest, type CardSpace, layOutCards, type VerticalSpan } from './cardLayout';

const ROW_HEIGHT = 22;
const HANDLE_HEIGHT = 44;

const BAR: CardRequest<string> = {
  card: 'bar',
  preferredSide: 'above',
  preferredHeight: 50,
  minHeight: 50,
};
const PROBLEM: CardRequest<string> = {
  card: 'problem',
  preferredSide: 'below',
  preferredHeight: 80,
  minHeight: 46,
};

function createSpace(viewportHeight: number, firstRow: number, rowCount = 1): CardSpace {
  return {
    viewport: { top: 0, bottom: viewportHeight },
    selection: { top: firstRow * ROW_HEIGHT, bottom: (firstRow + rowCount) * ROW_HEIGHT },
    rowHeight: ROW_HEIGHT,
    handleHeight: HANDLE_HEIGHT,
  };
}

function describeLayout(requests: CardRequest<string>[], space: CardSpace) {
  return layOutCards(requests, space).flatMap(({ side, placements }) =>
    placements.map(({ card, isCompact }) => `${isCompact ? 'compact ' : ''}${card} ${side}`),
  );
}

test.each([
  ['take their preferred sides', createSpace(400, 5), ['bar above', 'problem below']],
  [
    'share the side below a selection at the top',
    createSpace(400, 0, 8),
    ['bar below', 'problem below'],
  ],
  [
    'share the side above a selection at the bottom',
    createSpace(400, 7, 10),
    ['bar above', 'problem above'],
  ],
  ['shrink before they are left out', createSpace(200, 3), ['bar above', 'compact problem below']],
  ['are left out from the last', createSpace(150, 3), ['bar above']],
  [
    'cover a selection that fills the view',
    createSpace(400, -5, 50),
    ['bar inside', 'problem inside'],
  ],
])('cards %s', (_description, space, expectedLayout) => {
  expect(describeLayout([BAR, PROBLEM], space)).toEqual(expectedLayout);
});

test('a required card is shown in a view that has no room for it', () => {
  expect(describeLayout([{ ...BAR, isRequired: true }], createSpace(132, 2))).toEqual([
    'bar above',
  ]);
});

describe('in any view', () => {
  const spaces = fc
    .tuple(fc.integer({ min: 60, max: 800 }), fc.integer({ min: -10, max: 36 }), fc.nat(40))
    .map(([height, firstRow, extraRowCount]) => createSpace(height, firstRow, extraRowCount + 1));
  const isOverlapping = (first: VerticalSpan, second: VerticalSpan) =>
    first.top < second.bottom && second.top < first.bottom;

  test('no card covers an end of the selection or its handle', () => {
    fc.assert(
      fc.property(spaces, (space) => {
        const ends = [space.selection.top, space.selection.bottom - ROW_HEIGHT].map((top) => ({
          top,
          bottom: top + ROW_HEIGHT + HANDLE_HEIGHT,
        }));

        const regions = layOutCards([BAR, PROBLEM], space);

        expect(regions.filter((region) => ends.some((end) => isOverlapping(region, end)))).toEqual(
          [],
        );
      }),
    );
  });

  test('the cards of a region fit into its visible part', () => {
    fc.assert(
      fc.property(spaces, (space) => {
        for (const region of layOutCards([{ ...BAR, isRequired: true }, PROBLEM], space)) {
          const cardsHeight = region.placements.reduce((sum, { height }) => sum + height, 0);
          const visibleHeight =
            Math.min(region.bottom, space.viewport.bottom) - Math.max(region.top, 0);

          expect(cardsHeight).toBeLessThan(visibleHeight);
        }
      }),
    );
  });
});
