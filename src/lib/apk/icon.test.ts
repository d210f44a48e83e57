import fc from 'fast-check';

import { SAMPLE_ICON } from '@tests/support/packaging/sampleApk';

import { validateIcon } from './icon';

test('accepts a PNG', () => {
  expect(() => validateIcon(SAMPLE_ICON)).not.toThrow();
});

test.each([
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['an empty file', new Uint8Array()],
  ['a truncated header', SAMPLE_ICON.subarray(0, 20)],
])('rejects %s', (_description, bytes) => {
  expect(() => validateIcon(bytes)).toThrow('not a PNG image');
});

test('names the limit for an image with too many pixels', () => {
  const wideIcon = Buffer.from(SAMPLE_ICON);
  wideIcon.writeUInt32BE(4000, 16);

  expect(() => validateIcon(wideIcon)).toThrow('at most 2048 by 2048');
});

test('rejects a PNG that is truncated to any length', () => {
  fc.assert(
    fc.property(fc.integer({ min: 24, max: SAMPLE_ICON.length - 1 }), (length) => {
      expect(() => validateIcon(SAMPLE_ICON.slice(0, length))).toThrow('damaged or incomplete');
    }),
    { examples: [[40]] },
  );
});

test('rejects a PNG with a flipped bit in its image data', () => {
  const corruptIcon = SAMPLE_ICON.slice();
  corruptIcon[1000]! ^= 1;

  expect(() => validateIcon(corruptIcon)).toThrow('damaged or incomplete');
});

test('accepts bytes after the image, as some screenshot tools append', () => {
  expect(() => validateIcon(Buffer.concat([SAMPLE_ICON, Buffer.from('trailer')]))).not.toThrow();
});
