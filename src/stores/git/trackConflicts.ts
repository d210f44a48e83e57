import { debounce } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';

import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Unsubscribe } from '@/lib/emitter';
import { decorateConflicts } from '@/lib/git/conflictDecorations';
import { parseConflicts } from '@/lib/git/conflictMarkers';
import { getUserSide } from '@/lib/git/PendingOperation';
import type { Side } from '@/lib/git/unmergedFiles';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ConflictsStore } from './conflictsStore';
import type { GitStore, RepositoryState } from './GitState';

/** Parsing reads the whole file, so it waits for a pause in typing. */
const UPDATE_DELAY_MS = 200;

/** Returns null unless git lists `file` as unmerged. */
function findUserSide(state: RepositoryState, file: OpenFile): Side | null {
  if (state.kind !== 'ready' || state.operation === null) return null;
  const isUnmerged = state.status.changes.some(
    ({ path, kind }) =>
      kind === 'conflicted' && `${state.repository.directory}/${path}` === file.path,
  );
  return isUnmerged ? getUserSide(state.operation) : null;
}

/** Marks and counts the conflicts in the open files that git lists as unmerged. */
export function trackConflicts({
  git,
  openFiles,
  conflicts,
}: {
  git: GitStore;
  openFiles: OpenFilesStore;
  conflicts: ConflictsStore;
}): Unsubscribe {
  function updateFiles(): void {
    const previousCounts = conflicts.getState().conflictCountsByFileId;
    const conflictCountsByFileId: Record<string, number> = {};
    for (const file of Object.values(openFiles.getState().files)) {
      const userSide = findUserSide(git.getState().repositoryState, file);
      if (userSide === null && !(file.id in previousCounts)) continue;
      const fileConflicts = userSide === null ? [] : parseConflicts(file.content.toString());
      if (userSide !== null) conflictCountsByFileId[file.id] = fileConflicts.length;
      const specs = decorateConflicts(file.content, fileConflicts, userSide ?? 'ours');
      openFiles.getState().dispatchTransaction(file.id, file.editorState.update(...specs));
    }
    if (!shallow(conflictCountsByFileId, previousCounts))
      conflicts.setState({ conflictCountsByFileId });
  }

  const scheduleUpdate = debounce(updateFiles, UPDATE_DELAY_MS);
  return createDisposableStore(
    scheduleUpdate.cancel,
    git.subscribe((state, previousState) => {
      if (state.repositoryState !== previousState.repositoryState) updateFiles();
    }),
    openFiles.getState().onFileEvent(({ type, file }) => {
      if (type !== 'opened' && type !== 'changed') return;
      if (findUserSide(git.getState().repositoryState, file) !== null) scheduleUpdate();
    }),
  ).dispose;
}
