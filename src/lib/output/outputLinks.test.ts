import fc from 'fast-check';

import { findOutputLinks } from './outputLinks';

test.each([
  ['Listening on http://127.0.0.1:3000.', 'http://127.0.0.1:3000'],
  ['Listening on http://0.0.0.0:80/a', 'http://localhost:80/a'],
  ['(see https://a.org/Rust_(language))', 'https://a.org/Rust_(language)'],
  ['<http://[::1]:8080/?a=1,2#b>', 'http://[::1]:8080/?a=1,2#b'],
  ['│https://a.org?file=src/main.rs:3│', 'https://a.org?file=src/main.rs:3'],
])('finds one URL in %s', (text, url) => {
  expect(findOutputLinks(text)).toMatchObject([{ url }]);
});

test('links no other scheme', () => {
  expect(findOutputLinks('intent://scan tel:123 javascript:alert(1)')).toEqual([]);
});

test('returns links in order and without overlaps', () => {
  const fragment = fc.constantFrom('http://', 'src/a.rs', ':3', ' ', '=', '(', ')', '.', ' --> ');
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 20, size: 'max' }), (text) => {
      const bounds = findOutputLinks(text).flatMap((link) => [link.startIndex, link.endIndex]);
      expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
    }),
  );
});
