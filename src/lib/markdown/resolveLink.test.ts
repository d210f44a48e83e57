import fc from 'fast-check';

import { resolveLink } from './resolveLink';

const resolveInGuide = (href: string) => resolveLink(href, '/p/docs/guide.md', '/p');

test.each([
  ['usage.md', '/p/docs/usage.md', ''],
  ['../src/main.rs#L3', '/p/src/main.rs', '#L3'],
  ['/README.md?plain=1#top', '/p/README.md', '#top'],
  ['my%20notes.md', '/p/docs/my notes.md', ''],
  ['100%.md', '/p/docs/100%.md', ''],
  ['#install', '/p/docs/guide.md', '#install'],
])('%s resolves to %s', (href, path, fragment) => {
  expect(resolveInGuide(href)).toEqual({ type: 'file', path, fragment });
});

test('a web address is external', () => {
  expect(resolveInGuide('https://example.com/a')).toMatchObject({ type: 'external' });
});

test.each(['intent://scan', 'file:///etc/hosts', 'peacrab://clone', '//example.com', '../../x'])(
  '%s is not a link',
  (href) => {
    expect(resolveInGuide(href)).toBeNull();
  },
);

test('no path escapes the root directory', () => {
  const segmentsArbitrary = fc.array(fc.constantFrom('..', '%2e%2e', '.', '', 'a', '..%2f', 'p2'));
  fc.assert(
    fc.property(segmentsArbitrary, (segments) => {
      const link = resolveInGuide(segments.join('/'));
      fc.pre(link?.type === 'file');

      expect(link.path).toMatch(/^\/p(\/\w[\w.]*)*$/);
    }),
  );
});
