import { chmodSync, readdirSync } from 'node:fs';

import { selectDraft } from '@/stores/git/gitActionsStore';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { writeFiles } from '@tests/support/hostFiles';
import { isProcessAlive } from '@tests/support/isProcessAlive';
import { waitUntil } from '@tests/support/waitUntil';

const HANGING_HOOK = "#!/bin/sh\ntrap '' INT\necho $$ > .git/pid\nexec sleep 600\n";

async function cancelCommitDuringHook(hookName: string) {
  const { app, actions, directory, project, readText } = await startCommittedRepository();
  const hookPath = `.git/hooks/${hookName}`;
  writeFiles(directory, { 'a.txt': '', '.git/pid': '', [hookPath]: HANGING_HOOK });
  chmodSync(`${directory}/${hookPath}`, 0o755);
  actions.updateDraft(project.id, { message: 'Empty a' });
  const commit = actions.commitFiles(['a.txt'], 'Empty a');
  await waitUntil(async () => (await readText('.git/pid')) !== '');

  app.stores.transfer.getState().cancelTransfer();

  return {
    directory,
    result: await commit,
    hookPid: Number(await readText('.git/pid')),
    draft: selectDraft(app.stores.gitActions.getState(), project.id),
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
