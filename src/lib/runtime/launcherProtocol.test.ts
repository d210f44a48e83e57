import { encodeInputFrame, encodeResizeFrame, parseStatusLine } from './launcherProtocol';

test('prefixes input with its type and big-endian length', () => {
  const frame = encodeInputFrame(new Uint8Array(258).fill(7));

  expect([...frame.subarray(0, 6)]).toEqual([1, 0, 0, 1, 2, 7]);
});

test('encodes a resize as columns, then rows', () => {
  expect([...encodeResizeFrame({ columnCount: 300, rowCount: 24 })]).toEqual([
    4, 0, 0, 0, 4, 1, 44, 0, 24,
  ]);
});

test('returns the pid of a program that started', () => {
  expect(parseStatusLine('started 4321')).toBe(4321);
});

test('throws the POSIX code of a program that failed to start', () => {
  expect(() => parseStatusLine('failed ENOENT No such file or directory, command=cargo')).toThrow(
    expect.objectContaining({ code: 'ENOENT' }) as Error,
  );
});

test('throws on any other first line', () => {
  expect(() => parseStatusLine('Hello, world!')).toThrow('malformed');
});
