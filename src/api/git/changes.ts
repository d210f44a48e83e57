import {
  type GitStatus,
  isNewFile,
  type LineCounts,
  parseGrepCounts,
  parseNumstat,
  parseStatus,
} from '@/lib/git/status';

import { type Repository, toPathspec } from './Repository';

/** Counting lines reads each file, and a `target` directory that is not ignored has thousands. */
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
    // `git diff` would lock the index to refresh it, whatever `GIT_OPTIONAL_LOCKS` says.
    numstatOutput = await runGit(['diff-index', '--numstat', '-z', '--no-renames', headHash, '--']);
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
