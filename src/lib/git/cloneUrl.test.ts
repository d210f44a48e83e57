import fc from 'fast-check';

import { cloneUrlSchema, findPageRef } from './cloneUrl';

const getError = (text: string) => cloneUrlSchema.safeParse(text).error?.issues[0]?.message;

test.each([
  ['  https://github.com/a/demo\n', 'https://github.com/a/demo', null],
  ['github.com/a/demo', 'https://github.com/a/demo', null],
  ['git.example.com:8443/a/demo/tree/v1', 'https://git.example.com:8443/a/demo', 'v1'],
  ['https://github.com/a/demo/', 'https://github.com/a/demo', null],
  ['https://github.com/a/demo.git', 'https://github.com/a/demo.git', null],
  ['Https://GitHub.com/a/demo?tab=readme#usage', 'https://github.com/a/demo', null],
  ['https://git.example.com:8443/demo', 'https://git.example.com:8443/demo', null],
  ['https://github.com/a/demo/tree/main', 'https://github.com/a/demo', 'main'],
  [
    'https://github.com/tree/demo/tree/fix%231/src/tree/x',
    'https://github.com/tree/demo',
    'fix#1/src/tree/x',
  ],
  ['https://gitlab.com/a/b/demo/-/tree/v1?ref_type=tags', 'https://gitlab.com/a/b/demo', 'v1'],
  ['https://codeberg.org/a/demo/src/branch/main', 'https://codeberg.org/a/demo', 'main'],
])('accepts %j', (text, repositoryUrl, pagePath) => {
  expect(cloneUrlSchema.parse(text)).toEqual({ repositoryUrl, repositoryName: 'demo', pagePath });
});

test.each([
  '',
  'not a url',
  'a/demo',
  'https://github.com/',
  'https://a b/demo',
  'https://a/%',
  '--help',
])('reports %j as invalid', (text) => {
  expect(getError(text)).toMatch(/^Invalid URL. Enter/);
});

test.each([
  'http://github.com/a/demo',
  'ssh://github.com/a/demo',
  'git@github.com:a/demo.git',
  'file:///demo',
  'ext::demo',
])('refuses the scheme of %j', (text) => {
  expect(getError(text)).toMatch(/start with https:/);
});

test.each(['https://user:secret@github.com/a/demo', 'https://token@github.com/a/demo'])(
  'refuses the credentials in %j',
  (text) => {
    expect(getError(text)).toMatch(/user name or token/);
  },
);

test('every accepted address is HTTPS without credentials', () => {
  const urls = fc.webUrl({ authoritySettings: { withUserInfo: true, withPort: true } });
  fc.assert(
    fc.property(urls, (text) => {
      const source = cloneUrlSchema.safeParse(text).data;
      fc.pre(source !== undefined);
      expect(source.repositoryUrl).toMatch(/^https:\/\/[^/@]+\/./);
    }),
  );
});

describe('findPageRef', () => {
  const lsRemoteOutput = '1\trefs/heads/feat\n2\trefs/heads/feature/login\n3\trefs/tags/v1\n';

  test.each([
    ['feature/login/src/main.rs', 'feature/login'],
    ['v1', 'v1'],
    ['feature', undefined],
  ])('resolves %j to %j', (pagePath, expectedRef) => {
    expect(findPageRef(pagePath, lsRemoteOutput)).toBe(expectedRef);
  });
});
