import { readdirSync } from 'node:fs';

import { selectMessages } from '@/stores/git/commitDraftsStore';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { installHook, readRepositoryState } from '@tests/support/git/repositoryState';
import { writeFiles } from '@tests/support/hostFiles';
import { isProcessAlive } from '@tests/support/isProcessAlive';
import { waitUntil } from '@tests/support/waitUntil';

const HANGING_HOOK = "trap '' INT\necho $$ > .git/pid\nexec sleep 600";

async function cancelCommitDuringHook(hookName: string) {
  const { app, actions, directory, project, readText } = await startCommittedRepository();
  writeFiles(directory, { 'a.txt': '', '.env': '', '.git/pid': '' });
  installHook(directory, hookName, HANGING_HOOK);
  app.stores.commitDrafts.getState().updateMessages(project.id, { message: 'Empty a' });
  const initialState = readRepositoryState(directory);
  const commit = actions.commitFiles(['a.txt', '.env'], 'Empty a');
  await waitUntil(async () => (await readText('.git/pid')) !== '');

  app.stores.cancellableTask.getState().cancelTask();

  return {
    directory,
    initialState,
    result: await commit,
    hookPid: Number(await readText('.git/pid')),
    draft: selectMessages(app.stores.commitDrafts.getState(), project.id),
  };
}

test('Cancel ends a hook that ignores SIGINT', async () => {
  const { hookPid } = await cancelCommitDuringHook('pre-commit');

  expect(isProcessAlive(hookPid)).toBe(false);
});

test('Cancel leaves no lock file', async () => {
  const { directory } = await cancelCommitDuringHook('pre-commit');

  expect(readdirSync(`${directory}/.git`).filter((name) => name.endsWith('.lock'))).toEqual([]);
});

test('Cancel leaves HEAD, the index and the files unchanged', async () => {
  const { directory, initialState } = await cancelCommitDuringHook('pre-commit');

  expect(readRepositoryState(directory)).toEqual(initialState);
});

test.each(['pre-commit', 'commit-msg'])('Cancel during %s keeps the message', async (hookName) => {
  expect(await cancelCommitDuringHook(hookName)).toMatchObject({
    result: 'cancelled',
    draft: { message: 'Empty a' },
  });
});

test('Cancel during post-commit reports the commit, which already exists', async () => {
  expect(await cancelCommitDuringHook('post-commit')).toMatchObject({
    result: 'committed',
    draft: { message: '' },
  });
});
