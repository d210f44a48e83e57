import fc from 'fast-check';

import { findCursorContext } from './cursorContext';
import { listTomlNodes } from './tomlNodes';

test.each([
  ['[dep', 'header', '', 'dep'],
  ['[profile.', 'header', 'profile', ''],
  ['[[bin]]\nna', 'key', 'bin', 'na'],
  ['[a]\nb = [1,\n2] # [c]\nd.', 'key', 'a.d', ''],
  ['[a]\nb = { c = "}", d', 'key', 'a.b', 'd'],
  ['[a]\nb = { c = [\n"x",\n"y', 'string', 'a.b.c', 'y'],
  ['[a]\nb = """\n[c]\n"""\nd', 'key', 'a', 'd'],
])('%j ends in a %s under “%s”', (text, kind, expectedPath, prefix) => {
  const context = findCursorContext(text)!;

  expect({ ...context, path: context.path.join('.') }).toMatchObject({
    kind,
    path: expectedPath,
    prefix,
  });
});

test.each(['# na', 'a = tr', 'a = "b"', 'a = """b'])('%j has nothing to complete', (text) => {
  expect(findCursorContext(text)).toBeNull();
});

test('the path inside each string is the one that a TOML parser gives', () => {
  const strings = fc.constantFrom('"x"', '"[#{"', "'x,]'", '"\\"}"');
  const { value: values } = fc.letrec<{ value: string }>((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      strings,
      fc.constantFrom('true', '1.5'),
      fc.array(tie('value'), { maxLength: 3 }).map((items) => `[${items.join(', # ]\n')}]`),
      fc
        .array(tie('value'), { maxLength: 3 })
        .map((items) => `{ ${items.map((item, index) => `k${index}.j = ${item}`).join(', ')} }`),
    ),
  }));

  fc.assert(
    fc.property(fc.array(values, { maxLength: 4 }), (entries) => {
      const text = entries.map((value, index) => `[t.'c(${index})']\nk = ${value}\n`).join('');
      const stringNodes = listTomlNodes(text).filter(
        ({ node }) => node.type === 'TOMLValue' && node.kind === 'string',
      );

      expect(
        stringNodes.map(({ node }) => findCursorContext(text.slice(0, node.range[1] - 1))?.path),
      ).toEqual(stringNodes.map(({ path }) => path.filter((key) => typeof key === 'string')));
    }),
  );
});
