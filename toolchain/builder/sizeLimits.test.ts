import { checkSizeLimits } from './sizeLimits';

function describeArchive(megabytes: number, unpackedMegabytes: number) {
  return { sha256: '', sizeBytes: megabytes * 1e6, unpackedSizeBytes: unpackedMegabytes * 1e6 };
}

const buildTools = describeArchive(40, 200);

test('does not count the build tools toward first-run setup', () => {
  expect(() => checkSizeLimits({ main: describeArchive(300, 1100), buildTools })).not.toThrow();
});

test.each([
  ['all archives together exceed 340 MB', describeArchive(301, 1100)],
  ['setup exceeds 1.1 GB', describeArchive(300, 1101)],
])('fails when %s', (_description, main) => {
  expect(() => checkSizeLimits({ main, buildTools })).toThrow('Archives are too large');
});
