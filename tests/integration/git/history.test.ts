import { readFileSync } from 'node:fs';

import { readDiff } from '@/api/git/diff';
import { readCommitFiles } from '@/api/git/history';
import { describeLocalWork } from '@/stores/git/describeLocalWork';
import { startCommittedRepository, startEmptyRepository } from '@tests/support/git/gitProject';
import { commitAllFiles } from '@tests/support/git/hostGit';

describe('history', () => {
  test('lists commits, newest first', async () => {
    const { directory, readGitTab } = await startCommittedRepository();
    commitAllFiles(directory, 'Empty a\n\nIt was wrong.', { 'a.txt': '' });

    expect((await readGitTab()).commits).toMatchObject([
      { subject: 'Empty a', body: 'It was wrong.', authorName: 'Ferris' },
      { subject: 'Initial commit', body: '' },
    ]);
  });

  test('loads older commits on request', async () => {
    const { app, runGit, readGitTab } = await startCommittedRepository();
    for (let index = 0; index < 20; index++) runGit('commit', '--allow-empty', '--message=Empty');
    expect((await readGitTab()).hasMoreCommits).toBe(true);

    await app.stores.git.getState().showMoreCommits();

    expect(app.stores.git.getState().details?.commits).toHaveLength(21);
  });

  test("shows a commit's changes to one of its files", async () => {
    const { directory, readGitTab } = await startCommittedRepository();
    commitAllFiles(directory, 'Change both', { 'a.txt': 'one\n', 'b.txt': '' });
    const { repository, headHash } = await readGitTab();

    const { changes } = await readCommitFiles(repository, headHash!);
    const { hunks } = await readDiff(repository, { change: changes[0]!, commitHash: headHash });

    expect(hunks).toMatchObject([{ removedLines: ['two\n'], addedLines: [] }]);
  });
});

describe('patch', () => {
  test('git am recreates the unpushed commits, binary files included', async () => {
    const { actions, directory, runGit, services } = await startCommittedRepository();
    commitAllFiles(directory, 'Change a', { 'a.txt': 'changed text\n' });
    commitAllFiles(directory, 'Add data', { data: '\0\x01' });
    const expectedLog = runGit('log', '--format=%s %T');

    await actions.sharePatch();

    runGit('switch', '--detach', 'origin/main');
    runGit('am', services.documents.state.sharedFiles[0]!.path);
    expect(runGit('log', '--format=%s %T')).toBe(expectedLog);
  });

  test.each([1, 2])('holds only commit number %i from the top', async (index) => {
    const { actions, directory, readGitTab, services } = await startCommittedRepository();
    commitAllFiles(directory, 'Empty a', { 'a.txt': '' });
    commitAllFiles(directory, 'Empty b', { 'b.txt': '' });
    const commit = (await readGitTab()).commits[index]!;

    await actions.sharePatch(commit);

    const patch = readFileSync(services.documents.state.sharedFiles[0]!.path, 'utf8');
    expect(patch.match(/^Subject: .*/gm)).toEqual([`Subject: [PATCH] ${commit.subject}`]);
  });
});

describe('the delete warning', () => {
  function getWarning({ app, project }: Awaited<ReturnType<typeof startEmptyRepository>>) {
    return describeLocalWork(app.system, app.stores.openFiles, project);
  }

  test('is absent when everything is pushed', async () => {
    expect(await getWarning(await startCommittedRepository())).toBeNull();
  });

  test('counts the files of a repository that has no commit', async () => {
    expect(await getWarning(await startEmptyRepository())).toMatch(/: \d uncommitted files\.$/);
  });

  test('counts unpushed commits on another branch', async () => {
    const fixture = await startCommittedRepository();
    fixture.runGit('switch', '--create', 'feature');
    commitAllFiles(fixture.directory, 'Empty a', { 'a.txt': '' });
    fixture.runGit('switch', 'main');

    expect(await getWarning(fixture)).toContain('1 unpushed commit');
  });

  test('counts stashes', async () => {
    const fixture = await startCommittedRepository();
    await fixture.writeText('a.txt', '');
    fixture.runGit('stash');

    expect(await getWarning(fixture)).toContain('1 stashed change');
  });
});
