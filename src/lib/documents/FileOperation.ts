import type { TextRange } from '@/lib/model/position';

export interface TextEdit {
  range: TextRange;
  newText: string;
}

/** One step of a multi-file edit. Paths are absolute, and each step sees the earlier steps' result. */
export type FileOperation =
  | {
      type: 'edit';
      path: string;
      /** All ranges refer to the text before this step, and must not overlap. */
      edits: readonly TextEdit[];
      /** The `OpenFile.version` that the edits were computed for, when the file was open. */
      expectedVersion?: number;
    }
  | { type: 'create'; path: string }
  | { type: 'createDirectory'; path: string }
  | { type: 'rename'; path: string; newPath: string }
  | { type: 'delete'; path: string };
