import type { ConflictedFile, Side } from './unmergedFiles';

/** The git commands that have `--continue` and `--abort`. */
export type ResumableCommand = 'merge' | 'rebase' | 'cherry-pick' | 'revert' | 'am';

export type OperationSource = { labels: Record<Side, string> } & (
  | { kind: ResumableCommand }
  | { kind: 'stash'; stashHash: string }
  /** Conflicts whose source git does not record, such as those of `git merge --squash`. */
  | { kind: 'unknown' }
);

/** An unfinished git operation, whether it was started in the app or in the terminal. */
export type PendingOperation = OperationSource & { conflictedFiles: readonly ConflictedFile[] };

/** Completes "Finish …" and "Abort …". */
export const OPERATION_NAMES: Record<PendingOperation['kind'], string> = {
  merge: 'merge',
  rebase: 'rebase',
  'cherry-pick': 'cherry-pick',
  revert: 'revert',
  am: 'patch',
  stash: 'restore',
  unknown: 'merge',
};

/** An operation that is not resumable ends when its last conflict is resolved. */
export function isResumable(kind: PendingOperation['kind']): kind is ResumableCommand {
  return kind !== 'stash' && kind !== 'unknown';
}

/** A rebase and a stash apply the user's work to another commit, so git calls that work "theirs". */
export function getUserSide({ kind }: PendingOperation): Side {
  return kind === 'rebase' || kind === 'stash' ? 'theirs' : 'ours';
}
