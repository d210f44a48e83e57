import fc from 'fast-check';

import { findDeclarations, insertDeclaration } from './declarations';

function addModule(source: string) {
  const { from, insert } = insertDeclaration(source, 'mod new;');
  return source.slice(0, from) + insert + source.slice(from);
}

test.each([
  ['', 'mod new;\n'],
  ['fn main() {}\n', 'mod new;\n\nfn main() {}\n'],
  ['mod a; // Why.\n\nfn f() {}', 'mod a; // Why.\nmod new;\n\nfn f() {}'],
  ['mod a;', 'mod a;\nmod new;\n'],
  ['//! Crate.\n/// Item.\nfn f() {}', '//! Crate.\nmod new;\n\n/// Item.\nfn f() {}'],
  ['#![no_std]\n\n#[inline]\nfn f() {}', '#![no_std]\n\nmod new;\n\n#[inline]\nfn f() {}'],
  ['// License.\n\nuse a;', '// License.\n\nmod new;\n\nuse a;'],
  ['use a;\n#[cfg(test)]\nmod tests;', 'mod new;\n\nuse a;\n#[cfg(test)]\nmod tests;'],
])('adds a mod line to %j', (source, expected) => {
  expect(addModule(source)).toBe(expected);
});

test('ignores a mod line in a comment or a string', () => {
  expect(findDeclarations('// mod a;\n/* mod b; */ const C: &str = "\nmod c;";')).toEqual([]);
});

test('an added line is at the top level, and takes no attribute or doc comment from an item', () => {
  const items = fc.constantFrom(
    ...['mod a;\n', 'pub mod b { mod c; }\n', '#[cfg(unix)]\nmod d;\n', '\n', '// mod e;\n'],
    ...['/// Doc.\nfn f() { "}"; }\n', '#[derive(Debug)] struct S;', '/* {\n\n */\n'],
  );
  fc.assert(
    fc.property(fc.array(items), (parts) => {
      expect(findDeclarations(addModule(parts.join('')))).toContainEqual(
        expect.objectContaining({ name: 'new', isTopLevel: true, prefix: '' }),
      );
    }),
  );
});
