import { readFileSync } from 'node:fs';

import { selectActiveSession } from '@/stores/terminal/terminalStore';
import { createBackendServices } from '@tests/support/backend';
import { startEmptyRepository } from '@tests/support/git/gitProject';
import { startGitServer } from '@tests/support/git/gitServer';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { readRepositoryState } from '@tests/support/git/repositoryState';
import { readBufferText, startTestSession } from '@tests/support/terminal';
import { respondToDialog } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

/** The server has one commit that the project has not fetched. */
async function startBehindServer() {
  const services = await createBackendServices();
  const server = await startGitServer(services);
  const fixture = await startEmptyRepository(services);
  const { directory, runGit } = fixture;
  const remoteDirectory = server.addRepository('demo');
  commitAllFiles(directory, 'Initial commit');
  runHostGit(remoteDirectory, 'fetch', directory);
  runHostGit(remoteDirectory, 'reset', '--hard', 'FETCH_HEAD');
  runGit('remote', 'add', '--fetch', 'origin', remoteDirectory);
  runGit('branch', '--set-upstream-to=origin/main');
  runGit('remote', 'set-url', 'origin', server.getUrl('demo'));
  commitAllFiles(remoteDirectory, 'Edit on the server', { 'a.txt': 'server\n' });
  return { ...fixture, server, remoteDirectory };
}

describe('Update', () => {
  test('fast-forwards, and keeps uncommitted changes', async () => {
    const { actions, getToast, runGit, writeText } = await startBehindServer();
    await writeText('b.txt', 'uncommitted');

    await actions.updateBranch();

    expect(getToast()).toBe('Merged 1 commit from origin/main.');
    expect(runGit('status', '--short', '--branch')).toBe('## main...origin/main\n M b.txt');
  });

  test('merges when both sides have commits', async () => {
    const { actions, directory, readGitTab } = await startBehindServer();
    commitAllFiles(directory, 'Edit here', { 'b.txt': '' });

    await actions.updateBranch();

    expect((await readGitTab()).remote?.upstream).toMatchObject({ aheadCount: 2, behindCount: 0 });
  });

  test('that would overwrite a change only counts the new commits', async () => {
    const { actions, readGitTab, readText, writeText } = await startBehindServer();
    await writeText('a.txt', 'uncommitted');

    expect(await actions.updateBranch()).toBe(false);

    expect((await readGitTab()).remote?.upstream).toMatchObject({ aheadCount: 0, behindCount: 1 });
    expect(await readText('a.txt')).toBe('uncommitted');
  });

  test('only fetches on a branch that the server does not have', async () => {
    const { actions, getToast, runGit } = await startBehindServer();
    runGit('switch', '--create', 'local');

    await actions.updateBranch();

    expect(getToast()).toContain('nothing was merged');
    expect(runGit('log', '--format=%s', 'HEAD..origin/main')).toBe('Edit on the server');
  });

  test.each([
    ['private', 'Only public repositories can be updated.'],
    ['insecure', 'redirects to an insecure address'],
    ['broken', 'The server has a problem.'],
  ])(
    'explains the answer of the repository %j, and changes nothing',
    async (name, expectedMessage) => {
      const { actions, directory, getToast, runGit, server } = await startBehindServer();
      runGit('remote', 'set-url', 'origin', server.getUrl(name));
      const expectedState = readRepositoryState(directory);

      await actions.updateBranch();

      expect(getToast()).toContain(expectedMessage);
      expect(readRepositoryState(directory)).toEqual(expectedState);
    },
  );

  test.each(['http://', 'https://token@'])(
    'does not contact an address that starts with %s',
    async (prefix) => {
      const { actions, getToast, runGit, server } = await startBehindServer();
      runGit('remote', 'set-url', 'origin', server.getUrl('demo').replace('https://', prefix));

      await actions.updateBranch();

      expect(getToast()).toContain('origin is not a public HTTPS address');
      expect(server.requestedNames).toEqual([]);
    },
  );

  test.each([
    [{ isOnline: false }, 'You are offline'],
    [{ freeStorageBytes: 100_000 }, 'of storage'],
  ])('downloads nothing on a phone with %j', async (deviceState, expectedMessage) => {
    const { actions, getToast, server, services } = await startBehindServer();
    Object.assign(services.device.state, deviceState);

    await actions.updateBranch();

    expect(getToast()).toContain(expectedMessage);
    expect(server.requestedNames).toEqual([]);
  });

  test('changes nothing when it is cancelled', async () => {
    const { app, actions, directory, runGit, server } = await startBehindServer();
    runGit('remote', 'set-url', 'origin', server.getUrl('stalled'));
    const expectedState = readRepositoryState(directory);
    const isUpdated = actions.updateBranch();
    await waitUntil(() => server.requestedNames.includes('stalled'));

    app.stores.cancellableTask.getState().cancelTask();

    expect(await isUpdated).toBe(false);
    expect(readRepositoryState(directory)).toEqual(expectedState);
  });
});

describe('in the terminal', () => {
  test.each([
    ['merges diverged branches', 'git pull --no-edit', 1],
    ['follows the user’s own setting', 'git config --global pull.rebase true && git pull', 0],
  ])('git pull %s', async (_description, command, expectedMergeCount) => {
    const { app, directory, project, readText, runGit } = await startBehindServer();
    commitAllFiles(directory, 'Edit here', { 'b.txt': '' });
    const { enterLine, waitForText } = await startTestSession(app, project);

    enterLine(`${command}; echo exit=$?`);
    await waitForText(/exit=\d/);

    expect(await readText('a.txt')).toBe('server\n');
    expect(Number(runGit('rev-list', '--count', '--merges', 'HEAD'))).toBe(expectedMergeCount);
  });

  test('Push types the command, and Enter pushes a new branch', async () => {
    const { app, actions, directory, runGit } = await startEmptyRepository();
    const remoteDirectory = `${app.system.directories.data}/remote`;
    commitAllFiles(directory, 'Initial commit');
    runGit('init', '--bare', remoteDirectory);
    runGit('remote', 'add', 'origin', remoteDirectory);

    await actions.pushInTerminal();
    const { pty } = selectActiveSession(app.stores.terminal.getState())!;
    await waitUntil(() => readBufferText(pty.emulator).endsWith('$ git push'));
    expect(runHostGit(remoteDirectory, 'branch')).toBe('');
    pty.sendKeys([{ key: 'Enter' }]);
    await waitUntil(() => readBufferText(pty.emulator).endsWith('$'));

    expect(runGit('status', '--short', '--branch')).toBe('## main...origin/main');
  });
});

test('commits that include a merge are shared as a bundle, which git pull reads', async () => {
  const { app, actions, directory, remoteDirectory, runGit, services } = await startBehindServer();
  commitAllFiles(directory, 'Edit here', { 'b.txt': 'phone' });
  await actions.updateBranch();

  await Promise.all([actions.sharePatch(), respondToDialog(app, 'confirm')]);

  runHostGit(remoteDirectory, 'pull', services.documents.state.sharedFiles[0]!.path);
  expect(runHostGit(remoteDirectory, 'rev-parse', 'HEAD')).toBe(runGit('rev-parse', 'HEAD'));
  expect(readFileSync(`${remoteDirectory}/b.txt`, 'utf8')).toBe('phone');
});
