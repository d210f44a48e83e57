import { getOffsetRange } from '@/lib/documents/positions';
import { createDocument } from '@/lib/documents/textFormat';
import type { TextRange } from '@/lib/model/position';

import { findKeyRange, findValueRange } from './manifestRange';

/** Removes the `<>` from `markedText`, and puts them around the range that `findRange` finds. */
function markRange(markedText: string, findRange: (text: string) => TextRange | null) {
  const text = markedText.replace(/[<>]/g, '');
  const { from, to } = getOffsetRange(createDocument(text), findRange(text)!);
  return `${text.slice(0, from)}<${text.slice(from, to)}>${text.slice(to)}`;
}

test.each([
  'geo-types = "1"\n<geo> = "1"',
  '# geo = "1"\n<geo>.workspace = true',
  '[target."cfg(unix)".dependencies.<geo>]',
  '"<geo>" = "1"',
  'shapes = { package = "<geo>", version = "1" }',
  'members = ["geo", "app"]\ndefault = ["geo"]\n<geo> = "1"',
])('finds the key in %j', (markedText) => {
  expect(markRange(markedText, (text) => findKeyRange(text, 'geo'))).toBe(markedText);
});

test.each([
  ['fast', 'a = { features = ["fast"] }\ngeo = { features = ["<fast>"] }'],
  ['fast', '[dependencies.geo]\nfeatures = [\n  "slow",\n  \'<fast>\',\n]'],
  ['fast', '[features]\nall = ["geo?/<fast>"]\n[dependencies]\ngeo = "1"'],
  ['^9', 'geo = "1"\na = "9"\n[dev-dependencies]\ngeo = "<9>"'],
  ['^9', 'geo = "<^9>"'],
])('finds the value %s in %j', (value, markedText) => {
  expect(markRange(markedText, (text) => findValueRange(text, 'geo', value))).toBe(markedText);
});
