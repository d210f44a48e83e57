import type { Transaction, TransactionSpec } from '@codemirror/state';
import type { StoreApi } from 'zustand/vanilla';

import type { FileOperation, PathOperation } from '@/lib/documents/FileOperation';
import type { ViewUpdate } from '@/lib/documents/fileViews';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Unsubscribe } from '@/lib/emitter';
import type { FileLocation } from '@/lib/model/position';
import type { PageKind } from '@/lib/tabs/Tab';
import type { TabLayout } from '@/lib/tabs/TabLayout';

/** Listeners run synchronously after the store has changed, and `file` is the new state. */
export type OpenFileEvent =
  | { type: 'opened' | 'saved' | 'closed'; file: OpenFile }
  /** `changed` is a transaction that changed the text, and `selected` is any other. */
  | { type: 'changed' | 'selected'; file: OpenFile; transaction: Transaction }
  | { type: 'renamed'; file: OpenFile; oldPath: string };

export interface PathOperationEvent {
  projectId: string;
  operation: PathOperation;
}

interface PageRequest {
  kind: PageKind;
  /** The absolute path of the file that the page renders, if it has one. */
  path?: string;
  /** See `PageTab.address`. */
  address?: string;
  /** Opens it in the other pane, and leaves the focus where it is. */
  isSplit?: boolean;
}

export interface OpenFilesData {
  /** The open files of every project by id. */
  files: Readonly<Record<string, OpenFile>>;
  /** The tabs of every project that has any, by project id. */
  layouts: Readonly<Partial<Record<string, TabLayout>>>;
  /** The active project, once its tabs are restored. */
  shownProjectId: string | null;
  /** Derived from that project's layout: the file of the focused tab, if it is a code tab. */
  activeFileId: string | null;
  /** True while the active project's tabs are being read from storage. */
  isRestoring: boolean;
  /** Where the jumps in the active project began, oldest first. */
  jumpHistory: readonly FileLocation[];
}

/**
 * An action that resolves to a boolean or to null reports its own failure to the user and never
 * rejects.
 */
export interface OpenFilesActions {
  /** Opens `path` in the active project and activates its tab. Resolves to the file's id. */
  openFile: (path: string) => Promise<string | null>;
  /** Jumps to `location`, selects `selectionLength` code units there and records the origin. */
  openLocation: (location: FileLocation, selectionLength?: number) => Promise<string | null>;
  /** Returns to where the last jump began, skipping files that no longer exist. */
  jumpBack: () => Promise<void>;
  /** Shows a page in the active project. An open tab of the same kind and file is reused. */
  openPage: (request: PageRequest) => Promise<void>;
  /** Records where the user has moved in a page. */
  setPageAddress: (tabId: string, address: string) => void;
  /** Shows the tab, and gives its pane the focus. */
  activateTab: (tabId: string) => void;
  /** Shows what the tab shows in the other pane too. For code, that is a second view. */
  splitTab: (tabId: string) => void;
  /** Moves the tab to the other pane. */
  moveTab: (tabId: string) => void;
  /** The last tab of a file closes that file. Resolves to whether the tab closed. */
  closeTab: (tabId: string) => Promise<boolean>;
  /** Asks Save / Discard / Cancel for a dirty file. Resolves to whether it and its tabs closed. */
  closeFile: (fileId: string) => Promise<boolean>;

  /**
   * Synchronous. Acts in the file's current view, or in `viewId`, which takes the focus if the text
   * or its selection changes. Ignores a closed view, and a text change in a read-only file.
   */
  dispatchTransaction: (
    fileId: string,
    transaction: Transaction | TransactionSpec,
    viewId?: string,
  ) => void;
  /** Synchronous, unless the step belongs to a workspace edit. That is replayed in every file. */
  undoEdit: (fileId: string) => void;
  redoEdit: (fileId: string) => void;
  /** Applies all of `operations` in the active project, or rejects and changes nothing. */
  applyFileOperations: (operations: readonly PathOperation[]) => Promise<void>;
  /**
   * The same as one undo step, in the active tab and in every edited one. Edited text stays unsaved,
   * and a closed file opens in the background. `label` names the step to the user.
   */
  applyWorkspaceEdit: (label: string, operations: readonly FileOperation[]) => Promise<void>;
  formatFile: (fileId: string) => Promise<boolean>;

  /** The Save command. It formats first when format on save is on. */
  saveFile: (fileId: string) => Promise<boolean>;
  /** Saves every dirty file of the project, or rejects with a `UserError` that names one. */
  saveProjectFiles: (projectId: string) => Promise<void>;
  /** Reloads clean tabs whose file changed on disk, and marks dirty ones as conflicts. */
  checkDiskChanges: () => Promise<void>;
  /** `checkDiskChanges` for each pane's active file alone, cheap enough to poll. */
  checkActiveFile: () => Promise<void>;
  resolveConflict: (fileId: string, keptVersion: 'editor' | 'disk') => Promise<boolean>;
  /** Writes tabs, cursors and unsaved text now. Call it when the app leaves the foreground. */
  flushSession: () => Promise<void>;
  /** `flushSession`, after the pending saves. */
  finishWrites: () => Promise<void>;

  onFileEvent: (listener: (event: OpenFileEvent) => void) => Unsubscribe;
  /** Fires for each view that a transaction reaches. In the others it is `Transaction.remote`. */
  onViewUpdate: (listener: (update: ViewUpdate) => void) => Unsubscribe;
  /** Fires for each file or directory that the app has created, moved or deleted. */
  onPathOperation: (listener: (event: PathOperationEvent) => void) => Unsubscribe;
  /** Fires when files may have been created, moved or deleted. */
  onDiskChange: (listener: () => void) => Unsubscribe;
  /** Stops timers and subscriptions without writing anything. */
  dispose: () => void;
}

export type OpenFilesState = OpenFilesData & OpenFilesActions;

export type OpenFilesStore = StoreApi<OpenFilesState>;
