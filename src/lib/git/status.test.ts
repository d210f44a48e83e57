import fc from 'fast-check';

import { parseGrepCounts, parseNameStatus, parseNumstat, parseStatus } from './status';

const formatRecord = (letters: string, path: string) =>
  `1 ${letters} N... 100644 100644 100644 aaaa bbbb ${path}\0`;

test('reads a branch that has no commit', () => {
  const status = parseStatus('# branch.oid (initial)\0# branch.head main\0');

  expect(status).toEqual({ branchName: 'main', headHash: null, stashCount: 0, changes: [] });
});

test('reads a detached HEAD', () => {
  const status = parseStatus('# branch.oid abc\0# branch.head (detached)\0');

  expect(status).toMatchObject({ branchName: null, headHash: 'abc' });
});

test.each([
  ['.M', 'modified'],
  ['T.', 'modified'],
  ['AM', 'added'],
  ['.A', 'added'],
  ['MD', 'deleted'],
])('reads the letters %s as %s', (letters, kind) => {
  expect(parseStatus(formatRecord(letters, 'a.rs')).changes).toEqual([{ path: 'a.rs', kind }]);
});

test('hides a file that was staged and then deleted', () => {
  expect(parseStatus(formatRecord('AD', 'a.rs')).changes).toEqual([]);
});

test('lists a file that was removed only from the index once', () => {
  const { changes } = parseStatus(`${formatRecord('D.', 'a.rs')}? a.rs\0`);

  expect(changes).toEqual([{ path: 'a.rs', kind: 'modified' }]);
});

test('every parser keeps any path unchanged', () => {
  const paths = fc.string({
    unit: fc.constantFrom(' ', '\t', '\n', '1', 'M', '#', '"', 'é'),
    minLength: 1,
  });
  fc.assert(
    fc.property(paths, (path) => {
      const parsedPaths = [
        parseStatus(formatRecord('.M', path)).changes[0]?.path,
        parseStatus(`? ${path}\0`).changes[0]?.path,
        parseNameStatus(`M\0${path}\0`)[0]?.path,
        parseNumstat(`1\t2\t${path}\0`)[0]?.[0],
        parseGrepCounts(`${path}\u00003\n`)[0]?.[0],
      ];
      expect(new Set(parsedPaths)).toEqual(new Set([path]));
    }),
  );
});
