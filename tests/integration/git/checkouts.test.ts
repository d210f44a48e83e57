import { existsSync, rmSync } from 'node:fs';

import { type FileEdits, startWithBranches } from '@tests/support/git/divergedRepository';
import { installHook, readRepositoryState } from '@tests/support/git/repositoryState';
import { respondToDialog } from '@tests/support/testApp';

const BASE_FILES = { '.gitignore': 'Cargo.lock\n' };
const FEATURE_FILES = { 'a.txt': 'feature\n', 'data/large.txt': 'x'.repeat(300_000), 'z.txt': 'z' };

describe.each([
  { kind: 'switch', main: undefined },
  { kind: 'fast-forward', main: undefined },
  { kind: 'merge', main: { 'main.txt': 'main\n' } },
])('a $kind', ({ kind, main }) => {
  /** The project also has an uncommitted change and a new file. */
  async function startCheckout(feature: FileEdits = FEATURE_FILES) {
    const fixture = await startWithBranches({ base: BASE_FILES, main, feature });
    await fixture.writeText('b.txt', 'uncommitted');
    await fixture.writeText('new.txt', 'untracked');
    return {
      ...fixture,
      runCheckout: () =>
        kind === 'switch' ? fixture.actions.switchBranch('feature') : fixture.mergeFeature(),
      /** Makes git die after it has written every file but the last. */
      breakLastFile: async () => {
        await fixture.writeText('.git/info/attributes', 'z.txt filter=failing\n');
        fixture.runGit('config', 'filter.failing.smudge', 'false');
        fixture.runGit('config', 'filter.failing.required', 'true');
      },
    };
  }

  async function startWithIgnoredLockFile() {
    const fixture = await startCheckout({
      ...FEATURE_FILES,
      '.gitignore': '',
      'Cargo.lock': 'theirs',
    });
    await fixture.writeText('Cargo.lock', 'mine');
    return fixture;
  }

  test('is refused with 100 KB free', async () => {
    const { directory, getToast, runCheckout, services } = await startCheckout();
    const expectedState = readRepositoryState(directory);
    services.device.state.freeStorageBytes = 100_000;

    await runCheckout();

    expect(getToast()).toMatch(/This needs .* of storage/);
    expect(readRepositoryState(directory)).toEqual(expectedState);
  });

  test('is rolled back when git cannot write one file', async () => {
    const { directory, runCheckout, runGit } = await startCheckout();
    const hash = runGit('rev-parse', 'feature:z.txt');
    rmSync(`${directory}/.git/objects/${hash.slice(0, 2)}/${hash.slice(2)}`);
    const expectedState = readRepositoryState(directory);

    expect(await runCheckout()).toBe(false);

    expect(readRepositoryState(directory)).toEqual(expectedState);
    expect(runGit('branch', '--show-current')).toBe('main');
  });

  test('names an ignored file that it would overwrite, and replaces it on request', async () => {
    const { app, readText, runCheckout } = await startWithIgnoredLockFile();

    const [isDone, dialog] = await Promise.all([runCheckout(), respondToDialog(app, 'confirm')]);

    expect([isDone, dialog.title]).toEqual([true, 'Replace Cargo.lock?']);
    expect(await readText('Cargo.lock')).toBe('theirs');
  });

  test('names an ignored file in a directory that becomes a file', async () => {
    const { app, readText, runCheckout, writeText } = await startCheckout({
      'src/main.rs': null,
      src: 'a file',
    });
    await writeText('src/Cargo.lock', 'mine');

    const [, dialog] = await Promise.all([runCheckout(), respondToDialog(app, 'confirm')]);

    expect([dialog.title, await readText('src')]).toEqual(['Replace src/Cargo.lock?', 'a file']);
  });

  test('is rolled back, with the replaced file, when git dies halfway', async () => {
    const { app, breakLastFile, directory, runCheckout } = await startWithIgnoredLockFile();
    await breakLastFile();
    const expectedState = readRepositoryState(directory);

    const [isDone] = await Promise.all([runCheckout(), respondToDialog(app, 'confirm')]);

    expect(isDone).toBe(false);
    expect(readRepositoryState(directory)).toEqual(expectedState);
  });

  test('keeps an edit that skip-worktree hides from git status', async () => {
    const { readText, runCheckout, runGit, writeText } = await startCheckout();
    runGit('update-index', '--skip-worktree', 'a.txt');
    await writeText('a.txt', 'a hidden edit');

    expect(await runCheckout()).toBe(false);

    expect(await readText('a.txt')).toBe('a hidden edit');
  });

  test('stays when a hook fails after it', async () => {
    const { directory, runCheckout } = await startCheckout();
    installHook(directory, kind === 'switch' ? 'post-checkout' : 'post-merge', 'exit 2');

    expect(await runCheckout()).toBe(true);

    expect(existsSync(`${directory}/z.txt`)).toBe(true);
  });
});

test('nothing changes when the user declines to replace a file', async () => {
  const { app, actions, directory, writeText } = await startWithBranches({
    feature: FEATURE_FILES,
  });
  await writeText('data', 'a file where the branch has a directory');
  const expectedState = readRepositoryState(directory);

  const [isDone, dialog] = await Promise.all([
    actions.switchBranch('feature'),
    respondToDialog(app, null),
  ]);

  expect([isDone, dialog.title]).toEqual([false, 'Replace data?']);
  expect(readRepositoryState(directory)).toEqual(expectedState);
});
