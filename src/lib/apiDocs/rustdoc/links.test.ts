import { parseSourceHref, resolveHref } from './links';

const context = {
  pagePath: 'demo/shop/struct.Cart',
  resolvePath: (path: string) => (/^(demo|core)\//.test(path) ? `api/${path}` : null),
};

test.each([
  ['#tymethod.add', 'api/demo/shop/struct.Cart#method.add'],
  ['../fn.run.html', 'api/demo/fn.run'],
  ['../units/', 'api/demo/units/index'],
  ['enum.Tax.html#impl-From%3Cu8%3E-for-Tax', 'api/demo/shop/enum.Tax#impl-From<u8>-for-Tax'],
  ['https://doc.rust-lang.org/1.95.0/core/fmt/index.html', 'api/core/fmt/index'],
  ['https://docs.rs/demo/latest/demo/fn.run.html?x=1', 'api/demo/fn.run'],
  ['https://docs.rs/other/1/other/index.html', 'https://docs.rs/other/1/other/index.html'],
  ['../../../../etc/passwd.html', null],
  ['intent://scan', null],
])('resolves %s to %s', (href, expected) => {
  expect(resolveHref(href, context)).toBe(expected);
});

test('reads the first line of a source link’s range', () => {
  expect(parseSourceHref('../../src/demo/shop/mod.rs.html#12-20', context.pagePath)).toEqual({
    crateName: 'demo',
    path: 'shop/mod.rs',
    lineNumber: 12,
  });
});
