import type { StoreApi } from 'zustand/vanilla';

import type { Remote } from '@/api/git/remote';
import type { Repository } from '@/api/git/Repository';
import type { Commit } from '@/lib/git/log';
import type { PendingOperation } from '@/lib/git/PendingOperation';
import type { GitStatus, LineCounts } from '@/lib/git/status';

export type RepositoryState =
  /** Not read yet, or not allowed to be read: no project is open, or it is not trusted. */
  | { kind: 'unknown' }
  | { kind: 'uninitialized' }
  | { kind: 'failed'; error: unknown }
  | {
      kind: 'ready';
      repository: Repository;
      status: GitStatus;
      operation: PendingOperation | null;
    };

/** The data that only the Git tab shows. It is read only while that tab is visible. */
export interface RepositoryDetails {
  lineCounts: ReadonlyMap<string, LineCounts>;
  commits: readonly Commit[];
  hasMoreCommits: boolean;
  unpushedCommitCount: number;
  remote: Remote | null;
  stashes: readonly Commit[];
}

/** The active project's repository. The actions never reject: a failure becomes its state. */
export interface GitState {
  repositoryState: RepositoryState;
  details: RepositoryDetails | null;
  refreshStatus: () => Promise<void>;
  refreshDetails: () => Promise<void>;
  showMoreCommits: () => Promise<void>;
  /** Resolves when the reads in progress have ended. */
  clearStatus: () => Promise<void>;
}

export type GitStore = StoreApi<GitState>;

export function selectHasChanges({ repositoryState }: GitState): boolean {
  if (repositoryState.kind !== 'ready') return false;
  return repositoryState.status.changes.length > 0 || repositoryState.operation !== null;
}

export function selectOperation({ repositoryState }: GitState): PendingOperation | null {
  return repositoryState.kind === 'ready' ? repositoryState.operation : null;
}
