/** The current step of a clone, an import or an export. */
export interface TaskProgress {
  label: string;
  /** From 0 to 1, or null when the step's length is unknown. */
  fraction: number | null;
}

export interface TaskContext {
  /** Aborting makes the transfer delete what it wrote and reject. */
  abortSignal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}
