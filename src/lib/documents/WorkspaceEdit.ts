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
 * An applied edit that reaches beyond the active file. Each tab that it concerns has one undo step
 * that refers to it, and undoing or redoing any of them replays all of `changes`.
 */
export interface WorkspaceEdit {
  /** Names the edit to the user, such as "Rename to total". */
  label: string;
  /** The project's directory at that time. All paths are inside it. */
  projectDirectory: string;
  changes: readonly WorkspaceChange[];
  /** The parent directories that `changes` needed, outermost first. */
  createdDirectories: readonly string[];
}
