import type { ChangeSet, Text } from '@codemirror/state';

import type { CreateOperation, RenameOperation } from './FileOperation';

export interface TextChange {
  type: 'edit';
  path: string;
  oldContent: Text;
  changes: ChangeSet;
}

export type WorkspaceChange = TextChange | CreateOperation | RenameOperation;

/**
 * An applied edit that affects more than the active file. Each affected tab has one undo step that
 * refers to it, and undoing or redoing any of them replays all of `changes`.
 */
export interface WorkspaceEdit {
  /** The user-facing name of the edit, such as "Rename to total". */
  label: string;
  /** The project's directory when the edit was applied. All paths are inside it. */
  projectDirectory: string;
  changes: readonly WorkspaceChange[];
  /** The parent directories that `changes` needed, outermost first. */
  createdDirectories: readonly string[];
}
