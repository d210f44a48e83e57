import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { formatApiAddress } from '../apiPaths';
import { parseSourceHref, resolveHref } from './links';

const PAGE_PATH = 'std/vec/struct.Vec';

const hrefArbitrary = createTextArbitrary(
  [
    ...['https://docs.rs/a/1/', 'https://doc.rust-lang.org/', 'intent:', 'file://', '../../src/a/'],
    ...['../', '/', 'std', '.html', '#', '?', '%', '%2e', '12', '-', '\\', '\n', 'é'],
  ],
  7,
);

test('any link leads to an API page, to the web or nowhere', () => {
  const context = { pagePath: PAGE_PATH, resolvePath: formatApiAddress, isNoRun: () => false };

  fc.assert(
    fc.property(hrefArbitrary, (href) => {
      expect(resolveHref(href, context) ?? '').toMatch(/^(api\/|https:\/\/|$)/);
    }),
    { numRuns: 1_000 },
  );
});

test('any source link names a line of a file inside its crate', () => {
  fc.assert(
    fc.property(hrefArbitrary, (href) => {
      const source = parseSourceHref(`../../src/alloc/${href}`, PAGE_PATH);
      fc.pre(source !== undefined);
      expect(source.lineNumber).toBeGreaterThan(0);
      expect(source.path.split('/')).not.toContain('..');
    }),
    { numRuns: 500, examples: [['vec.rs.html#-12']] },
  );
});
