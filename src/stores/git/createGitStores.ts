import { type BranchesStore, createBranchesStore } from './branchesStore';
import { type CommitDraftsStore, createCommitDraftsStore } from './commitDraftsStore';
import { type ConflictsStore, createConflictsStore } from './conflictsStore';
import { createDiffStore, type DiffStore } from './diffStore';
import { createGitActionsStore, type GitActionsStore } from './gitActionsStore';
import type { GitContext } from './GitContext';
import { createGitOperationsStore, type GitOperationsStore } from './gitOperationsStore';
import type { GitStore } from './GitState';
import { createGitStore } from './gitStore';
import { createMergesStore, type MergesStore } from './mergesStore';
import { createNoticesStore, type NoticesStore } from './noticesStore';
import { createRemoteStore, type RemoteStore } from './remoteStore';
import { createStashesStore, type StashesStore } from './stashesStore';

export interface GitStores {
  git: GitStore;
  gitOperations: GitOperationsStore;
  commitDrafts: CommitDraftsStore;
  gitActions: GitActionsStore;
  diff: DiffStore;
  stashes: StashesStore;
  branches: BranchesStore;
  merges: MergesStore;
  conflicts: ConflictsStore;
  remote: RemoteStore;
  notices: NoticesStore;
}

export function createGitStores(dependencies: Omit<GitContext, keyof GitStores>): GitStores {
  const git = createGitStore(dependencies);
  const gitOperations = createGitOperationsStore({ ...dependencies, git });
  const context = { ...dependencies, git, gitOperations };
  const commitDrafts = createCommitDraftsStore(context);
  return {
    git,
    gitOperations,
    commitDrafts,
    gitActions: createGitActionsStore(context, commitDrafts),
    diff: createDiffStore(context),
    stashes: createStashesStore(context),
    branches: createBranchesStore(context),
    merges: createMergesStore(context, commitDrafts),
    conflicts: createConflictsStore(context),
    remote: createRemoteStore(context),
    notices: createNoticesStore(context),
  };
}
