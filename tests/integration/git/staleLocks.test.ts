import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { registerCleanup } from '@tests/support/cleanup';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { writeFiles } from '@tests/support/hostFiles';

test.each(['index.lock', 'HEAD.lock', 'refs/heads/main.lock'])(
  'a commit succeeds after a killed git has left %s',
  async (lockPath) => {
    const { actions, directory } = await startCommittedRepository();
    writeFiles(directory, { 'a.txt': '', [`.git/${lockPath}`]: '' });

    expect(await actions.commitFiles(['a.txt'], 'Empty a')).toBe('committed');
  },
);

test('the lock of a running git stays', async () => {
  const { actions, directory } = await startCommittedRepository();
  writeFiles(directory, { 'a.txt': '' });
  const child = spawn('git', ['update-ref', '--stdin'], { cwd: directory });
  registerCleanup(() => void child.kill());
  child.stdin.write('create refs/heads/locked HEAD\nprepare\n');
  await once(child.stdout, 'data');

  await expect(actions.commitFiles(['a.txt'], 'Empty a')).rejects.toThrow('Another Git command');

  expect(existsSync(`${directory}/.git/refs/heads/locked.lock`)).toBe(true);
});
