import fc from 'fast-check';

import { getDefaultPackageDetails, getVersionCode, packageOptionsSchema } from './packageOptions';

const { label, packageId, version } = packageOptionsSchema.shape;

test.each(['com.example.demo', 'a.b', 'org.my_app2.x', 'com.example.demo '])(
  'accepts the package id "%s"',
  (text) => {
    expect(packageId.parse(text)).toBe(text.trim());
  },
);

test.each([
  'Demo',
  'demo',
  'com.Example',
  'com..demo',
  'com.1demo',
  'com.my-app',
  'dev.peacrab.ide',
])('rejects the package id "%s"', (text) => {
  expect(packageId.safeParse(text).success).toBe(false);
});

test('rejects a package id that is too long to install', () => {
  expect(packageId.safeParse(`com.${'a'.repeat(220)}`).success).toBe(false);
});

test.each(['', '1', '1.0', '1.0.0.0', '1.0.0-beta', 'v1.0.0', '1.1000.0'])(
  'rejects the version "%s"',
  (text) => {
    expect(version.safeParse(text).success).toBe(false);
  },
);

test('rejects a blank label', () => {
  expect(label.safeParse('  ').success).toBe(false);
});

test('every version code is a positive signed 32-bit integer', () => {
  expect(getVersionCode('0.0.0')).toBe(1);
  expect(getVersionCode('999.999.999')).toBeLessThan(2 ** 31);
});

test.each([
  ['1.0.9', '1.0.10'],
  ['1.0.999', '1.1.0'],
  ['1.999.999', '2.0.0'],
])('the version code grows from %s to %s', (previousVersion, nextVersion) => {
  expect(getVersionCode(nextVersion)).toBeGreaterThan(getVersionCode(previousVersion));
});

test('the default package id is valid for any project name', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (projectName) => {
      expect(packageId.safeParse(getDefaultPackageDetails(projectName).packageId).success).toBe(
        true,
      );
    }),
  );
});
