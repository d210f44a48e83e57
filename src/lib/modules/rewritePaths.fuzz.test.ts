import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import type { Replacement } from '@/lib/documents/Replacement';
import { rustTokensArbitrary } from '@tests/support/textArbitraries';

import { rewriteReferences, rewriteSuperPaths } from './rewritePaths';

const { useTree: useTreeArbitrary } = fc.letrec<{ useTree: string; group: string }>(
  (getArbitrary) => ({
    useTree: fc.oneof(
      { maxDepth: 2 },
      fc.constantFrom('shapes', 'shapes::Circle', 'shapes::{self, Square}', 'shapes as s', 'other'),
      getArbitrary('group'),
    ),
    group: fc
      .array(getArbitrary('useTree'), { minLength: 1, maxLength: 3 })
      .map((members) => `{${members.join(', ')}}`),
  }),
);

function applyReplacements(source: string, replacements: readonly Replacement[]) {
  return sortBy(replacements, ['from', 'to']).reduceRight(
    (text, { from, to, insert }) => text.slice(0, from) + insert + text.slice(to),
    source,
  );
}

/** Expands each group, so that `use a::{b, c};` gives `a::b` and `a::c`. */
function listImportedPaths(source: string) {
  const prefixes = [''];
  const paths: string[] = [];
  for (const [, member = '', delimiter] of source.matchAll(/(?:\s*use )?([^{},;]*)([{},;])/g)) {
    const path = prefixes.at(-1)! + member.trim();
    if (delimiter === '{') prefixes.push(path);
    else if (member.trim() !== '') paths.push(path);
    if (delimiter === '}') prefixes.pop();
  }
  return paths.sort();
}

test.each([
  ['into a sibling', ['geometry', 'plane', 'shapes']],
  ['out of its parent', ['figures']],
])('any use tree imports the same items after its module moves %s', (_name, newSegments) => {
  const change = { oldSegments: ['geometry', 'shapes'], newSegments, isNewOwner: false };

  fc.assert(
    fc.property(useTreeArbitrary, (useTree) => {
      const source = `use crate::geometry::${useTree};\n`;
      const offsets = Array.from(source.matchAll(/shapes/g), ({ index }) => index);

      const editedSource = applyReplacements(source, rewriteReferences(source, offsets, change));

      const expectedPaths = listImportedPaths(source).map((path) =>
        path.replace('geometry::shapes', newSegments.join('::')),
      );
      expect(listImportedPaths(editedSource)).toEqual(expectedPaths.sort());
    }),
  );
});

test('in any code, only the super segments of a path are replaced', () => {
  fc.assert(
    fc.property(rustTokensArbitrary, (source) => {
      for (const { from, to } of rewriteSuperPaths(source, ['geometry', 'shapes'])) {
        expect(source.slice(from, to)).toMatch(/^(super::)+$/);
      }
    }),
    { numRuns: 300 },
  );
});
