import type { EditorSelection, Text } from '@codemirror/state';

import type { TextRange } from '@/lib/model/position';

import type { TextFormat } from './textFormat';
import type { WorkspaceEdit } from './WorkspaceEdit';

/** What undo and redo restore besides the text. */
interface EditContext {
  selection: EditorSelection;
  textFormat: TextFormat;
}

/** One undo step. An edit with several ranges is one `EditOp` that spans them. */
export interface EditOp {
  /** The range that `oldText` had before the edit. */
  range: TextRange;
  oldText: string;
  newText: string;
  /** Time of the last edit merged into this step, in milliseconds since the epoch. */
  timestamp: number;
  contextBefore: EditContext;
  contextAfter: EditContext;
  /** Set when this step is one file's part of a larger edit. That part can be empty. */
  workspaceEdit?: WorkspaceEdit;
}

/** How the file on disk diverged from `savedContent` while its tab had unsaved text. */
export type DiskConflict = 'changed' | 'deleted';

/** The text of an open file, its history and its state on disk. All its views share them. */
export interface Document {
  /** Stable for as long as the file is open, also across a rename. */
  id: string;
  projectId: string;
  /** Absolute path. */
  path: string;
  /** Line breaks are `\n` and there is no BOM: see `textFormat`. */
  content: Text;
  savedContent: Text;
  /**
   * Checksum of the bytes last read or written. A different one on disk means an external change.
   */
  savedChecksum: number;
  textFormat: TextFormat;
  isDirty: boolean;
  /** True for a file outside its project, such as the source of std or of a dependency. */
  isReadOnly: boolean;
  /** While this is set, nothing is saved until the user chooses a version. */
  conflict: DiskConflict | null;
  /** Starts at 1 and grows by 1 with each change of `content`. */
  version: number;
  undoStack: readonly EditOp[];
  redoStack: readonly EditOp[];
  /** True when further typing can merge into the last step of `undoStack`. */
  isTyping: boolean;
}
