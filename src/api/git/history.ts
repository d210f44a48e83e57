import { type Commit, LOG_FORMAT, parseLog } from '@/lib/git/log';
import { type FileChange, type LineCounts, parseNameStatus, parseNumstat } from '@/lib/git/status';

import type { Repository } from './Repository';

/** Excludes the commits that any remote is known to have. */
const NOT_PUSHED = ['--not', '--remotes'];

/** Selects the commits of the current branch that no remote-tracking branch contains. */
export const UNPUSHED_REVISIONS = ['HEAD', ...NOT_PUSHED];

export interface CommitFiles {
  changes: FileChange[];
  lineCounts: ReadonlyMap<string, LineCounts>;
}

/** Requires a commit on the current branch. */
export async function readCommits({ runGit }: Repository, maxCount: number): Promise<Commit[]> {
  const formatArgs = ['-z', `--format=${LOG_FORMAT}`, '--no-show-signature'];
  return parseLog(await runGit(['log', ...formatArgs, `--max-count=${maxCount}`]));
}

export async function readCommitFiles({ runGit }: Repository, hash: string): Promise<CommitFiles> {
  const args = ['--format=', '--first-parent', '--no-show-signature', '--no-renames', '-z', hash];
  return {
    changes: parseNameStatus(await runGit(['show', '--name-status', ...args, '--'])),
    lineCounts: new Map(parseNumstat(await runGit(['show', '--numstat', ...args, '--']))),
  };
}

export async function countCommits(
  { runGit }: Repository,
  revisions: readonly string[],
): Promise<number> {
  // HEAD is missing until its branch has a commit.
  return Number(await runGit(['rev-list', '--count', '--ignore-missing', ...revisions, '--']));
}

export async function hasCommit({ runGit }: Repository, hash: string): Promise<boolean> {
  const args = ['rev-parse', '--quiet', '--verify', `${hash}^{commit}`];
  return (await runGit(args, { allowsExitCodeOne: true })) !== '';
}

export async function isAncestorOfHead(repository: Repository, hash: string): Promise<boolean> {
  if (!(await hasCommit(repository, hash))) return false;
  return (await countCommits(repository, [hash, '--not', 'HEAD'])) === 0;
}

export function countUnpushedCommitsOfAllBranches(repository: Repository): Promise<number> {
  return countCommits(repository, ['--branches', ...UNPUSHED_REVISIONS]);
}
