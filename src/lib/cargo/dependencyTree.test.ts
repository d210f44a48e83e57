import fc from 'fast-check';

import { listLockedCrates, parseDependencyTree } from './dependencyTree';

test.each([
  ['syn v2.0.1', { isFromCratesIo: true, isProcMacro: false }],
  ['syn v2.0.1 (*)', { isFromCratesIo: true, isProcMacro: false }],
  ['syn v2.0.1 (proc-macro) (*)', { isFromCratesIo: true, isProcMacro: true }],
  ['syn v2.0.1 (proc-macro) (/my (2) crates/syn)', { isFromCratesIo: false, isProcMacro: true }],
  ['syn v2.0.1 (https://example.com/syn#1a2b) (*)', { isFromCratesIo: false, isProcMacro: false }],
])('parses the line %s', (line, expectedFlags) => {
  expect(parseDependencyTree(`0${line}\n`)).toEqual([
    { dependent: null, dependency: { name: 'syn', version: '2.0.1', ...expectedFlags } },
  ]);
});

test('gives each crate the nearest earlier crate of lower depth as its dependent', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(15), { maxLength: 60, size: 'max' }), (maxDepths) => {
      const depths: number[] = [];
      for (const maxDepth of maxDepths) depths.push(Math.min(maxDepth, (depths.at(-1) ?? -1) + 1));
      const output = depths.map((depth, index) => `${depth}crate${index} v1.0.0\n`).join('');
      const expectedNames = depths.map((depth, index) => {
        const dependentIndex = depths.slice(0, index).lastIndexOf(depth - 1);
        return dependentIndex === -1 ? undefined : `crate${dependentIndex}`;
      });

      const edges = parseDependencyTree(output);

      expect(edges.map(({ dependent }) => dependent?.name)).toEqual(expectedNames);
    }),
  );
});

test.each(['\n', '\r\n'])('lists the crates of a lock file with the line ending %j', (ending) => {
  const lines = ['version = 4', '', '[[package]]', 'name = "toml"', 'version = "1.2.3+spec"', ''];

  expect(listLockedCrates(lines.join(ending))).toEqual([{ name: 'toml', version: '1.2.3+spec' }]);
});
