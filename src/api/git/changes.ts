import { UserError } from '@/lib/errors';
import {
  type FileChange,
  type GitStatus,
  isNewFile,
  type LineCounts,
  parseGrepCounts,
  parseNumstat,
  parseStatus,
} from '@/lib/git/status';
import { encodeUtf8 } from '@/lib/utf8';

import { type Repository, toPathspec } from './Repository';

/** Counting reads each file, and a `target` that nothing ignores holds thousands. */
const MAX_COUNTED_NEW_FILE_COUNT = 200;

export async function readStatus({ runGit }: Repository): Promise<GitStatus> {
  const output = await runGit([
    'status',
    '--porcelain=v2',
    '-z',
    '--branch',
    '--no-ahead-behind',
    '--show-stash',
    '--no-renames',
    '--untracked-files=all',
  ]);
  return parseStatus(output);
}

/** Returns the line counts of the uncommitted changes, by path. */
export async function readLineCounts(
  { runGit }: Repository,
  { headHash, changes }: GitStatus,
): Promise<Map<string, LineCounts>> {
  const newFiles = changes.filter(isNewFile);
  let numstatOutput = '';
  let grepOutput = '';
  if (headHash !== null && changes.length > newFiles.length) {
    numstatOutput = await runGit(['diff', '--numstat', '-z', '--no-renames', headHash, '--']);
  }
  if (newFiles.length > 0) {
    const pathspecs = newFiles
      .slice(0, MAX_COUNTED_NEW_FILE_COUNT)
      .map((change) => toPathspec(change.path));
    grepOutput = await runGit(
      ['grep', '--untracked', '--count', '--no-color', '-I', '-z', '-e', '', '--', ...pathspecs],
      { allowsExitCodeOne: true },
    );
  }
  return new Map([...parseGrepCounts(grepOutput), ...parseNumstat(numstatOutput)]);
}

/** Passes the paths on stdin, because their number has no bound. */
async function runOnFiles(
  { runGit }: Repository,
  args: readonly string[],
  changes: readonly FileChange[],
): Promise<void> {
  const stdin = encodeUtf8(changes.map((change) => toPathspec(change.path)).join('\0'));
  await runGit([...args, '--pathspec-from-file=-', '--pathspec-file-nul'], { stdin });
}

/** Commits `paths` as they are on disk. Other files stay as they are, staged or not. */
export async function commitFiles(
  repository: Repository,
  paths: ReadonlySet<string>,
  message: string,
): Promise<void> {
  const status = await readStatus(repository);
  if (status.changes.some((change) => change.kind === 'conflicted')) {
    throw new UserError('Some files have merge conflicts. Resolve them in the terminal first.');
  }
  if (status.branchName === null) {
    throw new UserError('You are not on a branch. Create one first, so that the commit is kept.');
  }
  const changes = status.changes.filter((change) => paths.has(change.path));
  if (changes.length === 0) throw new UserError('The chosen files have no changes to commit.');

  const untrackedFiles = changes.filter((change) => change.kind === 'untracked');
  if (untrackedFiles.length > 0) {
    await runOnFiles(repository, ['add', '--intent-to-add'], untrackedFiles);
  }
  // A detached garbage collection would be killed when git exits, and leave its locks behind.
  const args = ['-c', 'gc.autoDetach=false', 'commit', '--only', `--message=${message}`];
  await runOnFiles(repository, args, changes);
}

function getDiscardArgs({ kind }: FileChange): string[] {
  if (kind === 'untracked') return ['clean', '--force'];
  if (kind === 'added') return ['rm', '--force'];
  return ['restore', '--source=HEAD', '--staged', '--worktree'];
}

/** Returns the file to its state in HEAD, which deletes a new file. */
export async function discardChange(repository: Repository, change: FileChange): Promise<void> {
  const { changes } = await readStatus(repository);
  // Restoring a file deletes a directory that has taken its name, and the reverse.
  const obstacle = changes.find(
    ({ path }) => path.startsWith(`${change.path}/`) || change.path.startsWith(`${path}/`),
  );
  if (change.kind === 'deleted' && obstacle !== undefined) {
    throw new UserError(`${obstacle.path} is in the way. Move or discard it first.`);
  }

  await repository.runGit([...getDiscardArgs(change), '--', toPathspec(change.path)]);

  // git succeeds without changing a submodule or a nested repository.
  if ((await readStatus(repository)).changes.some(({ path }) => path === change.path)) {
    throw new UserError(`Git still reports ${change.path} as changed. Check it in the terminal.`);
  }
}
