import { existsSync } from 'node:fs';

import { getUserSide } from '@/lib/git/PendingOperation';
import { CONFLICTING_EDITS, startWithBranches } from '@tests/support/git/divergedRepository';
import { commitAllFiles } from '@tests/support/git/hostGit';
import { installHook, readRepositoryState } from '@tests/support/git/repositoryState';
import { respondToDialog } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

const INDEPENDENT_EDITS = { main: { 'main.txt': '' }, feature: { 'a.txt': '', 'new/file': '' } };

async function startMerging() {
  const fixture = await startWithBranches(CONFLICTING_EDITS);
  await fixture.mergeFeature();
  return fixture;
}

describe('a merge without conflicts', () => {
  test('makes a merge commit, and keeps uncommitted changes out of it', async () => {
    const { mergeFeature, runGit, writeText } = await startWithBranches(INDEPENDENT_EDITS);
    await writeText('b.txt', 'uncommitted');

    await mergeFeature();

    expect(runGit('log', '--merges', '--format=%s')).toBe("Merge branch 'feature'");
    expect(runGit('status', '--short')).toBe(' M b.txt');
  });

  test('asks for an identity first, and can then be repeated', async () => {
    const { app, mergeFeature, runGit } = await startWithBranches(INDEPENDENT_EDITS);
    runGit('config', 'user.email', '');
    expect(await mergeFeature()).toBe(false);
    runGit('config', '--unset', 'user.email');

    expect(await app.stores.merges.getState().identityRequest?.retryAction()).toBe(true);
  });

  test('is refused while a change is staged', async () => {
    const { getToast, mergeFeature, runGit } = await startWithBranches(INDEPENDENT_EDITS);
    runGit('rm', 'b.txt');

    await mergeFeature();

    expect(getToast()).toContain('b.txt are staged');
    expect(runGit('status', '--short')).toBe('D  b.txt');
  });

  test('changes nothing when its hook fails', async () => {
    const { directory, getToast, mergeFeature, readOperation } =
      await startWithBranches(INDEPENDENT_EDITS);
    installHook(directory, 'pre-merge-commit', 'echo Not formatted; exit 1');
    const expectedState = readRepositoryState(directory);

    await mergeFeature();

    expect(getToast()).toContain('Not formatted');
    expect(readRepositoryState(directory)).toEqual(expectedState);
    expect(await readOperation()).toBeNull();
  });

  test('changes nothing when it is cancelled in its hook', async () => {
    const { app, directory, mergeFeature } = await startWithBranches(INDEPENDENT_EDITS);
    installHook(directory, 'pre-merge-commit', ': > .git/started; exec sleep 600');
    const expectedState = readRepositoryState(directory);
    const isMerged = mergeFeature();
    await waitUntil(() => existsSync(`${directory}/.git/started`));

    app.stores.cancellableTask.getState().cancelTask();

    expect(await isMerged).toBe(false);
    expect(readRepositoryState(directory)).toEqual(expectedState);
  });
});

describe('during a merge', () => {
  test('every other action on the repository is refused', async () => {
    const { app, actions, chooseLines, directory } = await startMerging();
    await chooseLines('a.txt', 'both');
    const expectedState = readRepositoryState(directory);

    await expect(actions.commitFiles(['a.txt'], 'Partial')).rejects.toThrow('merge is in progress');
    await expect(actions.createBranch('other')).rejects.toThrow('merge is in progress');
    await Promise.all([
      actions.discardChange({ path: 'a.txt', kind: 'modified' }),
      respondToDialog(app, 'confirm'),
    ]);
    await actions.switchBranch('feature');

    expect(readRepositoryState(directory)).toEqual(expectedState);
  });

  test('the tab shows it even when no file differs from the last commit', async () => {
    const { chooseLines, readOperation } = await startMerging();

    await chooseLines('a.txt', 'ours');

    expect(await readOperation()).toMatchObject({ kind: 'merge', conflictedFiles: [] });
  });
});

describe('Finish merge', () => {
  test('is refused while a conflict is left', async () => {
    const { actions, getToast } = await startMerging();

    await actions.finishMerge();

    expect(getToast()).toContain('still have conflicts');
  });

  test('includes unsaved text in a resolved file', async () => {
    const { actions, chooseLines, runGit, typeUnsavedText } = await startMerging();
    await chooseLines('a.txt', 'ours');
    await typeUnsavedText('a.txt', 'unsaved ');

    await actions.finishMerge();

    expect(runGit('show', 'HEAD:a.txt')).toBe('unsaved main\ntwo');
  });

  test('leaves the changes to other files uncommitted, and says so', async () => {
    const { actions, chooseLines, getToast, runGit, typeUnsavedText } = await startMerging();
    await chooseLines('a.txt', 'ours');
    await typeUnsavedText('b.txt', 'unsaved ');

    await actions.finishMerge();

    expect(getToast()).toContain('1 other file are not part of it');
    expect(runGit('status', '--short')).toBe(' M b.txt');
  });

  test('asks before it commits conflict markers', async () => {
    const { app, actions, runGit } = await startMerging();
    runGit('add', 'a.txt');

    const [isFinished, dialog] = await Promise.all([
      actions.finishMerge(),
      respondToDialog(app, null),
    ]);

    expect([isFinished, dialog.message]).toEqual([false, expect.stringContaining('a.txt')]);
  });

  test('changes nothing when a hook fails', async () => {
    const { actions, chooseLines, directory, writeText } = await startMerging();
    await chooseLines('a.txt', 'ours');
    await writeText('a.txt', 'edited');
    installHook(directory, 'pre-commit', 'exit 1');
    const expectedState = readRepositoryState(directory);

    expect(await actions.finishMerge()).toBe(false);

    expect(readRepositoryState(directory)).toEqual(expectedState);
  });

  test('still includes an edit at the second attempt', async () => {
    const { actions, chooseLines, directory, runGit, writeText } = await startMerging();
    await chooseLines('a.txt', 'ours');
    await writeText('a.txt', 'edited');
    installHook(directory, 'pre-commit', 'rm .git/hooks/pre-commit; exit 1');
    await actions.finishMerge();

    await actions.finishMerge();

    expect(runGit('show', 'HEAD:a.txt')).toBe('edited');
  });
});

