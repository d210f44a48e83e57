import { findMacroOnlyCrates } from './macroOnlyCrates';

const PROJECT = 'demo v0.1.0 (/workspace/demo)\n';
const DERIVE = 'serde_derive v1.0.200 (proc-macro)\nsyn v2.0.1\nsyn v2.0.1 (*)\n';

test('lists a parser crate that only the macro of a dependency uses', () => {
  expect(findMacroOnlyCrates(PROJECT + DERIVE, PROJECT)).toEqual(['syn-2.0.1']);
});

test('omits a parser crate that the project uses too', () => {
  expect(findMacroOnlyCrates(PROJECT + DERIVE, `${PROJECT}syn v2.0.1\n`)).toEqual([]);
});

test('omits the dependencies of a local macro that is no workspace member', () => {
  const fullTree = `${PROJECT}derive v0.1.0 (proc-macro) (/workspace/demo/derive)\nsyn v2.0.1\n`;

  expect(findMacroOnlyCrates(fullTree, PROJECT)).toEqual([]);
});

test('omits a crate that is no known parser crate', () => {
  const fullTree = `${PROJECT}gc_derive v0.5.0 (proc-macro)\nsynstructure v0.12.6\n`;

  expect(findMacroOnlyCrates(fullTree, PROJECT)).toEqual([]);
});
