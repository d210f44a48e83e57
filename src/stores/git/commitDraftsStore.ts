import { omit } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordCollection } from '@/api/records/RecordCollection';
import type { FileSelection, FileSelections } from '@/lib/git/fileSelection';

import type { GitContext } from './GitContext';

const messagesRecordSchema = z.object({
  projectId: z.string(),
  message: z.string(),
  amendment: z.object({ hash: z.string(), message: z.string() }).nullable(),
});

/** A record of its own, because it can name thousands of files, and a message changes at each key. */
const selectionsRecordSchema = z.object({
  projectId: z.string(),
  selections: z.array(z.tuple([z.string(), z.enum(['all', 'none']).or(z.array(z.string()))])),
});

interface CommitMessages {
  message: string;
  /** Set while the user amends a commit. It applies only as long as that commit is the last. */
  amendment: { hash: string; message: string } | null;
}

const NO_MESSAGES: CommitMessages = { message: '', amendment: null };
const NO_SELECTIONS: FileSelections = new Map();

interface CommitDraftsState {
  /** The Git tab waits for the stored drafts, and the start of the app does not. */
  isLoaded: boolean;
  messagesByProjectId: Readonly<Record<string, CommitMessages>>;
  selectionsByProjectId: Readonly<Record<string, FileSelections>>;
  updateMessages: (projectId: string, changes: Partial<CommitMessages>) => void;
  /** A selection is kept when its file becomes clean, so a stashed `.env` stays unselected. */
  setSelection: (projectId: string, paths: readonly string[], selection: FileSelection) => void;
}

export type CommitDraftsStore = StoreApi<CommitDraftsState>;

export function selectMessages(state: CommitDraftsState, projectId: string): CommitMessages {
  return state.messagesByProjectId[projectId] ?? NO_MESSAGES;
}

export function selectSelections(state: CommitDraftsState, projectId: string): FileSelections {
  return state.selectionsByProjectId[projectId] ?? NO_SELECTIONS;
}

/** Each project's next commit: its message, and what is left out of it. Both survive a relaunch. */
export function createCommitDraftsStore({
  system,
  feedback,
  projects,
}: GitContext): CommitDraftsStore {
  const { keyValue } = system;
  const messageRecords = createRecordCollection(keyValue, 'commitMessages', messagesRecordSchema);
  const selectionRecords = createRecordCollection(
    keyValue,
    'commitSelections',
    selectionsRecordSchema,
  );

  async function loadDrafts(): Promise<void> {
    const storedMessages = await messageRecords.readAllRecords();
    store.setState({
      messagesByProjectId: Object.fromEntries(
        storedMessages.map(({ projectId, ...messages }) => [projectId, messages]),
      ),
    });
    const storedSelections = await selectionRecords.readAllRecords();
    store.setState({
      selectionsByProjectId: Object.fromEntries(
        storedSelections.map(({ projectId, selections }) => [projectId, new Map(selections)]),
      ),
    });
  }

  function reportWriteFailure(error: unknown): void {
    feedback.getState().reportBackgroundError('Cannot save the commit draft', error);
  }

  const store = createStore<CommitDraftsState>()((set, get) => ({
    isLoaded: false,
    messagesByProjectId: {},
    selectionsByProjectId: {},

    updateMessages(projectId, changes) {
      const messages = { ...selectMessages(get(), projectId), ...changes };
      set({ messagesByProjectId: { ...get().messagesByProjectId, [projectId]: messages } });
      messageRecords.writeRecord(projectId, { projectId, ...messages }).catch(reportWriteFailure);
    },

    setSelection(projectId, paths, selection) {
      const selections = new Map(selectSelections(get(), projectId));
      for (const path of paths) {
        if (selection === 'all') selections.delete(path);
        else selections.set(path, selection);
      }
      set({ selectionsByProjectId: { ...get().selectionsByProjectId, [projectId]: selections } });
      selectionRecords
        .writeRecord(projectId, { projectId, selections: [...selections] })
        .catch(reportWriteFailure);
    },
  }));

  projects.getState().onProjectRemoved(({ id }) => {
    store.setState((state) => ({
      messagesByProjectId: omit(state.messagesByProjectId, [id]),
      selectionsByProjectId: omit(state.selectionsByProjectId, [id]),
    }));
    messageRecords.deleteRecord(id).catch(reportWriteFailure);
    selectionRecords.deleteRecord(id).catch(reportWriteFailure);
  });
  void loadDrafts()
    .catch((error: unknown) =>
      feedback.getState().reportError('Cannot read the commit drafts', error),
    )
    .then(() => store.setState({ isLoaded: true }));
  return store;
}
