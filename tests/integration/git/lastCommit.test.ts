import { selectMessages } from '@/stores/git/commitDraftsStore';
import type { GitFixture } from '@tests/support/git/commitDraft';
import { startCommittedRepository, startEmptyRepository } from '@tests/support/git/gitProject';
import { commitAllFiles } from '@tests/support/git/hostGit';
import { readRepositoryState } from '@tests/support/git/repositoryState';
import { writeFiles } from '@tests/support/hostFiles';

const MESSAGE = 'Empty a\nin two lines\n\nIt was wrong.';

async function startWithUnpushedCommit(startRepository = startCommittedRepository) {
  const fixture = await startRepository();
  commitAllFiles(fixture.directory, MESSAGE, { 'a.txt': '' });
  return { ...fixture, commit: (await fixture.readGitTab()).commits[0]! };
}

test('Amend adds a file to the last commit', async () => {
  const { actions, commit, runGit, writeText } = await startWithUnpushedCommit();
  await writeText('b.txt', '');

  await actions.commitFiles(['b.txt'], 'Empty both', { amendedHash: commit.hash });

  expect(runGit('log', '--format=%s', '--name-only', 'origin/main..')).toBe(
    'Empty both\n\na.txt\nb.txt',
  );
});

test('Amend of the message alone leaves a staged file staged', async () => {
  const { actions, commit, runGit } = await startWithUnpushedCommit();
  runGit('rm', 'b.txt');

  await actions.commitFiles([], 'Reworded', { amendedHash: commit.hash });

  expect(runGit('log', '--format=%s', 'origin/main..')).toBe('Reworded');
  expect(runGit('status', '--short')).toBe('D  b.txt');
});

test('Undo restores HEAD and the index of before the commit, and keeps the files', async () => {
  const { actions, directory, readGitTab } = await startCommittedRepository();
  writeFiles(directory, { '.env': 'KEY=1\n', 'a.txt': '' });
  const expectedState = readRepositoryState(directory);
  await actions.commitFiles(['.env', 'a.txt'], 'Commit too much');

  await actions.undoCommit((await readGitTab()).commits[0]!);

  expect(readRepositoryState(directory)).toEqual(expectedState);
});

test('Undo keeps a version that was staged after the commit', async () => {
  const { actions, commit, runGit, writeText } = await startWithUnpushedCommit();
  await writeText('a.txt', 'staged');
  runGit('add', 'a.txt');

  await actions.undoCommit(commit);

  expect(runGit('show', ':a.txt')).toBe('staged');
});

test('Undo puts the message before what the user has typed', async () => {
  const { actions, app, commit, project } = await startWithUnpushedCommit();
  const { commitDrafts } = app.stores;
  commitDrafts.getState().updateMessages(project.id, { message: 'Typed' });

  await actions.undoCommit(commit);

  expect(selectMessages(commitDrafts.getState(), project.id).message).toBe(`${MESSAGE}\n\nTyped`);
});

test('Undo of the first commit leaves the branch unborn', async () => {
  const { actions, commit, readGitTab } = await startWithUnpushedCommit(startEmptyRepository);

  await actions.undoCommit(commit);

  expect(await readGitTab()).toMatchObject({ branchName: 'main', headHash: null });
});

describe.each<[string, (fixture: GitFixture) => unknown]>([
  ['has been pushed', ({ runGit }) => runGit('fetch', 'origin')],
  ['is no longer the last', ({ runGit }) => runGit('commit', '--allow-empty', '--message=Later')],
  [
    'merge is in progress',
    ({ runGit, writeText }) => writeText('.git/MERGE_HEAD', runGit('rev-parse', 'HEAD^')),
  ],
])('the refusal "%s" changes nothing', (expectedMessage, changeRepository) => {
  async function startRefusedRewrite() {
    const fixture = await startWithUnpushedCommit();
    await changeRepository(fixture);
    return { ...fixture, expectedState: readRepositoryState(fixture.directory) };
  }

  test('for Amend', async () => {
    const { actions, commit, directory, expectedState } = await startRefusedRewrite();

    await expect(actions.commitFiles([], 'New', { amendedHash: commit.hash })).rejects.toThrow(
      expectedMessage,
    );

    expect(readRepositoryState(directory)).toEqual(expectedState);
  });

  test('for Undo', async () => {
    const { actions, app, commit, directory, expectedState } = await startRefusedRewrite();

    await actions.undoCommit(commit);

    expect(app.stores.feedback.getState().toast?.message).toContain(expectedMessage);
    expect(readRepositoryState(directory)).toEqual(expectedState);
  });
});
