import { readFileSync } from 'node:fs';

import { getUserSide } from '@/lib/git/PendingOperation';
import {
  CONFLICTING_EDITS,
  type FileEdits,
  startWithBranches,
} from '@tests/support/git/divergedRepository';
import { readRepositoryState } from '@tests/support/git/repositoryState';
import { respondToDialog } from '@tests/support/testApp';

const LONG_TEXT = '1\n2\n3\n4\n5\n6\n7\n8\n9\n';

async function startMerging(edits: Parameters<typeof startWithBranches>[0]) {
  const fixture = await startWithBranches(edits);
  await fixture.mergeFeature();
  return fixture;
}

describe('a conflict in text', () => {
  test.each(['merge', 'diff3'])(
    'in %s style keeps CRLF, Latin-1 and a missing final newline',
    async (style) => {
      const formatFile = (word: string) => ({
        'a.txt': Buffer.from(
          `${word}\n${LONG_TEXT}café\n${word}`.replaceAll('\n', '\r\n'),
          'latin1',
        ),
      });
      const fixture = await startWithBranches({
        base: formatFile('base'),
        main: formatFile('main'),
        feature: formatFile('feature'),
      });
      fixture.runGit('config', 'merge.conflictStyle', style);
      await fixture.mergeFeature();

      await fixture.chooseLines('a.txt', 'theirs', 'theirs');

      expect(readFileSync(`${fixture.directory}/a.txt`)).toEqual(formatFile('feature')['a.txt']);
      expect((await fixture.readOperation())?.conflictedFiles).toEqual([]);
    },
  );

  test('is resolved together with unsaved text', async () => {
    const { chooseLines, runGit, typeUnsavedText } = await startMerging(CONFLICTING_EDITS);
    await typeUnsavedText('a.txt', 'unsaved\n');

    await chooseLines('a.txt', 'both');

    expect(runGit('show', ':a.txt')).toBe('unsaved\nmain\nfeature\ntwo');
  });

  test('is not resolved when the file has changed since it was shown', async () => {
    const { actions, readText, writeText } = await startMerging(CONFLICTING_EDITS);
    await actions.openConflict('a.txt');
    await writeText('a.txt', 'edited elsewhere');

    expect(await actions.keepSide('ours')).toBe(false);

    expect(await readText('a.txt')).toBe('edited elsewhere');
  });

  test('returns with Undo', async () => {
    const { actions, chooseLines, directory } = await startMerging(CONFLICTING_EDITS);
    const expectedState = readRepositoryState(directory);
    await chooseLines('a.txt', 'ours');

    await actions.undoChoice();

    expect(readRepositoryState(directory)).toEqual(expectedState);
  });

  test('in a rebase has the rebased branch as the user’s side', async () => {
    const { chooseLines, readOperation, readText, runGit } =
      await startWithBranches(CONFLICTING_EDITS);
    expect(() => runGit('rebase', 'feature')).toThrow();

    await chooseLines('a.txt', getUserSide((await readOperation())!));

    expect(await readText('a.txt')).toBe('main\ntwo\n');
  });
});

describe.each<{ kind: string; path: string; main: FileEdits; feature: FileEdits }>([
  { kind: 'deleted', path: 'old', main: { old: null }, feature: { old: 'changed' } },
  { kind: 'binary', path: 'old', main: { old: '\0main' }, feature: { old: '\0feature' } },
  {
    kind: 'renamed',
    path: 'mine',
    main: { old: null, mine: LONG_TEXT },
    feature: { old: null, 'new/theirs': LONG_TEXT },
  },
])('a conflict about a $kind file', ({ path, main, feature }) => {
  const edits = { base: { old: LONG_TEXT }, main, feature };

  test.each([
    ['ours', 'HEAD^1'],
    ['theirs', 'HEAD^2'],
  ] as const)('resolved as %s commits the tree of %s', async (side, parent) => {
    const { actions, runGit } = await startMerging(edits);
    await actions.openConflict(path);

    await actions.keepSide(side);
    await actions.finishMerge();

    expect(runGit('log', '-1', '--format=%s')).toBe("Merge branch 'feature'");
    expect(runGit('diff', parent, 'HEAD') + runGit('status', '--short')).toBe('');
  });

  test('returns with Undo', async () => {
    const { actions, directory } = await startMerging(edits);
    const expectedState = readRepositoryState(directory);
    await actions.openConflict(path);
    await actions.keepSide('ours');

    await actions.undoChoice();

    expect(readRepositoryState(directory)).toEqual(expectedState);
  });
});

test('a file that both sides renamed and edited asks for its name, then for its lines', async () => {
  const { actions, chooseLines, runGit } = await startMerging({
    base: { old: `${LONG_TEXT}base\n` },
    main: { old: null, mine: `${LONG_TEXT}main\n` },
    feature: { old: null, theirs: `${LONG_TEXT}feature\n` },
  });
  await actions.openConflict('mine');

  await actions.keepSide('theirs');
  await chooseLines('theirs', 'ours');
  await actions.finishMerge();

  expect(runGit('show', 'HEAD:theirs')).toBe(`${LONG_TEXT}main`);
});

test('keeping a deletion asks before it drops an edit', async () => {
  const { app, actions, readText, typeUnsavedText } = await startMerging({
    main: { 'a.txt': null },
    feature: { 'a.txt': 'changed' },
  });
  await typeUnsavedText('a.txt', 'unsaved ');
  await actions.openConflict('a.txt');

  await Promise.all([actions.keepSide('ours'), respondToDialog(app, null)]);

  expect(await readText('a.txt')).toBe('unsaved changed');
});
