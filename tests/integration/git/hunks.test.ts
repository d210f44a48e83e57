import { chmodSync, readFileSync } from 'node:fs';

import { commitSelection, readHunks, selectHunks } from '@tests/support/git/commitDraft';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { commitAllFiles } from '@tests/support/git/hostGit';
import { installHook, readRepositoryState } from '@tests/support/git/repositoryState';
import { writeFiles } from '@tests/support/hostFiles';
import { respondToDialog } from '@tests/support/testApp';

/** Each character is one line. */
const toLines = (characters: string) => characters.replace(/./g, '$&\n');

/** `a.txt` is `abcde` in HEAD and `AbCdE` on disk. */
async function startWithThreeHunks() {
  const fixture = await startCommittedRepository();
  commitAllFiles(fixture.directory, 'Add letters', { 'a.txt': toLines('abcde') });
  const writeLines = (characters: string) => fixture.writeText('a.txt', toLines(characters));
  const showLines = (revision: string) =>
    fixture.runGit('show', `${revision}:a.txt`).replaceAll('\n', '');
  await writeLines('AbCdE');
  return { ...fixture, writeLines, showLines };
}

describe('a commit of one hunk', () => {
  test('shows a hook that hunk alone', async () => {
    const fixture = await startWithThreeHunks();
    installHook(fixture.directory, 'pre-commit', 'git show :a.txt > .git/staged');
    await selectHunks(fixture, 'a.txt', [1]);

    await commitSelection(fixture);

    expect(await fixture.readText('.git/staged')).toBe(toLines('abCde'));
  });

  test('leaves the other hunks out of the next commit', async () => {
    const fixture = await startWithThreeHunks();
    await selectHunks(fixture, 'a.txt', [1]);
    await commitSelection(fixture);
    await fixture.writeText('b.txt', '');

    await commitSelection(fixture);

    expect(fixture.showLines('HEAD')).toBe('abCde');
  });

  test('leaves out a change of mode', async () => {
    const fixture = await startWithThreeHunks();
    chmodSync(`${fixture.directory}/a.txt`, 0o755);
    await selectHunks(fixture, 'a.txt', [1]);

    await commitSelection(fixture);

    expect(fixture.runGit('ls-tree', 'HEAD', 'a.txt')).toMatch(/^100644/);
  });

  test.each([
    ['another hunk', 'Abcde', 'AbCde'],
    ['the whole file', 'AbCdE', 'AbCdE'],
    ['text that only the index has', 'abcdX', 'abCdX'],
  ])('keeps %s staged', async (_description, stagedLines, expectedLines) => {
    const fixture = await startWithThreeHunks();
    await fixture.writeLines(stagedLines);
    fixture.runGit('add', 'a.txt');
    await fixture.writeLines('AbCdE');
    await selectHunks(fixture, 'a.txt', [1]);

    await commitSelection(fixture);

    expect(fixture.showLines('')).toBe(expectedLines);
  });

  test('takes that hunk after others have changed', async () => {
    const fixture = await startWithThreeHunks();
    await selectHunks(fixture, 'a.txt', [1]);
    await fixture.writeLines('abCdXY');

    await commitSelection(fixture);

    expect(fixture.showLines('HEAD')).toBe('abCde');
  });

  test('is refused after that hunk has changed', async () => {
    const fixture = await startWithThreeHunks();
    await selectHunks(fixture, 'a.txt', [1]);
    await fixture.writeLines('AbXdE');
    const expectedState = readRepositoryState(fixture.directory);

    await expect(commitSelection(fixture)).rejects.toThrow('a.txt has changed since you selected');

    expect(readRepositoryState(fixture.directory)).toEqual(expectedState);
  });

  test('takes a hunk that was selected before it was saved, under autocrlf', async () => {
    const fixture = await startWithThreeHunks();
    const { openFiles, settings } = fixture.app.stores;
    fixture.runGit('config', 'core.autocrlf', 'true');
    await fixture.writeText('a.txt', toLines('abcdE').replaceAll('\n', '\r\n'));
    await settings.getState().updateSettings({ autoSaveDelaySec: 0 });
    const fileId = await openFiles.getState().openFile(`${fixture.directory}/a.txt`);
    openFiles.getState().dispatchTransaction(fileId!, { changes: { from: 0, insert: 'X\n' } });
    await selectHunks(fixture, 'a.txt', [0]);

    await commitSelection(fixture);

    expect(fixture.showLines('HEAD')).toBe('Xabcde');
  });
});

describe('reverting a hunk', () => {
  test('keeps the selection of another', async () => {
    const fixture = await startWithThreeHunks();
    await selectHunks(fixture, 'a.txt', [0, 2]);
    const { change, hunks } = await readHunks(fixture, 'a.txt');
    await Promise.all([
      fixture.actions.revertHunk(change, hunks[0]!.id!),
      respondToDialog(fixture.app, 'confirm'),
    ]);

    await commitSelection(fixture);

    expect(fixture.showLines('HEAD')).toBe('abcdE');
  });

  test.each(['false', 'true'])('keeps every other byte, with autocrlf=%s', async (autocrlf) => {
    const fixture = await startCommittedRepository();
    const writeBytes = (text: string) =>
      writeFiles(fixture.directory, { 'c.txt': Buffer.from(text, 'latin1') });
    fixture.runGit('config', 'core.autocrlf', autocrlf);
    writeBytes('\xef\xbb\xbfa\r\n\xe9\r\nc\r\nd');
    commitAllFiles(fixture.directory, 'Add c');
    writeBytes('\xef\xbb\xbfa\r\nchanged\r\nc\r\n\xff');
    const { change, hunks } = await readHunks(fixture, 'c.txt');

    await Promise.all([
      fixture.actions.revertHunk(change, hunks[0]!.id!),
      respondToDialog(fixture.app, 'confirm'),
    ]);

    expect(readFileSync(`${fixture.directory}/c.txt`, 'latin1')).toBe(
      '\xef\xbb\xbfa\r\n\xe9\r\nc\r\n\xff',
    );
  });

  test.each([
    ['without confirmation', 'AbCdE', null],
    ['that has changed since it was shown', 'XbCdE', 'confirm'],
  ])('%s changes nothing', async (_description, currentLines, response) => {
    const fixture = await startWithThreeHunks();
    const { change, hunks } = await readHunks(fixture, 'a.txt');
    await fixture.writeLines(currentLines);

    await Promise.all([
      fixture.actions.revertHunk(change, hunks[0]!.id!),
      respondToDialog(fixture.app, response),
    ]);

    expect(await fixture.readText('a.txt')).toBe(toLines(currentLines));
  });
});
