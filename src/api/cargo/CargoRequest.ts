/**
 * In descending priority. A build preempts a download, which holds cargo's package cache lock for
 * up to a minute on a stalled connection.
 */
export const PRIORITIES = [
  'user',
  'download',
  'indexing',
  'check',
  'documentation',
  'background',
] as const;

type CargoPriority = (typeof PRIORITIES)[number];

export interface CargoRequest {
  /** Null for work that belongs to no single project. */
  projectId: string | null;
  priority: CargoPriority;
  /** A description that completes "Waiting for", such as `cargo run in hello`. */
  cause: string;
  abortSignal?: AbortSignal;
  /** Lets the project's background build finish first, because it compiles the same units. */
  reusesBackgroundBuild?: boolean;
  /**
   * Marks a background build that other requests preempt instead of awaiting: it shows no progress.
   */
  isLongRunning?: boolean;
  /** Called with the `cause` of a request of equal or higher priority that has to finish first. */
  onWait?: (cause: string) => void;
}

/** Exclusive permission to run cargo. Release it when the process has exited or stops compiling. */
export interface CargoLease {
  /** The value for `CARGO_BUILD_JOBS`. */
  jobCount: number;
  /** Aborted with the request's own signal, and on preemption by a higher priority or a limit. */
  abortSignal: AbortSignal;
  release: () => void;
}
