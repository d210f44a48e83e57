/** The current step of a cancellable task, such as a clone, an export or a commit. */
export interface TaskProgress {
  label: string;
  /** From 0 to 1, or null when the step's length is unknown. */
  fraction: number | null;
}

export interface TaskContext {
  /** Aborting makes the task delete what it wrote and reject. */
  abortSignal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}
