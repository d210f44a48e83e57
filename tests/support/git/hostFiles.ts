import { execFileSync } from 'node:child_process';
import {
  lstatSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  readlinkSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

const IDENTITY_ARGS = ['-c', 'user.name=Ferris', '-c', 'user.email=ferris@example.com'];

export function writeFiles(directory: string, files: Record<string, string | Uint8Array>) {
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
}

function describeEntry(path: string) {
  const stats = lstatSync(path);
  if (stats.isSymbolicLink()) return `link to ${readlinkSync(path)}`;
  return stats.isDirectory() ? 'directory' : readFileSync(path, 'latin1');
}

/** Returns every entry below `directory`, with one character for each byte of a file. */
export function readTree(directory: string) {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return Object.fromEntries(paths.map((path) => [path, describeEntry(join(directory, path))]));
}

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
