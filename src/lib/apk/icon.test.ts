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
