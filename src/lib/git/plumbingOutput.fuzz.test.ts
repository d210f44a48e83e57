import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseConfig } from './config';
import { parseTreeChanges, type TreeEntry } from './treeChanges';
import { formatUnmergedPath, parseUnmergedPaths } from './unmergedFiles';

/** With `-z`, git prints these unquoted, and some look like the start of a record. */
const FRAGMENTS = ['a', '/', ' ', '\t', '\n', '"', 'é', '\udcff', ':1 1 a b M', '100644 a 1\t'];

const pathArbitrary = createTextArbitrary(FRAGMENTS, 4).filter((path) => path !== '');
const entryArbitrary = fc.record<TreeEntry>({
  mode: fc.constantFrom('100644', '100755', '120000', '160000'),
  hash: fc.stringMatching(/^[0-9a-f]{40}$/),
});
const optionalEntryArbitrary = fc.option(entryArbitrary);

test('parses the raw diff of any paths', () => {
  const changeArbitrary = fc.record({
    path: pathArbitrary,
    oldEntry: optionalEntryArbitrary,
    newEntry: optionalEntryArbitrary,
  });
  const absentEntry = { mode: '000000', hash: '0'.repeat(40) };

  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      const records = changes.map(({ path, oldEntry, newEntry }) => {
        const [first, second] = [oldEntry ?? absentEntry, newEntry ?? absentEntry];
        return `:${first.mode} ${second.mode} ${first.hash} ${second.hash} M\0${path}\0`;
      });

      expect(parseTreeChanges(records.join(''))).toEqual(changes);
    }),
  );
});

test('any unmerged paths survive the round trip through index records', () => {
  const unmergedPathArbitrary = fc.record({
    path: pathArbitrary,
    base: optionalEntryArbitrary,
    ours: entryArbitrary,
    theirs: optionalEntryArbitrary,
  });

  fc.assert(
    fc.property(
      fc.uniqueArray(unmergedPathArbitrary, { selector: ({ path }) => path }),
      (paths) => {
        const records = paths.flatMap(formatUnmergedPath).map((record) => `${record}\0`);

        expect(parseUnmergedPaths(records.join(''))).toEqual(paths);
      },
    ),
  );
});

test('parses a configuration with any values', () => {
  const keyArbitrary = fc.constantFrom('user.name', 'remote.a b.url', 'branch.é/x.merge');

  fc.assert(
    fc.property(fc.array(fc.tuple(keyArbitrary, createTextArbitrary(FRAGMENTS, 4))), (entries) => {
      const output = entries.map(([key, value]) => `${key}\n${value}\0`).join('');

      expect(parseConfig(output)).toEqual(new Map(entries));
    }),
  );
});
