import fc from 'fast-check';

import { createDocument } from '@/lib/documents/textFormat';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { scanOutline } from './scanOutline';

test.each([
  ['qualified items', 'pub(crate) const unsafe fn a() {}\nstatic mut B: u8 = 0;', ['a', 'B']],
  ['a function with an ABI', 'pub extern "C" fn a() {}', ['a']],
  [
    'methods under their impl',
    'impl A for B {\n    fn a() {}\n}\nmod b;',
    ['impl A for B', ' a', 'b'],
  ],
  ['nothing in comments and strings', '/*\nfn a() {\n*/\nconst B: &str = "\nfn c() {";', ['B']],
  ['no function pointer or const block', 'type A =\n    fn (u8);\nconst { 1 }', ['A']],
])('lists %s', (_description, code, expectedNames) => {
  const entries = scanOutline('a.rs', createDocument(code));

  expect(entries.map(({ name, depth }) => ' '.repeat(depth) + name)).toEqual(expectedNames);
});

test('each entry points at its name', () => {
  const parts = ['fn ', 'pub ', 'const ', 'impl', 'mod ', 'é', 'a', '{', '}', '(', ' ', '\n'];
  fc.assert(
    fc.property(createTextArbitrary(parts, 30), (code) => {
      for (const { name, location } of scanOutline('a.rs', createDocument(code))) {
        const { line, column } = location;
        expect(code.split('\n')[line]!.slice(column, column + name.length)).toBe(name);
      }
    }),
  );
});
