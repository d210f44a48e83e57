import { rmSync } from 'node:fs';

import { findGutterMarkers } from '@/lib/editor/decorations';
import { selectMessages } from '@/stores/git/commitDraftsStore';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { startCommittedRepository, startEmptyRepository } from '@tests/support/git/gitProject';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import { installHook } from '@tests/support/git/repositoryState';
import { readTree, writeFiles } from '@tests/support/hostFiles';
import { respondToDialog } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

type Fixture = Awaited<ReturnType<typeof startCommittedRepository>>;

async function insertUnsavedLine({ app, directory }: Fixture) {
  const { openFile, dispatchTransaction } = app.stores.openFiles.getState();
  await app.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
  dispatchTransaction((await openFile(`${directory}/a.txt`))!, {
    changes: { from: 4, insert: 'new\n' },
  });
}

async function discardFirstChange(
  { app, actions, readGitTab }: Fixture,
  response: string | null = 'confirm',
) {
  const { changes } = await readGitTab();
  await Promise.all([actions.discardChange(changes[0]!), respondToDialog(app, response)]);
}

describe('status', () => {
  test('lists each changed file with its line counts', async () => {
    const { directory, readGitTab } = await startCommittedRepository();
    writeFiles(directory, { 'a.txt': 'one\n2\n3\n', 'new dir/é.rs': 'x\ny' });
    rmSync(`${directory}/b.txt`);

    const { changes, lineCounts } = await readGitTab();

    expect(changes.map((change) => ({ ...change, ...lineCounts.get(change.path) }))).toEqual([
      { path: 'a.txt', kind: 'modified', addedCount: 2, removedCount: 1 },
      { path: 'b.txt', kind: 'deleted', addedCount: 0, removedCount: 1 },
      { path: 'new dir/é.rs', kind: 'untracked', addedCount: 2, removedCount: 0 },
    ]);
  });

  test('does not use a repository above a project whose own is broken', async () => {
    const { app, directory, readGitTab } = await startEmptyRepository();
    runHostGit(app.system.directories.data, 'init');
    rmSync(`${directory}/.git/HEAD`);

    await expect(readGitTab()).rejects.toThrow('not a git repository');
  });

  test('a new repository ignores build output', async () => {
    const { actions, directory, readGitTab, writeText } = await startEmptyRepository();
    for (const name of ['.git', '.gitignore']) rmSync(`${directory}/${name}`, { recursive: true });
    await writeText('target/artifact', '');

    await actions.initializeRepository();

    expect((await readGitTab()).changes.map(({ path }) => path)).not.toContain('target/artifact');
  });

  test('the gutter marks a line that is not saved yet', async () => {
    const fixture = await startCommittedRepository();
    const getMarkers = () =>
      findGutterMarkers(selectActiveFile(fixture.app.stores.openFiles.getState())!.editorState, {
        from: 0,
        to: 12,
      });
    await fixture.readGitTab();

    await insertUnsavedLine(fixture);

    await waitUntil(() => getMarkers().length > 0);
    expect(getMarkers()).toMatchObject([{ offset: 4, kind: 'added' }]);
  });

  test('the gutter of the pane without the focus is marked too', async () => {
    const { app, directory, readGitTab, writeText } = await startCommittedRepository();
    const getState = app.stores.openFiles.getState;
    await writeText('other.txt', '');
    await readGitTab();
    const fileId = (await getState().openFile(`${directory}/a.txt`))!;
    await getState().openFile(`${directory}/other.txt`);
    getState().moveTab(selectActiveFile(getState())!.viewId);
    const getMarkers = () =>
      findGutterMarkers(getState().files[fileId]!.editorState, { from: 0, to: 12 });

    getState().dispatchTransaction(fileId, { changes: { from: 4, insert: 'new\n' } });

    await waitUntil(() => getMarkers().length > 0);
    expect(getMarkers()).toMatchObject([{ offset: 4, kind: 'added' }]);
  });
});

