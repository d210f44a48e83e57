import { rmSync } from 'node:fs';

import { createBackendServices } from '@tests/support/backend';
import { startEmptyRepository } from '@tests/support/git/gitProject';
import { startGitServer } from '@tests/support/git/gitServer';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { respondToDialog } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

/**
 * The current branch, `main`, has the old commit of the submodule `library`. `next` has a new
 * commit that is only on the server, and `bare` has no submodule.
 */
async function startWithSubmodule() {
  const services = await createBackendServices();
  const server = await startGitServer(services);
  const fixture = await startEmptyRepository(services);
  const { directory, runGit } = fixture;
  const remoteDirectory = server.addRepository('library', {
    '.gitignore': 'Cargo.lock',
    'lib.rs': 'old',
    'util.rs': '',
  });

  commitAllFiles(directory, 'Initial commit');
  runGit('branch', 'bare');
  runGit('clone', remoteDirectory);
  runGit('-C', 'library', 'remote', 'set-url', 'origin', server.getUrl('library'));
  runGit('submodule', 'add', server.getUrl('library'));
  runGit('submodule', 'absorbgitdirs');
  commitAllFiles(directory, 'Add the library');

  commitAllFiles(remoteDirectory, 'Update', {
    '.gitignore': '',
    'Cargo.lock': '',
    'lib.rs': 'new',
    'new.rs': '',
  });
  const newHash = runHostGit(remoteDirectory, 'rev-parse', 'HEAD');
  runGit('switch', '--create', 'next');
  runGit('update-index', '--cacheinfo', `160000,${newHash},library`);
  runGit('commit', '--message=Update the library');
  runGit('switch', 'main');

  return {
    ...fixture,
    server,
    fetchNewCommit: () => runGit('-C', 'library', 'fetch', remoteDirectory),
    disconnectNetwork: () => {
      services.device.state.isOnline = false;
      server.dropConnections();
    },
    /** Leaves the project as a clone of `bare` is. */
    removeSubmodule: () => {
      runGit('submodule', 'deinit', 'library');
      runGit('switch', 'bare');
      rmSync(`${directory}/.git/modules`, { recursive: true });
    },
  };
}

describe('a switch to another commit of a submodule', () => {
  test('downloads the commit and checks it out', async () => {
    const { actions, readGitTab, readText } = await startWithSubmodule();

    await actions.switchBranch('next');

    expect(await readText('library/lib.rs')).toBe('new');
    expect(await readGitTab()).toMatchObject({ branchName: 'next', changes: [] });
  });

  test('works for a branch that only the remote has', async () => {
    const { actions, readText, runGit } = await startWithSubmodule();
    runGit('remote', 'add', 'origin', '.');
    runGit('update-ref', 'refs/remotes/origin/release', 'next');

    await actions.switchBranch('release');

    expect(await readText('library/lib.rs')).toBe('new');
  });

  test('works offline when the commit is on the phone', async () => {
    const { actions, disconnectNetwork, fetchNewCommit, getToast, readText } =
      await startWithSubmodule();
    fetchNewCommit();
    disconnectNetwork();

    await actions.switchBranch('next');

    expect(getToast()).toBeUndefined();
    expect(await readText('library/lib.rs')).toBe('new');
  });

  test('is refused offline when the commit is not on the phone', async () => {
    const { actions, disconnectNetwork, getToast, readGitTab } = await startWithSubmodule();
    disconnectNetwork();

    await actions.switchBranch('next');

    expect(getToast()).toContain('Connect to the internet to download the submodule “library”');
    expect(await readGitTab()).toMatchObject({ branchName: 'main', changes: [] });
  });

  test('changes nothing when its download is cancelled', async () => {
    const { app, actions, getToast, readGitTab, runGit, server } = await startWithSubmodule();
    runGit('-C', 'library', 'remote', 'set-url', 'origin', server.getUrl('stalled'));
    const isSwitched = actions.switchBranch('next');
    await waitUntil(() => server.requestedNames.includes('stalled'));

    app.stores.cancellableTask.getState().cancelTask();

    expect(await isSwitched).toBe(false);
    expect(getToast()).toBeUndefined();
    expect(await readGitTab()).toMatchObject({ branchName: 'main', changes: [] });
  });

  test.each([
    ['an edit to a file that it changes', 'lib.rs'],
    ['an edit to another file', 'util.rs'],
    ['a new file', 'new.rs'],
    ['an ignored file that it adds', 'Cargo.lock'],
  ])('is refused, and keeps %s', async (_description, fileName) => {
    const { actions, getToast, readGitTab, readText, writeText } = await startWithSubmodule();
    await writeText(`library/${fileName}`, 'uncommitted');

    await actions.switchBranch('next');

    expect(getToast()).toMatch(/^Cannot switch branch: .*submodule “library”/);
    expect((await readGitTab()).branchName).toBe('main');
    expect(await readText(`library/${fileName}`)).toBe('uncommitted');
  });

  test('is refused when the submodule is at a commit that the project does not record', async () => {
    const { actions, directory, readText } = await startWithSubmodule();
    commitAllFiles(`${directory}/library`, 'Edit', { 'lib.rs': 'committed' });

    expect(await actions.switchBranch('next')).toBe(false);

    expect(await readText('library/lib.rs')).toBe('committed');
  });

  test('restores the submodule when the switch itself is refused', async () => {
    const { actions, readText, runGit, writeText } = await startWithSubmodule();
    await writeText('a.txt', 'committed');
    runGit('commit', '--all', '--message=Change a');
    await writeText('a.txt', 'uncommitted');

    expect(await actions.switchBranch('next')).toBe(false);

    expect(await readText('library/lib.rs')).toBe('old');
    expect(runGit('-C', 'library', 'branch', '--show-current')).toBe('main');
  });

  test('updates a submodule inside it', async () => {
    const { actions, directory, readText, runGit, server } = await startWithSubmodule();
    runGit('-C', 'library', 'clone', server.addRepository('nested', { 'lib.rs': 'old' }));
    runGit('-C', 'library', 'submodule', 'add', server.getUrl('nested'));
    commitAllFiles(`${directory}/library`, 'Add nested');
    commitAllFiles(directory, 'Add nested');
    runGit('switch', '--create', 'feature');
    commitAllFiles(`${directory}/library/nested`, 'Update', { 'lib.rs': 'new' });
    commitAllFiles(`${directory}/library`, 'Update nested');
    commitAllFiles(directory, 'Update nested');

    await actions.switchBranch('main');

    expect(await readText('library/nested/lib.rs')).toBe('old');
  });

  test('is allowed when the submodule is at that commit already', async () => {
    const { actions, runGit } = await startWithSubmodule();
    runGit('switch', 'next');

    expect(await actions.switchBranch('main')).toBe(true);
  });
});

