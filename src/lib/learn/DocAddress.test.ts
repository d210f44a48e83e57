import { type DocAddress, formatDocAddress, parseDocAddress } from './DocAddress';

const ADDRESSES: [string, DocAddress][] = [
  ['book/', { source: 'book', path: '', position: '' }],
  [
    'rust-by-example/scope/raii?12',
    { source: 'rust-by-example', path: 'scope/raii', position: '12' },
  ],
  ['api/std/vec/struct.Vec#a?b', { source: 'api', path: 'std/vec/struct.Vec', position: '#a?b' }],
];

test.each(ADDRESSES)('parses %s', (text, address) => {
  expect(parseDocAddress(text)).toEqual(address);
});

test.each(ADDRESSES)('formats %s', (text, address) => {
  expect(formatDocAddress(address)).toBe(text);
});

test.each(['', 'book', 'nomicon/intro', 'api/../../secret', 'https://book/a'])(
  '%j is not an address',
  (text) => {
    expect(parseDocAddress(text)).toBeNull();
  },
);
