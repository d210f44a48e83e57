import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSharedFilePath } from '@/api/documents/createSharedFilePath';
import { countCommits, UNPUSHED_REVISIONS } from '@/api/git/history';
import type { Repository } from '@/api/git/Repository';
import { writeBundle, writePatch } from '@/api/git/shareCommits';
import type { Commit } from '@/lib/git/log';
import { getBaseName } from '@/lib/paths';

import { selectActiveProject } from '../projects/ProjectsState';
import type { GitContext } from './GitContext';

const MIME_TYPES = { patch: 'text/x-diff', bundle: 'application/octet-stream' };

interface SharedFile {
  path: string;
  mimeType: string;
}

/** The actions report their own failure, and resolve to whether they succeeded. */
interface RemoteState {
  /** Shares one commit, or by default all unpushed commits of the branch. */
  sharePatch: (commit?: Commit) => Promise<boolean>;
  shareBundle: () => Promise<boolean>;
  /** Starts a shell with the command typed. The user runs it, and git asks for the credentials. */
  pushInTerminal: () => Promise<boolean>;
}

export type RemoteStore = StoreApi<RemoteState>;

/** Exports commits to other repositories, as a patch, a bundle or a push. */
export function createRemoteStore(context: GitContext): RemoteStore {
  const { system, feedback, projects, terminal, gitOperations } = context;
  const { runOperation, reportFailure } = gitOperations.getState();

  async function createSharedFile(
    { directory }: Repository,
    name: string,
    extension: keyof typeof MIME_TYPES,
  ): Promise<SharedFile> {
    const path = await createSharedFilePath(
      system,
      `${getBaseName(directory)}-${name}.${extension}`,
    );
    return { path, mimeType: MIME_TYPES[extension] };
  }

  async function createBundle(repository: Repository): Promise<SharedFile> {
    const file = await createSharedFile(repository, 'commits', 'bundle');
    await writeBundle(repository, file.path);
    return file;
  }

  async function createPatch(repository: Repository, commit?: Commit): Promise<SharedFile | null> {
    const revisions = commit ? [`${commit.hash}^!`] : UNPUSHED_REVISIONS;
    // format-patch silently leaves out merges, and with them any conflict resolution.
    if ((await countCommits(repository, ['--merges', ...revisions])) > 0) {
      const isConfirmed = await feedback.getState().requestConfirmation({
        title: 'Share as a bundle?',
        message:
          'A patch cannot hold a merge commit. A bundle holds all unpushed commits, and git pull reads it on a computer.',
        confirmLabel: 'Share as bundle',
      });
      return isConfirmed ? createBundle(repository) : null;
    }
    const file = await createSharedFile(repository, commit?.shortHash ?? 'commits', 'patch');
    await writePatch(repository, revisions, file.path);
    return file;
  }

  /** The share sheet can stay open indefinitely, so it runs outside the operation queue. */
  async function shareFile(
    createFile: (repository: Repository) => Promise<SharedFile | null>,
  ): Promise<unknown> {
    const file = await runOperation(createFile);
    return file && system.documents.shareFile(file.path, file.mimeType);
  }

  return createStore<RemoteState>()(() => ({
    sharePatch: (commit) =>
      reportFailure(
        'Cannot share the patch',
        shareFile((repository) => createPatch(repository, commit)),
      ),

    shareBundle: () => reportFailure('Cannot share the bundle', shareFile(createBundle)),

    pushInTerminal: () =>
      terminal.getState().startShellWithInput(selectActiveProject(projects.getState()), 'git push'),
  }));
}