describe('commit', () => {
  test('makes the first commit of a repository', async () => {
    const { actions, runGit } = await startEmptyRepository();

    await actions.commitFiles(['a.txt'], '#1 Add a');

    expect(runGit('log', '--format=%an <%ae>: %s', '--name-only')).toBe(
      'Ada <ada@example.com>: #1 Add a\n\na.txt',
    );
  });

  test('leaves out a staged file that was not chosen', async () => {
    const { actions, runGit, writeText } = await startCommittedRepository();
    await writeText('a.txt', 'staged\n');
    runGit('add', 'a.txt');
    runGit('rm', 'b.txt');

    await actions.commitFiles(['b.txt'], 'Delete b');

    expect(runGit('status', '--short')).toBe('M  a.txt');
  });

  test('does not read a file name as a pattern', async () => {
    const { actions, directory, runGit } = await startCommittedRepository();
    writeFiles(directory, { '[a].txt': 'new\n', 'a.txt': 'changed text\n' });

    await actions.commitFiles(['[a].txt'], 'Add one file');

    expect(runGit('status', '--short')).toBe(' M a.txt');
  });

  test('includes edits that were not saved', async () => {
    const fixture = await startCommittedRepository();
    await insertUnsavedLine(fixture);

    await fixture.actions.commitFiles(['a.txt'], 'Add a line');

    expect(fixture.runGit('show', 'HEAD:a.txt')).toBe('one\nnew\ntwo');
  });

  test('keeps the message when a hook refuses the commit', async () => {
    const { app, actions, directory, project, writeText } = await startCommittedRepository();
    const { commitDrafts } = app.stores;
    await writeText('a.txt', '');
    installHook(directory, 'pre-commit', 'echo Run rustfmt\nexit 1');
    commitDrafts.getState().updateMessages(project.id, { message: 'Empty a' });

    await expect(actions.commitFiles(['a.txt'], 'Empty a')).rejects.toThrow('Run rustfmt');

    expect(selectMessages(commitDrafts.getState(), project.id).message).toBe('Empty a');
  });

  test('commits the removal of an ignored file that is listed as deleted, not its text', async () => {
    const { actions, directory, runGit } = await startCommittedRepository();
    runGit('rm', '--cached', 'a.txt');
    writeFiles(directory, { '.gitignore': 'a.txt', 'a.txt': 'secret' });

    await actions.commitFiles(['a.txt'], 'Untrack a');

    expect(runGit('show', '--format=', '--name-status')).toBe('D\ta.txt');
  });

  test('asks for a branch when HEAD is detached', async () => {
    const { actions, runGit, writeText } = await startCommittedRepository();
    runGit('switch', '--detach');
    await writeText('a.txt', '');

    await expect(actions.commitFiles(['a.txt'], 'Empty a')).rejects.toThrow('not on a branch');
  });

  test('refuses a file with conflict markers', async () => {
    const { actions, directory, runGit, writeText } = await startCommittedRepository();
    await writeText('a.txt', 'stashed text\n');
    runGit('stash');
    commitAllFiles(directory, 'Change a', { 'a.txt': 'committed\n' });
    expect(() => runGit('stash', 'pop')).toThrow('Command failed');

    await expect(actions.commitFiles(['a.txt'], 'Merge')).rejects.toThrow('have conflicts');
  });
});

describe('discard', () => {
  test.each<[string, (fixture: Fixture) => unknown]>([
    ['modified', ({ writeText }) => writeText('src/main.rs', '')],
    ['deleted', ({ runGit }) => runGit('rm', 'src/main.rs')],
    ['untracked', ({ writeText }) => writeText('src/*.rs', '')],
    [
      'staged new',
      ({ runGit, writeText }) => writeText('src/a.rs', '').then(() => runGit('add', '.')),
    ],
  ])('undoes a %s file', async (_kind, changeFile) => {
    const fixture = await startCommittedRepository();
    const expectedTree = readTree(`${fixture.directory}/src`);
    await changeFile(fixture);

    await discardFirstChange(fixture);

    expect(readTree(`${fixture.directory}/src`)).toEqual(expectedTree);
  });

  test('changes nothing without confirmation', async () => {
    const fixture = await startCommittedRepository();
    await fixture.writeText('a.txt', 'changed');

    await discardFirstChange(fixture, null);

    expect(await fixture.readText('a.txt')).toBe('changed');
  });

  test.each(['src', 'src/main.rs', 'src/main.rs/new.rs'])(
    'keeps an ignored file at %s that is in the way of the deleted src/main.rs',
    async (path) => {
      const fixture = await startCommittedRepository();
      fixture.runGit('rm', 'src/main.rs');
      writeFiles(fixture.directory, { '.git/info/exclude': 'src', [path]: 'new' });

      await discardFirstChange(fixture);

      expect(await fixture.readText(path)).toBe('new');
    },
  );

  test('keeps a new file that was committed after its diff was opened', async () => {
    const { app, actions, readText } = await startCommittedRepository();

    await Promise.all([
      actions.discardChange({ path: 'b.txt', kind: 'added' }),
      respondToDialog(app, 'confirm'),
    ]);

    expect(await readText('b.txt')).toBe('b\n');
  });
});
