import fc from 'fast-check';

import { getPopoverBounds } from './popoverBounds';

const SIZE = { width: 440, height: 440 };
const FRAME = { width: 1280, height: 800 };

test('opens below a control at the top', () => {
  expect(getPopoverBounds({ x: 600, y: 80 }, SIZE, FRAME)).toMatchObject({ left: 380, top: 108 });
});

test('opens above a control at the bottom', () => {
  const { top, height } = getPopoverBounds({ x: 600, y: 778 }, SIZE, FRAME);

  expect(top + height).toBe(750);
});

test('stays in the frame, also when a resize has left the anchor outside', () => {
  const lengthArbitrary = fc.integer({ min: 100, max: 2000 });
  const anchorArbitrary = fc.option(fc.record({ x: fc.nat(2000), y: fc.nat(2000) }));
  const frameArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });
  fc.assert(
    fc.property(anchorArbitrary, frameArbitrary, (anchor, frame) => {
      const { left, top, width, height } = getPopoverBounds(anchor, SIZE, frame);

      const margins = [left, top, frame.width - left - width, frame.height - top - height];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(8);
    }),
  );
});
