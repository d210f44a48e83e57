import { listIncludedPaths } from '@/api/git/operationFiles';
import { CONFLICTING_EDITS, startWithBranches } from '@tests/support/git/divergedRepository';
import { commitAllFiles } from '@tests/support/git/hostGit';
import { installHook, readRepositoryState } from '@tests/support/git/repositoryState';
import { writeFiles } from '@tests/support/hostFiles';
import { respondToDialog } from '@tests/support/testApp';

/** `git add .` has resolved the merge, and staged two older changes, of which `.env` is unselected. */
async function startWithAllFilesStaged() {
  const fixture = await startWithBranches({
    main: CONFLICTING_EDITS.main,
    feature: { ...CONFLICTING_EDITS.feature, 'incoming.txt': '' },
  });
  const { app, directory, project } = fixture;
  writeFiles(directory, { '.env': 'KEY=1\n', 'b.txt': 'uncommitted\n' });
  app.stores.commitDrafts.getState().setSelection(project.id, ['.env'], 'none');
  const initialState = readRepositoryState(directory);
  await fixture.mergeFeature();
  await fixture.writeText('a.txt', 'resolved\n');
  fixture.runGit('add', '.');
  return { ...fixture, initialState };
}

test('Abort keeps the changes that are not part of the merge', async () => {
  const { actions, app, directory, initialState } = await startWithAllFilesStaged();

  await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

  expect(readRepositoryState(directory)).toEqual(initialState);
});

test.each([
  ['the resolve strategy', ['--strategy=resolve', 'feature']],
  ['two branches', ['other', 'feature']],
])('Abort of a merge with %s keeps the changes that are not part of it', async (_name, args) => {
  const { actions, app, directory, runGit } = await startWithBranches({
    main: CONFLICTING_EDITS.main,
    feature: { ...CONFLICTING_EDITS.feature, 'incoming.txt': '' },
  });
  runGit('switch', '--create', 'other', 'main^');
  writeFiles(directory, { 'other.txt': '' });
  commitAllFiles(directory, 'Edit on other');
  runGit('switch', 'main');
  writeFiles(directory, { '.env': 'KEY=1\n' });
  const initialState = readRepositoryState(directory);
  expect(() => runGit('merge', ...args)).toThrow();
  runGit('add', '.');

  await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

  expect(readRepositoryState(directory)).toEqual(initialState);
});

test('Abort of git am keeps the changes that are not part of the patch', async () => {
  const { actions, app, directory, runGit, writeText } = await startWithBranches({
    main: CONFLICTING_EDITS.main,
    feature: { ...CONFLICTING_EDITS.feature, 'b.txt': null, 'renamed.txt': 'b\n' },
  });
  writeFiles(directory, { '.env': 'KEY=1\n', 'src/main.rs': '// uncommitted\n' });
  const initialState = readRepositoryState(directory);
  runGit('format-patch', '--output=.git/feature.patch', 'main..feature');
  expect(() => runGit('am', '--3way', '.git/feature.patch')).toThrow();
  await writeText('a.txt', 'resolved\n');
  runGit('add', '.');

  await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

  expect(readRepositoryState(directory)).toEqual(initialState);
});

test('Abort of a rebase that has stopped between two commits keeps a staged new file', async () => {
  const { actions, app, directory, runGit } = await startWithBranches(CONFLICTING_EDITS);
  writeFiles(directory, { '.env': 'KEY=1\n' });
  const initialState = readRepositoryState(directory);
  runGit('-c', 'sequence.editor=echo break >', 'rebase', '--interactive', 'feature');
  runGit('add', '.');

  await Promise.all([actions.abortMerge(), respondToDialog(app, 'confirm')]);

  expect(readRepositoryState(directory)).toEqual(initialState);
});

test('Finish merge leaves out an unselected file', async () => {
  const { actions, runGit } = await startWithAllFilesStaged();

  await actions.finishMerge();

  expect(runGit('status', '--short')).toBe('?? .env');
});

test('Finish merge includes the files of the merge, selected or not', async () => {
  const { actions, app, project, runGit } = await startWithAllFilesStaged();
  app.stores.commitDrafts.getState().setSelection(project.id, ['a.txt', 'incoming.txt'], 'none');

  await actions.finishMerge();

  expect(runGit('status', '--short', 'a.txt', 'incoming.txt')).toBe('');
});

test('Finish merge leaves every file staged when a hook fails', async () => {
  const { actions, directory } = await startWithAllFilesStaged();
  installHook(directory, 'pre-commit', 'exit 1');
  const expectedState = readRepositoryState(directory);

  await actions.finishMerge();

  expect(readRepositoryState(directory)).toEqual(expectedState);
});

test('the files that the tab lists as part of the merge are the ones that it commits', async () => {
  const { actions, readGitTab, runGit } = await startWithAllFilesStaged();
  const { repository } = await readGitTab();
  const paths = await listIncludedPaths(repository, 'merge', new Map([['.env', 'none']]));

  await actions.finishMerge();

  expect(new Set(runGit('diff', '--name-only', 'HEAD^', 'HEAD').split('\n'))).toEqual(paths);
});
