import { execFileSync } from 'node:child_process';

import { writeFiles } from '../hostFiles';

const IDENTITY_ARGS = ['-c', 'user.name=Ferris', '-c', 'user.email=ferris@example.com'];

/** Runs git outside the app, without this computer's own configuration. */
export function runHostGit(cwd: string, ...args: string[]) {
  const env = { ...process.env, GIT_CONFIG_GLOBAL: '/dev/null', GIT_CONFIG_NOSYSTEM: '1' };
  return execFileSync('git', [...IDENTITY_ARGS, ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trimEnd();
}

export function commitAllFiles(
  directory: string,
  message: string,
  files: Record<string, string> = {},
) {
  writeFiles(directory, files);
  runHostGit(directory, 'add', '--all');
  runHostGit(directory, 'commit', '--message', message);
}
