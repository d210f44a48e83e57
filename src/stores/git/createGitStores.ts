import { type BranchesStore, createBranchesStore } from './branchesStore';
import { createGitActionsStore, type GitActionsStore } from './gitActionsStore';
import type { GitContext } from './GitContext';
import { createGitOperationsStore, type GitOperationsStore } from './gitOperationsStore';
import type { GitStore } from './GitState';
import { createGitStore } from './gitStore';
import { createRemoteStore, type RemoteStore } from './remoteStore';

export interface GitStores {
  git: GitStore;
  gitOperations: GitOperationsStore;
  gitActions: GitActionsStore;
  branches: BranchesStore;
  remote: RemoteStore;
}

export function createGitStores(dependencies: Omit<GitContext, keyof GitStores>): GitStores {
  const git = createGitStore(dependencies);
  const gitOperations = createGitOperationsStore({ ...dependencies, git });
  const context = { ...dependencies, git, gitOperations };
  return {
    git,
    gitOperations,
    gitActions: createGitActionsStore(context),
    branches: createBranchesStore(context),
    remote: createRemoteStore(context),
  };
}
