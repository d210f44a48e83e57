import fc from 'fast-check';

import { getReleaseSeries, parseInfoOutput, parseUpdateOutput } from './registryOutput';

test('any description leaves the version and the features as they are', () => {
  const lines = fc.oneof(fc.string(), fc.constantFrom('version: 9.9.9', ' +fake = []'));

  fc.assert(
    fc.property(fc.array(lines), (descriptionLines) => {
      const fields = ['version: 1.2.3 (latest 2.0.0)', 'features:', ' +default = [std]'];
      const features = ['  std     = []', '  _private = []', '  derive  = [dep:macros]', ''];
      const stdout = ['demo #tag', ...descriptionLines, ...fields, ...features].join('\n');

      expect(parseInfoOutput(stdout)).toMatchObject({
        name: 'demo',
        version: '1.2.3',
        features: [
          { name: 'std', isDefault: true },
          { name: 'derive', isDefault: false },
        ],
      });
    }),
  );
});

test('a version that needs a newer Rust is not reported as an update', () => {
  const line = '   Unchanged demo v1.0.0 (available: v2.0.0, requires Rust 9.0)';

  expect(parseUpdateOutput(line)).toEqual([]);
});

test.each([
  ['^1.2.3', '1'],
  ['10.0.1', '10'],
  ['0.8.5', '0.8'],
  ['=0.0.3', '0.0.3'],
  ['*', undefined],
])('the release series of %s is %s', (version, expectedSeries) => {
  expect(getReleaseSeries(version)).toBe(expectedSeries);
});
