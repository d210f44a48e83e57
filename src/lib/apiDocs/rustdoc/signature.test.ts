import type { Element } from 'domhandler';
import { parseDocument } from 'htmlparser2';

import { convertSignature, getDeclarationSuffix, splitImplHeader } from './signature';

/** `[Name]` stands for a link to the page `Name`. */
function parseSignature(code: string) {
  const html = code.replaceAll('<', '&lt;').replace(/\[(\w+)\]/g, '<a href="$1.html">$1</a>');
  const element = parseDocument(`<h3>${html}</h3>`).children[0] as Element;
  return convertSignature(element, { pagePath: 'page', resolvePath: (path) => path });
}

test.each([
  ['pub const fn len(&self) -> usize', 'len', '(&self) -> usize'],
  [
    'pub fn n<F>(\n    self,\n    f: F,\n) -> u8\nwhere\n    F: Fn(),',
    'n',
    '<F>(self, f: F) -> u8',
  ],
  ['#[must_use]\npub fn r#try(f: fn (u8))', 'try', '(f: fn (u8))'],
  ['pub const MAX: u8 = 255', 'MAX', ': u8 = 255'],
  ['Some(T)', 'Some', '(T)'],
])('shortens %j', (code, name, expected) => {
  expect(getDeclarationSuffix(code, name)).toBe(expected);
});

test.each([
  ['impl<T: [Clone]> [From]<[Box]<T>> for [Vec]<T>', 'From', 'Vec'],
  ["impl<F: for<'a> [Fn](&'a [str]) -> [u8]> ![Send] for &[Job]<F>", 'Send', 'Job'],
  ['impl<T> [Any] for T where T: [Sized]', 'Any', undefined],
])('finds the trait and the type of %s', (code, traitName, typeAddress) => {
  expect(splitImplHeader(parseSignature(code))).toEqual({
    traitName,
    traitAddress: traitName,
    typeAddress,
  });
});
