import { readBranches } from '@/api/git/branches';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { startWithBranches } from '@tests/support/git/divergedRepository';
import { startCommittedRepository, startEmptyRepository } from '@tests/support/git/gitProject';
import { commitAllFiles } from '@tests/support/git/hostGit';
import { respondToDialog } from '@tests/support/testApp';

const startWithFeatureBranch = () => startWithBranches({ feature: { 'a.txt': 'feature text\n' } });

describe('the branch list', () => {
  test('has a remote branch once, after the local ones', async () => {
    const { runGit, readGitTab } = await startCommittedRepository();
    runGit('update-ref', 'refs/remotes/origin/docs', 'HEAD');
    runGit('remote', 'set-head', 'origin', 'main');

    expect(await readBranches((await readGitTab()).repository)).toEqual([
      { name: 'main', isRemote: false, refs: ['refs/heads/main'] },
      { name: 'docs', isRemote: true, refs: ['refs/remotes/origin/docs'] },
    ]);
  });

  test('of a new project has main, before its first commit', async () => {
    const { readGitTab } = await startEmptyRepository();

    expect(await readBranches((await readGitTab()).repository)).toMatchObject([{ name: 'main' }]);
  });
});

test.each([
  ['main', 'already exists'],
  ['main/sub', 'beside your branch main'],
  ['my fix', 'does not allow this name'],
  ['--force', 'does not allow this name'],
])('refuses to create %j', async (name, expectedMessage) => {
  const { actions } = await startCommittedRepository();

  await expect(actions.createBranch(name)).rejects.toThrow(expectedMessage);
});

describe('a switch', () => {
  test('creates a branch that only the remote has', async () => {
    const { actions, runGit, readGitTab } = await startCommittedRepository();
    runGit('update-ref', 'refs/remotes/origin/docs', 'HEAD');

    await actions.switchBranch('docs');

    expect((await readGitTab()).branchName).toBe('docs');
  });

  test('reloads the open file', async () => {
    const { app, actions, directory } = await startWithFeatureBranch();
    await app.stores.openFiles.getState().openFile(`${directory}/a.txt`);

    await actions.switchBranch('feature');

    expect(selectActiveFile(app.stores.openFiles.getState())?.content.toString()).toBe(
      'feature text\n',
    );
  });

  test('that would overwrite changes is refused, and names the file', async () => {
    const { actions, getToast, readText, writeText } = await startWithFeatureBranch();
    await writeText('a.txt', 'uncommitted');

    await actions.switchBranch('feature');

    expect(getToast()).toContain('would overwrite your changes to a.txt');
    expect(await readText('a.txt')).toBe('uncommitted');
  });

  test('that would overwrite unsaved edits is refused', async () => {
    const { actions, readText, typeUnsavedText } = await startWithFeatureBranch();
    await typeUnsavedText('a.txt', 'unsaved ');

    expect(await actions.switchBranch('feature')).toBe(false);

    expect(await readText('a.txt')).toBe('unsaved one\ntwo\n');
  });

  test('that would orphan commits is refused', async () => {
    const { actions, directory, runGit } = await startCommittedRepository();
    runGit('switch', '--detach');
    commitAllFiles(directory, 'Empty a', { 'a.txt': '' });

    expect(await actions.switchBranch('main')).toBe(false);
  });
});

describe('deleting a branch', () => {
  test('asks about the commits that only it has', async () => {
    const { app, actions, runGit } = await startWithFeatureBranch();

    const [dialog] = await Promise.all([
      respondToDialog(app, null),
      actions.deleteBranch('feature'),
    ]);

    expect(dialog.message).toContain('You will lose 1 commit');
    expect(runGit('branch')).toContain('feature');
  });

  test('that is merged loses no commit', async () => {
    const { app, actions, runGit } = await startWithFeatureBranch();
    runGit('merge', 'feature');

    const [dialog] = await Promise.all([
      respondToDialog(app, 'confirm'),
      actions.deleteBranch('feature'),
    ]);

    expect(dialog.message).not.toContain('lose');
    expect(runGit('branch')).toBe('* main');
  });
});
