import { deleteTomlValue, setTomlValue, updateTomlArray } from './editToml';

test.each([
  ['a value, before its comment', '[a.b]\nc  =  1 # note\n', '[a.b]\nc  =  "x" # note\n'],
  [
    'a key, above the comment of the next table',
    '[a.b]\nd = 1 # note\n\n# about e\n[e]\n',
    '[a.b]\nd = 1 # note\nc = "x"\n\n# about e\n[e]\n',
  ],
  ['a section after its parent', '[a]\nd = 1\n\n[e]\n', '[a]\nd = 1\n\n[a.b]\nc = "x"\n\n[e]\n'],
  ['a dotted key beside others', '[a]\nb.d = 1\ne = 2\n', '[a]\nb.d = 1\nb.c = "x"\ne = 2\n'],
  ['an item of an inline table', '[a]\nb = { d = 1 }\n', '[a]\nb = { d = 1, c = "x" }\n'],
  ['a line with CRLF after a BOM', '\uFEFF[a.b]\r\nd = 1', '\uFEFF[a.b]\r\nd = 1\r\nc = "x"'],
])('setTomlValue writes %s', (_description, text, expectedText) => {
  expect(setTomlValue(text, ['a', 'b', 'c'], 'x')).toBe(expectedText);
});

test.each([
  ['a new array', '[a]\n', '[a]\nb = [{ n = "x" }]\n'],
  ['an array on one line', '[a]\nb = [{ n = 1 }]\n', '[a]\nb = [{ n = 1 }, { n = "x" }]\n'],
  [
    'an array with one item a line',
    '[a]\nb = [\n  { n = 1 }, # note\n]\n',
    '[a]\nb = [\n  { n = 1 }, # note\n  { n = "x" },\n]\n',
  ],
  ['sections', '[[a.b]]\nn = 1\n\n[e]\n', '[[a.b]]\nn = 1\n\n[[a.b]]\nn = "x"\n\n[e]\n'],
])('updateTomlArray appends to %s', (_description, text, expectedText) => {
  const update = { currentKeys: [], keys: ['x'], createElement: (n: string) => ({ n }) };

  expect(updateTomlArray(text, ['a', 'b'], update)).toBe(expectedText);
});

test.each([
  [['a', 'b'], '[a]\nb = 1 # note\nc = 2\n', '[a]\nc = 2\n'],
  [['a', 'c'], 'a = { b = 1, c = 2 }\n', 'a = { b = 1 }\n'],
  [['a', 0], 'a = [1, 2]\n', 'a = [2]\n'],
  [['a', 1], 'a = [\n  1, # one\n  2 # two\n]\n', 'a = [\n  1, # one\n]\n'],
  [['a', 0], '[[a]]\nn = 1\n\n[[a]]\nn = 2\n', '[[a]]\nn = 2\n'],
  [['a', 'z'], '[a]\nb = 1\n', '[a]\nb = 1\n'],
])('deleteTomlValue deletes %j from %j', (path, text, expectedText) => {
  expect(deleteTomlValue(text, path)).toBe(expectedText);
});
