import { createStore } from 'zustand/vanilla';

import { readLineCounts, readStatus } from '@/api/git/changes';
import { countCommits, readCommits, UNPUSHED_REVISIONS } from '@/api/git/history';
import { readPendingOperation } from '@/api/git/pendingOperation';
import { readRemote } from '@/api/git/remote';
import { openRepository, type Repository } from '@/api/git/Repository';
import { readStashes } from '@/api/git/stashes';
import type { System } from '@/api/System';
import type { GitStatus } from '@/lib/git/status';
import { createSerialQueue } from '@/lib/serialQueue';

import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';
import type { GitState, GitStore, RepositoryDetails, RepositoryState } from './GitState';

const COMMIT_PAGE_SIZE = 20;

async function readRepositoryState(repository: Repository): Promise<RepositoryState> {
  if (!(await repository.isInitialized())) return { kind: 'uninitialized' };
  const status = await readStatus(repository);
  const operation = await readPendingOperation(repository, status);
  return { kind: 'ready', repository, status, operation };
}

async function readDetails(
  repository: Repository,
  status: GitStatus,
  commitCount: number,
): Promise<RepositoryDetails> {
  const commits = status.headHash === null ? [] : await readCommits(repository, commitCount + 1);
  return {
    lineCounts: await readLineCounts(repository, status),
    commits: commits.slice(0, commitCount),
    hasMoreCommits: commits.length > commitCount,
    unpushedCommitCount: await countCommits(repository, UNPUSHED_REVISIONS),
    remote: await readRemote(repository, status.branchName),
    stashes: status.stashCount === 0 ? [] : await readStashes(repository),
  };
}

export function createGitStore({
  system,
  projects,
}: {
  system: System;
  projects: ProjectsStore;
}): GitStore {
  const enqueueRead = createSerialQueue();
  let commitCount = COMMIT_PAGE_SIZE;

  /** Drops the result when another project has been opened, or this one renamed, meanwhile. */
  function updateState(
    readState: (repository: Repository) => Promise<Partial<GitState>>,
  ): Promise<void> {
    return enqueueRead(async () => {
      const project = selectActiveProject(projects.getState());
      if (!project?.isTrusted) return;
      // Screens reload their data when the identity of the repository changes.
      const { repositoryState } = store.getState();
      const repository =
        repositoryState.kind === 'ready'
          ? repositoryState.repository
          : openRepository(system, project);
      const state = await readState(repository).catch((error: unknown): Partial<GitState> => ({
        repositoryState: { kind: 'failed', error },
      }));
      const activeProject = selectActiveProject(projects.getState());
      if (activeProject?.rootPath === project.rootPath) store.setState(state);
    });
  }

  const store: GitStore = createStore<GitState>()((_set, get) => ({
    repositoryState: { kind: 'unknown' },
    details: null,

    refreshStatus: () =>
      updateState(async (repository) => ({
        repositoryState: await readRepositoryState(repository),
      })),

    refreshDetails: () =>
      updateState(async (repository) => {
        const { repositoryState } = get();
        if (repositoryState.kind !== 'ready') return { details: null };
        return { details: await readDetails(repository, repositoryState.status, commitCount) };
      }),

    showMoreCommits() {
      commitCount += COMMIT_PAGE_SIZE;
      return get().refreshDetails();
    },

    clearStatus() {
      commitCount = COMMIT_PAGE_SIZE;
      store.setState({ repositoryState: { kind: 'unknown' }, details: null });
      return enqueueRead(() => Promise.resolve());
    },
  }));

  return store;
}