test('Abort undoes the merge with its later edits, and keeps earlier changes', async () => {
  const { app, actions, chooseLines, directory, mergeFeature, writeText } =
    await startWithBranches(CONFLICTING_EDITS);
  await writeText('b.txt', 'uncommitted');
  const expectedState = readRepositoryState(directory);
  await mergeFeature();
  await chooseLines('a.txt', 'both');
  await writeText('a.txt', 'edited');

  await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

  expect(readRepositoryState(directory)).toEqual(expectedState);
});

describe.each([
  { kind: 'merge', ours: 'main', theirs: /^feature$/, subject: "Merge branch 'feature'" },
  { kind: 'rebase', ours: 'feature', theirs: /^main$/, subject: 'Edit on main' },
  {
    kind: 'cherry-pick',
    ours: 'main',
    theirs: /^\w+ Edit on feature$/,
    subject: 'Edit on feature',
  },
  {
    kind: 'revert',
    ours: 'main',
    theirs: /^without \w+ Edit/,
    subject: 'Revert "Edit on feature"',
  },
])('a $kind that began in the terminal', ({ kind, ours, theirs, subject }) => {
  async function startInTerminal() {
    const fixture = await startWithBranches(CONFLICTING_EDITS);
    const initialState = readRepositoryState(fixture.directory);
    expect(() => fixture.runGit(kind, 'feature')).toThrow();
    return { ...fixture, initialState };
  }

  test('is shown with the names of its sides', async () => {
    const { readOperation } = await startInTerminal();

    expect(await readOperation()).toMatchObject({
      kind,
      labels: { ours, theirs: expect.stringMatching(theirs) },
    });
  });

  test('can be finished', async () => {
    const { actions, chooseLines, readOperation, runGit } = await startInTerminal();
    await chooseLines('a.txt', 'both');

    await actions.finishMerge();

    expect(runGit('log', '-1', '--format=%s', 'main')).toBe(subject);
    expect(await readOperation()).toBeNull();
  });

  test('can be aborted', async () => {
    const { app, actions, directory, initialState } = await startInTerminal();

    await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

    expect(readRepositoryState(directory)).toEqual(initialState);
  });
});

test('a rebase stops again at its next conflict', async () => {
  const { actions, chooseLines, directory, readOperation, runGit } =
    await startWithBranches(CONFLICTING_EDITS);
  commitAllFiles(directory, 'Edit again', { 'a.txt': 'again\ntwo\n' });
  expect(() => runGit('rebase', 'feature')).toThrow();
  await chooseLines('a.txt', 'ours');

  expect(await actions.finishMerge()).toBe(true);

  expect((await readOperation())?.conflictedFiles).toHaveLength(1);
});

test('a cherry-pick of which nothing is kept ends without a commit', async () => {
  const { actions, chooseLines, readOperation, runGit } =
    await startWithBranches(CONFLICTING_EDITS);
  expect(() => runGit('cherry-pick', 'feature')).toThrow();
  await chooseLines('a.txt', 'ours');

  await actions.finishMerge();

  expect(runGit('log', '-1', '--format=%s')).toBe('Edit on main');
  expect(await readOperation()).toBeNull();
});

describe('a stash that is restored into a conflict', () => {
  async function startRestoring() {
    const fixture = await startWithBranches(CONFLICTING_EDITS);
    const { directory, runGit, writeText } = fixture;
    await writeText('a.txt', 'stashed\ntwo\n');
    await writeText('new/file', 'stashed');
    runGit('stash', '--include-untracked');
    runGit('switch', 'feature');
    runGit('rm', 'b.txt');
    const initialState = readRepositoryState(directory);
    expect(() => runGit('stash', 'pop')).toThrow();
    return { ...fixture, initialState };
  }

  test('has the stashed changes as the user’s side, and ends with its last conflict', async () => {
    const { chooseLines, readOperation, readText } = await startRestoring();

    await chooseLines('a.txt', getUserSide((await readOperation())!));

    expect(await readText('a.txt')).toBe('stashed\ntwo\n');
    expect(await readOperation()).toBeNull();
  });

  test('can be aborted, which keeps the stash and other staged changes', async () => {
    const { app, actions, directory, initialState } = await startRestoring();

    await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

    expect(readRepositoryState(directory)).toEqual(initialState);
  });
});
