import { rmSync } from 'node:fs';

import type { GitFixture } from '@tests/support/git/commitDraft';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { commitAllFiles } from '@tests/support/git/hostGit';
import { readRepositoryState } from '@tests/support/git/repositoryState';
import { writeFiles } from '@tests/support/hostFiles';
import { respondToDialog } from '@tests/support/testApp';

/** `a.txt` has a staged and an unstaged change, and `new.txt` is untracked. */
async function startWithChanges() {
  const fixture = await startCommittedRepository();
  const stashes = fixture.app.stores.stashes.getState();
  await fixture.writeText('a.txt', 'staged\n');
  fixture.runGit('add', 'a.txt');
  writeFiles(fixture.directory, { 'a.txt': 'not staged\n', 'new.txt': 'new\n' });

  async function stashChanges(scope = 'all') {
    const { changes } = await fixture.readGitTab();
    await Promise.all([stashes.stashChanges(changes), respondToDialog(fixture.app, scope)]);
    return (await fixture.readGitTab()).stashes[0]!;
  }
  return { ...fixture, stashes, stashChanges };
}

test.each([
  ['all', ''],
  ['tracked', '?? new.txt'],
])('stashing %s files leaves the status %j', async (scope, expectedStatus) => {
  const { runGit, stashChanges } = await startWithChanges();

  await stashChanges(scope);

  expect(runGit('status', '--short')).toBe(expectedStatus);
});

test('a restore brings back the files and the index', async () => {
  const { directory, stashChanges, stashes } = await startWithChanges();
  const expectedState = readRepositoryState(directory);

  await stashes.restoreStash(await stashChanges());

  expect(readRepositoryState(directory)).toEqual(expectedState);
});

test('stashing does not delete a new directory to bring back the file that it replaced', async () => {
  const { directory, stashChanges, writeText } = await startWithChanges();
  rmSync(`${directory}/b.txt`);
  await writeText('b.txt/inner.txt', 'new\n');
  const expectedState = readRepositoryState(directory);

  await stashChanges('tracked');

  expect(readRepositoryState(directory)).toEqual(expectedState);
});

test.each<[string, string, (fixture: GitFixture) => unknown]>([
  ['a changed file', 'a.txt', ({ writeText }) => writeText('a.txt', 'later\n')],
  ['a new file', 'new.txt', ({ writeText }) => writeText('new.txt', 'later\n')],
  [
    'an ignored file',
    'new.txt',
    ({ directory }) => writeFiles(directory, { 'new.txt': '', '.gitignore': 'new.txt' }),
  ],
  ['a staged change', 'b.txt', ({ runGit }) => runGit('rm', 'b.txt')],
])('a restore over %s names it and changes nothing', async (_description, path, changeFiles) => {
  const fixture = await startWithChanges();
  const stash = await fixture.stashChanges();
  await changeFiles(fixture);
  const expectedState = readRepositoryState(fixture.directory);

  await fixture.stashes.restoreStash(stash);

  expect(fixture.app.stores.feedback.getState().toast?.message).toContain(path);
  expect(readRepositoryState(fixture.directory)).toEqual(expectedState);
});

test('a restore does not overwrite a file that has been untracked and ignored since', async () => {
  const { directory, runGit, stashChanges, stashes, writeText } = await startWithChanges();
  const stash = await stashChanges();
  runGit('rm', 'a.txt');
  commitAllFiles(directory, 'Ignore a', { '.gitignore': 'a.txt\n' });
  await writeText('a.txt', 'ignored\n');
  const expectedState = readRepositoryState(directory);

  await stashes.restoreStash(stash);

  expect(readRepositoryState(directory)).toEqual(expectedState);
});

describe('with 100 KB free', () => {
  test('stashing is refused', async () => {
    const { getToast, services, stashChanges } = await startWithChanges();
    services.device.state.freeStorageBytes = 100_000;

    await stashChanges();

    expect(getToast()).toMatch(/This needs .* of storage/);
  });

  test('a restore is refused', async () => {
    const { getToast, services, stashChanges, stashes } = await startWithChanges();
    const stash = await stashChanges();
    services.device.state.freeStorageBytes = 100_000;

    await stashes.restoreStash(stash);

    expect(getToast()).toMatch(/This needs .* of storage/);
  });
});

test('a stash that conflicts with a later commit is applied and kept', async () => {
  const { directory, readGitTab, stashChanges, stashes } = await startWithChanges();
  const stash = await stashChanges();
  commitAllFiles(directory, 'Change a', { 'a.txt': 'committed\n' });

  await stashes.restoreStash(stash);

  expect(await readGitTab()).toMatchObject({
    stashCount: 1,
    changes: [{ path: 'a.txt', kind: 'conflicted' }, { path: 'new.txt' }],
  });
});

test('Delete drops the stash that was shown, after the terminal has added another', async () => {
  const { app, runGit, stashChanges, stashes, writeText } = await startWithChanges();
  const stash = await stashChanges();
  await writeText('b.txt', '');
  runGit('stash', 'push', '--message=Later');

  await Promise.all([stashes.deleteStash(stash), respondToDialog(app, 'confirm')]);

  expect(runGit('stash', 'list', '--format=%s')).toBe('On main: Later');
});