test('a switch preserves the edits in a submodule that it does not change', async () => {
  const { actions, readText, runGit, writeText } = await startWithSubmodule();
  runGit('branch', 'feature');
  await writeText('library/lib.rs', 'uncommitted');

  expect(await actions.switchBranch('feature')).toBe(true);

  expect(await readText('library/lib.rs')).toBe('uncommitted');
});

describe('a switch to a branch that adds a submodule', () => {
  test('clones it', async () => {
    const { actions, readText, removeSubmodule } = await startWithSubmodule();
    removeSubmodule();

    await actions.switchBranch('main');

    expect(await readText('library/lib.rs')).toBe('old');
  });

  test('offline, succeeds and says that it is missing', async () => {
    const { actions, disconnectNetwork, getToast, removeSubmodule } = await startWithSubmodule();
    removeSubmodule();
    disconnectNetwork();

    expect(await actions.switchBranch('main')).toBe(true);

    expect(getToast()).toContain('Connect to the internet to download the submodule “library”');
  });

  test('updates the directory that an earlier switch left', async () => {
    const { actions, readText } = await startWithSubmodule();
    await actions.switchBranch('bare');

    await actions.switchBranch('next');

    expect(await readText('library/lib.rs')).toBe('new');
  });
});

describe('a merge', () => {
  test('downloads and checks out the submodule’s new commit', async () => {
    const { actions, directory, readText, runGit } = await startWithSubmodule();
    commitAllFiles(directory, 'Edit a', { 'a.txt': '' });

    await actions.mergeRef('refs/heads/next');

    expect(await readText('library/lib.rs')).toBe('new');
    expect(runGit('status', '--short')).toBe('');
  });

  test('that is aborted moves the submodule back', async () => {
    const { app, actions, readText, runGit, writeText } = await startWithSubmodule();
    for (const branchName of ['next', 'main']) {
      runGit('switch', branchName);
      await writeText('a.txt', branchName);
      runGit('commit', '--message=Edit a', 'a.txt');
    }
    await actions.mergeRef('refs/heads/next');
    expect(await readText('library/lib.rs')).toBe('new');

    await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

    expect(await readText('library/lib.rs')).toBe('old');
  });

  test('of two commits of the submodule checks out the chosen one', async () => {
    const { actions, directory, readText, runGit } = await startWithSubmodule();
    commitAllFiles(`${directory}/library`, 'Edit', { 'lib.rs': 'mine' });
    commitAllFiles(directory, 'Update the library');
    await actions.mergeRef('refs/heads/next');
    await actions.openConflict('library');

    await actions.keepSide('theirs');
    await actions.finishMerge();

    expect(await readText('library/lib.rs')).toBe('new');
    expect(runGit('status', '--short')).toBe('');
  });
});

describe('a commit', () => {
  test.each([true, false])(
    'does not revert a submodule after a pull in the terminal: isFetched=%s',
    async (isFetched) => {
      const { actions, fetchNewCommit, runGit } = await startWithSubmodule();
      if (isFetched) fetchNewCommit();
      runGit('pull', '--no-recurse-submodules', '.', 'next');

      await expect(actions.commitFiles(['library'], 'All')).rejects.toThrow('git submodule update');
    },
  );

  test('records a new commit of a submodule', async () => {
    const { actions, directory, readGitTab } = await startWithSubmodule();
    commitAllFiles(`${directory}/library`, 'Edit', { 'lib.rs': 'committed' });

    await actions.commitFiles(['library'], 'Update the library');

    expect((await readGitTab()).changes).toEqual([]);
  });

  test('records an older commit of a submodule once it is staged', async () => {
    const { actions, readGitTab, runGit } = await startWithSubmodule();
    runGit('switch', 'next');
    runGit('add', 'library');

    await actions.commitFiles(['library'], 'Downgrade the library');

    expect((await readGitTab()).changes).toEqual([]);
  });

  test('does not add a submodule that a switch left behind', async () => {
    const { actions } = await startWithSubmodule();
    await actions.switchBranch('bare');

    await expect(actions.commitFiles(['library/'], 'All')).rejects.toThrow('separate repository');
  });
});
