import { basename } from 'pathe';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSharedFilePath } from '@/api/documents/createSharedFilePath';
import { UNPUSHED_REVISIONS, writePatch } from '@/api/git/history';
import type { Commit } from '@/lib/git/log';

import type { GitContext } from './GitContext';

/** The actions report their own failure, and resolve to whether they succeeded. */
interface RemoteState {
  /** Shares one commit, or by default all unpushed commits of the branch. */
  sharePatch: (commit?: Commit) => Promise<boolean>;
}

export type RemoteStore = StoreApi<RemoteState>;

/** Exchanges commits with other repositories. */
export function createRemoteStore({ system, gitOperations }: GitContext): RemoteStore {
  const { runOperation, reportFailure } = gitOperations.getState();

  async function sharePatch(commit: Commit | undefined): Promise<void> {
    const patchPath = await runOperation(async (repository) => {
      const fileName = `${basename(repository.directory)}-${commit?.shortHash ?? 'commits'}.patch`;
      const path = await createSharedFilePath(system, fileName);
      await writePatch(repository, commit ? [`${commit.hash}^!`] : UNPUSHED_REVISIONS, path);
      return path;
    });
    await system.documents.shareFile(patchPath, 'text/x-diff');
  }

  return createStore<RemoteState>()(() => ({
    sharePatch: (commit) => reportFailure('Cannot share the patch', sharePatch(commit)),
  }));
}
