import { createStore, type StoreApi } from 'zustand/vanilla';

import { assertFreeStorage } from '@/api/device/lowStorage';
import { readStatus } from '@/api/git/changes';
import {
  hasOwnVersion,
  isUnmerged,
  keepLines,
  keepSide,
  readMergedText,
  restoreConflict,
  stagePaths,
} from '@/api/git/conflicts';
import { readPendingOperation } from '@/api/git/pendingOperation';
import type { Repository } from '@/api/git/Repository';
import { StaleTextError } from '@/lib/documents/FileOperation';
import { UserError } from '@/lib/errors';
import type { Conflict, ConflictChoice } from '@/lib/git/conflictMarkers';
import type { PendingOperation } from '@/lib/git/PendingOperation';
import type { ConflictedFile, Side } from '@/lib/git/unmergedFiles';
import { getBaseName } from '@/lib/paths';

import type { GitContext } from './GitContext';

interface ConflictView {
  file: ConflictedFile;
  /** The file in the working tree. See `readMergedText`. */
  text: string | null;
  isResolved: boolean;
}

/** What the conflict screen shows. */
export interface ConflictSession {
  projectId: string;
  operation: PendingOperation;
  view: ConflictView;
  /** The view before each choice, oldest first. */
  previousViews: readonly ConflictView[];
}

/** The actions save the open files first, report their own failure, and resolve to success. */
interface ConflictsState {
  session: ConflictSession | null;
  /** The conflicts left in the editor's text, for each open file that is unmerged. */
  conflictCountsByFileId: Readonly<Record<string, number>>;
  openConflict: (path: string) => Promise<boolean>;
  /** `conflict` must be one of the view's current text. */
  keepLines: (conflict: Conflict, choice: ConflictChoice) => Promise<boolean>;
  keepSide: (side: Side) => Promise<boolean>;
  markResolved: () => Promise<boolean>;
  undoChoice: () => Promise<boolean>;
}

export type ConflictsStore = StoreApi<ConflictsState>;

/** Resolves to the session's next state, or to null when the user cancels. */
type SessionUpdate = (
  repository: Repository,
  session: ConflictSession,
) => Promise<ConflictSession | null>;

async function readView(repository: Repository, file: ConflictedFile): Promise<ConflictView> {
  const text = await readMergedText(repository, file.ours);
  return { file, text, isResolved: !(await isUnmerged(repository, file)) };
}

async function recordChoice(
  repository: Repository,
  session: ConflictSession,
  file = session.view.file,
): Promise<ConflictSession> {
  const previousViews = [...session.previousViews, session.view];
  return { ...session, view: await readView(repository, file), previousViews };
}

export function createConflictsStore({
  system,
  feedback,
  gitOperations,
}: GitContext): ConflictsStore {
  const { runOnWorkingTree, reportFailure } = gitOperations.getState();

  function confirmWholeFile({ ours }: ConflictedFile): Promise<boolean> {
    return feedback.getState().requestConfirmation({
      title: `Replace all of ${getBaseName(ours.path)}?`,
      message: 'It loses your edits since the conflict, and every change from the other side.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  return createStore<ConflictsState>()((set, get) => {
    async function openConflict(
      repository: Repository,
      projectId: string,
      path: string,
    ): Promise<void> {
      const operation = await readPendingOperation(repository, await readStatus(repository));
      const file = operation?.conflictedFiles.find(
        ({ ours, theirs }) => ours.path === path || theirs.path === path,
      );
      if (!operation || !file) throw new UserError(`${path} is already resolved.`);
      const view = await readView(repository, file);
      set({ session: { projectId, operation, view, previousViews: [] } });
    }

    /** Refuses the update and reloads the view if the file has changed since it was displayed. */
    async function updateSession(update: SessionUpdate): Promise<boolean> {
      const { session } = get();
      const operation = runOnWorkingTree(async (repository, projectId) => {
        if (session?.projectId !== projectId) return null;
        const view = await readView(repository, session.view.file);
        if (view.text !== session.view.text || view.isResolved !== session.view.isResolved) {
          set({ session: { ...session, view, previousViews: [] } });
          throw new StaleTextError(view.file.ours.path);
        }
        await assertFreeStorage(system.device);
        const newSession = await update(repository, session);
        if (newSession !== null) set({ session: newSession });
        return newSession;
      });
      return reportFailure('Cannot resolve the conflict', operation);
    }

    return {
      session: null,
      conflictCountsByFileId: {},

      openConflict: (path) =>
        reportFailure(
          'Cannot show the conflict',
          runOnWorkingTree((repository, projectId) => openConflict(repository, projectId, path)),
        ),

      keepLines: (conflict, choice) =>
        updateSession(async (repository, session) => {
          const { file, text } = session.view;
          if (text === null) throw new Error(`File has no text: path=${file.ours.path}`);
          await keepLines(repository, { file, text }, conflict, choice);
          return recordChoice(repository, session);
        }),

      keepSide: (side) =>
        updateSession(async (repository, session) => {
          const { file } = session.view;
          if ((await hasOwnVersion(repository, file)) && !(await confirmWholeFile(file)))
            return null;
          await keepSide(repository, file, side);
          return recordChoice(repository, session, { ours: file[side], theirs: file[side] });
        }),

      markResolved: () =>
        updateSession(async (repository, session) => {
          const { ours, theirs } = session.view.file;
          await stagePaths(repository, [ours.path, theirs.path]);
          return recordChoice(repository, session);
        }),

      undoChoice: () =>
        updateSession(async (repository, session) => {
          const previousView = session.previousViews.at(-1);
          if (previousView === undefined) return null;
          await restoreConflict(repository, previousView);
          const view = await readView(repository, previousView.file);
          return { ...session, view, previousViews: session.previousViews.slice(0, -1) };
        }),
    };
  });
}
