import fc from 'fast-check';

import { hidePrivateFields, splitHover } from './hoverText';

test('splits any hover into its leading code blocks and the rest', () => {
  const code = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '{', '-'), minLength: 1 });
  const markdown = code.map((example) => `Text\n\n\`\`\`rust\n${example}\n\`\`\``);
  fc.assert(
    fc.property(fc.array(code, { maxLength: 2 }), markdown, (codeBlocks, expectedMarkdown) => {
      const header = codeBlocks.map((block) => `\n\`\`\`rust\n${block}\n\`\`\`\n`).join('');

      const parts = splitHover(`${header}\n---\n\n${expectedMarkdown}`);

      expect(parts).toEqual({ codeBlocks, markdown: expectedMarkdown });
    }),
  );
});

test.each([
  [
    'pub struct A<T>\nwhere\n    T: Copy,\n{\n    len: T,\n}',
    'pub struct A<T>\nwhere\n    T: Copy',
  ],
  [
    'pub struct A {\n    pub x: u8,\n    pub(crate) y: u8,\n}',
    'pub struct A {\n    pub x: u8,\n    /* private fields */\n}',
  ],
  ['pub struct A {\n    pub x: u8,\n}', 'pub struct A {\n    pub x: u8,\n}'],
])('hides the private fields of %j', (declaration, expectedDeclaration) => {
  expect(hidePrivateFields(declaration)).toBe(expectedDeclaration);
});
