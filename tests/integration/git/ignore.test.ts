import { startCommittedRepository } from '@tests/support/git/gitProject';
import { readRepositoryState } from '@tests/support/git/repositoryState';
import { writeFiles } from '@tests/support/hostFiles';
import { respondToDialog } from '@tests/support/testApp';

test('a pattern matches its own file alone, whatever the name', async () => {
  const { actions, directory, readGitTab } = await startCommittedRepository();
  const ignoredPaths = ['.env', '*.rs', '[c]', '#x', '!y', 'space ', 'back\\slash', 'a\nb'];
  const otherPaths = ['c', 'main.rs', 'space', 'src/.env'];
  for (const path of [...ignoredPaths, ...otherPaths]) writeFiles(directory, { [path]: '' });

  for (const path of ignoredPaths) await actions.ignoreFile(path);

  expect((await readGitTab()).changes.map(({ path }) => path)).toEqual([
    '.gitignore',
    ...otherPaths,
  ]);
});

test('the line follows a last line without a break, in the same line ending', async () => {
  const { actions, directory, readText } = await startCommittedRepository();
  writeFiles(directory, { '.gitignore': '/target\r\n*.log', '.env': '' });

  await actions.ignoreFile('.env');

  expect(await readText('.gitignore')).toBe('/target\r\n*.log\r\n/.env\r\n');
});

test('a directory can be ignored, with its staged new files', async () => {
  const { actions, app, directory, runGit } = await startCommittedRepository();
  writeFiles(directory, { 'out/debug/a': '', 'out/b': '' });
  runGit('add', 'out/b');

  await Promise.all([actions.ignoreFile('out/debug/a'), respondToDialog(app, 'out/')]);

  expect(runGit('status', '--short')).toBe(' M .gitignore');
});

test('a new file can be ignored after it was staged and then edited', async () => {
  const { actions, runGit, writeText } = await startCommittedRepository();
  await writeText('.env', 'KEY=1');
  runGit('add', '.env');
  await writeText('.env', 'KEY=22');

  await actions.ignoreFile('.env');

  expect(runGit('status', '--short')).toBe(' M .gitignore');
});

test('a file that a nearer .gitignore includes changes nothing', async () => {
  const { actions, app, directory } = await startCommittedRepository();
  writeFiles(directory, { 'src/.gitignore': '!.env', 'src/.env': '' });
  const expectedState = readRepositoryState(directory);

  await Promise.all([actions.ignoreFile('src/.env'), respondToDialog(app, 'src/.env')]);

  expect(readRepositoryState(directory)).toEqual(expectedState);
});
