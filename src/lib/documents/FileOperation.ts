import type { Text } from '@codemirror/state';

import { UserError } from '@/lib/errors';
import type { TextRange } from '@/lib/model/position';
import { getBaseName } from '@/lib/paths';

export interface TextEdit {
  range: TextRange;
  newText: string;
}

export interface EditOperation {
  type: 'edit';
  path: string;
  /** The text that `edits` were computed for. They are refused for a file with any other text. */
  expectedContent: Text;
  /** The ranges must not overlap. */
  edits: readonly TextEdit[];
}

export interface CreateOperation {
  type: 'create';
  path: string;
}

export interface RenameOperation {
  type: 'rename';
  path: string;
  newPath: string;
}

/** One step of a workspace edit. Paths are absolute, and each step sees the earlier steps' result. */
export type FileOperation = EditOperation | CreateOperation | RenameOperation;

/** A command of the file tree, which is not part of any undo history. */
export type PathOperation =
  CreateOperation | RenameOperation | { type: 'createDirectory' | 'delete'; path: string };

/** The file at `path` no longer has the text that an edit was computed for. */
export class StaleTextError extends UserError {
  readonly path: string;

  constructor(path: string) {
    super(`${getBaseName(path)} changed in the meantime. Try again.`);
    this.path = path;
  }
}
