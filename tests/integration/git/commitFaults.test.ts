import { rmSync, symlinkSync, writeFileSync } from 'node:fs';

import { noop } from 'es-toolkit';

import { commitSelection } from '@tests/support/git/commitDraft';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { installHook, readRepositoryState } from '@tests/support/git/repositoryState';
import { writeFiles } from '@tests/support/hostFiles';
import { startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

describe('a commit leaves no change behind', () => {
  test.each<[string, (directory: string) => void]>([
    [
      'a file replaced by a directory',
      (directory) => {
        rmSync(`${directory}/a.txt`);
        writeFiles(directory, { 'a.txt/inner.txt': '' });
      },
    ],
    [
      'a directory replaced by a file',
      (directory) => {
        rmSync(`${directory}/src`, { recursive: true });
        writeFiles(directory, { src: '' });
      },
    ],
    [
      'a directory replaced by a symlink',
      (directory) => {
        rmSync(`${directory}/src`, { recursive: true });
        writeFiles(directory, { 'code/main.rs': '' });
        symlinkSync('code', `${directory}/src`);
      },
    ],
    [
      'a Latin-1 file name',
      (directory) => writeFileSync(Buffer.from(`${directory}/caf\xe9.txt`, 'latin1'), 'x\n'),
    ],
  ])('of %s', async (_description, changeFiles) => {
    const fixture = await startCommittedRepository();
    changeFiles(fixture.directory);

    await commitSelection(fixture);

    expect(fixture.runGit('status', '--short')).toBe('');
  });

  test('of a file that a hook formats and stages', async () => {
    const fixture = await startCommittedRepository();
    installHook(fixture.directory, 'pre-commit', 'echo formatted > a.txt\ngit add a.txt');
    await fixture.writeText('a.txt', 'unformatted\n');

    await commitSelection(fixture);

    expect(fixture.runGit('show', 'HEAD:a.txt')).toBe('formatted');
    expect(fixture.runGit('status', '--short')).toBe('');
  });
});

test.each(['pre-commit', 'commit-msg'])('a failed %s hook changes nothing', async (hookName) => {
  const fixture = await startCommittedRepository();
  installHook(fixture.directory, hookName, 'echo Refused\nexit 1');
  writeFiles(fixture.directory, { '.env': 'KEY=1\n', 'a.txt': '' });
  const expectedState = readRepositoryState(fixture.directory);

  await expect(commitSelection(fixture)).rejects.toThrow('Refused');

  expect(readRepositoryState(fixture.directory)).toEqual(expectedState);
});

test('a new directory does not commit the unselected deletion of the file that it replaces', async () => {
  const { actions, directory } = await startCommittedRepository();
  rmSync(`${directory}/a.txt`);
  writeFiles(directory, { 'a.txt/inner.txt': '' });

  await expect(actions.commitFiles(['a.txt/inner.txt'], 'Add')).rejects.toThrow('Select both');
});

test('a new file does not commit the unselected deletion of the directory that it replaces', async () => {
  const { actions, directory } = await startCommittedRepository();
  rmSync(`${directory}/src`, { recursive: true });
  writeFiles(directory, { src: '' });

  await expect(actions.commitFiles(['src'], 'Add')).rejects.toThrow('src replaces src/main.rs.');
});

test('a saved author name that git refuses is asked for again', async () => {
  const fixture = await startCommittedRepository();
  await fixture.actions.saveIdentity({ name: '.', email: 'ada@example.com' });
  await fixture.writeText('a.txt', '');

  expect(await commitSelection(fixture)).toBe('needsIdentity');
});

test.each([
  ['pre-commit', '?? new.txt'],
  ['post-commit', ''],
])(
  'after the app ends during %s, the next action finds the status %j',
  async (hookName, expectedStatus) => {
    const fixture = await startCommittedRepository();
    installHook(fixture.directory, hookName, 'echo started > .git/hook-log\nexec sleep 600');
    writeFiles(fixture.directory, { 'new.txt': '', '.git/hook-log': '' });
    const commit = commitSelection(fixture).catch(noop);
    await waitUntil(async () => (await fixture.readText('.git/hook-log')) !== '');
    // A killed app runs no cleanup code.
    const deletePath = jest.spyOn(fixture.app.system.fileSystem, 'deletePath').mockResolvedValue();
    await fixture.app.system.processRunner.dispose();
    await commit;
    await fixture.app.dispose();
    deletePath.mockRestore();

    const { stores } = await startTestApp(fixture.services);
    await stores.branches.getState().createBranch('next');

    expect(fixture.runGit('status', '--short')).toBe(expectedStatus);
  },
);
